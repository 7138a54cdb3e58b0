import type { Zone } from '@tidystamp/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Database } from '../database/createDatabase';
import { listRecords } from '../database/reads';

export function listActiveZones(
  database: Database,
  siteId: string,
  transaction?: Transaction,
): Promise<Zone[]> {
  const query = database.zones.where('siteId', '==', siteId).where('archived', '==', false);
  return listRecords(query, transaction);
}
