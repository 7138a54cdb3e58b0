import { buildTagUri, parseTagUri, type Zone } from '@tidystamp/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Database } from '../database/createDatabase';
import { findRecord } from '../database/reads';

/** The zone, of any organization, that `tagToken` was issued for. A current token takes one read. */
export async function findZoneByToken(
  database: Database,
  tagToken: string,
): Promise<DocumentSnapshot<Zone> | undefined> {
  const isWellFormed = parseTagUri(buildTagUri(tagToken)) === tagToken;
  if (!isWellFormed) return undefined;

  const currentZones = await database.zones.where('tagToken', '==', tagToken).limit(1).get();
  if (!currentZones.empty) return currentZones.docs[0];

  const replacedToken = await findRecord(database.tagTokens.doc(tagToken));
  return replacedToken && database.zones.doc(replacedToken.zoneId).get();
}
