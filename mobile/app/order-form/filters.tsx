export { OrderFiltersPage as default } from '@/pages/order-form';
