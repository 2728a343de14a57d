export { OrderFormPage as default } from '@/pages/order-form';
