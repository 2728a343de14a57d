import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

/** The limit of the API for `q`. */
export const MAX_QUERY_LENGTH = 200;
const DEBOUNCE_MS = 200;

export interface Suggestions<Data> {
  /** Stays that of the previous text until the next response arrives. Blank text has none. */
  data: Data | undefined;
  /** True from a keystroke until the response for the current text has arrived. */
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

/** Loads suggestions once typing pauses. Each text has its own query, so responses cannot race. */
export function useSuggestions<Data>(
  keyPrefix: QueryKey,
  text: string,
  loadSuggestions: (q: string, signal: AbortSignal) => Promise<Data>,
): Suggestions<Data> {
  const currentText = text.trim();
  const [q] = useDebounce(currentText, DEBOUNCE_MS);
  const { data, isFetching, error, refetch } = useQuery({
    queryKey: [...keyPrefix, q],
    // Blank text resolves to null, or the next text would start with outdated suggestions.
    queryFn: ({ signal }) => (q ? loadSuggestions(q, signal) : null),
    placeholderData: keepPreviousData,
  });
  const retry = (): void => void refetch();
  if (!currentText) return { data: undefined, isLoading: false, error: null, retry };
  return { data: data ?? undefined, isLoading: isFetching || q !== currentText, error, retry };
}
