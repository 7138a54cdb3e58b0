import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { createLogSource } from '../../services/scanLog/logSource';
import {
  selectLogRows,
  takeLogRows,
  type LogQuery,
  type LogRows,
  type LogState,
} from '../../services/scanLog/logState';
import {
  loadNextLogPage,
  subscribeToLog,
  type LogStore,
} from '../../services/scanLog/logSynchronization';
import { mapSubscription } from '../../services/subscription';
import { useAccount } from '../account/useAccount';
import { useLiveQuery } from '../queries/useLiveQuery';

interface ScanLog {
  /** The live first page, which is all that the phone stores. */
  firstPageQuery: UseQueryResult<LogRows>;
  /** Every loaded row; the cached first page until the server replies. */
  rows: LogRows | undefined;
  /** False while `rows` comes from the cache. */
  isLive: boolean;
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  loadNextPage: () => void;
}

/** `logQuery` must keep its identity between renders. */
export function useScanLog(logQuery: LogQuery, { isPersisted }: { isPersisted: boolean }): ScanLog {
  const queryClient = useQueryClient();
  const source = createLogSource(useAccount().scope, logQuery);
  const stateKey = ['scanLog', 'state', logQuery];
  const store: LogStore = {
    getState: () => queryClient.getQueryData(stateKey),
    setState: (nextState) => queryClient.setQueryData(stateKey, nextState),
  };

  // The loaded pages are shared by the log's observers and discarded with the last of them.
  const { data: state } = useQuery<LogState>({
    queryKey: stateKey,
    queryFn: skipToken,
    gcTime: 0,
    structuralSharing: false,
    meta: { persistence: 'none' },
  });
  const firstPageQuery = useLiveQuery({
    queryKey: ['scanLog', 'firstPage', logQuery],
    createSubscription: () =>
      mapSubscription(subscribeToLog(source, store), (nextState) =>
        takeLogRows(selectLogRows(nextState, logQuery), logQuery.pageSize),
      ),
    meta: isPersisted ? undefined : { persistence: 'none' },
  });
  const nextPage = useMutation({
    mutationFn: () => loadNextLogPage(source, store),
    networkMode: 'online',
    retry: 1,
  });

  const loadedRows = useMemo(() => state && selectLogRows(state, logQuery), [state, logQuery]);
  const rows = loadedRows ?? firstPageQuery.data;
  return {
    firstPageQuery,
    rows,
    isLive: state !== undefined,
    hasNextPage: state ? state.cursor !== null : rows?.scans.length === logQuery.pageSize,
    hasNextPageFailed: nextPage.isError,
    loadNextPage: () => {
      if (state?.cursor && !nextPage.isPending) nextPage.mutate();
    },
  };
}
