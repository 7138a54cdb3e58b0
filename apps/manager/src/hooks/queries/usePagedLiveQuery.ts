import {
  hashKey,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { orderBy } from 'es-toolkit/array';
import { useState } from 'react';
import type { Subscription } from '../../services/subscription';
import { useLiveQuery } from './useLiveQuery';

const PAGE_SIZE = 30;

interface PagedLiveQueryOptions<Item> {
  queryKey: QueryKey;
  /** Subscribes to the newest `itemLimit` records. */
  createSubscription: (itemLimit: number) => Subscription<Item[]>;
  /** The field by which the subscription is ordered, descending. */
  getSortDate: (item: Item) => Date;
  /** Invalidated by every snapshot of any page. */
  countQueryKey?: QueryKey;
}

export interface PagedLiveQuery<Item> {
  query: UseQueryResult<Item[]>;
  hasNextPage: boolean;
  loadNextPage: () => void;
}

/** A live, newest-first list whose limit grows a page at a time, so every loaded row stays live. */
export function usePagedLiveQuery<Item extends { id: string }>({
  queryKey,
  createSubscription,
  getSortDate,
  countQueryKey,
}: PagedLiveQueryOptions<Item>): PagedLiveQuery<Item> {
  const queryClient = useQueryClient();
  const listHash = hashKey(queryKey);
  const [paging, setPaging] = useState({ listHash, itemLimit: PAGE_SIZE });
  const itemLimit = paging.listHash === listHash ? paging.itemLimit : PAGE_SIZE;

  const query = useLiveQuery<Item[]>({
    queryKey: [...queryKey, itemLimit],
    createSubscription: () => (onData, onError) => {
      const subscription = createSubscription(itemLimit);
      return subscription((items) => {
        if (countQueryKey) void queryClient.invalidateQueries({ queryKey: countQueryKey });
        onData(orderBy(items, [getSortDate, 'id'], ['desc', 'desc']).slice(0, itemLimit));
      }, onError);
    },
    // A longer page keeps the shorter one on screen while it loads; another list does not.
    placeholderData: (previousItems) => (itemLimit > PAGE_SIZE ? previousItems : undefined),
    meta: itemLimit > PAGE_SIZE ? { persistence: 'none' } : undefined,
  });

  const isPageFull = query.data?.length === itemLimit;
  return {
    query,
    hasNextPage: isPageFull || query.isPlaceholderData,
    loadNextPage: () => {
      if (isPageFull) setPaging({ listHash, itemLimit: itemLimit + PAGE_SIZE });
    },
  };
}

/** The length of a list that fits one page, and otherwise the server's count. */
export function useListCount(
  { query, hasNextPage }: PagedLiveQuery<unknown>,
  countQueryKey: QueryKey,
  fetchCount: () => Promise<number>,
): number | undefined {
  const serverCount = useQuery({
    queryKey: countQueryKey,
    queryFn: fetchCount,
    enabled: hasNextPage,
  }).data;
  return hasNextPage ? serverCount : query.data?.length;
}
