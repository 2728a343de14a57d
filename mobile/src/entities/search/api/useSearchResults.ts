import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { type Coordinate, useIsOnline } from '@/shared/api';

import { findLastResults, searchCachedRegion } from './cachedResults';
import { useListingPages } from './listingPages';
import { chooseOrigin, type DistanceOrigin } from '../model/origin';
import { mergePages, type ResultSet } from '../model/resultSet';
import { MAX_REQUEST_ID_COUNT } from '../model/search';
import { useSearchCriteria, useSearchStore } from '../model/searchStore';

export interface SearchResults {
  /** Undefined while loading, and after a failure without a cached fallback. */
  resultSet: ResultSet | undefined;
  origin: DistanceOrigin;
  error: Error | null;
  retry: () => void;
  /** Set after a failure if there are earlier results to show. */
  showLastResults?: () => void;
  nextPageStatus: 'none' | 'available' | 'failed';
  loadNextPage: () => void;
}

/** Runs the current search, and falls back to the cache when the server does not answer. */
export function useSearchResults(devicePosition: Coordinate | null): SearchResults {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const criteria = useSearchCriteria();
  const sort = useSearchStore((state) => state.sort);
  const newListingIds = useSearchStore((state) => state.newListingIds);
  const origin = useMemo(
    () => chooseOrigin(criteria.area, devicePosition),
    [criteria.area, devicePosition],
  );
  const request = useMemo(
    () => ({
      ...criteria,
      sort,
      priorityIds: sort === 'distance' ? newListingIds.slice(0, MAX_REQUEST_ID_COUNT) : [],
    }),
    [criteria, sort, newListingIds],
  );

  const {
    data,
    dataUpdatedAt,
    error,
    isFetching,
    hasNextPage,
    isFetchNextPageError,
    fetchNextPage,
  } = useListingPages(request, origin);
  const [dismissedError, setDismissedError] = useState<Error | null>(null);

  const resultSet = useMemo(() => {
    const isDisconnected = !isOnline || (error !== null && !isFetchNextPageError);
    if (data) return mergePages(data.pages, isDisconnected ? 'cache' : 'server', dataUpdatedAt);
    if (!error) return undefined;
    const acceptsLastResults = !isOnline || error === dismissedError;
    return (
      searchCachedRegion(queryClient, request, origin.coordinate) ??
      (acceptsLastResults ? findLastResults(queryClient) : undefined)
    );
  }, [
    data,
    dataUpdatedAt,
    dismissedError,
    error,
    isFetchNextPageError,
    isOnline,
    origin,
    queryClient,
    request,
  ]);

  function getNextPageStatus(): SearchResults['nextPageStatus'] {
    if (!hasNextPage || resultSet?.source !== 'server') return 'none';
    return isFetchNextPageError && !isFetching ? 'failed' : 'available';
  }

  return {
    resultSet,
    origin,
    error,
    retry: () => void queryClient.refetchQueries({ type: 'active' }),
    showLastResults:
      error && findLastResults(queryClient) ? () => setDismissedError(error) : undefined,
    nextPageStatus: getNextPageStatus(),
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
