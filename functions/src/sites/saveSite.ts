import { isEqual, uniq } from 'es-toolkit';
import { authenticateManager } from '../callables/authentication';
import { assertWithinLimit } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { assertNotArchived, countRecords, findOwnedRecord } from '../database/reads';
import { changeSchedules, listSiteSchedules } from '../schedules/changeSchedules';

export const saveSite = defineCallable('saveSite', authenticateManager, (request, context) =>
  changeSchedules(context, async (transaction) => {
    const { database, caller, now } = context;
    const { orgId } = caller;
    const { siteId, name, timeZone } = request;
    const siteReference = database.sites.doc(siteId);

    const storedSite = await findOwnedRecord(siteReference, orgId, transaction);
    if (storedSite) {
      assertNotArchived(storedSite);
    } else {
      const siteCount = await countRecords(
        database.sites.where('orgId', '==', orgId).where('archived', '==', false),
      );
      assertWithinLimit('sitesPerOrganization', siteCount + 1);
    }

    const closedDates = uniq(request.closedDates ?? storedSite?.closedDates ?? []).sort();
    const isCalendarChanged =
      storedSite &&
      (storedSite.timeZone !== timeZone || !isEqual(storedSite.closedDates, closedDates));
    const schedules = isCalendarChanged
      ? await listSiteSchedules(database, siteId, transaction)
      : [];

    transaction.set(siteReference, {
      id: siteId,
      orgId,
      siteId,
      name,
      address: request.address ?? null,
      timeZone,
      closedDates,
      archived: false,
      createdAt: storedSite?.createdAt ?? now,
    });
    return schedules.filter(({ active }) => active);
  }),
);
