import { advanceTime } from '../testSupport/advanceTime';
import { renderScreen } from '../testSupport/renderScreen';
import { usePushTapNavigation } from './usePushTapNavigation';

const sites = [
  { id: 'gym', name: 'Gym North', archived: false },
  { id: 'deleted', name: 'Harbor Offices', archived: true },
];
const singleMiss = { type: 'missed', siteId: 'gym', zoneId: 'lobby', slotId: 'noon' };

function Probe() {
  usePushTapNavigation();
  return null;
}

/** The tap is delivered before the sites have loaded, as on a cold start. */
async function tapPush(pushData) {
  const notifications = { subscribeToTaps: (onTap) => onTap(pushData) };
  const { navigationActions } = renderScreen(Probe, {
    records: { sites },
    deviceAdapters: { notifications },
  });
  await advanceTime(100);
  return navigationActions;
}

async function listDestinations(pushData) {
  return (await tapPush(pushData)).map(({ payload }) => [payload.name, payload.params]);
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [
    'one missed cleaning',
    singleMiss,
    ['ZoneDetail', { siteId: 'gym', zoneId: 'lobby', missedSlotId: 'noon' }],
  ],
  [
    'several missed cleanings',
    { type: 'missed', siteId: 'gym' },
    ['Main', { screen: 'Alerts', params: { siteId: 'gym' } }],
  ],
  [
    'a deleted site',
    { ...singleMiss, siteId: 'deleted' },
    ['Main', { screen: 'Alerts', params: { siteId: 'deleted' } }],
  ],
  [
    'an issue',
    { type: 'issue', siteId: 'gym', issueId: 'leak' },
    ['IssueDetail', { issueId: 'leak' }],
  ],
])('a push about %s opens its screen', async (_subject, pushData, expectedDestination) => {
  expect(await listDestinations(pushData)).toEqual([expectedDestination]);
});

test.each([
  ["another account's site", { ...singleMiss, siteId: 'foreign' }],
  ['an unknown type', { ...singleMiss, type: 'promotion' }],
  ['a malformed id', { ...singleMiss, slotId: 'a/b' }],
  ['no data', undefined],
])('a push with %s opens nothing', async (_defect, pushData) => {
  expect(await listDestinations(pushData)).toEqual([]);
});

test('an issue opens above the current screen, which may hold the note of another', async () => {
  const actions = await tapPush({ type: 'issue', siteId: 'gym', issueId: 'leak' });

  expect(actions).toMatchObject([{ type: 'PUSH' }]);
});
