import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Issue, IssueStatus } from '@tidystamp/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { countOpenIssues, subscribeToIssues, type IssueLocation } from '../services/issues';
import { subscribeToRecord } from '../services/scopedQueries';
import { useAccount } from './useAccount';
import { useDependencies } from './useDependencies';
import { useLiveQuery } from './useLiveQuery';
import { usePagedLiveQuery, type PagedLiveQuery } from './usePagedLiveQuery';

const LIST_KEY = ['issues', 'list'];
const OPEN_COUNT_KEY = ['issues', 'openCount'];

export function useIssues(location: IssueLocation, status: IssueStatus): PagedLiveQuery<Issue> {
  const { scope } = useAccount();
  const queryClient = useQueryClient();
  return usePagedLiveQuery<Issue>({
    queryKey: [...LIST_KEY, location, status],
    createSubscription: (issueLimit) => (onData, onError) => {
      const subscription = subscribeToIssues(scope, location, status, issueLimit);
      return subscription((issues) => {
        void queryClient.invalidateQueries({ queryKey: [...OPEN_COUNT_KEY, location] });
        onData(issues);
      }, onError);
    },
    getSortDate: (issue) => issue.createdAt,
  });
}

/** The length of the live open list, or a count query when that list has more than one page. */
export function useOpenIssueCount(location: IssueLocation): number | undefined {
  const { scope } = useAccount();
  const { query: listQuery, hasNextPage } = useIssues(location, 'open');
  const { data: serverCount } = useQuery({
    queryKey: [...OPEN_COUNT_KEY, location],
    queryFn: () => countOpenIssues(scope, location),
    enabled: hasNextPage,
  });
  return hasNextPage ? serverCount : listQuery.data?.length;
}

/** Shows the issue from a cached list until its own listener replies, so it also opens offline. */
export function useIssue(issueId: string): UseQueryResult<Issue | null> {
  const { scope } = useAccount();
  const queryClient = useQueryClient();

  function findListedIssue(): Issue | undefined {
    return queryClient
      .getQueriesData<Issue[]>({ queryKey: LIST_KEY, type: 'active' })
      .flatMap(([, issues]) => issues ?? [])
      .find((issue) => issue.id === issueId);
  }

  return useLiveQuery<Issue | null>({
    queryKey: ['issues', 'detail', issueId],
    createSubscription: () => subscribeToRecord(scope.app, 'issues', issueId),
    placeholderData: findListedIssue,
    meta: { persistence: 'none' },
  });
}

/** A URL can hold the photo's bytes, so the result is never stored and leaves memory soon. */
export function useIssuePhotoUrls(issueId: string): UseQueryResult<string[]> {
  const { callFunction } = useDependencies().firebaseClient;
  return useQuery({
    queryKey: ['issues', 'photoUrls', issueId],
    queryFn: async () => (await callFunction('getIssuePhotoUrls', { issueId })).urls,
    staleTime: Infinity,
    gcTime: millisecondsInMinute,
    retry: 1,
    meta: { persistence: 'none' },
  });
}
