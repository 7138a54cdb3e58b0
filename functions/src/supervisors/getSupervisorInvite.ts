import { allowAnyCaller } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { getRecord } from '../database/reads';
import { getRedeemableInvite } from './supervisorInvites';

export const getSupervisorInvite = defineCallable(
  'getSupervisorInvite',
  allowAnyCaller,
  async ({ inviteCode }, context) => {
    const { orgId, email } = await getRedeemableInvite(inviteCode, context);
    const organization = await getRecord(context.database.organizations.doc(orgId));
    return { organizationName: organization.name, email };
  },
);
