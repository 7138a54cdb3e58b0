import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { getOwnedRecord } from '../database/reads';

export const setMemberDisabled = defineCallable(
  'setMemberDisabled',
  authenticateManager,
  ({ memberId, disabled }, { database, caller }) =>
    database.firestore.runTransaction(async (transaction) => {
      const memberReference = database.members.doc(memberId);
      const member = await getOwnedRecord(memberReference, caller.orgId, transaction);
      if (disabled === (member.status === 'disabled')) return;
      transaction.update(memberReference, {
        status: disabled ? 'disabled' : 'invited',
        sessionVersion: member.sessionVersion + (disabled ? 1 : 0),
        inviteExpiresAt: null,
      });
    }),
);
