import { assertMemberEnabled, authenticateManager } from '../callables/authentication';
import { createCallableError } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { getOwnedRecord, getRecord } from '../database/reads';
import { deliverInviteEmail } from '../invites/deliverInviteEmail';
import { generateInviteLink } from '../invites/inviteCodes';
import { buildMemberInviteEmail } from '../invites/inviteEmails';
import { storeMemberInvite } from './storeMemberInvite';

export const sendInviteEmail = defineCallable(
  'sendInviteEmail',
  authenticateManager,
  async ({ memberId }, context) => {
    const { database, caller } = context;
    const member = await getOwnedRecord(database.members.doc(memberId), caller.orgId);
    assertMemberEnabled(member);
    if (!member.email) {
      throw createCallableError('member_has_no_email', `memberId ${memberId} has no email`);
    }
    const organization = await getRecord(database.organizations.doc(caller.orgId));

    // Sending precedes the write, so that a failed send leaves `inviteExpiresAt` unchanged.
    const link = generateInviteLink('member', member.language, context);
    const content = buildMemberInviteEmail(member, organization.name, link.url);
    await deliverInviteEmail(member.email, content, context);
    await storeMemberInvite(member, link, context);
  },
);
