import { buildMemberUid, type Member } from '@tidystamp/domain';
import { allowAnyCaller, assertSessionValid, type MemberClaims } from '../callables/authentication';
import { createCallableError } from '../callables/callableError';
import { defineCallable } from '../callables/defineCallable';
import { findRecord } from '../database/reads';
import { updateOptimistically } from '../database/writes';
import { assertNotExpired, getInviteId } from '../invites/inviteCodes';

export const issueMemberToken = defineCallable(
  'issueMemberToken',
  allowAnyCaller,
  async ({ inviteCode }, { database, auth, now }) => {
    const invite = await findRecord(database.invites.doc(getInviteId(inviteCode)));
    if (invite?.kind !== 'member') {
      throw createCallableError('invite_not_found', 'inviteCode matches no member invite');
    }
    const memberSnapshot = await database.members.doc(invite.memberId).get();
    const member = memberSnapshot.data();
    assertSessionValid(invite, member);
    assertNotExpired(invite, now);

    const claims: MemberClaims = { orgId: member.orgId, sessionVersion: member.sessionVersion };
    const customToken = await auth.createCustomToken(buildMemberUid(member.id), claims);
    await updateOptimistically<Member>(database, [memberSnapshot], ({ status, sessionVersion }) =>
      status === 'invited' && sessionVersion === claims.sessionVersion
        ? { status: 'active' }
        : null,
    );
    return { customToken, memberId: member.id, memberName: member.name, language: member.language };
  },
);
