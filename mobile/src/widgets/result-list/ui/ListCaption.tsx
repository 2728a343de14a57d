import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type SearchResults, useSearchCriteria } from '@/entities/search';
import { openOrderForm } from '@/features/save-search-order';
import { sizes, spacing } from '@/shared/theme';
import { Text, TextLink } from '@/shared/ui';

/** Says from where the cards' distances are measured, and offers to save the search. */
export function ListCaption({ results }: { results: SearchResults }): ReactElement | null {
  const { t } = useTranslation();
  const criteria = useSearchCriteria();
  const { origin, resultSet } = results;
  if (!resultSet || resultSet.source === 'cache') return null;
  return (
    <View style={styles.row}>
      {resultSet.totalCount > 0 && (
        <Text variant="caption" color="textTertiary" style={styles.origin}>
          {t(`map.origin.${origin.type}`, { place: origin.label })}
        </Text>
      )}
      {resultSet.source === 'server' && (
        <TextLink
          icon="bell-plus-outline"
          label={t('map.sheet.save')}
          onPress={() => openOrderForm(criteria)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: sizes.minTouchTarget,
    marginBottom: -spacing.sm,
  },
  origin: { flex: 1 },
});
