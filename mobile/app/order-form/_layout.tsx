export { OrderFormLayout as default } from '@/pages/order-form';

export const unstable_settings = { anchor: 'index' };
