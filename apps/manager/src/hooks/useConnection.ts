import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useHasConnection } from '@tidystamp/client';
import { useToast } from '@tidystamp/ui';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionStore } from '../store/connectionStore';

export function useIsOffline(): boolean {
  const hasConnection = useHasConnection();
  const isServerReachable = useConnectionStore((state) => state.isServerReachable);
  return !hasConnection || !isServerReachable;
}

export interface OnlineActionProps {
  onPress: () => void;
  isDimmed: boolean;
}

/** Wraps a create or edit action: offline, its control is dimmed and a toast explains why. */
export function useOnlineAction(): (action: () => unknown) => OnlineActionProps {
  const { t } = useTranslation('manager');
  const isOffline = useIsOffline();
  const showToast = useToast();
  return (action) => ({
    onPress: isOffline ? () => showToast(t('shell.offlineToast')) : action,
    isDimmed: isOffline,
  });
}

/** When the oldest data in use last came from the server, in epoch ms; null without data. */
export function useOldestDataTime(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const subscribeToCache = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  return useSyncExternalStore(subscribeToCache, () => {
    const updateTimes = queryCache
      .findAll({ type: 'active', predicate: (query) => query.state.data !== undefined })
      .map((query) => query.state.dataUpdatedAt);
    return updateTimes.length > 0 ? Math.min(...updateTimes) : null;
  });
}
