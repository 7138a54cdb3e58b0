import { chunk } from 'es-toolkit';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { Database } from './createDatabase';
import { getSnapshots } from './reads';

export const WRITE_BATCH_SIZE = 400;

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Resolves with null when a precondition of `write` fails. */
export async function catchWriteConflict<Result>(write: Promise<Result>): Promise<Result | null> {
  try {
    return await write;
  } catch (error) {
    if (CONFLICT_CODES.includes((error as { code: GrpcStatus }).code)) return null;
    throw error;
  }
}

/** Returns null to leave the record unchanged. */
type GetChanges<RecordType> = (record: RecordType) => Partial<RecordType> | null;

function buildUpdateBatch<RecordType>(
  database: Database,
  snapshots: readonly DocumentSnapshot<RecordType>[],
  getChanges: GetChanges<RecordType>,
): WriteBatch | null {
  let batch: WriteBatch | null = null;
  for (const snapshot of snapshots) {
    const record = snapshot.data();
    const changes: DocumentData | null = record ? getChanges(record) : null;
    if (!changes) continue;
    batch ??= database.firestore.batch();
    batch.update(snapshot.ref, changes, { lastUpdateTime: snapshot.updateTime });
  }
  return batch;
}

/**
 * Read-modify-write without locks, for documents that are already read: after a concurrent write
 * they are read again and `getChanges` is reapplied. Deleted documents are skipped.
 */
export async function updateOptimistically<RecordType>(
  database: Database,
  snapshots: readonly DocumentSnapshot<RecordType>[],
  getChanges: GetChanges<RecordType>,
): Promise<void> {
  for (const batchSnapshots of chunk(snapshots, WRITE_BATCH_SIZE)) {
    let batch = buildUpdateBatch(database, batchSnapshots, getChanges);
    while (batch && !(await catchWriteConflict(batch.commit()))) {
      const currentSnapshots = await getSnapshots(batchSnapshots.map(({ ref }) => ref));
      batch = buildUpdateBatch(database, currentSnapshots, getChanges);
    }
  }
}
