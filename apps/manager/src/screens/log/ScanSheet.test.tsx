import { screen } from '@testing-library/react-native';
import { buildScan, MINUTE_MS } from '../../testSupport/fakeScanServer';
import { renderScreen } from '../../testSupport/renderScreen';
import { ScanSheet } from './ScanSheet';

beforeEach(() => jest.useFakeTimers());

function renderSheet(scan, records = {}) {
  renderScreen(
    () => (
      <ScanSheet
        isOpen
        onClose={() => {}}
        scan={scan}
        isRapid={false}
        timeZone="America/New_York"
      />
    ),
    { records },
  );
}

test('names the cleaning that the scan completed', async () => {
  const slot = {
    dueStart: new Date('2027-01-09T19:00:00Z'),
    dueEnd: new Date('2027-01-09T21:00:00Z'),
  };
  renderSheet(buildScan('scan'), { slots: [slot] });

  expect(await screen.findByText('Completed the 2:00 – 4:00 PM cleaning.')).toBeOnTheScreen();
});

test('calls a valid scan without a slot an extra cleaning', async () => {
  renderSheet(buildScan('scan'));

  expect(await screen.findByText(/^An extra cleaning/)).toBeOnTheScreen();
});

test('says so when the slots cannot be read', async () => {
  renderSheet(buildScan('scan'), { slots: new Error('listener failed') });

  expect(await screen.findByText(/^We can't check which cleaning/)).toBeOnTheScreen();
});

test('explains why a scan did not count', async () => {
  renderSheet(buildScan('scan', { valid: false, rejectReason: 'stale_code' }));

  expect(await screen.findByText(/^This zone has a newer code/)).toBeOnTheScreen();
});

test.each([
  [{ ageMs: 40 * MINUTE_MS, receivedAgeMs: 0 }, 'Uploaded 40 min later'],
  [{ ageMs: 300 * MINUTE_MS, receivedAgeMs: 0 }, 'Uploaded 5 h later'],
  [{ clockOffsetMs: -3 * 1_440 * MINUTE_MS }, 'Phone clock 3 days behind'],
])('describes %j as "%s"', async (overrides, expectedText) => {
  renderSheet(buildScan('scan', overrides));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('marks rapid scans that span several sites', async () => {
  const scans = ['gym', 'harbor', 'maple'].map((siteId) =>
    buildScan(siteId, { siteId, zoneId: `${siteId}-lobby` }),
  );
  renderSheet(scans[0], { scans });

  expect(await screen.findByText('3+ zones in 30 seconds')).toBeOnTheScreen();
});
