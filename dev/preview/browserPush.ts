import type { PushService } from '@/shared/services';

export const browserPush: PushService = {
  register: () => Promise.resolve(null),
  getPermission: () => Promise.resolve('denied'),
  onReceive: () => () => undefined,
};
