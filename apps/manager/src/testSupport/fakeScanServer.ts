import { orderBy, range } from 'es-toolkit';
import { matchesLogQuery } from '../services/scanLog/logState';

export const MINUTE_MS = 60_000;
/** 2:41 PM in New York. */
export const NOW_MS = Date.parse('2027-01-09T19:41:00Z');

export function buildScan(id, { ageMs = 0, receivedAgeMs = ageMs, ...overrides } = {}) {
  return {
    id,
    siteId: 'gym',
    zoneId: 'lobby',
    zoneName: 'Lobby',
    memberId: 'rosa',
    memberName: 'Rosa Ortega',
    method: 'qr',
    scannedAt: new Date(NOW_MS - ageMs),
    receivedAt: new Date(NOW_MS - receivedAgeMs),
    clockOffsetMs: 0,
    valid: true,
    rejectReason: null,
    ...overrides,
  };
}

/** One scan every 10 minutes, newest first. */
export function buildHistory(scanCount) {
  return range(scanCount).map((index) =>
    buildScan(`history-${index}`, { ageMs: (index + 1) * 10 * MINUTE_MS }),
  );
}

export function sortInLogOrder(scans) {
  return orderBy(scans, ['scannedAt', 'id'], ['desc', 'desc']);
}

/** One site's scans in memory. Like Firestore, it returns new objects from every read. */
export function createFakeScanServer(initialScans) {
  const listeners = new Set();
  const server = { scans: [...initialScans], readCount: 0, fetchError: null };

  function readScans(scans) {
    server.readCount += scans.length;
    return scans.map((scan) => ({ ...scan }));
  }

  async function fetchScans(scans) {
    if (server.fetchError) throw server.fetchError;
    return readScans(scans);
  }

  function listLatestScans(scanLimit) {
    return orderBy(server.scans, ['receivedAt', 'id'], ['desc', 'desc']).slice(0, scanLimit);
  }

  function subscribeToLatest(scanLimit) {
    return (onData) => {
      let deliveredIds;
      const deliverChanges = () => {
        const scans = listLatestScans(scanLimit);
        const scanIds = scans.map((scan) => scan.id).join();
        if (scanIds !== deliveredIds) onData(readScans(scans));
        deliveredIds = scanIds;
      };
      listeners.add(deliverChanges);
      void Promise.resolve().then(deliverChanges);
      return () => listeners.delete(deliverChanges);
    };
  }

  server.createSource = (logQuery) => ({
    subscribeToLatest,
    fetchReceivedSince: (receivedAt, scanLimit) =>
      fetchScans(listLatestScans(scanLimit).filter((scan) => scan.receivedAt >= receivedAt)),
    fetchPage: async (cursor) => {
      const rows = sortInLogOrder(server.scans.filter((scan) => matchesLogQuery(scan, logQuery)));
      const startIndex = rows.findIndex((scan) => scan.id === cursor?.id) + 1;
      const scans = await fetchScans(rows.slice(startIndex, startIndex + logQuery.pageSize));
      return { scans, cursor: scans[logQuery.pageSize - 1] ?? null };
    },
  });

  /** Commits `scans` together: each listener gets at most one snapshot. */
  server.addScans = (...scans) => {
    server.scans.push(...scans);
    listeners.forEach((deliverChanges) => deliverChanges());
  };

  return server;
}
