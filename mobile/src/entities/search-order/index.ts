export * from './api/orders';
export * from './api/pushPermission';
export { usePushTokenRegistration } from './api/usePushTokenRegistration';
export * from './model/order';
export { PushOffBanner } from './ui/PushOffBanner';
