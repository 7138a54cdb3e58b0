import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit/function';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { getUploadQueue, startAutomaticUploads } from '../services/uploads/memberQueues';
import type { UploadItem, UploadStatus } from '../services/uploads/uploadItems';
import type { UploadQueue, UploadState } from '../services/uploads/uploadQueue';
import { useDependencies } from './useDependencies';
import { useMemberId } from './useSession';

export function useUploadQueue(): UploadQueue {
  return getUploadQueue(useDependencies(), useMemberId());
}

export function useAutomaticUploads(): void {
  const queue = useUploadQueue();
  const { auth } = useDependencies().firebaseClient;
  useEffect(() => startAutomaticUploads(queue, auth), [queue, auth]);
}

export function useUploadState<Selection>(selector: (state: UploadState) => Selection): Selection {
  return useStore(useUploadQueue().store, selector);
}

/** A covered screen is not subscribed, so that its render does not delay a scan's confirmation. */
export function useItemsWhileFocused(): UploadItem[] {
  const { store } = useUploadQueue();
  const subscribe = useIsFocused() ? store.subscribe : () => noop;
  return useSyncExternalStore(subscribe, () => store.getState().items);
}

/** Without `kind`, counts scans and issues together. */
export function useItemCount(status: UploadStatus, kind?: UploadItem['kind']): number {
  return useUploadState(
    ({ items }) =>
      items.filter((item) => item.status === status && (!kind || item.kind === kind)).length,
  );
}

export function useUnsentCount(): number {
  return useItemCount('waiting') + useItemCount('failed');
}
