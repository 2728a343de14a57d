import { discardPendingChanges } from '@/entities/favourite';
import { updateSearch } from '@/entities/search';
import { endSignInFlow, setSession } from '@/entities/session';

/** Needs no network. The server's session and the user's cached queries go in the background. */
export function signOutLocally(userId: string): void {
  setSession(null);
  endSignInFlow();
  discardPendingChanges(userId);
  updateSearch({ newListingIds: [] });
}
