export { OrderFiltersPage } from './ui/OrderFiltersPage';
export { OrderFormLayout } from './ui/OrderFormLayout';
export { OrderFormPage } from './ui/OrderFormPage';
export { OrderMapPage } from './ui/OrderMapPage';
export { OrderPlacePage } from './ui/OrderPlacePage';
