import {
  type FetchQueryOptions,
  keepPreviousData,
  type QueryKey,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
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
  /** Skips the debounce. Resolves to null for blank text and after a failure. */
  loadNow: () => Promise<Data | null>;
}

/** Loads suggestions once typing pauses. Each text has its own query, so responses cannot race. */
export function useSuggestions<Data>(
  keyPrefix: QueryKey,
  text: string,
  loadSuggestions: (q: string, signal: AbortSignal) => Promise<Data>,
): Suggestions<Data> {
  const currentText = text.trim();
  const [q] = useDebounce(currentText, DEBOUNCE_MS);
  const queryClient = useQueryClient();
  const buildQuery = (queryText: string): FetchQueryOptions<Data | null> => ({
    queryKey: [...keyPrefix, queryText],
    // Blank text resolves to null, or the next text would start with outdated suggestions.
    queryFn: ({ signal }) => (queryText ? loadSuggestions(queryText, signal) : null),
  });
  const { data, isFetching, error, refetch } = useQuery({
    ...buildQuery(q),
    placeholderData: keepPreviousData,
  });
  const actions = {
    retry: () => void refetch(),
    loadNow: () => queryClient.ensureQueryData(buildQuery(currentText)).catch(() => null),
  };
  if (!currentText) return { data: undefined, isLoading: false, error: null, ...actions };
  return { data: data ?? undefined, isLoading: isFetching || q !== currentText, error, ...actions };
}
