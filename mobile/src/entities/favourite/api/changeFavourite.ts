import type { QueryClient } from '@tanstack/react-query';

import type { Favourite } from '@/shared/api';

import { buildFavouritesQuery } from './favouritesQuery';
import {
  applyPendingChanges,
  MAX_FAVOURITE_COUNT,
  type PendingChange,
  trimListing,
} from '../model/favourite';
import { enqueueChange, getPendingChanges } from '../model/pendingStore';
import { createTimestamp } from '../model/serverClock';

/** Queues a change, dated now. Returns false, and queues nothing, for an add beyond the limit. */
export function changeFavourite(
  queryClient: QueryClient,
  userId: string,
  { type, listing }: Omit<PendingChange, 'changedAt'>,
): boolean {
  const favourites = queryClient.getQueryData<Favourite[]>(buildFavouritesQuery(userId).queryKey);
  const entries = applyPendingChanges(favourites ?? [], getPendingChanges(userId));
  const currentEntry = entries.find((entry) => entry.listing.id === listing.id);
  if (type === 'add' && !currentEntry && entries.length >= MAX_FAVOURITE_COUNT) return false;

  const changedAt = createTimestamp(currentEntry?.addedAt);
  enqueueChange(userId, { type, listing: trimListing(listing), changedAt });
  return true;
}
