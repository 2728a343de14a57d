import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlaceKey, PlaceRow } from '@/entities/place';
import { DEFAULT_RADIUS_KM } from '@/entities/search';
import type { Place } from '@/shared/api';
import { formatQuantity } from '@/shared/i18n';
import type { Suggestions } from '@/shared/suggestions';
import { Button, Section } from '@/shared/ui';

import { SuggestionRows } from './SuggestionRows';

/** More would push the listing suggestions behind the keyboard. */
const COLLAPSED_PLACE_COUNT = 3;

interface PlaceSuggestionsProps {
  q: string;
  suggestions: Suggestions<Place[]>;
  onSelectPlace: (place: Place) => void;
}

export function PlaceSuggestions({
  q,
  suggestions,
  onSelectPlace,
}: PlaceSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const [expandedQuery, setExpandedQuery] = useState<string>();
  if (suggestions.data?.length === 0) return null;

  const places = suggestions.data ?? [];
  const visiblePlaces = expandedQuery === q ? places : places.slice(0, COLLAPSED_PLACE_COUNT);
  const hiddenCount = places.length - visiblePlaces.length;
  return (
    <Section
      title={t('search.suggestions.places')}
      note={t('map.area.radius', { radius: formatQuantity(DEFAULT_RADIUS_KM, 'km') })}
    >
      <SuggestionRows
        suggestions={suggestions}
        failureBanner={{
          icon: 'map-marker-alert-outline',
          title: t('search.suggestions.placesFailed'),
          message: t('search.suggestions.placesFailedHint'),
        }}
      >
        {visiblePlaces.map((place) => (
          <PlaceRow
            key={getPlaceKey(place)}
            place={place}
            query={q}
            onPress={() => onSelectPlace(place)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            size="medium"
            icon="chevron-down"
            label={t('search.suggestions.morePlaces', { count: hiddenCount })}
            onPress={() => setExpandedQuery(q)}
          />
        )}
      </SuggestionRows>
    </Section>
  );
}
