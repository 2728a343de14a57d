import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeFilters, removeFilter } from '@/entities/filter';
import { describeArea, getFixedArea, type Search, updateSearch } from '@/entities/search';
import { convertToCriteria } from '@/features/run-search';
import { openOrderForm } from '@/features/save-search-order';
import { useIsOnline } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { Button, CountBadge, RemovableChip, ScrollingRow } from '@/shared/ui';

/** The Filters and Save buttons, above chips for the search that they act on. */
export function SearchActions({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { categories, scope, q, filters } = search;
  const area = getFixedArea(scope);
  const filterChips = describeFilters(filters, categories);
  const hasChips = area !== undefined || q !== '' || filterChips.length > 0;

  return (
    <View style={styles.actions}>
      <View style={styles.buttons}>
        <View style={styles.button}>
          <Button
            variant="outline"
            size="medium"
            icon="tune-variant"
            label={t('filters.title')}
            accessibilityLabel={t('map.header.filters', { count: filterChips.length })}
            disabled={!isOnline}
            onPress={() => router.navigate({ pathname: '/filters', params: { from: 'search' } })}
          />
          <CountBadge count={filterChips.length} style={styles.badge} />
        </View>
        <Button
          variant="outline"
          size="medium"
          icon="bell-plus-outline"
          label={t('search.saveAsOrder')}
          disabled={!isOnline}
          onPress={() => openOrderForm(convertToCriteria(search))}
          style={styles.button}
        />
      </View>
      {isOnline && hasChips && (
        <ScrollingRow>
          {q !== '' && (
            <RemovableChip
              label={t('map.header.quotedText', { q })}
              onRemove={() => updateSearch({ q: '' })}
            />
          )}
          {area && (
            <RemovableChip
              label={describeArea(area)}
              onRemove={() => updateSearch({ scope: { type: 'map' } })}
            />
          )}
          {filterChips.map(({ path, label }) => (
            <RemovableChip
              key={path}
              label={label}
              onRemove={() => updateSearch({ filters: removeFilter(filters, path) })}
            />
          ))}
        </ScrollingRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1, maxWidth: '100%' },
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
});
