import { useEffect, useRef } from 'react';

import { resetSearch } from '@/entities/search';
import { useUser } from '@/entities/session';
import { clearRecentSearches } from '@/features/run-search';

/** Clears the searches when a user's session ends, because they can hold that user's orders. */
export function useSearchCleanup(): void {
  const userId = useUser()?.id;
  const previousUserIdRef = useRef(userId);
  useEffect(() => {
    if (previousUserIdRef.current !== undefined && previousUserIdRef.current !== userId) {
      resetSearch();
      clearRecentSearches();
    }
    previousUserIdRef.current = userId;
  }, [userId]);
}
