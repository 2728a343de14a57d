export { OrderPlacePage as default } from '@/pages/order-form';
