import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { EncryptedStore } from '../storage/EncryptedStore';

const MAX_PERSISTED_QUERY_COUNT = 150;

// The default scheduler is a timer, which leaves outdated controls tappable until it fires.
notifyManager.setScheduler(queueMicrotask);

/**
 * Spread into a query's options to keep its result across restarts. Only for small server
 * responses: the member's records never belong in this cache.
 */
export const PERSISTED_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: Infinity };

export interface QueryCache {
  queryClient: QueryClient;
  close(): void;
}

function serializeNewestQueries({ clientState, ...client }: PersistedClient): string {
  const queries = [...clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Opens one member's React Query cache, persisted in her encrypted store. */
export async function openQueryCache(storage: EncryptedStore): Promise<QueryCache> {
  // Requests fail at once when offline, so that screens can show "Needs connection".
  const requestOptions = { networkMode: 'always', retry: false } as const;
  const queryClient = new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: { ...requestOptions, gcTime: 0 } },
  });
  const options: PersistQueryClientOptions = {
    queryClient,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: 'queryCache',
      serialize: serializeNewestQueries,
      storage: {
        getItem: (name) => storage.read<string>(name),
        setItem: (name, value) => storage.write(name, value),
        removeItem: (name) => storage.remove(name),
      },
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
  await persistQueryClientRestore(options);
  const unsubscribe = persistQueryClientSubscribe(options);
  return {
    queryClient,
    close() {
      unsubscribe();
      queryClient.clear();
    },
  };
}
