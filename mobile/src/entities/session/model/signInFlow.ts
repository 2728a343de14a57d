import { router } from 'expo-router';
import { create } from 'zustand';

import type { AuthSession } from '@/shared/api';

import { getSession, setSession } from './sessionStore';

type SignInReason = 'favourite' | 'order';

interface SignInFlow {
  /** Set while the prompt sheet is open. */
  promptReason: SignInReason | null;
  /** The session that the server has refused. It stays current until the flow ends. */
  expiredSession: AuthSession | null;
  endListeners: (() => void)[];
}

const IDLE_FLOW: SignInFlow = { promptReason: null, expiredSession: null, endListeners: [] };

export const useSignInFlow = create<SignInFlow>(() => IDLE_FLOW);

function waitForFlowEnd(): Promise<void> {
  return new Promise((resolve) => {
    useSignInFlow.setState(({ endListeners }) => ({ endListeners: [...endListeners, resolve] }));
  });
}

/** Runs `resume` at once for a user. For a guest, it runs after sign-in or registration. */
export function requireSignIn(reason: SignInReason, resume: () => void): void {
  if (getSession()) return resume();
  useSignInFlow.setState({ promptReason: reason });
  void waitForFlowEnd().then(() => {
    if (getSession()) resume();
  });
}

export function hideSignInPrompt(): void {
  useSignInFlow.setState({ promptReason: null });
}

/** Opens sign-in, and resolves to whether the user of `expiredSession` has signed in again. */
export async function renewSession(expiredSession: AuthSession): Promise<boolean> {
  if (!useSignInFlow.getState().expiredSession) {
    useSignInFlow.setState({ expiredSession });
    router.navigate('/sign-in');
  }
  await waitForFlowEnd();
  return getSession()?.user.id === expiredSession.user.id;
}

/** Call it when the prompt or the sign-in screens have closed, with or without a sign-in. */
export function endSignInFlow(): void {
  const { expiredSession, endListeners } = useSignInFlow.getState();
  if (expiredSession && expiredSession.token === getSession()?.token) setSession(null);
  useSignInFlow.setState(IDLE_FLOW);
  endListeners.forEach((listener) => listener());
}
