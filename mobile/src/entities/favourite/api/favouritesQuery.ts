import { skipToken, type UseQueryOptions } from '@tanstack/react-query';

import { type Favourite, listFavourites, FAVOURITES_KEY } from '@/shared/api';

/** Events keep the list current, so a heart that mounts causes no request. */
export function buildFavouritesQuery(userId: string | null): UseQueryOptions<Favourite[]> {
  return {
    queryKey: [FAVOURITES_KEY, userId],
    queryFn:
      userId === null ? skipToken : async ({ signal }) => (await listFavourites({ signal })).items,
    staleTime: Infinity,
    retryOnMount: false,
  };
}
