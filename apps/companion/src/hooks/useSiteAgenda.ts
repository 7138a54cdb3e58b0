import { buildSiteAgenda, type LocalScan, type SiteAgenda } from '@tidystamp/domain/agenda';
import { useMemo } from 'react';
import { useSessionStore } from '../store/sessionStore';
import { useAssignments } from './useAssignments';
import { useItemsWhileFocused } from './useUploads';
import { useZoneDirectory } from './useZoneDirectory';

/** This phone's scans that count, or may still count. */
function useLocalScans(): LocalScan[] {
  const items = useItemsWhileFocused();
  const { findItemZone } = useZoneDirectory();
  return useMemo(
    () =>
      items.flatMap((item) => {
        const zone = findItemZone(item);
        const isWaiting = item.status === 'waiting';
        if (item.kind !== 'scan' || !zone || !(isWaiting || item.status === 'sent')) return [];
        return { zoneId: zone.id, scannedAt: new Date(item.createdAtMs), isWaiting };
      }),
    [items, findItemZone],
  );
}

/** The agenda of the site that was last chosen or scanned. Null while the member has no site. */
export function useSiteAgenda(now: Date): SiteAgenda | null {
  const assignments = useAssignments();
  const localScans = useLocalScans();
  const selectedSiteId = useSessionStore((state) => state.selectedSiteId);
  return useMemo(() => {
    if (!assignments) return null;
    const site = assignments.sites.find(({ id }) => id === selectedSiteId) ?? assignments.sites[0];
    return site ? buildSiteAgenda(site, assignments, localScans, now) : null;
  }, [assignments, selectedSiteId, localScans, now]);
}
