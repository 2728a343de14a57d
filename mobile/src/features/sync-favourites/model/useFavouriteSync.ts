import { skipToken, useQuery } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import { setFavouritesOwner, useOfflineFavourites, usePendingChanges } from '@/entities/favourite';
import { useUser } from '@/entities/session';

import { flushPendingFavourites } from '../api/flushPendingFavourites';

const RETRY_INTERVAL_MS = 10_000;

/** Keeps the favourites of the signed-in user synchronised with the server. Mount it once. */
export function useFavouriteSync(): void {
  const userId = useUser()?.id ?? null;
  useLayoutEffect(() => setFavouritesOwner(userId), [userId]);
  useOfflineFavourites(userId);

  // As a query, the flush runs once at a time, and again on reconnect, foreground and Retry.
  useQuery({
    queryKey: ['user-favourite-flush', userId],
    queryFn:
      userId === null
        ? skipToken
        : ({ client, signal }) =>
            flushPendingFavourites({ queryClient: client, userId, signal }).then(() => null),
    enabled: usePendingChanges().length > 0,
    staleTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
  });
}
