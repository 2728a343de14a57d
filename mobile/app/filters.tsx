export { FiltersPage as default } from '@/pages/filters';
