import type { CancelTimer, Clock } from './clock';
import type { UploadItem } from './uploadItems';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 120_000;

type ItemKind = UploadItem['kind'];

interface SchedulerDependencies {
  clock: Clock;
  canUpload: () => boolean;
  /** Never rejects. Resolves to false when the item needs another attempt. */
  uploadItem: (item: UploadItem) => Promise<boolean>;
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
 * Decides when each item is uploaded. At most one scan and one issue are in flight: an issue starts
 * only when no scan is due, and a scan never waits for an issue's photos.
 */
export function createUploadScheduler({
  clock,
  canUpload,
  uploadItem,
}: SchedulerDependencies): UploadScheduler {
  const dueItems: Record<ItemKind, UploadItem[]> = { scan: [], issue: [] };
  const activeUploads = new Map<ItemKind, { itemId: string; completion: Promise<void> }>();
  const backoffsByItemId = new Map<string, { delayMs: number; cancelTimer: CancelTimer }>();

  function scheduleRetry(item: UploadItem): void {
    const lastDelayMs = backoffsByItemId.get(item.id)?.delayMs;
    const delayMs = lastDelayMs ? Math.min(2 * lastDelayMs, MAX_BACKOFF_MS) : INITIAL_BACKOFF_MS;
    const cancelTimer = clock.startTimer(() => enqueueItem(item), delayMs);
    backoffsByItemId.set(item.id, { delayMs, cancelTimer });
  }

  async function runUpload(item: UploadItem): Promise<void> {
    if (await uploadItem(item)) backoffsByItemId.delete(item.id);
    else scheduleRetry(item);
    activeUploads.delete(item.kind);
    startDueUploads();
  }

  function startNextUpload(kind: ItemKind): void {
    if (activeUploads.has(kind)) return;
    const item = dueItems[kind].shift();
    if (item) activeUploads.set(kind, { itemId: item.id, completion: runUpload(item) });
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
    const idleItems = items.filter((item) => item.id !== activeUploads.get(item.kind)?.itemId);
    dueItems.scan = idleItems.filter((item) => item.kind === 'scan');
    dueItems.issue = idleItems.filter((item) => item.kind === 'issue');
    startDueUploads();
  }

  async function waitUntilIdle(): Promise<void> {
    while (activeUploads.size > 0) {
      await Promise.all([...activeUploads.values()].map((upload) => upload.completion));
    }
  }

  return { enqueueItem, resetSchedule, waitUntilIdle, isRetrying: () => backoffsByItemId.size > 0 };
}
