import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { DAY_MS, SECOND_MS } from '../utils/time';

const STORAGE_KEY = 'fantail.queryCache';
// Increment when a cached response changes shape, to discard older caches.
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * DAY_MS;
const MAX_PERSISTED_PAGE_COUNT = 2;

// A resource is the first element of a query key.
const PUBLIC_RESOURCES = ['games', 'draws', 'stores'];
const GUEST_RESOURCES = [...PUBLIC_RESOURCES, 'scans'];
const PERSISTED_RESOURCES = [
  ...PUBLIC_RESOURCES,
  'player',
  'wallet',
  'tickets',
  'favourites',
  'subscriptions',
  'notifications',
  'instant',
];

export function createQueryClient() {
  // With the default networkMode an offline query stays pending, and an offline mutation is queued
  // and sent on reconnect. With 'always' both fail at once.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        retry: false,
        staleTime: 30 * SECOND_MS,
        // A gcTime of MAX_CACHE_AGE_MS would overflow setTimeout and collect immediately.
        gcTime: Infinity,
      },
      // Mutation variables hold passwords and card numbers, so they are not retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function removePlayerQueries(queryClient) {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !GUEST_RESOURCES.includes(queryKey[0]),
  });
}

/** Tests for data, not status: a failed refetch must not drop the data of the last success. */
function shouldPersistQuery({ queryKey, state }) {
  return (
    PERSISTED_RESOURCES.includes(queryKey[0]) &&
    state.data !== undefined &&
    // A store code never expires, and must open in a store however long the app has been closed.
    (queryKey[0] === 'favourites' || Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS)
  );
}

/** Bounds the cache, because Android cannot read an AsyncStorage value above 2 MB. */
function truncatePages(data) {
  if (!data?.pageParams) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Restores each query without its last error, and stale, so that it is shown and refetched. */
function deserializeCache(text) {
  const cache = JSON.parse(text);
  cache.clientState.queries = cache.clientState.queries.filter(shouldPersistQuery);
  for (const { state } of cache.clientState.queries) {
    Object.assign(state, { status: 'success', error: null, isInvalidated: true });
  }
  return cache;
}

/** Returns the options of react-query's `persistQueryClient` functions. */
export function createPersistOptions({ queryClient, storage }) {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      deserialize: deserializeCache,
    }),
    buster: CACHE_VERSION,
    // Age is limited for each query, by shouldPersistQuery.
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
      serializeData: truncatePages,
    },
  };
}
