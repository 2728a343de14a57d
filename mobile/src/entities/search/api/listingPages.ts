import {
  hashKey,
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  buildOfflineOptions,
  type ListingPage,
  searchListings,
  type SearchRequest,
} from '@/shared/api';
import { coarsenPosition } from '@/shared/geo';

import type { DistanceOrigin } from '../model/origin';
import { measureListings, sortByDistance } from '../model/resultSet';
import type { Criteria } from '../model/search';

export const LISTING_PAGES_KEY = 'listing-pages';
const OFFLINE_SEARCH_COUNT = 12;

export type ListingPages = InfiniteData<ListingPage>;

/** The start of the query key, which searches share if they differ only in area or order. */
export function buildKeyPrefix({ categories, q, filters }: Criteria): QueryKey {
  return [LISTING_PAGES_KEY, hashKey([categories, q, filters])];
}

function getNextPageParam(lastPage: ListingPage, pages: ListingPage[]): number | undefined {
  const loadedCount = pages.reduce((sum, page) => sum + page.items.length, 0);
  const hasNextPage = lastPage.items.length > 0 && loadedCount < lastPage.totalCount;
  return hasNextPage ? lastPage.page + 1 : undefined;
}

/** Loads the pages of the current search, and keeps them offline. */
export function useListingPages(
  request: SearchRequest,
  origin: DistanceOrigin,
): UseInfiniteQueryResult<ListingPages> {
  const keyPrefix = buildKeyPrefix(request);
  const storedOrigin = coarsenPosition(origin.coordinate);
  const isInDistanceOrder = request.sort === 'distance' && !request.priorityIds?.length;

  // Three exact distances give the device position back, and their order narrows it down.
  function hideDevicePosition(data: ListingPages): ListingPages {
    const pages = data.pages.map((page) => {
      const items = measureListings(page.items, storedOrigin);
      return { ...page, items: isInDistanceOrder ? sortByDistance(items) : items };
    });
    return { ...data, pages };
  }

  return useInfiniteQuery({
    queryKey: [...keyPrefix, { ...request, origin: storedOrigin }],
    queryFn: ({ pageParam, signal }) =>
      searchListings({ ...request, origin: origin.coordinate, page: pageParam }, { signal }),
    initialPageParam: 1,
    getNextPageParam,
    // While the user pans, the previous results stay until the next ones arrive.
    placeholderData: (previousData, previousQuery) =>
      request.area?.type === 'viewport' && previousQuery?.queryKey[1] === keyPrefix[1]
        ? previousData
        : undefined,
    ...buildOfflineOptions(
      OFFLINE_SEARCH_COUNT,
      origin.type === 'device' ? hideDevicePosition : undefined,
    ),
  });
}

/** Loads a cluster's listings, under a key that the offline results do not read. */
export function useClusterPages(request: SearchRequest): UseInfiniteQueryResult<ListingPages> {
  return useInfiniteQuery({
    queryKey: ['cluster-pages', request],
    queryFn: ({ pageParam, signal }) => searchListings({ ...request, page: pageParam }, { signal }),
    initialPageParam: 1,
    getNextPageParam,
  });
}
