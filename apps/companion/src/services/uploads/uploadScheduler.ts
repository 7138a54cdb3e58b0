import { MAX_SCANS_PER_REQUEST } from '@tidystamp/domain';
import { chunk, differenceBy, partition } from 'es-toolkit/array';
import type { CancelTimer, Clock } from './clock';
import type { UploadItem } from './uploadItems';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 120_000;

type ItemKind = UploadItem['kind'];
/** The items of one request: an issue, or one or more scans. */
type Batch = UploadItem[];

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
  const dueBatches: Record<ItemKind, Batch[]> = { scan: [], issue: [] };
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
    } else if (batch.length > 1) {
      // One scan can fail a whole request, so each is attempted alone before any backoff.
      dueBatches[kind].unshift(...chunk(batch, 1));
    } else {
      batch.forEach(scheduleRetry);
    }
    activeUploads.delete(kind);
    startDueUploads();
  }

  function startNextUpload(kind: ItemKind): void {
    if (activeUploads.has(kind)) return;
    const batch = dueBatches[kind].shift();
    if (batch) activeUploads.set(kind, { batch, completion: runUpload(kind, batch) });
  }

  function startDueUploads(): void {
    if (!canUpload()) return;
    startNextUpload('scan');
    if (!activeUploads.has('scan')) startNextUpload('issue');
  }

  function enqueueItem(item: UploadItem): void {
    dueBatches[item.kind].push([item]);
    startDueUploads();
  }

  function resetSchedule(items: UploadItem[]): void {
    for (const { cancelTimer } of backoffsByItemId.values()) cancelTimer();
    backoffsByItemId.clear();
    const activeItems = [...activeUploads.values()].flatMap(({ batch }) => batch);
    const idleItems = differenceBy(items, activeItems, ({ id }) => id);
    const [scans, issues] = partition(idleItems, ({ kind }) => kind === 'scan');
    dueBatches.scan = chunk(scans, MAX_SCANS_PER_REQUEST);
    dueBatches.issue = chunk(issues, 1);
    startDueUploads();
  }

  async function waitUntilIdle(): Promise<void> {
    while (activeUploads.size > 0) {
      await Promise.all([...activeUploads.values()].map((upload) => upload.completion));
    }
  }

  return { enqueueItem, resetSchedule, waitUntilIdle, isRetrying: () => backoffsByItemId.size > 0 };
}
