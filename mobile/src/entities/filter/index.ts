export { FILTER_DEFINITIONS, PROFILE_FILTERS } from './model/definitions';
export { describeFilters, describeLatestDate, describeLimit } from './model/describeFilters';
export { normalizeFilters, removeFilter, selectCategoryFilters } from './model/filters';
export type * from './model/types';
export { formatWithUnit, getUnitSymbol } from './model/units';
