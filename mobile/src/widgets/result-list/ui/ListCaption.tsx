import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchResults } from '@/entities/search';
import { spacing } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

/** Says from where the cards' distances are measured. */
export function ListCaption({
  results: { origin, resultSet },
}: {
  results: SearchResults;
}): ReactElement | null {
  const { t } = useTranslation();
  if (resultSet?.source === 'cache') return null;
  return (
    <View style={styles.row}>
      <Icon name="near-me" size={12} color="textTertiary" />
      <Text variant="caption" color="textTertiary" style={styles.origin}>
        {t(`map.origin.${origin.type}`, { place: origin.label })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  origin: { flex: 1 },
});
