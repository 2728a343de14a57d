import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import {
  createPersistOptions,
  buildOfflineOptions,
  MAX_CACHE_CHARACTER_COUNT,
  OFFLINE_CACHE_KEY,
} from './offlineCache';
import { createQueryClient } from './queryClient';

let queryClient;
let currentTime;

beforeEach(() => {
  queryClient = createQueryClient();
  currentTime = Date.UTC(2027, 0, 9);
  jest.spyOn(Date, 'now').mockImplementation(() => currentTime);
});

function loadEntry(id, queryFn = async () => id, options = buildOfflineOptions(3)) {
  currentTime += 60_000;
  return queryClient.prefetchQuery({ queryKey: ['entry', id], queryFn, ...options });
}

async function restoreIds({ elapsedMs = 0, ...saveOptions } = {}) {
  await persistQueryClientSave({ queryClient, ...createPersistOptions(), ...saveOptions });
  currentTime += elapsedMs;
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions() });
  return restoredClient
    .getQueriesData({})
    .map(([queryKey]) => queryKey[1])
    .sort();
}

it('restores an entry after a year', async () => {
  await loadEntry('a');

  expect(await restoreIds({ elapsedMs: 365 * 86_400_000 })).toEqual(['a']);
});

it('stores only the queries that ask for it', async () => {
  await loadEntry('a', undefined, {});

  expect(await restoreIds()).toEqual([]);
});

it('keeps an entry whose refetch failed', async () => {
  await loadEntry('a');
  await loadEntry('a', () => Promise.reject(new Error('offline')));

  expect(await restoreIds()).toEqual(['a']);
});

it('evicts the oldest entry beyond the entry limit', async () => {
  for (const id of ['a', 'b', 'c', 'd']) await loadEntry(id);

  expect(await restoreIds()).toEqual(['b', 'c', 'd']);
});

it('drops the oldest entry beyond the size limit', async () => {
  for (const id of ['a', 'b', 'c'])
    await loadEntry(id, async () => 'x'.repeat(MAX_CACHE_CHARACTER_COUNT * 0.4));

  expect(await restoreIds()).toEqual(['b', 'c']);
});

it('discards a cache of another version', async () => {
  await loadEntry('a');

  await restoreIds({ buster: '0' });

  expect(await AsyncStorage.getItem(OFFLINE_CACHE_KEY)).toBeNull();
});
