import { type Place, searchPlaces } from '@/shared/api';
import { type Suggestions, useSuggestions } from '@/shared/suggestions';

export function usePlaceSuggestions(text: string): Suggestions<Place[]> {
  return useSuggestions(
    ['place-suggestions'],
    text,
    async (q, signal) => (await searchPlaces({ q }, { signal })).items,
  );
}
