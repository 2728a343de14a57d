import { usePushTokenRegistration } from '@/entities/search-order';
import { getSession, useUser } from '@/entities/session';
import { useOrderPushes } from '@/features/run-search-order';

export function OrderEffects(): null {
  // Each session has its own user object, so a renewed session renders this again too.
  usePushTokenRegistration(useUser() && getSession());
  useOrderPushes();
  return null;
}
