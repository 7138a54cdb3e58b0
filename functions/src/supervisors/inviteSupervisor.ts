import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { runManagerTransaction } from '../callables/runManagerTransaction';
import { getRecord } from '../database/reads';
import { deliverInviteEmail } from '../invites/deliverInviteEmail';
import { generateInviteLink, getInviteId } from '../invites/inviteCodes';
import { buildSupervisorInviteEmail } from '../invites/inviteEmails';
import { validateSiteIds } from '../sites/validateSiteIds';
import { cancelPendingInvites } from './supervisorInvites';

/** Never looks `email` up, so the response reveals nothing about its account. */
export const inviteSupervisor = defineCallable(
  'inviteSupervisor',
  authenticateManager,
  async (request, context) => {
    const { database, caller } = context;
    const { orgId } = caller;
    const { email } = request;
    const siteIds = await validateSiteIds(request.siteIds, context);
    const organization = await getRecord(database.organizations.doc(orgId));

    // Sending precedes the write, so that a failed resend leaves the earlier invite valid.
    const link = generateInviteLink('supervisor', caller.language, context);
    const content = buildSupervisorInviteEmail(caller, organization.name, link.url);
    await deliverInviteEmail(email, content, context);

    await runManagerTransaction(context, async (transaction) => {
      await cancelPendingInvites(database, { orgId, email }, transaction);
      const id = getInviteId(link.inviteCode);
      transaction.create(database.invites.doc(id), {
        id,
        kind: 'supervisor',
        orgId,
        email,
        siteIds,
        status: 'pending',
        expiresAt: new Date(link.expiresAt),
      });
    });
    return link;
  },
);
