import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';
import type { User } from '@tidystamp/domain';
import { difference } from 'es-toolkit/array';
import { useEffect } from 'react';
import { USER_QUERY_NAME } from './useUserRecord';

const SCOPE_QUERY_NAME = 'cacheScope';

const SCOPED_QUERIES: QueryFilters = {
  predicate: ({ queryKey }) => queryKey[0] !== USER_QUERY_NAME && queryKey[0] !== SCOPE_QUERY_NAME,
};

/** The ids of the organization and of the assigned sites. */
function listScopeIds(user: User | null): string[] {
  return user ? [user.orgId, ...user.siteIds] : [];
}

async function refetchScopedQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation alone would let a query's first fetch continue with the previous scope.
  await queryClient.cancelQueries(SCOPED_QUERIES);
  await queryClient.invalidateQueries(SCOPED_QUERIES);
}

/**
 * Keeps the cache within what `user` may read, since query keys do not contain the scope. The
 * cache stores its own scope, so a change made while the app was closed is also found. The caller
 * must unmount every screen while `isCacheOutOfScope` is true.
 */
export function useCacheScope(user: User | null | undefined): { isCacheOutOfScope: boolean } {
  const queryClient = useQueryClient();
  const { data: cachedIds } = useQuery<string[]>({
    queryKey: [SCOPE_QUERY_NAME],
    queryFn: skipToken,
    meta: { persistence: 'essential' },
  });
  const isComparable = user !== undefined && cachedIds !== undefined;
  const hasLostAccess = isComparable && difference(cachedIds, listScopeIds(user)).length > 0;
  const hasGainedAccess = isComparable && difference(listScopeIds(user), cachedIds).length > 0;

  useEffect(() => {
    if (user === undefined) return;
    if (hasLostAccess) queryClient.removeQueries(SCOPED_QUERIES);
    else if (hasGainedAccess) void refetchScopedQueries(queryClient);
    queryClient.setQueryData([SCOPE_QUERY_NAME], listScopeIds(user));
  }, [queryClient, user, hasLostAccess, hasGainedAccess]);

  return { isCacheOutOfScope: hasLostAccess };
}
