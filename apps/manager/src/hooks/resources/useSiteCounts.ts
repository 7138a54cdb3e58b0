import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Site, SiteRevision } from '@tidystamp/domain';
import { keyBy } from 'es-toolkit/array';
import { subscribeToRecords } from '../../services/scopedQueries';
import { fetchSiteCounts, type SiteCounts } from '../../services/siteCounts';
import {
  countCurrentSlots,
  findRunningWindow,
  groupSitesByDate,
  sumSlotCounts,
  type SiteGroup,
  type SlotCounts,
} from '../../services/slotCounts';
import { useAccount } from '../account/useAccount';
import { useLiveQuery } from '../queries/useLiveQuery';
import { fetchVersionedData, useVersionedQuery } from '../queries/useVersionedQuery';

const COUNTS_QUERY_KEY = 'siteCounts';

type CountsQuery<Counts> = Pick<UseQueryResult<Counts>, 'data' | 'dataUpdatedAt' | 'failureReason'>;

/** The server increments a site's revision after every write that changes one of its counts. */
function useSiteRevisions<Selected>(
  select: (revisions: SiteRevision[]) => Selected,
): UseQueryResult<Selected> {
  const { scope } = useAccount();
  return useLiveQuery({
    queryKey: ['siteRevisions'],
    createSubscription: () => subscribeToRecords(scope, { collectionName: 'siteRevisions' }),
    select,
  });
}

function getSiteVersion(site: Site, siteRevision: SiteRevision | undefined): string {
  return `${site.id} ${site.timeZone} ${siteRevision?.revision ?? 0}`;
}

/** Counting waits for the revisions, or their failure, and pauses while the screen is covered. */
function useIsCountingEnabled(revisionsQuery: UseQueryResult): boolean {
  return useIsFocused() && (revisionsQuery.isSuccess || revisionsQuery.failureCount > 0);
}

export function useSiteCounts(site: Site): CountsQuery<SiteCounts> {
  const { scope } = useAccount();
  const revisionQuery = useSiteRevisions((revisions) => revisions.find(({ id }) => id === site.id));
  return useVersionedQuery({
    queryKey: [COUNTS_QUERY_KEY, 'site', site.id],
    version: getSiteVersion(site, revisionQuery.data),
    fetchData: () => fetchSiteCounts(scope, site, new Date()),
    enabled: useIsCountingEnabled(revisionQuery),
  });
}

/** Today's slots of all `sites`. A change recounts only the group of the site that changed. */
export function useSummaryCounts(sites: Site[]): CountsQuery<SlotCounts> {
  const { scope } = useAccount();
  const queryClient = useQueryClient();
  const revisionsQuery = useSiteRevisions((revisions) => keyBy(revisions, ({ id }) => id));
  const getVersion = (groupSites: Site[]): string =>
    groupSites.map((site) => getSiteVersion(site, revisionsQuery.data?.[site.id])).join();

  function fetchGroupCounts(group: SiteGroup, now: Date): Promise<SlotCounts> {
    return fetchVersionedData(queryClient, {
      queryKey: [COUNTS_QUERY_KEY, 'group', group.sites.map((site) => site.id)],
      version: getVersion(group.sites),
      // Each night shift takes its own queries, so a group that has one is memoized site by site.
      fetchData: async () =>
        group.sites.length > 1 && (await findRunningWindow(scope, group, now))
          ? sumGroupCounts(
              group.sites.map((site) => ({ ...group, sites: [site] })),
              now,
            )
          : countCurrentSlots(scope, group, now),
    });
  }

  async function sumGroupCounts(groups: SiteGroup[], now: Date): Promise<SlotCounts> {
    return sumSlotCounts(await Promise.all(groups.map((group) => fetchGroupCounts(group, now))));
  }

  return useVersionedQuery({
    queryKey: [COUNTS_QUERY_KEY, 'summary'],
    version: getVersion(sites),
    fetchData: () => {
      const now = new Date();
      return sumGroupCounts(groupSitesByDate(sites, now), now);
    },
    enabled: useIsCountingEnabled(revisionsQuery),
  });
}

export function useRefreshSiteCounts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [COUNTS_QUERY_KEY] });
}
