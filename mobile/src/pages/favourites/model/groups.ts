import type { FavouriteEntry } from '@/entities/favourite';
import { CATEGORIES, type Category } from '@/shared/api';

/** A section of the list. */
export interface FavouriteGroup {
  key: Category;
  data: FavouriteEntry[];
}

export function isWithdrawn({ listing }: FavouriteEntry): boolean {
  return listing.status === 'withdrawn';
}

/** Keeps the order of `entries` within a category, but puts withdrawn listings last. */
export function groupByCategory(entries: readonly FavouriteEntry[]): FavouriteGroup[] {
  const sortedEntries = [
    ...entries.filter((entry) => !isWithdrawn(entry)),
    ...entries.filter(isWithdrawn),
  ];
  return CATEGORIES.map((category) => ({
    key: category,
    data: sortedEntries.filter(({ listing }) => listing.category === category),
  })).filter((group) => group.data.length > 0);
}
