import type { SearchOrder } from '@/shared/api';

export const MAX_ORDER_COUNT = 20;
export const MAX_RADAR_ORDER_COUNT = 10;

export function countNewMatches(orders: readonly SearchOrder[]): number {
  return orders.reduce((sum, order) => sum + order.newCount, 0);
}

/** Replaces the order that has the same id, or else adds `order` as the newest. */
export function upsertOrder(orders: readonly SearchOrder[], order: SearchOrder): SearchOrder[] {
  return orders.some(({ id }) => id === order.id)
    ? orders.map((other) => (other.id === order.id ? order : other))
    : [order, ...orders];
}
