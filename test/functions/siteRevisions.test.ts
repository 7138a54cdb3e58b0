import { failNextCommit, interceptNextCommit } from '../support/backend/commitInterceptor';
import { buildScanRequest, createScheduleFixture, createZone } from '../support/backend/fixtures';
import {
  getTestTime,
  readRecord,
  readSlots,
  runSlotJobAt,
  setCurrentTime,
} from '../support/backend/testBackend';

let manager, site, zone, unscheduledZone, member, schedule;

beforeEach(async () => {
  ({ manager, site, zone, member, schedule } = await createScheduleFixture({ intervalMin: 60 }));
  unscheduledZone = await createZone(manager, site, 'Kitchen');
  await runSlotJobAt(getTestTime('11:26'));
});

test.each([
  ['a scan', () => member.callFunction('submitScan', buildScanRequest(zone))],
  ['a missed slot', () => runSlotJobAt(getTestTime('12:26'))],
  [
    'an acknowledgement',
    async () => manager.callFunction('acknowledgeAlerts', { slotIds: [(await readSlots())[0].id] }),
  ],
  ['a deleted schedule', () => manager.callFunction('deleteSchedule', schedule)],
  ['a new zone', () => createZone(manager, site, 'Stairs')],
  ['an archived zone', () => manager.callFunction('archiveZone', { zoneId: unscheduledZone.id })],
])("%s increments the site's revision", async (_description, applyChange) => {
  const revisionBefore = await readRecord('siteRevisions', site.id);

  await applyChange();

  expect(await readRecord('siteRevisions', site.id)).toEqual({
    id: site.id,
    orgId: manager.orgId,
    siteId: site.id,
    revision: revisionBefore.revision + 1,
  });
});

test('a failed increment does not fail the scan', async () => {
  const revisionBefore = await readRecord('siteRevisions', site.id);
  failNextCommit('siteRevisions');

  const verdict = await member.callFunction('submitScan', buildScanRequest(zone));

  expect(verdict).toMatchObject({ valid: true });
  expect(await readRecord('siteRevisions', site.id)).toEqual(revisionBefore);
});

test("a scan that overlaps the organization's deletion does not recreate the revision", async () => {
  setCurrentTime(getTestTime('09:00'));
  interceptNextCommit('siteRevisions', () => manager.callFunction('deleteAccount'));

  await member.callFunction('submitScan', buildScanRequest(zone));

  expect(await readRecord('siteRevisions', site.id)).toBeUndefined();
});
