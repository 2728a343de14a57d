export { useSaveOrder } from './api/useSaveOrder';
export * from './model/formSource';
