import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useDistanceText } from '@/entities/device-position';
import { getKeyFigure, ListingImage, openListing } from '@/entities/listing';
import type { ListingPage, ListingSummary } from '@/shared/api';
import { formatNumber } from '@/shared/i18n';
import { joinParts } from '@/shared/lib';
import { HighlightedText, type Suggestions } from '@/shared/suggestions';
import { Badge, ListRow, Section } from '@/shared/ui';

import { SuggestionRows } from './SuggestionRows';

const MAX_LISTING_COUNT = 5;

function ListingRow({ listing, q }: { listing: ListingSummary; q: string }): ReactElement {
  const { id, category, name, city, thumbnail } = listing;
  // A suggestion request carries no position, so the distance is measured here.
  const distance = useDistanceText(listing);
  return (
    <ListRow
      leading={
        <ListingImage source={thumbnail} category={category} iconSize={20} style={styles.image} />
      }
      title={<HighlightedText text={name} query={q} />}
      subtitle={joinParts([city, getKeyFigure(listing)?.value, distance])}
      onPress={() => {
        Keyboard.dismiss();
        openListing(id);
      }}
    />
  );
}

interface ListingSuggestionsProps {
  q: string;
  suggestions: Suggestions<ListingPage>;
  /** Filters narrow the full list but not the suggestions, whose total is then not shown. */
  filterCount: number;
  onShowAll: () => void;
}

export function ListingSuggestions({
  q,
  suggestions,
  filterCount,
  onShowAll,
}: ListingSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: page, isLoading } = suggestions;
  if (page?.totalCount === 0) return null;

  const isFiltered = filterCount > 0;
  return (
    <Section title={t('search.suggestions.listings')}>
      <SuggestionRows
        suggestions={suggestions}
        failureBanner={{
          icon: 'alert-outline',
          title: t('search.suggestions.listingsFailed'),
          message: t('search.suggestions.listingsFailedHint'),
        }}
      >
        {page?.items.slice(0, MAX_LISTING_COUNT).map((listing) => (
          <ListingRow key={listing.id} listing={listing} q={q} />
        ))}
        <ListRow
          icon="format-list-bulleted"
          title={t('search.suggestions.showAll', { q })}
          subtitle={
            isFiltered ? t('search.suggestions.withFilters', { count: filterCount }) : undefined
          }
          trailing={
            page && !isLoading && !isFiltered && <Badge label={formatNumber(page.totalCount)} />
          }
          onPress={onShowAll}
        />
      </SuggestionRows>
    </Section>
  );
}

const styles = StyleSheet.create({ image: { width: 36, height: 36, borderRadius: 10 } });
