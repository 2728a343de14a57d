import type { Favourite, ListingSummary } from '@/shared/api';

export const MAX_FAVOURITE_COUNT = 500;
export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

/** The part of a listing that a favourite's row shows. */
export type FavouriteListing = Omit<ListingSummary, 'distanceKm'>;

/** A tap that the server's list does not reflect yet. */
export interface PendingChange {
  type: 'add' | 'delete';
  listing: FavouriteListing;
  /** An ISO timestamp on the server's clock. */
  changedAt: string;
}

export interface FavouriteEntry {
  listing: FavouriteListing;
  addedAt: string;
  syncState: 'synced' | 'pending';
}

/** Returns the list as the user sees it, newest first. `changes` are oldest first. */
export function applyPendingChanges(
  favourites: readonly Favourite[],
  changes: readonly PendingChange[],
): FavouriteEntry[] {
  const changedIds = new Set(changes.map((change) => change.listing.id));
  const pendingEntries = changes
    .filter((change) => change.type === 'add')
    .map(({ listing, changedAt }): FavouriteEntry => ({
      listing,
      addedAt: changedAt,
      syncState: 'pending',
    }));
  const syncedEntries = favourites
    .filter((favourite) => !changedIds.has(favourite.listingId))
    .map(({ listing, addedAt }): FavouriteEntry => ({ listing, addedAt, syncState: 'synced' }));
  return [...pendingEntries.reverse(), ...syncedEntries];
}

/** Drops a detail's long texts, so that a full queue fits into one stored value. */
export function trimListing(listing: FavouriteListing): FavouriteListing {
  const { id, category, name, city, lat, lon, status, thumbnail, facts, site } = listing;
  return { id, category, name, city, lat, lon, status, thumbnail, facts, site };
}
