export { FiltersPage } from './ui/FiltersPage';
