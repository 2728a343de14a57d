import { usePushTokenRegistration } from '@/entities/search-order';
import { useSession } from '@/entities/session';
import { useOrderPushes } from '@/features/run-search-order';

export function OrderEffects(): null {
  usePushTokenRegistration(useSession());
  useOrderPushes();
  return null;
}
