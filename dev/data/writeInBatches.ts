import { WRITE_BATCH_SIZE } from '@tidystamp/functions/database/writes';
import { chunk } from 'es-toolkit';
import type { WriteBatch } from 'firebase-admin/firestore';
import { backend } from './directCalls';

/** `addWrite` adds one write for `item` to `batch`. */
export async function writeInBatches<Item>(
  items: readonly Item[],
  addWrite: (batch: WriteBatch, item: Item) => void,
): Promise<void> {
  for (const batchItems of chunk(items, WRITE_BATCH_SIZE)) {
    const batch = backend.database.firestore.batch();
    for (const item of batchItems) addWrite(batch, item);
    await batch.commit();
  }
}
