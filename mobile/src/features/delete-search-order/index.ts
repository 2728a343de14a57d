export { DeleteOrderDialog } from './ui/DeleteOrderDialog';
export { OrderLimitDialog } from './ui/OrderLimitDialog';
