import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import { orderBy } from 'es-toolkit/array';
import superjson from 'superjson';

const STORAGE_KEY_PREFIX = 'queryCache:';
/** Android's AsyncStorage reads about 2 MB a row. Type annotations and UTF-8 add to this length. */
const MAX_CACHE_LENGTH = 1_000_000;

/** A persister's throttled write can fire after sign-out, so only this key accepts writes. */
let writableStorageKey: string | null = null;

/** Keeps the essential queries, then the most recently updated ones that fit. */
function serializeWithinLimit(client: PersistedClient): string {
  const candidates = orderBy(
    client.clientState.queries,
    [(query) => query.meta?.persistence === 'essential', (query) => query.state.dataUpdatedAt],
    ['desc', 'desc'],
  );
  const queries: typeof candidates = [];
  let totalLength = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_CACHE_LENGTH) continue;
    totalLength += queryLength;
    queries.push(query);
  }
  return superjson.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createAccountPersister(accountId: string | null): Persister {
  return createAsyncStoragePersister({
    key: STORAGE_KEY_PREFIX + accountId,
    serialize: serializeWithinLimit,
    deserialize: (storedText) => superjson.parse(storedText),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, value) => {
        if (key === writableStorageKey) await AsyncStorage.setItem(key, value);
      },
    },
  });
}

/** Lets only this account write its cache, and deletes every other account's. */
export async function activateAccountCache(accountId: string | null): Promise<void> {
  writableStorageKey = accountId === null ? null : STORAGE_KEY_PREFIX + accountId;
  const storedKeys = await AsyncStorage.getAllKeys();
  const otherCacheKeys = storedKeys.filter(
    (key) => key.startsWith(STORAGE_KEY_PREFIX) && key !== writableStorageKey,
  );
  await Promise.all(otherCacheKeys.map((key) => AsyncStorage.removeItem(key)));
}
