import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FILTER_DEFINITIONS } from '@/entities/filter';
import { spacing } from '@/shared/theme';
import { RowGroup, Text } from '@/shared/ui';

import { renderField } from './FilterFields';

export function ProximityCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {t('filters.proximity.title')}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('filters.proximity.hint')}
        </Text>
      </View>
      {FILTER_DEFINITIONS.maxPoiKm.map(renderField)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, padding: spacing.md, paddingBottom: spacing.sm },
});
