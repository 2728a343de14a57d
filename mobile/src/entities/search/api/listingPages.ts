import {
  hashKey,
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { keepOffline, type ListingPage, searchListings, type SearchRequest } from '@/shared/api';
import { coarsenPosition } from '@/shared/geo';

import type { Criteria } from '../model/search';

export const LISTING_PAGES_KEY = 'listing-pages';
const OFFLINE_SEARCH_COUNT = 12;

export type ListingPages = InfiniteData<ListingPage>;

/** The start of the query key, which searches share if they differ only in area or order. */
export function buildKeyPrefix({ categories, q, filters }: Criteria): QueryKey {
  return [LISTING_PAGES_KEY, hashKey([categories, q, filters])];
}

export function useListingPages(request: SearchRequest): UseInfiniteQueryResult<ListingPages> {
  const keyPrefix = buildKeyPrefix(request);
  // The key is stored with the offline cache, so it must not hold the exact device position.
  const origin = request.origin && coarsenPosition(request.origin);
  return useInfiniteQuery({
    queryKey: [...keyPrefix, { ...request, origin }],
    queryFn: ({ pageParam, signal }) => searchListings({ ...request, page: pageParam }, { signal }),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => {
      const loadedCount = pages.reduce((sum, page) => sum + page.items.length, 0);
      return lastPage.items.length > 0 && loadedCount < lastPage.totalCount
        ? lastPage.page + 1
        : undefined;
    },
    // While the user pans, the previous results stay until the next ones arrive.
    placeholderData: (previousData, previousQuery) =>
      request.area?.type === 'viewport' && previousQuery?.queryKey[1] === keyPrefix[1]
        ? previousData
        : undefined,
    ...keepOffline(OFFLINE_SEARCH_COUNT),
  });
}
