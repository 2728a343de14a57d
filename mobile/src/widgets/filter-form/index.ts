export { useFilterForm } from './model/useFilterForm';
export { FilterFields } from './ui/FilterFields';
export { FilterScreen } from './ui/FilterScreen';
