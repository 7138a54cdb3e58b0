import { buildTagUri, parseTagUri, type Zone } from '@tidystamp/domain';
import { uniq } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Database } from '../database/createDatabase';
import { findRecord, querySnapshotsByValues } from '../database/reads';

/** The zone, of any organization, that each token was issued for. A current token takes one read. */
export async function findZonesByToken(
  database: Database,
  scannedTokens: readonly string[],
): Promise<Map<string, DocumentSnapshot<Zone>>> {
  const tagTokens = uniq(scannedTokens).filter(
    (token) => parseTagUri(buildTagUri(token)) === token,
  );
  const currentZones = await querySnapshotsByValues(database.zones, 'tagToken', tagTokens);
  const zonesByToken = new Map<string, DocumentSnapshot<Zone>>(
    currentZones.map((snapshot) => [snapshot.get('tagToken'), snapshot]),
  );

  async function addReplacedToken(tagToken: string): Promise<void> {
    const issuedToken = await findRecord(database.tagTokens.doc(tagToken));
    if (issuedToken) zonesByToken.set(tagToken, await database.zones.doc(issuedToken.zoneId).get());
  }

  await Promise.all(tagTokens.filter((token) => !zonesByToken.has(token)).map(addReplacedToken));
  return zonesByToken;
}
