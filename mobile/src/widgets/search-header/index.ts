export { SEARCH_HEADER_BASE_HEIGHT, SearchHeader } from './ui/SearchHeader';
