import { authenticateManager } from '../callables/authentication';
import { createCallableError } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { createNotFoundError, getOwnedRecord } from '../database/reads';

export const cancelSupervisorInvite = defineCallable(
  'cancelSupervisorInvite',
  authenticateManager,
  ({ inviteId }, { database, caller }) =>
    database.firestore.runTransaction(async (transaction) => {
      const inviteReference = database.invites.doc(inviteId);
      const invite = await getOwnedRecord(inviteReference, caller.orgId, transaction);
      if (invite.kind !== 'supervisor') throw createNotFoundError(inviteReference);
      if (invite.status === 'accepted') {
        throw createCallableError('invite_already_used', `inviteId ${inviteId} is accepted`);
      }
      transaction.update(inviteReference, { status: 'cancelled' });
    }),
);
