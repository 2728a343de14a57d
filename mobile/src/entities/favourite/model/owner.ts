import { create } from 'zustand';

/** The id of the user whose favourites the hooks of this slice return. It is null for a guest. */
export const useOwnerId = create<string | null>(() => null);

export function setFavouritesOwner(userId: string | null): void {
  useOwnerId.setState(userId, true);
}
