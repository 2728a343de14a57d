import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFilters } from '@/entities/filter';
import { type Search, updateSearch } from '@/entities/search';
import { CATEGORIES, type ListingPage, type Place } from '@/shared/api';
import type { Suggestions } from '@/shared/suggestions';
import { EmptyState, ErrorState, Text } from '@/shared/ui';

import { ListingSuggestions } from './ListingSuggestions';
import { PlaceSuggestions } from './PlaceSuggestions';

function NoSuggestions({ hasCategory }: { hasCategory: boolean }): ReactElement {
  const { t } = useTranslation();
  const widenAction = {
    label: t('search.suggestions.searchAllCategories'),
    onPress: () => updateSearch({ categories: CATEGORIES }),
  };
  return (
    <EmptyState
      icon="map-search-outline"
      isCompact
      title={t('search.suggestions.emptyTitle')}
      message={t('search.suggestions.emptyMessage')}
      action={hasCategory ? widenAction : undefined}
    />
  );
}

interface SuggestionListProps {
  q: string;
  search: Search;
  places: Suggestions<Place[]>;
  listings: Suggestions<ListingPage>;
  onSelectPlace: (place: Place) => void;
  onShowAll: () => void;
}

export function SuggestionList({
  q,
  search: { categories, filters },
  places,
  listings,
  onSelectPlace,
  onShowAll,
}: SuggestionListProps): ReactElement {
  const { t } = useTranslation();

  function retryRequests(): void {
    places.retry();
    listings.retry();
  }

  if (places.error && listings.error) {
    return <ErrorState error={listings.error} onRetry={retryRequests} isCompact />;
  }
  if (places.data?.length === 0 && listings.data?.totalCount === 0) {
    return <NoSuggestions hasCategory={categories.length === 1} />;
  }
  return (
    <>
      <PlaceSuggestions q={q} suggestions={places} onSelectPlace={onSelectPlace} />
      <ListingSuggestions
        q={q}
        suggestions={listings}
        filterCount={describeFilters(filters, categories).length}
        onShowAll={onShowAll}
      />
      {Boolean(places.data?.length) && (
        <Text variant="caption" color="textTertiary" align="center">
          {t('search.suggestions.placeCredit')}
        </Text>
      )}
    </>
  );
}
