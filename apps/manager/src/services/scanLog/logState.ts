import type { InstantRange, Scan } from '@tidystamp/domain';
import { findRapidScanIds } from '@tidystamp/domain/scanMarkers';
import { uniqBy } from 'es-toolkit/array';

export interface LogQuery {
  siteId: string;
  zoneId: string | null;
  memberId: string | null;
  scannedAtRange: InstantRange | null;
  pageSize: number;
}

export type LogCursor = Pick<Scan, 'id' | 'scannedAt'>;

export interface LogScan extends Scan {
  /** The device time at which the scan joined an open log; absent when a page delivered it. */
  arrivedAtMs?: number;
}

export interface LogPage {
  /** The page's rows, and the scans outside the filter that their markers depend on. */
  scans: Scan[];
  /** The page's last row; null when no page follows. */
  cursor: LogCursor | null;
}

export interface LogState {
  /** Every known scan of the site in log order, those outside the filter or past `cursor` too. */
  scans: LogScan[];
  /** The last loaded row; null when every page is loaded. */
  cursor: LogCursor | null;
  /** No row up to `cursor` with a `receivedAt` before this server time is missing from `scans`. */
  checkpointMs: number;
}

export interface LogRows {
  scans: LogScan[];
  rapidScanIds: string[];
}

/** Firestore's order for the pages: `scannedAt` descending, then id descending. */
function compareLogOrder(first: LogCursor, second: LogCursor): number {
  if (first.id === second.id) return 0;
  return second.scannedAt.getTime() - first.scannedAt.getTime() || (first.id < second.id ? 1 : -1);
}

/** Scans are immutable, so a known scan keeps its object and its memoized row does not re-render. */
function mergeScans(knownScans: LogScan[], addedScans: LogScan[]): LogScan[] {
  return uniqBy([...knownScans, ...addedScans], (scan) => scan.id).sort(compareLogOrder);
}

export function createLogState(firstPage: LogPage, checkpointMs: number): LogState {
  return addPage({ scans: [], cursor: null, checkpointMs }, firstPage);
}

export function addPage(state: LogState, page: LogPage): LogState {
  return { ...state, scans: mergeScans(state.scans, page.scans), cursor: page.cursor };
}

export function addArrivals(state: LogState, scans: Scan[], checkpointMs: number): LogState {
  const arrivedAtMs = Date.now();
  const arrivals = scans.map((scan) => ({ ...scan, arrivedAtMs }));
  return { ...state, scans: mergeScans(state.scans, arrivals), checkpointMs };
}

export function matchesLogQuery(
  scan: Scan,
  { zoneId, memberId, scannedAtRange: range }: LogQuery,
): boolean {
  return (
    (zoneId === null || scan.zoneId === zoneId) &&
    (memberId === null || scan.memberId === memberId) &&
    (range === null || (range.start <= scan.scannedAt && scan.scannedAt < range.end))
  );
}

/** A late upload past the cursor stays hidden until the rows above it are loaded. */
export function selectLogRows({ scans, cursor }: LogState, logQuery: LogQuery): LogRows {
  return {
    scans: scans.filter(
      (scan) =>
        matchesLogQuery(scan, logQuery) && (cursor === null || compareLogOrder(scan, cursor) <= 0),
    ),
    rapidScanIds: [...findRapidScanIds(scans)],
  };
}

export function takeLogRows(rows: LogRows, rowCount: number): LogRows {
  const scans = rows.scans.slice(0, rowCount);
  const scanIds = new Set(scans.map((scan) => scan.id));
  return { scans, rapidScanIds: rows.rapidScanIds.filter((scanId) => scanIds.has(scanId)) };
}
