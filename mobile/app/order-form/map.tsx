export { OrderMapPage as default } from '@/pages/order-form';
