import type { InviteLink, Member, User } from '@tidystamp/domain';
import { assertSessionValid } from '../callables/authentication';
import type { CallContext } from '../callables/defineCallable';
import { runManagerTransaction } from '../callables/runManagerTransaction';
import { findRecord } from '../database/reads';
import { getInviteId } from '../invites/inviteCodes';

/** Throws when the member is disabled, or was revoked after it was read. */
export function storeMemberInvite(
  { id: memberId, orgId, sessionVersion }: Member,
  link: InviteLink,
  context: CallContext<User>,
): Promise<void> {
  const { database } = context;
  const id = getInviteId(link.inviteCode);
  const expiresAt = new Date(link.expiresAt);
  const session = { memberId, orgId, sessionVersion };
  const memberReference = database.members.doc(memberId);

  return runManagerTransaction(context, async (transaction) => {
    assertSessionValid(session, await findRecord(memberReference, transaction));
    transaction.create(database.invites.doc(id), { ...session, id, kind: 'member', expiresAt });
    transaction.update(memberReference, { inviteExpiresAt: expiresAt });
  });
}
