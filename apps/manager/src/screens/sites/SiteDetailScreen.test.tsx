import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { advanceTime } from '../../testSupport/advanceTime';
import { buildSlot, NOW, site, supervisor, zone } from '../../testSupport/records';
import { renderScreen } from '../../testSupport/renderScreen';
import { pressButton } from '../../testSupport/userActions';
import { SiteDetailScreen } from './SiteDetailScreen';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  onlineManager.setOnline(true);
});

function renderSite(records, user) {
  return renderScreen(SiteDetailScreen, {
    params: { siteId: 'gym' },
    user,
    records: { sites: [site], zones: [zone], ...records },
  });
}

test('a zone shows who cleaned it last', async () => {
  renderSite();

  expect(await screen.findByText('Cleaned 3 h ago by Rosa')).toBeOnTheScreen();
});

test('a slot strip has a spoken summary', async () => {
  renderSite({
    slots: [buildSlot(10, { status: 'done' }), buildSlot(12), buildSlot(14), buildSlot(16)],
  });

  expect(await screen.findByLabelText('1 done, 1 due now, 1 missed, 1 later')).toBeOnTheScreen();
});

test('a strip of more than 12 slots has its own counts', async () => {
  const slots = range(13).map((hour) => buildSlot(hour, { status: 'done' }));
  renderSite({ slots: [...slots, buildSlot(13, { status: 'done', zoneId: 'kitchen' })] });

  expect(await screen.findByText('13 done')).toBeOnTheScreen();
});

test('a cached slot does not become missed while the phone is offline', async () => {
  renderSite({ slots: [buildSlot(14)] });
  await screen.findByText('1 due now');

  act(() => onlineManager.setOnline(false));
  jest.setSystemTime(new Date('2027-01-09T18:00Z'));
  await advanceTime(60_000);

  expect(screen.getByText('1 due now')).toBeOnTheScreen();
});

test('slots that fail to load are reported above the zones', async () => {
  renderSite({ slots: new Error('listener failed') });

  expect(await screen.findByText(/We couldn't load today's cleanings/)).toBeOnTheScreen();
});

test("a supervisor's menu only prints labels", async () => {
  renderSite({}, supervisor);

  await pressButton('More options');

  expect(await screen.findByText('Print all labels')).toBeOnTheScreen();
  expect(screen.queryByText(/Edit site|Closed dates|Add |Delete site/)).toBeNull();
});

test('a deleted site explains itself', async () => {
  renderSite({ sites: [{ ...site, archived: true }] });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

describe('the set-up checklist', () => {
  const newSiteRecords = {
    sites: [{ ...site, createdAt: NOW }],
    zones: [{ ...zone, lastScanAt: null }],
  };
  const member = { id: 'rosa', name: 'Rosa', siteIds: ['gym'], status: 'invited' };

  test.each([
    ['Add zones: done', 'ZoneListForm'],
    ['Print labels', 'PrintLabels'],
    ['Add a cleaner', 'MemberForm'],
    ['Set a schedule', 'ScheduleForm'],
  ])('opens from %j the screen %s', async (label, name) => {
    const { navigationActions } = renderSite(newSiteRecords);

    await pressButton(label);

    expect(navigationActions).toMatchObject([{ payload: { name, params: { siteId: 'gym' } } }]);
  });

  test("does not count another site's cleaner", async () => {
    renderSite({ ...newSiteRecords, members: [{ ...member, siteIds: ['harbor'] }] });

    expect(await screen.findByText('1 of 5 steps done')).toBeOnTheScreen();
  });

  test.each([
    [
      'when every step is done',
      { ...newSiteRecords, zones: [zone], members: [member], schedules: [{ id: 'daytime' }] },
      {},
    ],
    ['on an old site that has scans', {}, {}],
    ['for a supervisor', newSiteRecords, supervisor],
  ])('is absent %s', async (_description, records, user) => {
    renderSite(records, user);
    await screen.findByText('Lobby');
    await advanceTime(1_000);

    expect(screen.queryByText('Set up this site')).toBeNull();
  });
});
