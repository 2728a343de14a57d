import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type SearchResults, useSearchCriteria } from '@/entities/search';
import { openOrderForm } from '@/features/save-search-order';
import { spacing } from '@/shared/theme';
import { Icon, Text, TextLink } from '@/shared/ui';

/** Says from where the cards' distances are measured, and offers to save the search. */
export function ListCaption({
  results: { origin, resultSet },
}: {
  results: SearchResults;
}): ReactElement | null {
  const { t } = useTranslation();
  const criteria = useSearchCriteria();
  if (resultSet?.source === 'cache') return null;
  return (
    <View style={styles.row}>
      <Icon name="near-me" size={12} color="textTertiary" />
      <Text variant="caption" color="textTertiary" style={styles.origin}>
        {t(`map.origin.${origin.type}`, { place: origin.label })}
      </Text>
      {resultSet?.source === 'server' && (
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
    gap: spacing.xxs,
    paddingVertical: spacing.xxs,
  },
  origin: { flex: 1 },
});
