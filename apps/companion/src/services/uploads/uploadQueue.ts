import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { sortBy } from 'es-toolkit/array';
import { Mutex } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../device/deviceAdapters';
import { readItems, readOtherMembersItems, removeItem, writeItem } from './itemStorage';
import { submitItems, type SubmissionDependencies } from './submitItems';
import type { IssueItem, ScanItem, UploadItem, UploadStatus } from './uploadItems';
import { createUploadScheduler } from './uploadScheduler';

const DUPLICATE_WINDOW_MS = millisecondsInMinute;
const HISTORY_RETENTION_MS = 7 * millisecondsInDay;
/** Upload results reach the store in batches, so that a backlog does not cause a render per item. */
const PUBLISH_DELAY_MS = 250;

export interface UploadState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** Every unsent item, and those that got a verdict in the last seven days. */
  items: UploadItem[];
  unreadableCount: number;
  /** True while an item waits because its last attempt failed. */
  isRetrying: boolean;
}

type NewScan = Pick<ScanItem, 'id' | 'zone' | 'tagToken' | 'tagTokenHash' | 'method'>;
type NewIssue = Pick<IssueItem, 'id' | 'zone' | 'text' | 'photoNames'>;

export interface UploadQueue {
  store: StoreApi<UploadState>;
  /** Resolves once the scan is stored. A token repeated within a minute yields the earlier scan. */
  addScan: (scan: NewScan) => Promise<{ scanId: string; isDuplicate: boolean }>;
  /** Resolves once the issue is stored. The queue then owns its photos. */
  addIssue: (issue: NewIssue) => Promise<void>;
  deleteItem: (item: UploadItem) => Promise<void>;
  /** Attempts every waiting item now, and resolves when no request is in flight. */
  sendWaitingItems: () => Promise<void>;
  /** The same, with the failed items too. */
  sendUnsentItems: () => Promise<void>;
}

interface QueueDependencies extends SubmissionDependencies {
  memberId: string;
  storage: KeyValueStorage;
  canUpload: () => boolean;
  /** Receives the storage errors that lose no item. */
  reportError: (error: unknown) => void;
}

function isExpired({ status, statusChangedAtMs }: UploadItem, nowMs: number): boolean {
  const hasVerdict = status === 'sent' || status === 'rejected';
  return hasVerdict && nowMs - statusChangedAtMs > HISTORY_RETENTION_MS;
}

