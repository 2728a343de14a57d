import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Coordinate, SearchRequest } from '@/shared/api';
import { fillPolygon, isInsideRegion } from '@/shared/geo';

import { buildKeyPrefix, LISTING_PAGES_KEY, type ListingPages } from './listingPages';
import {
  collectListings,
  countByCategory,
  measureListings,
  mergePages,
  type ResultSet,
  sortByDistance,
} from '../model/resultSet';

interface CacheEntry<Data> {
  data: Data;
  loadedAt: number;
}

/** Returns the data of the queries under `keyPrefix`, oldest first. */
export function findCacheEntries<Data>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
): CacheEntry<Data>[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: keyPrefix, predicate: ({ state }) => state.data !== undefined })
    .map(({ state }) => ({ data: state.data as Data, loadedAt: state.dataUpdatedAt }))
    .sort((first, second) => first.loadedAt - second.loadedAt);
}

export function findLastResults(queryClient: QueryClient): ResultSet | undefined {
  const entry = findCacheEntries<ListingPages>(queryClient, [LISTING_PAGES_KEY]).at(-1);
  return entry && mergePages(entry.data.pages, 'cache', entry.loadedAt);
}

/** Tests the listings cached for the same categories, text and filters against a drawn region. */
export function searchCachedRegion(
  queryClient: QueryClient,
  request: SearchRequest,
  origin: Coordinate,
): ResultSet | undefined {
  const entries = findCacheEntries<ListingPages>(queryClient, buildKeyPrefix(request));
  const [oldestEntry] = entries;
  if (request.area?.type !== 'polygon' || !oldestEntry) return undefined;

  const region = fillPolygon(request.area.polygon);
  const listings = collectListings(entries.flatMap((entry) => entry.data.pages)).filter(
    ({ lon, lat }) => isInsideRegion([lon, lat], region),
  );
  const items = sortByDistance(measureListings(listings, origin));
  return {
    items,
    totalCount: items.length,
    countsByCategory: countByCategory(items),
    relaxations: [],
    source: 'cachedRegion',
    loadedAt: oldestEntry.loadedAt,
  };
}
