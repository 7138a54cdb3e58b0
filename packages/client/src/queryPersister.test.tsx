import AsyncStorage from '@react-native-async-storage/async-storage';
import { activateAccountCache, createAccountPersister } from './queryPersister';

function buildQuery(queryHash, data, { dataUpdatedAt = 0, meta } = {}) {
  return { queryHash, meta, state: { data, dataUpdatedAt } };
}

function persistQueries(queries) {
  return createAccountPersister('alex').persistClient({ clientState: { queries } });
}

async function restoreQueries() {
  return (await createAccountPersister('alex').restoreClient()).clientState.queries;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await activateAccountCache('alex');
});

test('restores a Date as a Date', async () => {
  await persistQueries([buildQuery('scans', { scannedAt: new Date(5) })]);

  expect((await restoreQueries())[0].state.data).toEqual({ scannedAt: new Date(5) });
});

test('over the size limit, keeps the essential query and the newest one', async () => {
  const largeData = 'x'.repeat(400_000);

  await persistQueries([
    buildQuery('essential', largeData, { dataUpdatedAt: 1, meta: { persistence: 'essential' } }),
    buildQuery('older', largeData, { dataUpdatedAt: 2 }),
    buildQuery('newest', largeData, { dataUpdatedAt: 3 }),
  ]);

  expect((await restoreQueries()).map((query) => query.queryHash)).toEqual(['essential', 'newest']);
});

test('sign-out deletes the cache and no other key', async () => {
  await AsyncStorage.setItem('queuedScan', '{}');
  await persistQueries([buildQuery('sites', [])]);

  await activateAccountCache(null);

  expect(await AsyncStorage.getAllKeys()).toEqual(['queuedScan']);
});

test('a write that fires after sign-out stores nothing', async () => {
  await activateAccountCache(null);

  await persistQueries([buildQuery('sites', [])]);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
