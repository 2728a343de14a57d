import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { updateSearch, useSearchCriteria, useSearchStore } from '@/entities/search';
import {
  convertToCriteria,
  getSingleCategory,
  addRecentSearch,
  runSearch,
  useSearchOutsideMap,
} from '@/features/run-search';
import type { Category, Filters } from '@/shared/api';
import { goBack } from '@/shared/lib';
import { FilterScreen } from '@/widgets/filter-form';

export function FiltersPage(): ReactElement {
  const isFromSearchTab = useLocalSearchParams().from === 'search';
  const mapCriteria = useSearchCriteria();
  const tabSearch = useSearchOutsideMap();
  const { categories, filters } = isFromSearchTab ? tabSearch : mapCriteria;

  function applyFilters(selection: { category: Category | null; filters: Filters }): void {
    const changes = {
      categories: selection.category ? [selection.category] : categories,
      filters: selection.filters,
    };
    if (isFromSearchTab) {
      runSearch({ ...tabSearch, ...changes });
    } else {
      updateSearch(changes);
      addRecentSearch(useSearchStore.getState());
      goBack();
    }
  }

  return (
    <FilterScreen
      initialCategory={getSingleCategory(categories)}
      initialFilters={filters}
      criteria={isFromSearchTab ? convertToCriteria(tabSearch) : mapCriteria}
      onApply={applyFilters}
      onClose={goBack}
    />
  );
}
