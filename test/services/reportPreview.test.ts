import { fetchChartBars } from '../../apps/manager/src/services/reportPreview';
import { createSite, createSupervisor, createZone } from '../../dev/data/builders';
import { createReportFixture } from '../support/backend/reportFixtures';
import { signInClient } from '../support/backend/serviceClients';
import { writeZoneRecords } from '../support/backend/zoneRecords';
import { buildReportSlot } from '../support/reportRecords';

// Far in the future, so that no other test's slot job marks the pending slots.
const RANGE = { startDate: '2090-01-04', endDate: '2090-01-05' };
const NOW = new Date('2090-01-05T12:00Z');
let fixture;

beforeAll(async () => {
  fixture = await createReportFixture();
  const otherSite = await createSite(fixture.manager, { name: 'Harbor Offices' });
  const otherZone = await createZone(fixture.manager, otherSite);
  await writeZoneRecords('slots', otherZone, [buildReportSlot('2090-01-04T08:00Z', 'done')]);
  await writeZoneRecords('slots', fixture.zone, [
    buildReportSlot('2090-01-03T08:00Z', 'done'),
    buildReportSlot('2090-01-04T08:00Z', 'done'),
    buildReportSlot('2090-01-04T10:00Z', 'missed'),
    buildReportSlot('2090-01-05T08:00Z', 'pending'),
    buildReportSlot('2090-01-05T11:00Z', 'pending'),
  ]);
});

async function fetchCounts(app, siteIds) {
  const bars = await fetchChartBars({ app, orgId: fixture.manager.orgId, siteIds }, RANGE, NOW);
  return bars.map(({ doneCount, missedCount }) => ({ doneCount, missedCount }));
}

test("a site's chart counts an overdue slot as missed and a due one as neither", async () => {
  const app = await signInClient(await createSupervisor(fixture.manager, [fixture.site]));

  expect(await fetchCounts(app, [fixture.site.id])).toEqual([
    { doneCount: 1, missedCount: 1 },
    { doneCount: 0, missedCount: 1 },
  ]);
});

test("a manager's chart of all sites adds them up", async () => {
  const [firstBar] = await fetchCounts(fixture.app, null);

  expect(firstBar).toEqual({ doneCount: 2, missedCount: 1 });
});
