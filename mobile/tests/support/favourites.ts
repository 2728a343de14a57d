import { getFavourites } from '@fakes/api/favourites';

import { pressControl } from './controls';

export function pressHeart({ name }) {
  return pressControl(`Save ${name} as a favourite`);
}

export function getServerFavouriteIds(user) {
  return getFavourites(user.id).map((favourite) => favourite.listingId);
}
