import { type Category, type ListingPage, listListings } from '@/shared/api';
import { type Suggestions, useSuggestions } from '@/shared/suggestions';

/** Ignores area and filters, so that an entry is always found by its name. */
export function useListingSuggestions(
  text: string,
  category: Category | null,
): Suggestions<ListingPage> {
  return useSuggestions(['listing-suggestions', category], text, (q, signal) =>
    listListings({ q, category: category ?? undefined }, { signal }),
  );
}
