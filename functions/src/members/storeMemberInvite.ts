import type { InviteLink, Member } from '@tidystamp/domain';
import { assertSessionValid } from '../callables/authentication';
import type { Database } from '../database/createDatabase';
import { findRecord } from '../database/reads';
import { getInviteId } from '../invites/inviteCodes';

/** Throws when the member is disabled, or was revoked after it was read. */
export function storeMemberInvite(
  database: Database,
  { id: memberId, orgId, sessionVersion }: Member,
  link: InviteLink,
): Promise<void> {
  const id = getInviteId(link.inviteCode);
  const expiresAt = new Date(link.expiresAt);
  const session = { memberId, orgId, sessionVersion };
  const memberReference = database.members.doc(memberId);

  return database.firestore.runTransaction(async (transaction) => {
    assertSessionValid(session, await findRecord(memberReference, transaction));
    transaction.create(database.invites.doc(id), { ...session, id, kind: 'member', expiresAt });
    transaction.update(memberReference, { inviteExpiresAt: expiresAt });
  });
}
