import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

// An allow-list, so that no token or Strava reply can reach AsyncStorage.
const PERSISTED_QUERIES = ['profile', 'premium', 'connections'];

const isPersisted = query =>
  PERSISTED_QUERIES.includes(query.queryKey[0]) && query.state.data !== undefined;

const keyOf = userId => `queries:${userId}`;

export const removeQueryCache = (storage, userId) => storage.removeItem(keyOf(userId));

export async function openQueryCache(storage, userId) {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, networkMode: 'always', retry: false } },
  });
  const persister = createAsyncStoragePersister({
    storage,
    key: keyOf(userId),
    throttleTime: 0,
  });
  const [stopPersisting, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isPersisted },
  });
  // The library drops a cache that it can't read, and the queries simply run again.
  await Promise.allSettled([restored]);

  function close() {
    stopPersisting();
    queryClient.clear();
  }

  return { queryClient, close };
}
