export { useRunOrder } from './api/useRunOrder';
export { useOrderPushes } from './model/useOrderPushes';
