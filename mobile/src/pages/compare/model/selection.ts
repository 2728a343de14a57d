import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '@/entities/favourite';
import type { Category, ListingDetail } from '@/shared/api';

/** Reads the route's comma-separated ids. Returns none unless there are 2 to 4 distinct ones. */
export function parseListingIds(parameter: string | string[] = ''): string[] {
  const ids = [...new Set(String(parameter).split(',').filter(Boolean))];
  return ids.length >= MIN_COMPARED_COUNT && ids.length <= MAX_COMPARED_COUNT ? ids : [];
}

export function findCommonCategory([first, ...others]: ListingDetail[]): Category | null {
  return first && others.every(({ category }) => category === first.category)
    ? first.category
    : null;
}
