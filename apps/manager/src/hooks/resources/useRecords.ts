import type { UseQueryResult } from '@tanstack/react-query';
import {
  sortByName,
  type Member,
  type Organization,
  type RecordsByCollection,
  type Site,
  type Zone,
} from '@tidystamp/domain';
import { subscribeToRecord, subscribeToRecords } from '../../services/scopedQueries';
import { mapSubscription } from '../../services/subscription';
import { useAccount } from '../account/useAccount';
import { useLiveQuery } from '../queries/useLiveQuery';

// Sites, zones and members are bounded by LIMITS and never deleted, so each list is one listener,
// and a single record is selected from its list.
function useNamedRecords<Name extends 'sites' | 'zones' | 'members', Selected>(
  collectionName: Name,
  siteId: string | null,
  select: (records: RecordsByCollection[Name][]) => Selected,
  { enabled = true } = {},
): UseQueryResult<Selected> {
  const { scope } = useAccount();
  return useLiveQuery({
    queryKey: [collectionName, siteId],
    createSubscription: () =>
      mapSubscription(subscribeToRecords(scope, { collectionName, siteId }), sortByName),
    select,
    enabled,
    meta: collectionName === 'sites' ? { persistence: 'essential' } : undefined,
  });
}

function selectAll<Item>(items: Item[]): Item[] {
  return items;
}

function selectActive<Item extends { archived: boolean }>(items: Item[]): Item[] {
  return items.filter((item) => !item.archived);
}

export function useSites(): UseQueryResult<Site[]> {
  return useNamedRecords('sites', null, selectActive);
}

export function useSitesIncludingArchived(): UseQueryResult<Site[]> {
  return useNamedRecords('sites', null, selectAll);
}

export function useSite(siteId: string): UseQueryResult<Site | undefined> {
  return useNamedRecords('sites', null, (sites) => sites.find((site) => site.id === siteId));
}

export function useZones(siteId: string): UseQueryResult<Zone[]> {
  return useNamedRecords('zones', siteId, selectActive);
}

export function useZonesIncludingArchived(siteId: string): UseQueryResult<Zone[]> {
  return useNamedRecords('zones', siteId, selectAll);
}

export function useZone(siteId: string, zoneId: string): UseQueryResult<Zone | undefined> {
  return useNamedRecords('zones', siteId, (zones) => zones.find((zone) => zone.id === zoneId));
}

export function useMembers(options?: { enabled: boolean }): UseQueryResult<Member[]> {
  return useNamedRecords('members', null, selectAll, options);
}

export function useSiteMembers(siteId: string): UseQueryResult<Member[]> {
  return useNamedRecords('members', siteId, selectAll);
}

export function useMember(memberId: string): UseQueryResult<Member | undefined> {
  return useNamedRecords('members', null, (members) =>
    members.find((member) => member.id === memberId),
  );
}

export function useOrganization(): UseQueryResult<Organization | null> {
  const { scope } = useAccount();
  return useLiveQuery({
    queryKey: ['organization'],
    createSubscription: () => subscribeToRecord(scope.app, 'organizations', scope.orgId),
    meta: { persistence: 'essential' },
  });
}
