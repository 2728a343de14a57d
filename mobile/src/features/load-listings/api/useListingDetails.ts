import { useQueries } from '@tanstack/react-query';

import { useFavouriteListings, useFavourites } from '@/entities/favourite';
import { buildListingQuery } from '@/entities/listing';
import { type ListingDetail, useIsOnline } from '@/shared/api';

interface ListingDetails {
  /** Undefined until every listing is there. */
  listings: ListingDetail[] | undefined;
  /** Why a listing is missing. */
  error: Error | null;
  /** True while `listings` are stored copies that cannot be refreshed. */
  isFromCache: boolean;
  /** When the oldest listing was loaded, in epoch milliseconds. */
  loadedAt: number;
  retry: () => void;
}

/** Loads listings. Favourites are there at once and offline, even if they were never opened. */
export function useListingDetails(listingIds: string[]): ListingDetails {
  const isOnline = useIsOnline();
  const favourites = useFavouriteListings(listingIds);
  const { syncedAt = 0 } = useFavourites();
  const queries = useQueries({ queries: listingIds.map(buildListingQuery) });
  const newestCopies = queries.map(({ data, dataUpdatedAt }, index) => {
    const favourite = favourites.find(({ id }) => id === listingIds[index]);
    return favourite && syncedAt > dataUpdatedAt
      ? { listing: favourite, loadedAt: syncedAt }
      : { listing: data, loadedAt: dataUpdatedAt };
  });
  const listings = newestCopies.map(({ listing }) => listing);
  return {
    listings: listings.every((listing) => listing !== undefined) ? listings : undefined,
    error: queries.find((query, index) => query.isError && !listings[index])?.error ?? null,
    isFromCache: !isOnline || queries.some((query) => query.isError),
    loadedAt: Math.min(...newestCopies.map(({ loadedAt }) => loadedAt)),
    retry: () => queries.forEach((query) => void query.refetch()),
  };
}
