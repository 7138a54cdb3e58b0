import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useCacheScope } from './useCacheScope';

const SITES_KEY = ['sites', null];

function buildSupervisor(siteIds, orgId = 'brightside') {
  return { orgId, siteIds };
}

/** Fills a cache for a supervisor of two sites, then mounts the hook again for `nextUser`. */
async function remountWithUser(nextUser) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const Wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  renderHook(useCacheScope, {
    wrapper: Wrapper,
    initialProps: buildSupervisor(['gym', 'harbor']),
  }).unmount();
  queryClient.setQueryData(SITES_KEY, ['Gym North', 'Harbor Offices']);

  const { result } = renderHook(useCacheScope, { wrapper: Wrapper, initialProps: nextUser });
  await waitFor(() => expect(result.current.isCacheOutOfScope).toBe(false));
  return queryClient;
}

test.each([
  ['a lost site', buildSupervisor(['gym'])],
  ['a replaced site', buildSupervisor(['gym', 'maple'])],
  ['another organization', buildSupervisor(['gym', 'harbor'], 'sparkle')],
  ['a removal', null],
])('%s removes the cached queries', async (_description, nextUser) => {
  const queryClient = await remountWithUser(nextUser);

  expect(queryClient.getQueryState(SITES_KEY)).toBeUndefined();
});

test('a gained site invalidates the cached queries and keeps their data', async () => {
  const queryClient = await remountWithUser(buildSupervisor(['gym', 'harbor', 'maple']));

  await waitFor(() => expect(queryClient.getQueryState(SITES_KEY).isInvalidated).toBe(true));
  expect(queryClient.getQueryData(SITES_KEY)).toHaveLength(2);
});

test.each([
  ['the same sites in another order', buildSupervisor(['harbor', 'gym'])],
  ['a user that has not loaded', undefined],
])('the cache is unchanged for %s', async (_description, nextUser) => {
  const queryClient = await remountWithUser(nextUser);

  expect(queryClient.getQueryState(SITES_KEY).isInvalidated).toBe(false);
});
