import { MAX_FILTER_VALUES } from '@tidystamp/domain';
import { chunk, uniq } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { createCallableError } from '../callables/callableError';

export async function findRecord<RecordType>(
  reference: DocumentReference<RecordType>,
  transaction?: Transaction,
): Promise<RecordType | undefined> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

export function createNotFoundError({ path }: { path: string }): Error {
  return createCallableError('record_not_found', `${path} is not in the caller's organization`);
}

export async function getRecord<RecordType>(
  reference: DocumentReference<RecordType>,
): Promise<RecordType> {
  const record = await findRecord(reference);
  if (!record) throw createNotFoundError(reference);
  return record;
}

/** Returns undefined for an unused id, and throws for an id that another organization uses. */
export async function findOwnedRecord<RecordType extends { orgId: string }>(
  reference: DocumentReference<RecordType>,
  orgId: string,
  transaction?: Transaction,
): Promise<RecordType | undefined> {
  const record = await findRecord(reference, transaction);
  if (record && record.orgId !== orgId) throw createNotFoundError(reference);
  return record;
}

export async function getOwnedRecord<RecordType extends { orgId: string }>(
  reference: DocumentReference<RecordType>,
  orgId: string,
  transaction?: Transaction,
): Promise<RecordType> {
  const record = await findOwnedRecord(reference, orgId, transaction);
  if (!record) throw createNotFoundError(reference);
  return record;
}

export function assertNotArchived(record: { id: string; archived: boolean }): void {
  if (record.archived) {
    throw createCallableError('record_archived', `Record ${record.id} is archived`);
  }
}

export async function getUnarchivedRecord<
  RecordType extends { id: string; orgId: string; archived: boolean },
>(
  reference: DocumentReference<RecordType>,
  orgId: string,
  transaction: Transaction,
): Promise<RecordType> {
  const record = await getOwnedRecord(reference, orgId, transaction);
  assertNotArchived(record);
  return record;
}

export async function getSnapshots<RecordType>(
  references: DocumentReference<RecordType>[],
  transaction?: Transaction,
): Promise<DocumentSnapshot<RecordType>[]> {
  const [firstReference] = references;
  if (!firstReference) return [];
  if (transaction) return transaction.getAll(...references);
  // Firestore.getAll applies each reference's converter, but its type is not generic.
  const snapshots = await firstReference.firestore.getAll(...(references as DocumentReference[]));
  return snapshots as DocumentSnapshot<RecordType>[];
}

/** Returns one record per distinct id, in order, and throws unless `orgId` owns them all. */
export async function getOwnedRecords<RecordType extends { orgId: string }>(
  collection: CollectionReference<RecordType>,
  ids: readonly string[],
  orgId: string,
  transaction?: Transaction,
): Promise<RecordType[]> {
  const references = [...new Set(ids)].map((id) => collection.doc(id));
  const snapshots = await getSnapshots(references, transaction);
  return snapshots.map((snapshot) => {
    const record = snapshot.data();
    if (record?.orgId !== orgId) throw createNotFoundError(snapshot.ref);
    return record;
  });
}

export async function listRecords<RecordType>(
  query: Query<RecordType>,
  transaction?: Transaction,
): Promise<RecordType[]> {
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  return docs.map((snapshot) => snapshot.data());
}

/** An `in` query for any number of `values`. */
export async function querySnapshotsByValues<RecordType>(
  query: Query<RecordType>,
  fieldName: keyof RecordType & string,
  values: readonly unknown[],
): Promise<DocumentSnapshot<RecordType>[]> {
  const results = await Promise.all(
    chunk(uniq(values), MAX_FILTER_VALUES).map((group) =>
      query.where(fieldName, 'in', group).get(),
    ),
  );
  return results.flatMap(({ docs }) => docs);
}

export async function countRecords<RecordType>(query: Query<RecordType>): Promise<number> {
  return (await query.count().get()).data().count;
}
