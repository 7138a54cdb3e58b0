import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { advanceTime } from '../../testSupport/advanceTime';
import { fetchVersionedData, useVersionedQuery } from './useVersionedQuery';

const EXPIRY_DELAY_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());

function createFixture() {
  const client = new QueryClient();
  const fetchData = jest.fn(async () => ({ expiresAtMs: Date.now() + EXPIRY_DELAY_MS }));
  const getOptions = (version) => ({ queryKey: ['counts'], version, fetchData, enabled: true });
  return {
    fetchData,
    fetchVersion: (version) => fetchVersionedData(client, getOptions(version)),
    renderObserver: async () => {
      const view = renderHook((version) => useVersionedQuery(getOptions(version)).data, {
        initialProps: '1',
        wrapper: (props) => <QueryClientProvider client={client} {...props} />,
      });
      await advanceTime(0);
      return view;
    },
  };
}

test('a burst of changes causes one refetch, of the last version', async () => {
  const { renderObserver, fetchData } = createFixture();
  const { rerender, result } = await renderObserver();

  for (const version of ['2', '3', '4']) {
    rerender(version);
    await advanceTime(500);
  }
  await advanceTime(10_000);

  expect([fetchData.mock.calls.length, result.current.version]).toEqual([2, '4']);
});

test('continuous changes do not postpone the refetch', async () => {
  const { renderObserver, fetchData } = createFixture();
  const { rerender } = await renderObserver();

  for (let version = 2; version < 30; version++) {
    rerender(String(version));
    await advanceTime(100);
  }

  expect(fetchData).toHaveBeenCalledTimes(2);
});

test('unchanged data is refetched when it expires and not before', async () => {
  const { renderObserver, fetchData } = createFixture();
  await renderObserver();

  await advanceTime(EXPIRY_DELAY_MS - 1);
  const countBeforeExpiry = fetchData.mock.calls.length;
  await advanceTime(1);

  expect([countBeforeExpiry, fetchData.mock.calls.length]).toEqual([1, 2]);
});

test('an unchanged row that scrolls back into view is not refetched', async () => {
  const { renderObserver, fetchData } = createFixture();
  (await renderObserver()).unmount();

  await renderObserver();

  expect(fetchData).toHaveBeenCalledTimes(1);
});

test('fetchVersionedData fetches each version once', async () => {
  const { fetchVersion, fetchData } = createFixture();

  for (const version of ['1', '1', '2', '2']) await fetchVersion(version);

  expect(fetchData).toHaveBeenCalledTimes(2);
});

test('fetchVersionedData does not return an older version that was in flight', async () => {
  const { fetchVersion } = createFixture();

  const [, data] = await Promise.all([fetchVersion('1'), fetchVersion('2')]);

  expect(data.version).toBe('2');
});
