import { get, set } from 'react-hook-form';

import { CATEGORIES, type Category, type Filters } from '@/shared/api';

import { FILTER_DEFINITIONS } from './definitions';
import type { FilterDefinition } from './types';

/** An empty list, a range without bounds and a switch that is off set no condition. */
function isActiveFilterValue(value: unknown): boolean {
  if (value === undefined || value === null || value === false) return false;
  return typeof value !== 'object' || Object.values(value).some(isActiveFilterValue);
}

/** Returns the filters that restrict `categories`, POI proximity included. */
export function listActiveFilters(
  filters: Filters,
  categories: readonly Category[] = CATEGORIES,
): FilterDefinition[] {
  return [...categories, 'maxPoiKm' as const]
    .flatMap((group) => FILTER_DEFINITIONS[group])
    .filter(({ path }) => isActiveFilterValue(get(filters, path)));
}

function pickFilters(filters: Filters, definitions: FilterDefinition[]): Filters {
  const pickedFilters: Filters = {};
  for (const { path } of definitions) set(pickedFilters, path, get(filters, path));
  return pickedFilters;
}

/** Drops whatever sets no condition, so that equal searches have equal cache keys. */
export function normalizeFilters(filters: Filters): Filters {
  return pickFilters(filters, listActiveFilters(filters));
}

export function removeFilter(filters: Filters, path: string): Filters {
  const definitions = listActiveFilters(filters).filter((definition) => definition.path !== path);
  return pickFilters(filters, definitions);
}

/** Keeps the filters of `category` and POI proximity. */
export function selectCategoryFilters(filters: Filters, category: Category): Filters {
  return pickFilters(filters, listActiveFilters(filters, [category]));
}
