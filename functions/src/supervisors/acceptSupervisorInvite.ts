import { normalizeEmail } from '@tidystamp/domain';
import { buildUser, setRemovalClaim } from '../accounts/userAccounts';
import { authenticateAccount } from '../callables/authentication';
import { createCallableError } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { findRecord } from '../database/reads';
import { getRedeemableInvite } from './supervisorInvites';

export const acceptSupervisorInvite = defineCallable(
  'acceptSupervisorInvite',
  authenticateAccount,
  async ({ inviteCode, name, language }, context) => {
    const { database, auth, caller } = context;
    const userReference = database.users.doc(caller.uid);

    const response = await database.firestore.runTransaction(async (transaction) => {
      const invite = await getRedeemableInvite(inviteCode, context, transaction);
      const { orgId, email, siteIds } = invite;
      if (email !== normalizeEmail(caller.email)) {
        throw createCallableError(
          'invite_email_mismatch',
          "The invite's email differs from the caller's",
        );
      }
      if (await findRecord(userReference, transaction)) {
        throw createCallableError(
          'already_in_organization',
          `Caller ${caller.uid} already has a user document`,
        );
      }
      transaction.create(
        userReference,
        buildUser({ id: caller.uid, orgId, role: 'supervisor', name, email, language, siteIds }),
      );
      transaction.update(database.invites.doc(invite.id), { status: 'accepted' });
      return { orgId };
    });

    await setRemovalClaim(auth, caller.uid, false);
    return response;
  },
);
