import { http, HttpResponse, type RequestHandler } from 'msw';

import type { Favourite, FavouriteChange, FavouriteList, ListingDetail } from '@/shared/api';

import { LISTING_FIXTURES } from './listingFixtures';
import { API_URL, respondWithError } from './responses';
import { requireUser } from './sessions';

const favouritesByUserId = new Map<string, Favourite[]>();

export function getFavourites(userId: string): Favourite[] {
  return favouritesByUserId.get(userId) ?? [];
}

function removeFavourite(userId: string, listingId: unknown): void {
  const others = getFavourites(userId).filter((favourite) => favourite.listingId !== listingId);
  favouritesByUserId.set(userId, others);
}

export function insertFavourite(
  userId: string,
  listing: ListingDetail,
  addedAt = '2026-01-05T09:00:00Z',
): void {
  const { id: listingId, category } = listing;
  removeFavourite(userId, listingId);
  favouritesByUserId.set(userId, [
    { id: `${userId}-${listingId}`, listingId, category, addedAt, listing },
    ...getFavourites(userId),
  ]);
}

/** Applies writes in arrival order. Conflicts and the limit are tested on the real server. */
export function createFavouriteHandlers(): RequestHandler[] {
  favouritesByUserId.clear();
  return [
    http.get(
      `${API_URL}/favourites`,
      requireUser((user) => HttpResponse.json<FavouriteList>({ items: getFavourites(user.id) })),
    ),
    http.put(
      `${API_URL}/favourites/:listingId`,
      requireUser<FavouriteChange>(async (user, { params, request }) => {
        const listing = LISTING_FIXTURES.find(({ id }) => id === params.listingId);
        if (!listing) return respondWithError(404, 'not_found');
        insertFavourite(user.id, listing, (await request.json()).changedAt);
        return new HttpResponse(null, { status: 204 });
      }),
    ),
    http.delete(
      `${API_URL}/favourites/:listingId`,
      requireUser((user, { params }) => {
        removeFavourite(user.id, params.listingId);
        return new HttpResponse(null, { status: 204 });
      }),
    ),
  ];
}
