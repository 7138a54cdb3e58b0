import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Scan, Slot } from '@tidystamp/domain';
import { findRapidScanIds } from '@tidystamp/domain/scanMarkers';
import {
  subscribeToAdjacentScans,
  subscribeToCompletedSlots,
  subscribeToReceivedScans,
} from '../../services/scans';
import { useAccount } from '../account/useAccount';
import { useLiveQuery } from '../queries/useLiveQuery';
import { usePagedLiveQuery, type PagedLiveQuery } from '../queries/usePagedLiveQuery';

const LATEST_SCAN_LIMIT = 20;

/** The scans that the server received last at any site in the scope, newest first. */
export function useLatestReceivedScans(): UseQueryResult<Scan[]> {
  const { scope } = useAccount();
  return useLiveQuery({
    queryKey: ['scans', 'latest'],
    createSubscription: () => subscribeToReceivedScans(scope, {}, LATEST_SCAN_LIMIT),
    // The listener reads every scan of the organization, so it stops while the screen is covered.
    subscribed: useIsFocused(),
  });
}

/** Ordered by `receivedAt`, so that a scan from a phone with a wrong date is still near the top. */
export function useMemberScans(memberId: string): PagedLiveQuery<Scan> {
  const { scope } = useAccount();
  return usePagedLiveQuery({
    queryKey: ['scans', 'member', memberId],
    createSubscription: (scanLimit) => subscribeToReceivedScans(scope, { memberId }, scanLimit),
    getSortDate: (scan) => scan.receivedAt,
  });
}

/** Considers the member's scans at every site in the scope, which a site's log does not hold. */
export function useIsRapidScan(scan: Scan): UseQueryResult<boolean> {
  const { scope } = useAccount();
  return useLiveQuery({
    queryKey: ['scans', 'adjacent', scan.id],
    createSubscription: () => subscribeToAdjacentScans(scope, scan),
    select: (scans) => findRapidScanIds(scans).has(scan.id),
    meta: { persistence: 'none' },
  });
}

export function useCompletedSlots(scan: Scan): UseQueryResult<Slot[]> {
  const { scope } = useAccount();
  return useLiveQuery({
    queryKey: ['scans', 'completedSlots', scan.id],
    createSubscription: () => subscribeToCompletedSlots(scope, scan),
    enabled: scan.valid,
    meta: { persistence: 'none' },
  });
}
