import type { PermissionStatus, PushService, ReceivedPush } from '@/shared/services';

export interface FakePush extends PushService {
  permission: PermissionStatus;
  /** What the user answers to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  deliverPush: (push: ReceivedPush) => void;
}

export function createFakePush(): FakePush {
  const listeners = new Set<(push: ReceivedPush) => void>();
  const fakePush: FakePush = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    deliverPush: (push) => listeners.forEach((listener) => listener(push)),
    getPermission: () => Promise.resolve(fakePush.permission),
    register() {
      if (fakePush.permission === 'undetermined') fakePush.permission = fakePush.promptAnswer;
      return Promise.resolve(
        fakePush.permission === 'granted' ? { token: 'fake-push-token', platform: 'ios' } : null,
      );
    },
    onReceive(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return fakePush;
}
