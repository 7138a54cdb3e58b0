import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { compactAssignments, type CompactAssignments } from '@tidystamp/domain/agenda';
import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback } from 'react';
import { createMemberCaller } from '../services/session';
import { useDependencies } from './useDependencies';

const ASSIGNMENTS_QUERY_KEY = ['assignments'];
const REFETCH_INTERVAL_MS = 5 * millisecondsInMinute;

function useAssignmentsOptions(): UseQueryOptions<CompactAssignments> {
  const callFunction = createMemberCaller(useDependencies().firebaseClient);
  return {
    queryKey: ASSIGNMENTS_QUERY_KEY,
    queryFn: async () => compactAssignments(await callFunction('getMemberAssignments', {})),
    meta: { persistence: 'essential' },
  };
}

/** Keeps the assignments current. A cleaner wakes the phone at every zone, hence the stale time. */
export function useAssignmentsQuery(): UseQueryResult<CompactAssignments> {
  return useQuery({
    ...useAssignmentsOptions(),
    staleTime: REFETCH_INTERVAL_MS,
    refetchInterval: REFETCH_INTERVAL_MS,
    refetchOnMount: 'always',
    refetchOnReconnect: 'always',
  });
}

/** The last assignments, without a request. */
export function useAssignments(): CompactAssignments | undefined {
  return useQuery({ ...useAssignmentsOptions(), enabled: false }).data;
}

export function useAssignmentsRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: ASSIGNMENTS_QUERY_KEY }),
    [queryClient],
  );
}
