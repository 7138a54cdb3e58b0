import { MAX_SCANS_PER_REQUEST } from '@tidystamp/domain';
import { differenceBy, partition } from 'es-toolkit/array';
import type { CancelTimer, Clock } from './clock';
import type { UploadItem } from './uploadItems';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 120_000;
const BATCH_GROWTH_FACTOR = 4;

type ItemKind = UploadItem['kind'];
/** The items of one request: an issue, or one or more scans. */
type Batch = UploadItem[];

const MAX_BATCH_SIZES: Record<ItemKind, number> = { scan: MAX_SCANS_PER_REQUEST, issue: 1 };

interface SchedulerDependencies {
  clock: Clock;
  canUpload: () => boolean;
  /** Never rejects. Resolves to false when the items need another attempt. */
  uploadBatch: (batch: Batch) => Promise<boolean>;
}

interface UploadScheduler {
  enqueueItem: (item: UploadItem) => void;
  /** Cancels every backoff and makes exactly `items` due, in their order. */
  resetSchedule: (items: UploadItem[]) => void;
  /** Resolves when no request is in flight. Items in backoff may remain. */
  waitUntilIdle: () => Promise<void>;
  isRetrying: () => boolean;
}

/**
 * Decides when each item is uploaded. At most one request of each kind is in flight: an issue
 * starts only when no scan is due, and a scan never waits for an issue's photos.
 */
export function createUploadScheduler({
  clock,
  canUpload,
  uploadBatch,
}: SchedulerDependencies): UploadScheduler {
  const dueItems: Record<ItemKind, UploadItem[]> = { scan: [], issue: [] };
  let batchSizes = { ...MAX_BATCH_SIZES };
  const activeUploads = new Map<ItemKind, { batch: Batch; completion: Promise<void> }>();
  const backoffsByItemId = new Map<string, { delayMs: number; cancelTimer: CancelTimer }>();

  function scheduleRetry(item: UploadItem): void {
    const lastDelayMs = backoffsByItemId.get(item.id)?.delayMs;
    const delayMs = lastDelayMs ? Math.min(2 * lastDelayMs, MAX_BACKOFF_MS) : INITIAL_BACKOFF_MS;
    const cancelTimer = clock.startTimer(() => enqueueItem(item), delayMs);
    backoffsByItemId.set(item.id, { delayMs, cancelTimer });
  }

  async function runUpload(kind: ItemKind, batch: Batch): Promise<void> {
    if (await uploadBatch(batch)) {
      for (const { id } of batch) backoffsByItemId.delete(id);
      batchSizes[kind] = Math.min(BATCH_GROWTH_FACTOR * batchSizes[kind], MAX_BATCH_SIZES[kind]);
    } else {
      // One scan can fail a whole request, so only an item that failed alone gets a backoff.
      batchSizes[kind] = 1;
      if (batch.length > 1) dueItems[kind].unshift(...batch);
      else batch.forEach(scheduleRetry);
    }
    activeUploads.delete(kind);
    startDueUploads();
  }

  function startNextUpload(kind: ItemKind): void {
    if (activeUploads.has(kind)) return;
    const batch = dueItems[kind].splice(0, batchSizes[kind]);
    if (batch.length > 0) activeUploads.set(kind, { batch, completion: runUpload(kind, batch) });
  }

  function startDueUploads(): void {
    if (!canUpload()) return;
    startNextUpload('scan');
    if (!activeUploads.has('scan')) startNextUpload('issue');
  }

  function enqueueItem(item: UploadItem): void {
    dueItems[item.kind].push(item);
    startDueUploads();
  }

  function resetSchedule(items: UploadItem[]): void {
    for (const { cancelTimer } of backoffsByItemId.values()) cancelTimer();
    backoffsByItemId.clear();
    const activeItems = [...activeUploads.values()].flatMap(({ batch }) => batch);
    const idleItems = differenceBy(items, activeItems, ({ id }) => id);
    [dueItems.scan, dueItems.issue] = partition(idleItems, ({ kind }) => kind === 'scan');
    batchSizes = { ...MAX_BATCH_SIZES };
    startDueUploads();
  }

  async function waitUntilIdle(): Promise<void> {
    while (activeUploads.size > 0) {
      await Promise.all([...activeUploads.values()].map((upload) => upload.completion));
    }
  }

  return { enqueueItem, resetSchedule, waitUntilIdle, isRetrying: () => backoffsByItemId.size > 0 };
}
