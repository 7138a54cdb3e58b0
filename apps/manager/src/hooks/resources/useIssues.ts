import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Issue, IssueStatus } from '@tidystamp/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { countOpenIssues, subscribeToIssues, type IssueLocation } from '../../services/issues';
import { subscribeToRecord } from '../../services/scopedQueries';
import { useAccount } from '../account/useAccount';
import { useLiveQuery } from '../queries/useLiveQuery';
import { useListCount, usePagedLiveQuery, type PagedLiveQuery } from '../queries/usePagedLiveQuery';
import { useDependencies } from '../useDependencies';

const LIST_QUERY_KEY = ['issues', 'list'];
const OPEN_COUNT_QUERY_KEY = ['issues', 'openCount'];

export function useIssues(location: IssueLocation, status: IssueStatus): PagedLiveQuery<Issue> {
  const { scope } = useAccount();
  return usePagedLiveQuery({
    queryKey: [...LIST_QUERY_KEY, location, status],
    createSubscription: (issueLimit) => subscribeToIssues(scope, location, status, issueLimit),
    getSortDate: (issue) => issue.createdAt,
    countQueryKey: [...OPEN_COUNT_QUERY_KEY, location],
  });
}

export function useOpenIssueCount(location: IssueLocation): number | undefined {
  const { scope } = useAccount();
  const openIssues = useIssues(location, 'open');
  return useListCount(openIssues, [...OPEN_COUNT_QUERY_KEY, location], () =>
    countOpenIssues(scope, location),
  );
}

/** Shows the issue from a cached list until its own listener replies, so it also opens offline. */
export function useIssue(issueId: string): UseQueryResult<Issue | null> {
  const { scope } = useAccount();
  const queryClient = useQueryClient();

  function findListedIssue(): Issue | undefined {
    return queryClient
      .getQueriesData<Issue[]>({ queryKey: LIST_QUERY_KEY, type: 'active' })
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
