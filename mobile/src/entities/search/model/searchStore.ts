import { useMemo } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import { type Bbox, CATEGORIES, type Category, type Sort } from '@/shared/api';
import { containsBbox, GERMANY_BBOX } from '@/shared/geo';
import { createDeviceStorage, openTab, toggleItem } from '@/shared/lib';

import { type Criteria, getFixedArea, type Search } from './search';

/** How far the result sheet is open. */
export type ResultView = 'map' | 'split' | 'list';

interface SearchState extends Search {
  sort: Sort;
  /** The uncovered part of the map. It is null until the map has first been positioned. */
  viewport: Bbox | null;
  /** The new matches of the search order that was just opened. They lead the default sort order. */
  newListingIds: string[];
  /** Set by `startSearch`. The map fits its camera, moves its sheet, and resets it to null. */
  requestedView: ResultView | null;
}

const INITIAL_STATE: SearchState = {
  categories: CATEGORIES,
  scope: { type: 'map' },
  q: '',
  filters: {},
  sort: 'distance',
  viewport: null,
  newListingIds: [],
  requestedView: null,
};

/** The one search that map, sheet, list and filters show. */
export const useSearchStore = create<SearchState>()(
  persist(() => INITIAL_STATE, {
    name: 'search',
    version: 1,
    storage: createDeviceStorage(),
    skipHydration: true,
    partialize: ({ requestedView, ...storedState }) => storedState,
  }),
);

const SEARCH_KEYS: (keyof Search)[] = ['categories', 'scope', 'q', 'filters'];

/** Changes the search, and leaves camera and sheet where they are. */
export function updateSearch(changes: Partial<SearchState>): void {
  const changesCriteria = SEARCH_KEYS.some((key) => key in changes);
  useSearchStore.setState(changesCriteria ? { newListingIds: [], ...changes } : changes);
}

/** Returns to all listings in the part of the map that is shown. */
export function resetSearch(): void {
  useSearchStore.setState(({ viewport }) => ({ ...INITIAL_STATE, viewport }));
}

/** Changes the search and shows it on the map tab, with the camera fitted to its scope. */
export function startSearch(changes: Partial<SearchState>, requestedView: ResultView): void {
  updateSearch({ ...changes, requestedView });
  openTab('/');
}

/** Returns false if `category` is the last one that is on, which stays on. */
export function toggleCategory(category: Category): boolean {
  const toggledCategories = toggleItem(useSearchStore.getState().categories, category);
  if (toggledCategories.length === 0) return false;
  updateSearch({ categories: CATEGORIES.filter((other) => toggledCategories.includes(other)) });
  return true;
}

export function useSearchCriteria(): Criteria & Pick<Search, 'categories' | 'filters'> {
  const [categories, scope, q, filters] = useSearchStore(
    useShallow((state) => [state.categories, state.scope, state.q, state.filters]),
  );
  const viewport = useSearchStore((state) => (state.scope.type === 'map' ? state.viewport : null));
  return useMemo(
    () => ({
      categories,
      filters,
      q: q || undefined,
      area: viewport ? { type: 'viewport', bbox: viewport } : getFixedArea(scope),
    }),
    [categories, scope, q, filters, viewport],
  );
}

/** Tells whether the search follows a map that shows the whole country. */
export function useIsShowingGermany(): boolean {
  return useSearchStore(
    ({ scope, viewport }) =>
      scope.type === 'map' && (viewport === null || containsBbox(viewport, GERMANY_BBOX)),
  );
}
