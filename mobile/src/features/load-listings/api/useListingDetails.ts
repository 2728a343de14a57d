import { useQueries } from '@tanstack/react-query';

import { useFavouriteListings } from '@/entities/favourite';
import { buildListingQuery } from '@/entities/listing';
import { type ListingDetail, useIsOnline } from '@/shared/api';

interface ListingDetails {
  /** Undefined until every listing is there. */
  listings: ListingDetail[] | undefined;
  /** Why a listing is missing. */
  error: Error | null;
  /** True while `listings` are stored copies that cannot be refreshed. */
  isFromCache: boolean;
  /** When the oldest listing was loaded, in epoch milliseconds. It is 0 if that is unknown. */
  loadedAt: number;
  retry: () => void;
}

function chooseNewer(
  loaded: ListingDetail | undefined,
  favourite: ListingDetail | undefined,
): ListingDetail | undefined {
  if (!loaded || !favourite) return loaded ?? favourite;
  return Date.parse(favourite.updatedAt) > Date.parse(loaded.updatedAt) ? favourite : loaded;
}

/** Loads listings. Favourites are there at once and offline, even if they were never opened. */
export function useListingDetails(listingIds: string[]): ListingDetails {
  const isOnline = useIsOnline();
  const favourites = useFavouriteListings(listingIds);
  const queries = useQueries({ queries: listingIds.map(buildListingQuery) });
  const listings = queries.map((query, index) =>
    chooseNewer(
      query.data,
      favourites.find(({ id }) => id === listingIds[index]),
    ),
  );
  return {
    listings: listings.every((listing) => listing !== undefined) ? listings : undefined,
    error: queries.find((query, index) => query.isError && !listings[index])?.error ?? null,
    isFromCache: !isOnline || queries.some((query) => query.isError),
    loadedAt: Math.min(...queries.map((query) => query.dataUpdatedAt)),
    retry: () => queries.forEach((query) => void query.refetch()),
  };
}
