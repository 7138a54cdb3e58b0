import { range } from 'es-toolkit';
import {
  buildHistory,
  buildScan,
  createFakeScanServer,
  MINUTE_MS,
  sortInLogOrder,
} from '../../testSupport/fakeScanServer';
import { selectLogRows } from './logState';
import { loadNextLogPage, subscribeToLog } from './logSynchronization';

const LOG_QUERY = {
  siteId: 'gym',
  zoneId: null,
  memberId: null,
  scannedAtRange: null,
  pageSize: 30,
};

beforeEach(() => jest.useFakeTimers());

function getIds(scans) {
  return scans.map((scan) => scan.id);
}

function advanceTime(durationMs = 5_000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Scans made a minute apart and received within the same second. */
function buildQueuedScans(scanCount) {
  return range(scanCount).map((index) =>
    buildScan(`queued-${index}`, { ageMs: index * MINUTE_MS, receivedAgeMs: index }),
  );
}

async function openLog(initialScans, queryOverrides = {}) {
  const logQuery = { ...LOG_QUERY, ...queryOverrides };
  const server = createFakeScanServer(initialScans);
  const source = server.createSource(logQuery);
  let state;
  const store = { getState: () => state, setState: (nextState) => (state = nextState) };
  const onError = jest.fn();
  const startListener = () => subscribeToLog(source, store)(() => {}, onError);
  const loadNextPage = () => loadNextLogPage(source, store);

  const stopListener = startListener();
  await advanceTime();
  return {
    server,
    onError,
    startListener,
    stopListener,
    loadNextPage,
    loadAllPages: async () => {
      while (state.cursor) await loadNextPage();
    },
    getRowIds: () => getIds(selectLogRows(state, logQuery).scans),
    getServerIds: () => getIds(sortInLogOrder(server.scans)),
  };
}

test('opening reads as many scans at ten times the history', async () => {
  const smallLog = await openLog(buildHistory(100));
  const largeLog = await openLog(buildHistory(1_000));

  expect(largeLog.server.readCount).toBe(smallLog.server.readCount);
});

test('a late upload appears inside a loaded page', async () => {
  const log = await openLog(buildHistory(100));
  await log.loadNextPage();

  log.server.addScans(buildScan('late', { ageMs: 455 * MINUTE_MS, receivedAgeMs: 0 }));

  expect(log.getRowIds().slice(44, 47)).toEqual(['history-44', 'late', 'history-45']);
});

test('a late upload older than the loaded pages stays hidden', async () => {
  const log = await openLog(buildHistory(100));

  log.server.addScans(buildScan('late', { ageMs: 455 * MINUTE_MS, receivedAgeMs: 0 }));

  expect(log.getRowIds()).toEqual(getIds(buildHistory(30)));
});

test('a late upload that commits while its page is in flight is kept', async () => {
  const log = await openLog(buildHistory(100));

  const pageRequest = log.loadNextPage();
  log.server.addScans(buildScan('late', { ageMs: 455 * MINUTE_MS, receivedAgeMs: 0 }));
  await pageRequest;

  expect(log.getRowIds()).toEqual(log.getServerIds().slice(0, 61));
});

test('equal timestamps across page boundaries give each row once', async () => {
  const log = await openLog(range(75).map((index) => buildScan(`tied-${index}`)));

  await log.loadAllPages();

  expect(log.getRowIds()).toEqual(log.getServerIds());
});

test('two concurrent requests for the next page add it once', async () => {
  const log = await openLog(buildHistory(100));

  await Promise.all([log.loadNextPage(), log.loadNextPage()]);

  expect(log.getRowIds()).toEqual(getIds(buildHistory(60)));
});

test('200 scans in one snapshot all appear', async () => {
  const log = await openLog(buildHistory(100));

  log.server.addScans(...buildQueuedScans(200));
  await advanceTime();

  expect(log.getRowIds()).toEqual(log.getServerIds().slice(0, 230));
});

test('200 scans that arrive while the listener is stopped join the loaded pages', async () => {
  const log = await openLog(buildHistory(100));
  await log.loadNextPage();
  log.stopListener();

  log.server.addScans(...buildQueuedScans(200));
  log.startListener();
  await advanceTime();

  expect(log.getRowIds()).toEqual(log.getServerIds().slice(0, 260));
});

test('a backlog over the backfill limit restarts from the first page', async () => {
  const log = await openLog(buildHistory(100));
  await log.loadNextPage();

  log.server.addScans(...buildQueuedScans(600));
  await advanceTime();

  expect(log.getRowIds()).toEqual(log.getServerIds().slice(0, 30));
});

test('a slow commit that never enters the listener appears after the commit delay', async () => {
  const log = await openLog(buildHistory(10));
  log.server.addScans(...buildQueuedScans(50));
  await advanceTime();

  log.server.addScans(buildScan('slow', { ageMs: 1_000 }));
  await advanceTime(2 * MINUTE_MS);

  expect(log.getRowIds()).toEqual(log.getServerIds());
});

test.each(['2001-01-01', '2040-01-01'])(
  'a device clock set to %s loses no scan',
  async (deviceDate) => {
    jest.setSystemTime(new Date(deviceDate));
    const log = await openLog(buildHistory(10));

    log.server.addScans(...buildQueuedScans(50));
    await advanceTime();

    expect(log.getRowIds()).toEqual(log.getServerIds());
  },
);

test('a scan dated next year does not hide later arrivals', async () => {
  const log = await openLog([buildScan('future', { scannedAt: new Date('2028-01-01') })]);

  log.server.addScans(buildScan('current'));

  expect(log.getRowIds()).toEqual(['future', 'current']);
});

test('an arrival must match every filter', async () => {
  const { scannedAt } = buildScan('reference');
  const scannedAtRange = { start: scannedAt, end: new Date(scannedAt.getTime() + 1) };
  const log = await openLog([], { zoneId: 'lobby', memberId: 'rosa', scannedAtRange });

  log.server.addScans(
    buildScan('match'),
    buildScan('other-zone', { zoneId: 'kitchen' }),
    buildScan('other-member', { memberId: 'dan' }),
    buildScan('before-range', { ageMs: 1 }),
    buildScan('at-range-end', { ageMs: -1 }),
  );

  expect(log.getRowIds()).toEqual(['match']);
});

test('the listener that replaces a failed backfill completes it', async () => {
  const log = await openLog(buildHistory(10));
  log.onError.mockImplementation(() => {
    log.stopListener();
    log.server.fetchError = null;
    log.startListener();
  });
  log.server.fetchError = new Error('fetch failed');

  log.server.addScans(...buildQueuedScans(50));
  await advanceTime();

  expect(log.getRowIds()).toEqual(log.getServerIds());
});
