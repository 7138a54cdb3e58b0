import { TAG_TOKEN_LENGTH, type Zone } from '@tidystamp/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from '../database/createDatabase';
import { generateToken } from '../tokens';

/** Every token stays in `tagTokens`, so that an old label differs from an unknown one. */
export function issueTagToken(
  database: Database,
  { id: zoneId, orgId, siteId }: Pick<Zone, 'id' | 'orgId' | 'siteId'>,
  transaction: Transaction,
): string {
  const tagToken = generateToken(TAG_TOKEN_LENGTH);
  transaction.create(database.tagTokens.doc(tagToken), { id: tagToken, orgId, siteId, zoneId });
  return tagToken;
}
