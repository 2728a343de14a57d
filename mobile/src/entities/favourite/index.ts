export { changeFavourite } from './api/changeFavourite';
export { buildFavouritesQuery } from './api/favouritesQuery';
export {
  type Favourites,
  useFavouriteListings,
  useFavourites,
  useIsFavourite,
} from './api/useFavourites';
export { useOfflineFavourites } from './api/useOfflineFavourites';
export {
  type FavouriteEntry,
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
  type PendingChange,
} from './model/favourite';
export { setFavouritesOwner } from './model/owner';
export {
  dequeueChanges,
  discardPendingChanges,
  getPendingChanges,
  usePendingChanges,
  usePendingStore,
} from './model/pendingStore';
export { addServerClockInterceptor, useServerClockStore } from './model/serverClock';
