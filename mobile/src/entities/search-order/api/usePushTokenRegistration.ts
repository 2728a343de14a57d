import { useQuery } from '@tanstack/react-query';

import { type AuthSession, savePushToken } from '@/shared/api';
import { type PushService, useServices } from '@/shared/services';

import { usePushPermission } from './pushPermission';

async function registerPushToken(push: PushService, signal: AbortSignal): Promise<null> {
  const registration = await push.register();
  if (registration && !signal.aborted) await savePushToken(registration, { signal });
  return null;
}

/**
 * Gives the session the device's push token once there is permission, and never prompts.
 * As a query, it reruns on foreground and reconnect, which covers a failure and a rotated token.
 */
export function usePushTokenRegistration(session: AuthSession | null): void {
  const { push } = useServices();
  const permission = usePushPermission();
  useQuery({
    queryKey: ['user-push-token', session?.user.id, session?.token],
    queryFn: ({ signal }) => registerPushToken(push, signal),
    enabled: session !== null && permission === 'granted',
    staleTime: 0,
  });
}
