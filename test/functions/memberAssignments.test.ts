import { createHash } from 'node:crypto';
import {
  createMember,
  createScheduleFixture,
  createSite,
  createSiteFixture,
  createZone,
  submitScanAt,
} from '../support/backend/fixtures';
import { getTestTime, runSlotJobAt, setCurrentTime } from '../support/backend/testBackend';

test("lists only the member's active sites and zones", async () => {
  const { manager, site, zone } = await createSiteFixture();
  await createZone(manager, await createSite(manager, { name: 'Unassigned' }));
  const deletedSite = await createSite(manager, { name: 'Deleted' });
  const archivedZone = await createZone(manager, site, 'Archived');
  const member = await createMember(manager, [site.id, deletedSite.id]);
  await manager.callFunction('archiveSite', { siteId: deletedSite.id });
  await manager.callFunction('archiveZone', { zoneId: archivedZone.id });

  expect(await member.callFunction('getMemberAssignments')).toMatchObject({
    member: { id: member.id, name: 'Rosa Díaz', language: 'es' },
    organizationName: 'Brightway',
    sites: [{ id: site.id }],
    zones: [{ id: zone.id }],
  });
});

test("gives a zone's token hash and never its token", async () => {
  const { member, zone } = await createSiteFixture();

  const assignments = await member.callFunction('getMemberAssignments');

  expect(assignments.zones[0].tagTokenHash).toBe(
    createHash('sha256').update(zone.tagToken).digest('hex'),
  );
  expect(JSON.stringify(assignments)).not.toContain(zone.tagToken);
});

test("shows a teammate's cleaning without the teammate's name", async () => {
  const { manager, site, zone, member } = await createScheduleFixture();
  const teammate = await createMember(manager, [site.id], { name: 'Luis Vega' });
  setCurrentTime(getTestTime('11:00'));
  await submitScanAt(teammate, zone, getTestTime('11:00'));

  const assignments = await member.callFunction('getMemberAssignments');

  expect(assignments.slots[0].status).toBe('done');
  expect(JSON.stringify(assignments)).not.toContain('Luis Vega');
});

test.each([
  ['01:00', ['2027-03-01', '2027-03-02', '2027-03-03']],
  ['03:00', ['2027-03-02', '2027-03-03']],
])('at %s lists the slots of a 22:00 to 02:00 shift for %j', async (time, expectedDates) => {
  const { member } = await createScheduleFixture({
    windowStart: '22:00',
    windowEnd: '02:00',
    endsNextDay: true,
    intervalMin: null,
  });
  await runSlotJobAt(getTestTime(time, 1));

  const { slots } = await member.callFunction('getMemberAssignments');

  expect(slots.map(({ localDate }) => localDate)).toEqual(expectedDates);
});
