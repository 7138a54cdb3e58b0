import { selectCurrentSlots } from '@tidystamp/domain';
import { subscribeToCurrentSlots } from '@tidystamp/manager/services/currentSlots';
import { fetchSiteCounts } from '@tidystamp/manager/services/siteCounts';
import {
  countCurrentSlots,
  groupSitesByDate,
  sumSlotCounts,
} from '@tidystamp/manager/services/slotCounts';
import {
  createCleaner,
  createManager,
  createSchedule,
  createSite,
  createSupervisor,
  createZone,
  submitScanAt,
} from '../../dev/data/builders';
import { signInClient } from '../support/backend/serviceClients';

// The dates are in the future, so that no run of the slot job changes these slots.
const MONDAY_MORNING = new Date('2091-01-08T07:00Z');
const TUESDAY_NIGHT = new Date('2091-01-09T00:05Z');
const NIGHT_SHIFT = { windowStart: '22:00', windowEnd: '02:00', endsNextDay: true };

async function createDataScope(account, siteIds = null) {
  return { app: await signInClient(account), orgId: account.orgId, siteIds };
}

async function createScheduledSite(manager, timings, timeZone = 'UTC') {
  const site = await createSite(manager, { timeZone });
  const zone = await createZone(manager, site);
  for (const timing of timings) await createSchedule(manager, [zone], timing, MONDAY_MORNING);
  return { site, zone };
}

async function createFixture(timings = [{}]) {
  const manager = await createManager();
  return {
    manager,
    scope: await createDataScope(manager),
    ...(await createScheduledSite(manager, timings)),
  };
}

async function getFirstEmission(subscription) {
  let stopListener;
  const data = await new Promise((resolve, reject) => {
    stopListener = subscription(resolve, reject);
  });
  stopListener();
  return data;
}

test("counts only the valid scans of the site's current date", async () => {
  const { manager, scope, site, zone } = await createFixture();
  const cleaner = await createCleaner(manager, [site]);
  await submitScanAt(cleaner, zone, new Date('2091-01-08T23:59Z'));
  await submitScanAt(cleaner, zone, new Date('2091-01-09T08:30Z'));
  await submitScanAt(cleaner, zone, new Date('2091-01-09T08:40Z'), { method: 'manual' });

  const counts = await fetchSiteCounts(scope, site, new Date('2091-01-09T09:00Z'));

  expect(counts).toMatchObject({ validScanCount: 1, doneCount: 1, totalCount: 5 });
});

test('counts an overdue slot as missed before the slot job marks it', async () => {
  const { scope, site } = await createFixture();

  const counts = await fetchSiteCounts(scope, site, new Date('2091-01-08T10:26Z'));

  expect(counts).toMatchObject({ missedCount: 1, openMissedCount: 1 });
});

test.each([
  ['when the next slot becomes overdue', '2091-01-08T09:00Z', '2091-01-08T10:25Z'],
  ['at midnight after the last slot', '2091-01-08T20:00Z', '2091-01-09T00:00Z'],
])('counts expire %s', async (_description, now, expectedExpiry) => {
  const { scope, site } = await createFixture();

  const { expiresAtMs } = await fetchSiteCounts(scope, site, new Date(now));

  expect(new Date(expiresAtMs)).toEqual(new Date(expectedExpiry));
});

test.each([
  ['while both night shifts run', '2091-01-09T00:05Z', 15],
  ['after the first night shift', '2091-01-09T02:26Z', 13],
  ['after both night shifts', '2091-01-09T04:26Z', 10],
])(
  'the counts and the listener cover the same slots %s',
  async (_description, time, expectedCount) => {
    const { scope, site } = await createFixture([
      {},
      NIGHT_SHIFT,
      { ...NIGHT_SHIFT, windowEnd: '04:00' },
    ]);
    const now = new Date(time);

    const { totalCount } = await fetchSiteCounts(scope, site, now);
    const slots = await getFirstEmission(subscribeToCurrentSlots(scope, site, now));

    expect([totalCount, selectCurrentSlots(slots, 'UTC', now).length]).toEqual([
      expectedCount,
      expectedCount,
    ]);
  },
);

test('the listener reads one day when no night shift is running', async () => {
  const { scope, site } = await createFixture();

  const slots = await getFirstEmission(subscribeToCurrentSlots(scope, site, TUESDAY_NIGHT));

  expect(slots).toHaveLength(5);
});

test("a supervisor's summary counts each assigned site on its own date", async () => {
  const manager = await createManager();
  const { site: tokyo } = await createScheduledSite(manager, [{ daysOfWeek: [2] }], 'Asia/Tokyo');
  const { site: lima } = await createScheduledSite(manager, [{ daysOfWeek: [1] }], 'America/Lima');
  await createScheduledSite(manager, [{}]);
  const scope = await createDataScope(await createSupervisor(manager, [tokyo, lima]), [
    tokyo.id,
    lima.id,
  ]);

  const groups = groupSitesByDate([tokyo, lima], TUESDAY_NIGHT);
  const counts = await Promise.all(
    groups.map((group) => countCurrentSlots(scope, group, TUESDAY_NIGHT)),
  );

  expect(sumSlotCounts(counts).totalCount).toBe(10);
});
