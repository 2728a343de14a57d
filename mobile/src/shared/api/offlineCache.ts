import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryCache, QueryMeta } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

export const OFFLINE_CACHE_KEY = 'offline-cache';
/** Raise it when the shape of a cached response changes. An older cache is then discarded. */
const OFFLINE_CACHE_VERSION = '1';
/** Android cannot read an AsyncStorage value above about 2 MB. */
export const MAX_CACHE_CHARACTER_COUNT = 1_000_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { maxOfflineEntryCount?: number; redactData?: (data: never) => unknown };
  }
}

/**
 * Query options that keep a query's data across restarts. Of the queries that share the first
 * element of their key, the newest `maxOfflineEntryCount` are kept. `redactData` returns what to
 * store in place of data that must stay in memory.
 */
export function buildOfflineOptions(
  maxOfflineEntryCount: number,
  redactData?: QueryMeta['redactData'],
): { gcTime: number; meta: QueryMeta } {
  return { gcTime: Infinity, meta: { maxOfflineEntryCount, redactData } };
}

function compareNewestFirst(first: Pick<Query, 'state'>, second: Pick<Query, 'state'>): number {
  return second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

export function evictOldestEntries(
  queryCache: QueryCache,
  { meta, queryKey }: Pick<Query, 'meta' | 'queryKey'>,
): void {
  if (!meta?.maxOfflineEntryCount) return;
  queryCache
    .findAll({ queryKey: queryKey.slice(0, 1) })
    .sort(compareNewestFirst)
    .slice(meta.maxOfflineEntryCount)
    .filter((query) => query.getObserversCount() === 0 && query.state.fetchStatus === 'idle')
    .forEach((query) => queryCache.remove(query));
}

/** Keeps the newest queries that fit, and stores each as a success even if its refetch failed. */
function serializeWithinLimit(client: PersistedClient): string {
  const queries = [];
  let characterCount = 0;
  for (const query of [...client.clientState.queries].sort(compareNewestFirst)) {
    const data = query.meta?.redactData?.(query.state.data as never) ?? query.state.data;
    const state = {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    };
    const entry = { ...query, state };
    const entryLength = JSON.stringify(entry).length;
    if (characterCount + entryLength > MAX_CACHE_CHARACTER_COUNT) continue;
    characterCount += entryLength;
    queries.push(entry);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: OFFLINE_CACHE_KEY,
      serialize: serializeWithinLimit,
    }),
    buster: OFFLINE_CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.maxOfflineEntryCount !== undefined && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  };
}
