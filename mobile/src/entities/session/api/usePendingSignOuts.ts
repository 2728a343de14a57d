import { useQuery } from '@tanstack/react-query';

import { getFailureCode, signOut } from '@/shared/api';

import { formatAuthorization } from './interceptors';
import { removeSignedOutToken, useSessionStore } from '../model/sessionStore';

const RETRY_INTERVAL_MS = 60_000;

async function sendPendingSignOuts(): Promise<null> {
  for (const token of useSessionStore.getState().signedOutTokens) {
    try {
      await signOut({ headers: { Authorization: formatAuthorization(token) } });
    } catch (error) {
      if (getFailureCode(error) !== 'unauthorized') throw error;
    }
    removeSignedOutToken(token);
  }
  return null;
}

/** Ends signed-out sessions on the server. As a query, it reruns on reconnect and foreground. */
export function usePendingSignOuts(): void {
  useQuery({
    queryKey: ['pending-sign-outs'],
    queryFn: sendPendingSignOuts,
    enabled: useSessionStore((state) => state.signedOutTokens.length > 0),
    staleTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
  });
}
