import type { User } from '@tidystamp/domain';
import { withTimeout } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Database } from '../database/createDatabase';
import { listRecords } from '../database/reads';
import type { Dependencies, PushContent } from '../dependencies';

export const PUSH_TIMEOUT_MS = 5_000;

export function listUsersWithAlertsOn(database: Database, orgId: string): Promise<User[]> {
  return listRecords(database.users.where('orgId', '==', orgId).where('pushEnabled', '==', true));
}

/** Resolves with whether every phone of `recipient` was reached. A failure is logged, not thrown. */
export async function deliverPush(
  recipient: User,
  { title, body, data }: PushContent,
  { database, pushSender }: Dependencies,
): Promise<boolean> {
  if (recipient.pushTokens.length === 0) return false;
  try {
    const { rejectedTokens } = await withTimeout(
      () => pushSender.send(recipient.pushTokens, title, body, data),
      PUSH_TIMEOUT_MS,
    );
    if (rejectedTokens.length === 0) return true;
    await database.users
      .doc(recipient.id)
      .update({ pushTokens: FieldValue.arrayRemove(...rejectedTokens) });
  } catch (error) {
    logger.warn(`Push failed for userId ${recipient.id}`, error);
  }
  return false;
}
