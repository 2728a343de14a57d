export * from './api/orders';
export * from './api/pushPermission';
export * from './model/order';
