import { useIsFocused } from '@react-navigation/native';
import {
  focusManager,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { MissReason, Slot } from '@tidystamp/domain';
import { useEffect, useId, useSyncExternalStore } from 'react';
import {
  acknowledgeAlertSnapshot,
  countOpenAlerts,
  fetchOpenAlertSnapshot,
  subscribeToAlerts,
  subscribeToUnreadAlerts,
  type AlertFilter,
  type OpenAlertSnapshot,
  type UnreadAlerts,
} from '../../services/alerts';
import { subscribeToRecord } from '../../services/scopedQueries';
import { useAccount } from '../account/useAccount';
import { useUpdateProfile } from '../account/useProfile';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useListCount, usePagedLiveQuery, type PagedLiveQuery } from '../queries/usePagedLiveQuery';
import { useIsOffline } from '../useConnection';
import { useDependencies } from '../useDependencies';

const OPEN_COUNT_QUERY_KEY = ['alerts', 'openCount'];

export function useAlerts(filter: AlertFilter): PagedLiveQuery<Slot> {
  const { scope } = useAccount();
  return usePagedLiveQuery({
    queryKey: ['alerts', 'list', filter],
    createSubscription: (itemLimit) => subscribeToAlerts(scope, filter, itemLimit),
    getSortDate: (slot) => slot.dueEnd,
    countQueryKey: [...OPEN_COUNT_QUERY_KEY, filter.siteId],
  });
}

/** The slot behind one alert, which a late scan can still complete. */
export function useAlertSlot(slotId: string): UseQueryResult<Slot | null> {
  const { scope } = useAccount();
  return useLiveQuery({
    queryKey: ['alerts', 'slot', slotId],
    createSubscription: () => subscribeToRecord(scope.app, 'slots', slotId),
  });
}

export function useOpenAlertCount(siteId: string | null): number | undefined {
  const { scope } = useAccount();
  const openAlerts = useAlerts({ status: 'open', siteId });
  return useListCount(openAlerts, [...OPEN_COUNT_QUERY_KEY, siteId], () =>
    countOpenAlerts(scope, siteId),
  );
}

function useUnreadAlerts(): UnreadAlerts | undefined {
  const { scope, user } = useAccount();
  return useLiveQuery({
    queryKey: ['alerts', 'unread', user.alertsReadAt],
    createSubscription: () => subscribeToUnreadAlerts(scope, user.alertsReadAt),
  }).data;
}

export function useUnreadAlertCount(): number {
  return useUnreadAlerts()?.count ?? 0;
}

/**
 * Marks the unread alerts as read while the user looks at a list that hides none of them.
 * `alertsReadAt` takes a `missedAt` that the server wrote, so the phone's clock plays no part.
 */
export function useAlertReadMarker({ status, siteId }: AlertFilter): void {
  const { mutate: updateProfile } = useUpdateProfile();
  const unreadAlerts = useUnreadAlerts();
  const isOffline = useIsOffline();
  const isScreenFocused = useIsFocused();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  const areAllListed =
    status === 'open' && (siteId === null || unreadAlerts?.siteIds.every((id) => id === siteId));
  const isReading = areAllListed && isScreenFocused && isForeground && !isOffline;
  const readUntil = isReading ? unreadAlerts?.newestMissedAt : null;

  useEffect(() => {
    if (readUntil) updateProfile({ alertsReadAt: readUntil });
  }, [readUntil, updateProfile]);
}

/** Read once for each mount, so that it excludes the alerts that arrive afterwards. */
export function useOpenAlertSnapshot(
  siteId: string | null,
): UseQueryResult<OpenAlertSnapshot | null> {
  const { scope } = useAccount();
  return useQuery({
    queryKey: ['alerts', 'snapshot', siteId, useId()],
    queryFn: () => fetchOpenAlertSnapshot(scope, siteId),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
    networkMode: 'always',
    meta: { persistence: 'none' },
  });
}

export type AcknowledgeTarget = { slotId: string } | OpenAlertSnapshot;

interface Acknowledgement {
  target: AcknowledgeTarget;
  missReason: MissReason | null;
}

export function useAcknowledgeAlerts(): UseMutationResult<void, Error, Acknowledgement> {
  const { scope } = useAccount();
  const { callFunction } = useDependencies().firebaseClient;
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ target, missReason }) =>
      'slotId' in target
        ? callFunction('acknowledgeAlerts', { slotIds: [target.slotId], missReason })
        : acknowledgeAlertSnapshot(scope, callFunction, target, missReason),
    // An alert beyond the first page changes the count without changing that page.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: OPEN_COUNT_QUERY_KEY }),
  });
}
