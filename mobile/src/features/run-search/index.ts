export {
  clearRecentSearches,
  getSearchKey,
  rememberSearch,
  useRecentSearchStore,
} from './model/recentSearches';
export {
  convertToCriteria,
  getSingleCategory,
  runSearch,
  useSearchOutsideMap,
} from './model/search';
