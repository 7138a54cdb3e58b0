import type { Member } from '@tidystamp/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import { createCallableError } from '../callables/callableError';
import type { Database } from '../database/createDatabase';

/**
 * A batch that commits only while the member exists; its update changes nothing. An organization's
 * members are deleted before its scans and issues, so no request in flight can leave one behind.
 */
export function createMemberBatch(database: Database, { id }: Member): WriteBatch {
  return database.firestore.batch().update(database.members.doc(id), { id });
}

export function createMemberDeletedError({ id }: Member): Error {
  return createCallableError('session_revoked', `memberId ${id} was deleted during the request`);
}