/** One member's scans and issues, from the moment they are stored until they leave History. */
export function createUploadQueue(dependencies: QueueDependencies): UploadQueue {
  const { memberId, storage, photoStore, clock, canUpload, reportError } = dependencies;
  const itemsById = new Map<string, UploadItem>();
  const scheduler = createUploadScheduler({ clock, canUpload, uploadBatch });
  const mutex = new Mutex();
  const store = createStore<UploadState>(() => ({
    loadStatus: 'loading',
    items: [],
    unreadableCount: 0,
    isRetrying: false,
  }));
  let hasUnpublishedItems = false;
  let isPublishScheduled = false;
  let hasPrunedOtherMembers = false;

  function publishState(): void {
    const items = hasUnpublishedItems ? [...itemsById.values()] : store.getState().items;
    hasUnpublishedItems = false;
    store.setState({ items, isRetrying: scheduler.isRetrying() });
  }

  function schedulePublish(): void {
    if (isPublishScheduled) return;
    isPublishScheduled = true;
    clock.startTimer(() => {
      isPublishScheduled = false;
      publishState();
    }, PUBLISH_DELAY_MS);
  }

  function cacheItem(item: UploadItem): void {
    itemsById.set(item.id, item);
    hasUnpublishedItems = true;
  }

  function listItems(status: UploadStatus): UploadItem[] {
    return [...itemsById.values()].filter((item) => item.status === status);
  }

  async function loadItems(): Promise<void> {
    try {
      const { items, unreadableCount } = await readItems(storage, memberId);
      items.filter((item) => !itemsById.has(item.id)).forEach(cacheItem);
      publishState();
      store.setState({ loadStatus: 'loaded', unreadableCount });
    } catch (error) {
      reportError(error);
      store.setState({ loadStatus: 'failed' });
    }
  }

  /** Runs one operation at a time, after loading. A failed load does not prevent new items. */
  async function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      if (store.getState().loadStatus !== 'loaded') await loadItems();
      return await operation();
    } finally {
      mutex.release();
      publishState();
    }
  }

  async function deletePhotos(item: UploadItem): Promise<void> {
    if (item.kind !== 'issue') return;
    await Promise.all(item.photoNames.map((name) => photoStore.deletePhoto(name)));
  }

  async function storeStatus(submittedItem: UploadItem): Promise<void> {
    const item = { ...submittedItem, statusChangedAtMs: clock.getTimeMs() };
    try {
      await writeItem(storage, item);
      if (item.status === 'sent') await deletePhotos(item);
    } catch (error) {
      // The next launch sends the stored item again, and the server ignores the duplicate.
      reportError(error);
    }
    cacheItem(item);
  }

  async function uploadBatch(items: UploadItem[]): Promise<boolean> {
    const submittedItems = await submitItems(items, dependencies).catch(() => null);
    if (submittedItems) await Promise.all(submittedItems.map(storeStatus));
    schedulePublish();
    return submittedItems !== null;
  }

  function buildInitialFields(): Omit<UploadItem, 'id' | 'kind' | 'zone'> {
    const nowMs = clock.getTimeMs();
    return {
      memberId,
      createdAtMs: nowMs,
      status: 'waiting',
      statusChangedAtMs: nowMs,
      failureReason: null,
    };
  }

  async function addItem(item: UploadItem): Promise<void> {
    await writeItem(storage, item);
    cacheItem(item);
    scheduler.enqueueItem(item);
  }

  function findDuplicate(scan: ScanItem): UploadItem | undefined {
    return [...itemsById.values()].find(
      (item) =>
        item.kind === 'scan' &&
        item.tagToken === scan.tagToken &&
        Math.abs(scan.createdAtMs - item.createdAtMs) < DUPLICATE_WINDOW_MS,
    );
  }

  async function deleteItem(item: UploadItem): Promise<void> {
    await removeItem(storage, item);
    itemsById.delete(item.id);
    hasUnpublishedItems = true;
    schedulePublish();
    await deletePhotos(item);
  }

  async function deleteExpiredHistory(): Promise<void> {
    const nowMs = clock.getTimeMs();
    const items = [...itemsById.values()];
    // On a shared phone, a former member's own queue may never run again.
    if (!hasPrunedOtherMembers && store.getState().loadStatus === 'loaded') {
      hasPrunedOtherMembers = true;
      items.push(...(await readOtherMembersItems(storage, memberId)).items);
    }
    for (const item of items) {
      if (isExpired(item, nowMs)) await deleteItem(item);
    }
  }

  async function sendWaitingItems(): Promise<void> {
    await runExclusively(async () =>
      scheduler.resetSchedule(sortBy(listItems('waiting'), ['createdAtMs'])),
    );
    await scheduler.waitUntilIdle();
    await deleteExpiredHistory().catch(reportError);
    publishState();
  }

  return {
    store,
    deleteItem,
    sendWaitingItems,
    addScan(newScan) {
      const fields = { ...newScan, ...buildInitialFields() };
      const scan: ScanItem = { ...fields, kind: 'scan', rejectReason: null };
      return runExclusively(async () => {
        const duplicate = findDuplicate(scan);
        if (duplicate) return { scanId: duplicate.id, isDuplicate: true };
        await addItem(scan);
        return { scanId: scan.id, isDuplicate: false };
      });
    },
    addIssue(newIssue) {
      const issue: IssueItem = { ...newIssue, ...buildInitialFields(), kind: 'issue' };
      return runExclusively(() => addItem(issue));
    },
    sendUnsentItems() {
      for (const item of listItems('failed')) {
        cacheItem({ ...item, status: 'waiting', failureReason: null });
      }
      return sendWaitingItems();
    },
  };
}
