import type { User } from '@tidystamp/domain';
import { createCallableError } from '../callables/callableError';
import type { CallContext } from '../callables/defineCallable';
import { getOwnedRecord } from '../database/reads';

export async function getSupervisor(
  userId: string,
  { database, caller }: CallContext<User>,
): Promise<User> {
  const user = await getOwnedRecord(database.users.doc(userId), caller.orgId);
  if (user.role !== 'supervisor') {
    throw createCallableError(
      'role_not_allowed',
      `userId ${userId} must be a supervisor, got ${user.role}`,
    );
  }
  return user;
}
