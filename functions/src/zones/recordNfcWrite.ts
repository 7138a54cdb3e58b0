import { authenticateManager } from '../callables/authentication';
import { createCallableError } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { getUnarchivedRecord } from '../database/reads';

export const recordNfcWrite = defineCallable(
  'recordNfcWrite',
  authenticateManager,
  ({ zoneId, tokenVersion }, { database, caller, now }) =>
    database.firestore.runTransaction(async (transaction) => {
      const zoneReference = database.zones.doc(zoneId);
      const zone = await getUnarchivedRecord(zoneReference, caller.orgId, transaction);
      if (zone.tokenVersion !== tokenVersion) {
        throw createCallableError(
          'token_version_changed',
          `tokenVersion must be ${zone.tokenVersion}, got ${tokenVersion}`,
        );
      }
      transaction.update(zoneReference, { nfcWrittenAt: now });
    }),
);
