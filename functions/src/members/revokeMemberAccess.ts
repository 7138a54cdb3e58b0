import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { getOwnedRecord } from '../database/reads';

export const revokeMemberAccess = defineCallable(
  'revokeMemberAccess',
  authenticateManager,
  ({ memberId }, { database, caller }) =>
    database.firestore.runTransaction(async (transaction) => {
      const memberReference = database.members.doc(memberId);
      const member = await getOwnedRecord(memberReference, caller.orgId, transaction);
      transaction.update(memberReference, {
        status: member.status === 'disabled' ? 'disabled' : 'invited',
        sessionVersion: member.sessionVersion + 1,
        inviteExpiresAt: null,
      });
    }),
);
