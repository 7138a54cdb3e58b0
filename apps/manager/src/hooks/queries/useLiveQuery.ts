import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasListener, startLiveQuery } from '../../services/liveQueryRegistry';
import type { Subscription } from '../../services/subscription';

interface LiveQueryOptions<Data, Selected> extends Pick<
  UseQueryOptions<Data, Error, Selected>,
  'queryKey' | 'enabled' | 'meta' | 'placeholderData' | 'select' | 'subscribed'
> {
  createSubscription: () => Subscription<Data>;
}

/** Joins a Firestore listener to React Query. All observers of a key share one listener. */
export function useLiveQuery<Data, Selected = Data>({
  createSubscription,
  ...queryOptions
}: LiveQueryOptions<Data, Selected>): UseQueryResult<Selected> {
  const queryClient = useQueryClient();
  return useQuery({
    ...queryOptions,
    queryFn: (context) => startLiveQuery(context, createSubscription()),
    staleTime: (query) => (hasListener(queryClient, query.queryHash) ? Infinity : 0),
    // A listener can stall while iOS keeps the app in the background.
    refetchOnWindowFocus: 'always',
    retry: true,
  });
}
