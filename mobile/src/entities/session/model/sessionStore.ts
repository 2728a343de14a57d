import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { AuthSession, User } from '@/shared/api';
import type { SecureStoreService } from '@/shared/services';

import { INSTALL_MARKER_KEY, SESSION_KEY } from './storageKeys';

interface SessionState {
  version: 1;
  session: AuthSession | null;
  /** Tokens of sessions that have ended on this device, but not yet on the server. */
  signedOutTokens: string[];
}

export const useSessionStore = create<SessionState>(() => ({
  version: 1,
  session: null,
  signedOutTokens: [],
}));

let secureStore: SecureStoreService | undefined;

/** Token and user share one value, so that a crash cannot pair a token with another user. */
function saveState(changes: Partial<SessionState>): void {
  useSessionStore.setState(changes);
  void secureStore?.setItem(SESSION_KEY, JSON.stringify(useSessionStore.getState()));
}

export function getSession(): AuthSession | null {
  return useSessionStore.getState().session;
}

export function useSession(): AuthSession | null {
  return useSessionStore((state) => state.session);
}

export function useUser(): User | null {
  return useSession()?.user ?? null;
}

/** Replaces the session, and queues the sign-out of the previous one. */
export function setSession(session: AuthSession | null): void {
  const { session: previous, signedOutTokens } = useSessionStore.getState();
  saveState({
    session,
    signedOutTokens: previous ? [...signedOutTokens, previous.token] : signedOutTokens,
  });
}

/** Ignores a `user` who has signed out while the request was running. */
export function updateUser(user: User): void {
  const session = getSession();
  if (session?.user.id === user.id) saveState({ session: { ...session, user } });
}

export function removeSignedOutToken(token: string): void {
  const { signedOutTokens } = useSessionStore.getState();
  saveState({ signedOutTokens: signedOutTokens.filter((other) => other !== token) });
}

/** Reads the session from `store`, which also receives every later change. */
export async function restoreSession(store: SecureStoreService): Promise<void> {
  secureStore = store;
  const [storedState, installMarker] = await Promise.all([
    store.getItem(SESSION_KEY),
    AsyncStorage.getItem(INSTALL_MARKER_KEY),
  ]);
  if (installMarker === null) {
    // The iOS keychain survives a reinstall, while AsyncStorage does not.
    await store.removeItem(SESSION_KEY);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  } else if (storedState !== null) {
    useSessionStore.setState(JSON.parse(storedState) as SessionState);
  }
}
