import { authenticateAccount } from '../callables/authentication';
import { createCallableError } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { findRecord } from '../database/reads';
import { deleteOrganization } from './deleteOrganization';
import { deleteAuthAccounts } from './userAccounts';

const MAX_SIGN_IN_AGE_SECONDS = 300;

export const deleteAccount = defineCallable(
  'deleteAccount',
  authenticateAccount,
  async (_request, context) => {
    const { database, auth, caller, now } = context;
    const signInAgeSeconds = Math.floor(now.getTime() / 1000) - caller.token.auth_time;
    if (signInAgeSeconds > MAX_SIGN_IN_AGE_SECONDS) {
      throw createCallableError(
        'recent_sign_in_required',
        `auth_time must be at most ${MAX_SIGN_IN_AGE_SECONDS} seconds old, got ${signInAgeSeconds}`,
      );
    }

    const userReference = database.users.doc(caller.uid);
    const user = await findRecord(userReference);
    const organization = user && (await findRecord(database.organizations.doc(user.orgId)));
    if (organization?.ownerUserId === caller.uid) {
      await deleteOrganization(organization, context);
    } else {
      await userReference.delete();
    }
    await deleteAuthAccounts(auth, [caller.uid]);
  },
);
