import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FILTER_DEFINITIONS } from '@/entities/filter';
import type { Category } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { Section } from '@/shared/ui';

import { FilterFields } from './FilterFields';
import { ProximityCard } from './ProximityCard';

export const CategoryFilters = memo(function CategoryFilters({
  category,
}: {
  category: Category;
}): ReactElement {
  const { t } = useTranslation();
  const definitions = FILTER_DEFINITIONS[category];
  return (
    <>
      <View style={styles.primaryFilters}>
        <FilterFields definitions={definitions.filter(({ isSecondary }) => !isSecondary)} />
        <ProximityCard />
      </View>
      <Section title={t('filters.more')} size="large">
        <FilterFields definitions={definitions.filter(({ isSecondary }) => isSecondary)} />
      </Section>
    </>
  );
});

const styles = StyleSheet.create({ primaryFilters: { gap: spacing.xs } });
