import type { User } from '@tidystamp/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getActiveUser } from './authentication';
import type { CallContext } from './defineCallable';

/**
 * For a write that can create a record. It locks the caller's user document, which the
 * organization's deletion marks first, so no request in flight can leave a record behind.
 */
export function runManagerTransaction<Result>(
  { database, caller }: CallContext<User>,
  applyChange: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.firestore.runTransaction(async (transaction) => {
    await getActiveUser(database, caller.id, transaction);
    return applyChange(transaction);
  });
}
