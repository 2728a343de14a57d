import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildFavouritesQuery } from './favouritesQuery';
import { loadSnapshot, removeSnapshot, saveSnapshot } from './snapshot';

/** The snapshot is a copy of the server's list, so a storage failure loses no data. */
function ignoreStorageFailure(): void {}

async function restoreSnapshot(queryClient: QueryClient, userId: string): Promise<void> {
  const snapshot = await loadSnapshot(userId);
  const { queryKey } = buildFavouritesQuery(userId);
  const queryState = queryClient.getQueryState(queryKey);
  if (snapshot && queryState && queryState.data === undefined) {
    queryClient.setQueryData(queryKey, snapshot.favourites, { updatedAt: snapshot.updatedAt });
  }
}

/** Loads the list, and keeps a copy on the device. It is too large for the shared offline cache. */
export function useOfflineFavourites(userId: string | null): void {
  const queryClient = useQueryClient();
  const { data: favourites, dataUpdatedAt: updatedAt } = useQuery({
    ...buildFavouritesQuery(userId),
    staleTime: 0,
  });

  useEffect(() => {
    const storageTask = userId ? restoreSnapshot(queryClient, userId) : removeSnapshot();
    storageTask.catch(ignoreStorageFailure);
  }, [queryClient, userId]);

  useEffect(() => {
    if (!userId || !favourites) return;
    saveSnapshot(userId, { favourites, updatedAt }).catch(ignoreStorageFailure);
  }, [favourites, updatedAt, userId]);
}
