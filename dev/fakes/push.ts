import type { PermissionStatus, PushService, ReceivedPush } from '@/shared/services';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePush extends PushService {
  permission: PermissionStatus;
  /** What the user answers to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  /** A push that is delivered before the app listens is the one that starts it. */
  deliverPush: (push: ReceivedPush) => void;
}

export function createFakePush(): FakePush {
  const listeners = new Set<(push: ReceivedPush) => void>();
  let launchPush: ReceivedPush | null = null;
  const fakePush: FakePush = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    deliverPush(push) {
      launchPush = listeners.size === 0 ? push : null;
      listeners.forEach((listener) => listener(push));
    },
    getPermission: () => Promise.resolve(fakePush.permission),
    register() {
      if (fakePush.permission === 'undetermined') fakePush.permission = fakePush.promptAnswer;
      return Promise.resolve(
        fakePush.permission === 'granted' ? { token: FAKE_PUSH_TOKEN, platform: 'ios' } : null,
      );
    },
    onReceive(listener) {
      listeners.add(listener);
      if (launchPush) fakePush.deliverPush(launchPush);
      return () => listeners.delete(listener);
    },
  };
  return fakePush;
}
