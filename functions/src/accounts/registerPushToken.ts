import { FieldValue } from 'firebase-admin/firestore';
import { authenticateUser } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { getOwnedRecord } from '../database/reads';

const MAX_PUSH_TOKENS_PER_USER = 20;

export const registerPushToken = defineCallable(
  'registerPushToken',
  authenticateUser,
  ({ pushToken }, { database, caller }) =>
    database.firestore.runTransaction(async (transaction) => {
      const userReference = database.users.doc(caller.id);
      const { pushTokens } = await getOwnedRecord(userReference, caller.orgId, transaction);
      if (pushTokens.includes(pushToken)) return;

      const previousOwners = await transaction.get(
        database.users.where('pushTokens', 'array-contains', pushToken),
      );
      for (const { ref } of previousOwners.docs) {
        transaction.update(ref, { pushTokens: FieldValue.arrayRemove(pushToken) });
      }
      transaction.update(userReference, {
        pushTokens: [...pushTokens, pushToken].slice(-MAX_PUSH_TOKENS_PER_USER),
      });
    }),
);
