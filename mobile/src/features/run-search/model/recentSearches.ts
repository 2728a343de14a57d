import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Search } from '@/entities/search';
import { createDeviceStorage } from '@/shared/lib';

const MAX_RECENT_SEARCH_COUNT = 4;

interface RecentSearchState {
  /** Newest first. */
  searches: Search[];
}

export const useRecentSearchStore = create<RecentSearchState>()(
  persist((): RecentSearchState => ({ searches: [] }), {
    name: 'recent-searches',
    version: 1,
    storage: createDeviceStorage(),
    skipHydration: true,
  }),
);

/** Searches that differ only in radius or filters share a key, so refining one adds no entry. */
export function getSearchKey({ categories, q, scope }: Search): string {
  return JSON.stringify([categories, q, scope.type === 'radius' && scope.centre]);
}

/** An area without a place name would mean nothing in the list, and can reveal the device position. */
function isStorableSearch({ scope, q, filters }: Search): boolean {
  if (scope.type === 'radius') return scope.label !== undefined;
  return scope.type === 'nationwide' && (q !== '' || Object.keys(filters).length > 0);
}

export function addRecentSearch({ categories, scope, q, filters }: Search): void {
  // The argument may be the whole search state, whose viewport surrounds the device.
  const search = { categories, scope, q, filters };
  if (!isStorableSearch(search)) return;
  useRecentSearchStore.setState(({ searches }) => {
    const otherSearches = searches.filter((other) => getSearchKey(other) !== getSearchKey(search));
    return { searches: [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ searches: [] });
}
