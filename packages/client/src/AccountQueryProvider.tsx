import { QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { activateAccountCache, createAccountPersister } from './queryPersister';
import { reuseUnchangedRecords } from './reuseUnchangedRecords';

declare module '@tanstack/react-query' {
  interface Register {
    /** `essential` data is stored first when the cache is over its limit; `none` is never stored. */
    queryMeta: { persistence?: 'essential' | 'none' };
  }
}

/** Increment it when cached data changes shape: older caches are then discarded and refetched. */
const CACHE_FORMAT_VERSION = '1';
const UNUSED_QUERY_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

function createProviderProps(accountId: string | null): PersistQueryClientProviderProps {
  return {
    client: new QueryClient({
      defaultOptions: {
        queries: { gcTime: UNUSED_QUERY_RETENTION_MS, structuralSharing: reuseUnchangedRecords },
        // A write without a connection fails at once instead of running later, unobserved.
        mutations: { networkMode: 'always' },
      },
    }),
    persistOptions: {
      persister: createAccountPersister(accountId),
      buster: CACHE_FORMAT_VERSION,
      maxAge: Infinity,
      dehydrateOptions: {
        // The default would drop a query's data from storage when its latest refetch failed.
        shouldDehydrateQuery: (query) =>
          query.meta?.persistence !== 'none' && query.state.data !== undefined,
      },
    },
  };
}

type AccountQueryProviderProps = PropsWithChildren<{ accountId: string | null }>;

function SingleAccountProvider({ accountId, children }: AccountQueryProviderProps): ReactNode {
  const [providerProps] = useState(() => createProviderProps(accountId));

  useEffect(() => {
    void activateAccountCache(accountId);
  }, [accountId]);

  return <PersistQueryClientProvider {...providerProps}>{children}</PersistQueryClientProvider>;
}

/** Gives each account its own persisted cache. A change of `accountId` remounts the children. */
export function AccountQueryProvider(props: AccountQueryProviderProps): ReactNode {
  return <SingleAccountProvider key={props.accountId} {...props} />;
}
