import { useQueryClient } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import * as logSource from '../../services/scanLog/logSource';
import { advanceTime } from '../../testSupport/advanceTime';
import {
  buildHistory,
  buildScan,
  createFakeScanServer,
  MINUTE_MS,
  NOW_MS,
} from '../../testSupport/fakeScanServer';
import { renderScreen } from '../../testSupport/renderScreen';
import { LogTab } from './LogTab';
import * as scanMethods from './scanMethods';

// The component test set-up reports these sizes to every list.
const ROW_HEIGHT = 70;
const VIEWPORT_HEIGHT = 844;

const site = { id: 'gym', name: 'Gym North', timeZone: 'America/New_York' };
const zones = [
  { id: 'lobby', name: 'Lobby', type: 'lobby', archived: false },
  { id: 'kitchen', name: 'Kitchen', type: 'kitchen', archived: false },
];

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.restoreAllMocks());

async function renderLog(scans, { fetchError = null, queryOverrides = {} } = {}) {
  const server = Object.assign(createFakeScanServer(scans), { fetchError });
  jest
    .spyOn(logSource, 'createLogSource')
    .mockImplementation((_scope, logQuery) =>
      server.createSource({ ...logQuery, ...queryOverrides }),
    );
  let queryClient;
  function LogScreen() {
    queryClient = useQueryClient();
    return <LogTab site={site} />;
  }
  renderScreen(LogScreen, { records: { sites: [site], zones } });
  await advanceTime(50);
  await advanceTime(50);

  async function receiveScans(...newScans) {
    server.addScans(...newScans);
    await advanceTime(50);
  }
  return { server, queryClient, receiveScans };
}

async function scrollToRow(rowIndex) {
  fireEvent.scroll(screen.getByTestId('scan-log'), {
    nativeEvent: {
      contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
      contentSize: { width: 390, height: 0 },
      layoutMeasurement: { width: 390, height: VIEWPORT_HEIGHT },
    },
  });
  await advanceTime(50);
}

async function selectZone(zoneName) {
  fireEvent.press(screen.getByRole('button', { name: 'All zones' }));
  await advanceTime(500);
  fireEvent.press(screen.getByRole('radio', { name: zoneName }));
  await advanceTime(500);
}

test('an empty log explains what will appear', async () => {
  await renderLog([]);

  expect(screen.getByText('No scans yet')).toBeOnTheScreen();
});

test('a failed first page is an error with a retry', async () => {
  await renderLog(buildHistory(1), { fetchError: new Error('fetch failed') });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test("a row has the zone, the member and the site's local time", async () => {
  await renderLog([buildScan('scan', { method: 'nfc' })]);

  expect(screen.getByTestId('scan-row')).toHaveTextContent('LobbyRosa Ortega2:41 PMNFC');
});

test("a rejected row's one extra line is the reason", async () => {
  const lateUpload = { ageMs: 40 * MINUTE_MS, receivedAgeMs: 0 };
  await renderLog([buildScan('scan', { ...lateUpload, valid: false, rejectReason: 'stale_code' })]);

  expect(screen.getByTestId('scan-row')).toHaveTextContent(
    'LobbyRosa OrtegaNot counted: old label2:01 PMQR',
  );
});

test('a new scan re-renders no unchanged row', async () => {
  const { receiveScans } = await renderLog(buildHistory(100));
  // Each render of a row calls getMethodKey with the row's scan.
  const rowRenderSpy = jest.spyOn(scanMethods, 'getMethodKey');

  await receiveScans(buildScan('new'));

  expect(rowRenderSpy.mock.calls.map(([scan]) => scan.id)).toEqual(['new']);
});

test('only a scan that arrives in the open log is tinted', async () => {
  const { receiveScans } = await renderLog(buildHistory(5));

  await receiveScans(buildScan('new'));

  expect(screen.getAllByTestId('arrival-tint')).toHaveLength(1);
});

test('scrolling back to an earlier arrival does not replay its tint', async () => {
  const { receiveScans } = await renderLog(buildHistory(100));
  await receiveScans(buildScan('new', { zoneName: 'Sauna' }));
  await advanceTime(5_000);

  for (const rowIndex of [20, 45, 0]) await scrollToRow(rowIndex);

  expect(screen.getByText('Sauna')).toBeOnTheScreen();
  expect(screen.queryByTestId('arrival-tint')).toBeNull();
});

test('scrolling through 5,000 rows keeps at most two screens of them mounted', async () => {
  await renderLog(buildHistory(5_000), { queryOverrides: { pageSize: 5_000 } });
  const mountedRowCounts = [];

  for (const rowIndex of [100, 2_500, 5_000]) {
    await scrollToRow(rowIndex);
    mountedRowCounts.push(screen.getAllByTestId('scan-row').length);
  }

  expect(Math.max(...mountedRowCounts)).toBeLessThanOrEqual((2 * VIEWPORT_HEIGHT) / ROW_HEIGHT);
});

test('only the first page is persisted, however far the log is scrolled', async () => {
  const { queryClient } = await renderLog(buildHistory(200));

  for (const rowIndex of [20, 50, 80]) await scrollToRow(rowIndex);

  const rowCounts = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['scanLog'] })
    .map(({ meta, state }) => [meta?.persistence ?? 'stored', state.data.scans.length]);
  expect(Object.fromEntries(rowCounts)).toEqual({ none: 120, stored: 30 });
});

test('a failed next page loads after a retry', async () => {
  const oldestScan = buildScan('oldest', { ageMs: 400 * MINUTE_MS, zoneName: 'Sauna' });
  const { server } = await renderLog([...buildHistory(30), oldestScan]);
  server.fetchError = new Error('fetch failed');
  await scrollToRow(20);
  await advanceTime(2_000);

  server.fetchError = null;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime(50);

  expect(screen.getByText('Sauna')).toBeOnTheScreen();
});

test('clearing a filter without results restores the log', async () => {
  await renderLog(buildHistory(3));
  await selectZone('Kitchen');

  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));
  await advanceTime(50);

  expect(screen.getAllByTestId('scan-row')).toHaveLength(3);
});

test('arrivals in other zones mark a row of a log filtered to one zone', async () => {
  const { receiveScans } = await renderLog([buildScan('lobby', { ageMs: 20_000 })]);
  await selectZone('Lobby');

  await receiveScans(
    buildScan('kitchen', { zoneId: 'kitchen' }),
    buildScan('sauna', { zoneId: 'sauna' }),
  );

  expect(screen.getByTestId('scan-row')).toHaveTextContent(/3\+ zones in 30 seconds/);
});
