export { useMatchCount } from './api/useMatchCount';
export {
  type Criteria,
  DEFAULT_RADIUS_KM,
  describeArea,
  getFixedArea,
  MAX_REQUEST_ID_COUNT,
  type Search,
  type SearchScope,
} from './model/search';
export * from './model/searchStore';
export { RadiusChips } from './ui/RadiusChips';
export { useClusterPages } from './api/listingPages';
export { type ClusterView, useClusters } from './api/useClusters';
export { type SearchResults, useSearchResults } from './api/useSearchResults';
export { collectListings, convertToCluster, countByCategory } from './model/resultSet';
