import { authenticateManager } from '../callables/authentication';
import { defineCallable } from '../callables/defineCallable';
import { getOwnedRecord } from '../database/reads';
import { generateInviteLink } from '../invites/inviteCodes';
import { storeMemberInvite } from './storeMemberInvite';

export const createMemberInvite = defineCallable(
  'createMemberInvite',
  authenticateManager,
  async ({ memberId }, context) => {
    const { database, caller } = context;
    const member = await getOwnedRecord(database.members.doc(memberId), caller.orgId);
    const link = generateInviteLink('member', member.language, context);
    await storeMemberInvite(member, link, context);
    return link;
  },
);
