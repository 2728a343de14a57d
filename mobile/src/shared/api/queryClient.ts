import { QueryCache, QueryClient } from '@tanstack/react-query';

import { evictOldestEntries } from './offlineCache';

const STALE_TIME_MS = 30_000;

export function createQueryClient(): QueryClient {
  const queryCache: QueryCache = new QueryCache({
    onSuccess: (_data, query) => evictOldestEntries(queryCache, query),
  });
  // Requests are sent even when the system reports offline, because it can be wrong.
  // They are not retried, so that a failure shows within the request timeout.
  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: 'always',
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
