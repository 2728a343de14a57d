export {
  clearRecentSearches,
  getSearchKey,
  addRecentSearch,
  useRecentSearchStore,
} from './model/recentSearches';
export {
  convertToCriteria,
  getSingleCategory,
  runSearch,
  useSearchOutsideMap,
} from './model/search';
