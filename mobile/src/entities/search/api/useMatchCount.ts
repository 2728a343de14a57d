import { hashKey, skipToken, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { searchListings } from '@/shared/api';

import type { Criteria } from '../model/search';

const DEBOUNCE_MS = 250;

function isSameCriteria(first: Criteria | null, second: Criteria | null): boolean {
  return hashKey([first]) === hashKey([second]);
}

/** Counts the matches of criteria that the user is editing. It is undefined while unknown. */
export function useMatchCount(criteria: Criteria | null): number | undefined {
  const [debouncedCriteria] = useDebounce(criteria, DEBOUNCE_MS, { equalityFn: isSameCriteria });
  const { data: matchCount } = useQuery({
    queryKey: ['match-count', debouncedCriteria],
    queryFn: debouncedCriteria
      ? async ({ signal }) => (await searchListings(debouncedCriteria, { signal })).totalCount
      : skipToken,
  });
  return isSameCriteria(criteria, debouncedCriteria) ? matchCount : undefined;
}
