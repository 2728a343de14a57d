import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ListingDetail } from '@/shared/api';

import { buildFavouritesQuery } from './favouritesQuery';
import { applyPendingChanges, type FavouriteEntry } from '../model/favourite';
import { useOwnerId } from '../model/owner';
import { selectChanges, usePendingChanges, usePendingStore } from '../model/pendingStore';

export interface Favourites {
  /** The server's list with the pending changes applied. */
  entries: FavouriteEntry[];
  pendingCount: number;
  /** When the server's list was loaded, in epoch milliseconds. Undefined until it has been. */
  syncedAt: number | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useFavourites(): Favourites {
  const { data, dataUpdatedAt, error, refetch } = useQuery(buildFavouritesQuery(useOwnerId()));
  const changes = usePendingChanges();
  const entries = useMemo(() => applyPendingChanges(data ?? [], changes), [changes, data]);
  return { entries, pendingCount: changes.length, syncedAt: data && dataUpdatedAt, error, refetch };
}

/** Returns the details of those `listingIds` that are synced favourites, in the same order. */
export function useFavouriteListings(listingIds: readonly string[]): ListingDetail[] {
  const { data = [] } = useQuery({
    ...buildFavouritesQuery(useOwnerId()),
    select: (favourites) =>
      listingIds.flatMap(
        (id) => favourites.find(({ listingId }) => listingId === id)?.listing ?? [],
      ),
  });
  return data;
}

export function useIsFavourite(listingId: string): boolean {
  const userId = useOwnerId();
  const isSynced = useFavouriteListings([listingId]).length > 0;
  const pendingChange = usePendingStore((state) =>
    selectChanges(state, userId).find(({ listing }) => listing.id === listingId),
  );
  return pendingChange ? pendingChange.type === 'add' : isSynced;
}
