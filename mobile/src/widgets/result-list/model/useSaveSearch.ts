import { type SearchResults, useSearchCriteria } from '@/entities/search';
import { openOrderForm } from '@/features/save-search-order';

/** Returns null unless the results come from the server, which saving needs too. */
export function useSaveSearch({ resultSet }: SearchResults): (() => void) | null {
  const criteria = useSearchCriteria();
  return resultSet?.source === 'server' ? () => openOrderForm(criteria) : null;
}
