import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { runManagerTransaction } from '../callables/runManagerTransaction';
import { getUnarchivedRecord } from '../database/reads';
import { issueTagToken } from './issueTagToken';

export const regenerateZoneCode = defineCallable(
  'regenerateZoneCode',
  authenticateManager,
  ({ zoneId }, context) =>
    runManagerTransaction(context, async (transaction) => {
      const { database, caller } = context;
      const zoneReference = database.zones.doc(zoneId);
      const zone = await getUnarchivedRecord(zoneReference, caller.orgId, transaction);
      transaction.update(zoneReference, {
        tagToken: issueTagToken(database, zone, transaction),
        tokenVersion: zone.tokenVersion + 1,
        nfcWrittenAt: null,
      });
    }),
);
