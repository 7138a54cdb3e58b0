import { setRemovalClaim } from '../accounts/userAccounts';
import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { getSupervisor } from './getSupervisor';
import { cancelPendingInvites } from './supervisorInvites';

export const removeSupervisor = defineCallable(
  'removeSupervisor',
  authenticateManager,
  async ({ userId }, context) => {
    const { database, auth } = context;
    const supervisor = await getSupervisor(userId, context);
    // The claim precedes the deletion, because the deletion makes the app read the claim.
    await setRemovalClaim(auth, userId, true);
    await database.firestore.runTransaction(async (transaction) => {
      await cancelPendingInvites(database, supervisor, transaction);
      transaction.delete(database.users.doc(userId));
    });
  },
);
