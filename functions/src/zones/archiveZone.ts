import { without } from 'es-toolkit';
import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { getOwnedRecord } from '../database/reads';
import { changeSchedules, listSiteSchedules } from '../schedules/changeSchedules';
import { incrementSiteRevision } from '../sites/incrementSiteRevision';

/** Removes the zone from its schedules, and pauses a schedule that has no other zone. */
export const archiveZone = defineCallable(
  'archiveZone',
  authenticateManager,
  async ({ zoneId }, context) => {
    const { database, caller } = context;
    const zoneReference = database.zones.doc(zoneId);
    const { siteId } = await getOwnedRecord(zoneReference, caller.orgId);

    await changeSchedules(context, async (transaction) => {
      const schedules = await listSiteSchedules(database, siteId, transaction);

      transaction.update(zoneReference, { archived: true });
      return schedules
        .filter((schedule) => schedule.zoneIds.includes(zoneId))
        .map((schedule) => {
          const zoneIds = without(schedule.zoneIds, zoneId);
          return { ...schedule, zoneIds, active: schedule.active && zoneIds.length > 0 };
        });
    });
    await incrementSiteRevision(database, { orgId: caller.orgId, siteId });
  },
);
