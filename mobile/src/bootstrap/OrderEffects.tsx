import { usePushTokenRegistration } from '@/entities/search-order';
import { useUser } from '@/entities/session';
import { useOrderPushes } from '@/features/run-search-order';

export function OrderEffects(): null {
  usePushTokenRegistration(useUser()?.id);
  useOrderPushes();
  return null;
}
