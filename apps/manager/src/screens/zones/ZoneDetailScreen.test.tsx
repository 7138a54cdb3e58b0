import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../testSupport/advanceTime';
import { buildSlot, NOW, site, supervisor, zone } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { pressButton } from '../../testSupport/userActions';
import { ZoneDetailScreen } from './ZoneDetailScreen';

const ACTION_LABELS = ['Print / Share PDF', 'Write NFC tag', 'Regenerate code', 'More options'];

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function renderZone({ records, params, user, nfcAvailability = 'enabled' } = {}) {
  return renderScreen(ZoneDetailScreen, {
    params: { siteId: 'gym', zoneId: 'lobby', ...params },
    user,
    records: { sites: [site], zones: [zone], ...records },
    deviceAdapters: { nfcWriter: { getAvailability: async () => nfcAvailability } },
  });
}

test.each([
  ['a manager', {}, ACTION_LABELS],
  ['a phone with NFC turned off', { nfcAvailability: 'disabled' }, ACTION_LABELS],
  [
    'a phone without NFC',
    { nfcAvailability: 'unsupported' },
    ['Print / Share PDF', 'Regenerate code', 'More options'],
  ],
  ['a supervisor', { user: supervisor }, ['Print / Share PDF']],
  ['an archived zone', { records: { zones: [{ ...zone, archived: true }] } }, []],
])('offers the actions available for %s', async (_description, options, expectedLabels) => {
  renderZone(options);
  await screen.findByText('Recent scans');
  await advanceTime(1_000);

  const labels = ACTION_LABELS.filter((name) => screen.queryByRole('button', { name }));

  expect(labels).toEqual(expectedLabels);
});

test('the Today card shows who did a cleaning and when', async () => {
  const scanFields = { scanMemberName: 'Dan Weber', scannedAt: new Date('2027-01-09T12:20Z') };
  renderZone({ records: { slots: [buildSlot(12, { status: 'done', ...scanFields })] } });

  expect(await screen.findByText('12 – 2 PM')).toBeOnTheScreen();
  expect(screen.getByText('Dan Weber · 12:20 PM')).toBeOnTheScreen();
});

test('opened from an alert, shows the missed cleaning', async () => {
  renderZone({
    params: { missedSlotId: 'slot-10' },
    records: { slots: [buildSlot(10, { status: 'missed' })] },
  });

  expect(await screen.findByText('Missed cleaning')).toBeOnTheScreen();
});

test('Regenerate code warns about scans that are waiting on a phone', async () => {
  renderZone();

  await pressButton('Regenerate code');

  expect(screen.getByText(/still waiting to upload from a cleaner's phone/)).toBeOnTheScreen();
});
