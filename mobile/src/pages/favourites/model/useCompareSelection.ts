import { useCallback, useState } from 'react';

import { type FavouriteEntry, MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/entities/favourite';
import type { ListingPreview } from '@/entities/listing';
import { CATEGORIES } from '@/shared/api';
import { toggleItem } from '@/shared/lib';

import { isWithdrawn } from './groups';

export type SelectionState = 'selected' | 'selectable' | 'disabled';

export interface CompareSelection {
  isActive: boolean;
  /** Whether any category has enough listings to compare. */
  isPossible: boolean;
  /** In the order in which they were selected. */
  listings: ListingPreview[];
  /** A fifth listing, which has to replace one of `listings` or be deselected. */
  overflowListing: ListingPreview | undefined;
  startSelection: (listingIds: string[]) => void;
  endSelection: () => void;
  toggleListing: (listingId: string) => void;
}

export function getSelectionState(
  entry: FavouriteEntry,
  selectedListings: readonly ListingPreview[],
): SelectionState {
  const { id, category } = entry.listing;
  if (selectedListings.some((listing) => listing.id === id)) return 'selected';
  const isOtherCategory = selectedListings.some((listing) => listing.category !== category);
  return isOtherCategory || isWithdrawn(entry) ? 'disabled' : 'selectable';
}

/** A listing that is removed or withdrawn in the meantime drops out of the selection. */
export function useCompareSelection(entries: readonly FavouriteEntry[]): CompareSelection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const toggleListing = useCallback(
    (listingId: string) => setSelectedIds((ids) => ids && toggleItem(ids, listingId)),
    [],
  );
  const candidates = entries.filter((entry) => !isWithdrawn(entry)).map(({ listing }) => listing);
  const listings = (selectedIds ?? []).flatMap((id) =>
    candidates.filter((other) => other.id === id),
  );
  return {
    isActive: selectedIds !== null && candidates.length > 0,
    isPossible: CATEGORIES.some(
      (category) =>
        candidates.filter((listing) => listing.category === category).length >= MIN_COMPARED_COUNT,
    ),
    listings: listings.slice(0, MAX_COMPARED_COUNT),
    overflowListing: listings[MAX_COMPARED_COUNT],
    startSelection: setSelectedIds,
    endSelection: () => setSelectedIds(null),
    toggleListing,
  };
}
