import type { Query, Transaction } from 'firebase-admin/firestore';
import { createCallableError } from '../callables/callableError';
import type { Database } from '../database/createDatabase';
import { findRecord } from '../database/reads';
import type { SupervisorInvite } from '../database/serverRecords';
import type { InvocationContext } from '../dependencies';
import { assertNotExpired, getInviteId } from '../invites/inviteCodes';

/** Includes expired invites, which the manager can send again or cancel. */
export function queryPendingInvites(database: Database, orgId: string): Query<SupervisorInvite> {
  return database.invites
    .where('orgId', '==', orgId)
    .where('kind', '==', 'supervisor')
    .where('status', '==', 'pending') as Query<SupervisorInvite>;
}

export async function cancelPendingInvites(
  database: Database,
  { orgId, email }: Pick<SupervisorInvite, 'orgId' | 'email'>,
  transaction: Transaction,
): Promise<void> {
  const query = queryPendingInvites(database, orgId).where('email', '==', email);
  const { docs } = await transaction.get(query);
  for (const { ref } of docs) transaction.update(ref, { status: 'cancelled' });
}

export async function getRedeemableInvite(
  inviteCode: string,
  { database, now }: InvocationContext,
  transaction?: Transaction,
): Promise<SupervisorInvite> {
  const invite = await findRecord(database.invites.doc(getInviteId(inviteCode)), transaction);
  if (invite?.kind !== 'supervisor') {
    throw createCallableError('invite_not_found', 'inviteCode matches no supervisor invite');
  }
  if (invite.status !== 'pending') {
    throw createCallableError(
      invite.status === 'accepted' ? 'invite_already_used' : 'invite_revoked',
      `The invite's status must be pending, got ${invite.status}`,
    );
  }
  assertNotExpired(invite, now);
  return invite;
}
