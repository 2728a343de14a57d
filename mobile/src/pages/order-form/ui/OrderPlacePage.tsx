import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { buildPlaceArea, getPlaceKey, PlaceRow, usePlaceSuggestions } from '@/entities/place';
import { DEFAULT_RADIUS_KM } from '@/entities/search';
import type { Place } from '@/shared/api';
import { goBack } from '@/shared/lib';
import { MAX_QUERY_LENGTH, type Suggestions } from '@/shared/suggestions';
import { useTheme } from '@/shared/theme';
import {
  EmptyState,
  ErrorState,
  Icon,
  InputBox,
  NavigationBar,
  RowGroup,
  Screen,
  ScreenScrollView,
} from '@/shared/ui';

import { useOrderForm } from '../model/useOrderForm';

interface PlaceListProps {
  suggestions: Suggestions<Place[]>;
  query: string;
  onSelect: (place: Place) => void;
}

function PlaceList({ suggestions, query, onSelect }: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const { data: places, error, retry } = suggestions;
  if (error) return <ErrorState isCompact error={error} onRetry={retry} />;
  if (!places?.length) {
    const state = places ? 'noMatch' : 'prompt';
    return (
      <EmptyState
        isCompact
        icon="map-marker-outline"
        title={t(`orders.place.${state}Title`)}
        message={t(`orders.place.${state}Message`)}
      />
    );
  }
  return (
    <RowGroup>
      {places.map((place) => (
        <PlaceRow
          key={getPlaceKey(place)}
          place={place}
          query={query}
          onPress={() => onSelect(place)}
        />
      ))}
    </RowGroup>
  );
}

export function OrderPlacePage(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getValues, setValue } = useOrderForm();
  const [query, setQuery] = useState('');
  const suggestions = usePlaceSuggestions(query);

  function selectPlace(place: Place): void {
    const area = getValues('area');
    const radiusKm = area?.type === 'radius' ? area.radiusKm : DEFAULT_RADIUS_KM;
    setValue('area', buildPlaceArea(place, radiusKm), { shouldDirty: true });
    goBack();
  }

  return (
    <Screen header={<NavigationBar title={t('orders.place.title')} hasBorder={false} />}>
      <ScreenScrollView>
        <InputBox
          autoFocus
          label={t('orders.place.field')}
          placeholder={t('orders.place.field')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
          leading={<Icon name="magnify" />}
          trailing={
            suggestions.isLoading && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.textTertiary} />
            )
          }
        />
        <PlaceList suggestions={suggestions} query={query} onSelect={selectPlace} />
      </ScreenScrollView>
    </Screen>
  );
}
