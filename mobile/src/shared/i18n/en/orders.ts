import type { orders as german } from '../de/orders';

export const orders: typeof german = {};
