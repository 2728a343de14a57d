import { discardPendingChanges } from '@/entities/favourite';
import { endSignInFlow, setSession } from '@/entities/session';

/** Needs no network. The server's session and the user's other data are removed asynchronously. */
export function signOutLocally(userId: string): void {
  setSession(null);
  endSignInFlow();
  discardPendingChanges(userId);
}
