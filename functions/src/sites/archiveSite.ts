import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { getOwnedRecord } from '../database/reads';
import { changeSchedules, listSiteSchedules } from '../schedules/changeSchedules';
import { listActiveZones } from '../zones/listActiveZones';

export const archiveSite = defineCallable(
  'archiveSite',
  authenticateManager,
  ({ siteId }, context) =>
    changeSchedules(context, async (transaction) => {
      const { database, caller } = context;
      const siteReference = database.sites.doc(siteId);
      await getOwnedRecord(siteReference, caller.orgId, transaction);
      const zones = await listActiveZones(database, siteId, transaction);
      const schedules = await listSiteSchedules(database, siteId, transaction);

      transaction.update(siteReference, { archived: true });
      for (const { id } of zones) transaction.update(database.zones.doc(id), { archived: true });
      return schedules.map((schedule) => ({ ...schedule, active: false }));
    }),
);
