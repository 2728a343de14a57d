export { SearchHeader, useMinHeaderHeight } from './ui/SearchHeader';
