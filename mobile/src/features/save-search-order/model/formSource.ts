import { router } from 'expo-router';
import { create } from 'zustand';

import type { Criteria } from '@/entities/search';
import { requireSignIn } from '@/entities/session';

interface OrderFormSource {
  /** The search that a new order starts from. */
  criteria: Criteria;
  editedOrderId: string | null;
}

/** It is no route parameter, so that a link cannot hand the form unvalidated criteria. */
export const useOrderFormSource = create<OrderFormSource>(() => ({
  criteria: {},
  editedOrderId: null,
}));

function showOrderForm(source: OrderFormSource): void {
  useOrderFormSource.setState(source);
  router.navigate('/order-form');
}

/** Opens the form for a new search order. A guest signs in first. */
export function openOrderForm(criteria: Criteria): void {
  requireSignIn('order', () => showOrderForm({ criteria, editedOrderId: null }));
}

export function editOrder(orderId: string): void {
  showOrderForm({ criteria: {}, editedOrderId: orderId });
}
