import { randomUUID } from 'node:crypto';
import { backend } from '../../../dev/data/directCalls';
import { writeInBatches } from '../../../dev/data/writeInBatches';

/** Stores records of `zone` directly, since the server accepts no scan older than 72 hours. */
export function writeZoneRecords(collectionName, zone, records) {
  const collection = backend.database.firestore.collection(collectionName);
  const { orgId, siteId, id: zoneId, name: zoneName } = zone;
  return writeInBatches(records, (batch, { id = randomUUID(), ...record }) =>
    batch.set(collection.doc(id), { ...record, id, orgId, siteId, zoneId, zoneName }),
  );
}
