import { hashKey, type QueryClient, type QueryFunctionContext } from '@tanstack/react-query';
import type { Subscription } from './subscription';

/** For each query client, the function that stops each running listener, by query hash. */
const listenersByClient = new WeakMap<QueryClient, Map<string, () => void>>();

function getListeners(client: QueryClient): Map<string, () => void> {
  let listeners = listenersByClient.get(client);
  if (!listeners) {
    listeners = new Map();
    listenersByClient.set(client, listeners);
    client.getQueryCache().subscribe(({ type, query }) => {
      const isUnobserved = type === 'observerRemoved' && query.getObserversCount() === 0;
      if (isUnobserved || type === 'removed') stopListener(client, query.queryHash);
      // React Query would resume the fetch on reconnecting, and nothing would stop its listener.
      if (isUnobserved && query.state.fetchStatus === 'paused') void query.cancel({ revert: true });
    });
  }
  return listeners;
}

function stopListener(client: QueryClient, queryHash: string): void {
  getListeners(client).get(queryHash)?.();
  getListeners(client).delete(queryHash);
}

export function hasListener(client: QueryClient, queryHash: string): boolean {
  return getListeners(client).has(queryHash);
}

/**
 * A query function that resolves with the first data of `subscription` and writes later data to
 * the cache until the query has no observer. A listener that fails later causes a refetch, so
 * React Query's retry and backoff cover every failure.
 */
export function startLiveQuery<Data>(
  { client, queryKey, signal }: QueryFunctionContext,
  subscription: Subscription<Data>,
): Promise<Data> {
  const queryHash = hashKey(queryKey);
  stopListener(client, queryHash);

  return new Promise((resolve, reject) => {
    let hasResolved = false;

    function handleData(data: Data): void {
      client.setQueryData(queryKey, data);
      hasResolved = true;
      resolve(data);
    }

    function handleError(error: Error): void {
      stopListener(client, queryHash);
      if (hasResolved) void client.invalidateQueries({ queryKey, exact: true });
      else reject(error);
    }

    getListeners(client).set(queryHash, subscription(handleData, handleError));
    signal.addEventListener('abort', () => stopListener(client, queryHash));
  });
}
