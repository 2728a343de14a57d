import { useShallow } from 'zustand/react/shallow';

import {
  type Criteria,
  getFixedArea,
  type Search,
  type SearchScope,
  startSearch,
  useSearchStore,
} from '@/entities/search';
import { CATEGORIES, type Category } from '@/shared/api';

import { addRecentSearch } from './recentSearches';

const NATIONWIDE: SearchScope = { type: 'nationwide' };

export function getSingleCategory(categories: Category[]): Category | null {
  return categories.length === 1 ? (categories[0] ?? null) : null;
}

/**
 * Returns the current search as the Search tab shows it. The tab has neither a map nor category
 * toggles, so the viewport becomes all of Germany, and several categories become all of them.
 */
export function useSearchOutsideMap(): Search {
  return useSearchStore(
    useShallow(({ categories, scope, q, filters }) => ({
      categories: categories.length === 1 ? categories : CATEGORIES,
      scope: scope.type === 'map' ? NATIONWIDE : scope,
      q,
      filters,
    })),
  );
}

export function convertToCriteria({ categories, scope, q, filters }: Search): Criteria {
  return { categories, filters, q: q || undefined, area: getFixedArea(scope) };
}

/** Adds `search` to the recent searches, and shows its results: an area on the map, Germany as a list. */
export function runSearch(search: Search): void {
  addRecentSearch(search);
  startSearch(search, search.scope.type === 'nationwide' ? 'list' : 'split');
}
