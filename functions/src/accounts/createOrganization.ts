import { authenticateAccount } from '../callables/authentication';
import { createCallableError } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { getRecord } from '../database/reads';
import { catchWriteConflict } from '../database/writes';
import { buildUser, setRemovalClaim } from './userAccounts';

export const createOrganization = defineCallable(
  'createOrganization',
  authenticateAccount,
  async ({ name, organizationName, language }, { database, auth, caller, now }) => {
    const { uid, email } = caller;
    const userReference = database.users.doc(uid);
    const organizationReference = database.organizations.doc();
    const orgId = organizationReference.id;

    // A repeated request conflicts on the user document and creates nothing.
    await catchWriteConflict(
      database.firestore
        .batch()
        .create(
          userReference,
          buildUser({ id: uid, orgId, role: 'manager', name, email, language, siteIds: [] }),
        )
        .create(organizationReference, {
          id: orgId,
          name: organizationName,
          ownerUserId: uid,
          createdAt: now,
        })
        .commit(),
    );

    const user = await getRecord(userReference);
    if (user.role !== 'manager') {
      throw createCallableError('already_in_organization', `Caller ${uid} is a supervisor`);
    }
    await setRemovalClaim(auth, uid, false);
    return { orgId: user.orgId };
  },
);
