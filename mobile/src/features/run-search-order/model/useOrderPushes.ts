import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { refreshOrders } from '@/entities/search-order';
import { requireSignIn } from '@/entities/session';
import { type ReceivedPush, useServices } from '@/shared/services';

import { useRunOrder } from '../api/useRunOrder';

/** Runs the order of a tapped notification, and updates the badges when one arrives. */
export function useOrderPushes(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const { mutate: runOrder } = useRunOrder();

  const handlePush = useEffectEvent(({ orderId, wasTapped }: ReceivedPush) => {
    if (wasTapped) requireSignIn('order', () => runOrder(orderId));
    else refreshOrders(queryClient);
  });

  useEffect(() => {
    // Subscribing also delivers the tap that started the app, so the app must be ready for it.
    if (!isRestoringCache) return push.onReceive((receivedPush) => handlePush(receivedPush));
  }, [isRestoringCache, push]);
}
