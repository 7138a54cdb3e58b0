import {
  useQuery,
  type QueryClient,
  type QueryKey,
  type QueryState,
  type UseQueryResult,
} from '@tanstack/react-query';

const THROTTLE_INTERVAL_MS = 2_000;
const MIN_REFETCH_DELAY_MS = 200;
/** Older data is fetched again on mount and on foreground, even if its version is current. */
const MAX_FRESH_DURATION_MS = 5 * 60_000;

interface ExpiringData {
  expiresAtMs: number;
}

type Versioned<Data> = Data & { version: string };

interface VersionedQueryOptions<Data> {
  queryKey: QueryKey;
  /** Changes whenever the data does. It is not in the key, so the previous data stays in view. */
  version: string;
  fetchData: () => Promise<Data>;
}

async function fetchWithVersion<Data>({
  version,
  fetchData,
}: VersionedQueryOptions<Data>): Promise<Versioned<Data>> {
  return { ...(await fetchData()), version };
}

function getFreshDurationMs(
  { data, dataUpdatedAt }: QueryState<Versioned<ExpiringData>>,
  version: string,
): number {
  return data?.version === version ? data.expiresAtMs - dataUpdatedAt : 0;
}

/** A query that is refetched, throttled, when `version` changes and when its data expires. */
export function useVersionedQuery<Data extends ExpiringData>(
  options: VersionedQueryOptions<Data> & { enabled: boolean },
): UseQueryResult<Data> {
  const { queryKey, version, enabled } = options;
  return useQuery<Versioned<Data>>({
    queryKey,
    queryFn: () => fetchWithVersion(options),
    enabled,
    retry: true,
    staleTime: ({ state }) => Math.min(getFreshDurationMs(state, version), MAX_FRESH_DURATION_MS),
    refetchInterval: ({ state }) => {
      if (state.fetchStatus !== 'idle') return false;
      const intervalMs = Math.max(getFreshDurationMs(state, version), THROTTLE_INTERVAL_MS);
      return Math.max(state.dataUpdatedAt + intervalMs - Date.now(), MIN_REFETCH_DELAY_MS);
    },
  });
}

/** Memoizes one part of a versioned query in memory, until it changes or expires. */
export async function fetchVersionedData<Data extends ExpiringData>(
  client: QueryClient,
  options: VersionedQueryOptions<Data>,
): Promise<Data> {
  const { queryKey, version } = options;
  const data = await client.fetchQuery<Versioned<Data>>({
    queryKey,
    queryFn: () => fetchWithVersion(options),
    staleTime: ({ state }) => getFreshDurationMs(state, version),
    meta: { persistence: 'none' },
  });
  // `fetchQuery` joins a request in flight, which may have started before this version.
  return data.version === version ? data : fetchVersionedData(client, options);
}
