import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeFacts, type FactValues } from '@/entities/listing';
import { defineStyles, spacing } from '@/shared/theme';
import { RowGroup, Section, Text } from '@/shared/ui';

import { FactRows } from '../parts/FactRows';

export function PropertyCostsSection({ values }: { values: FactValues }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [monthlyTotal] = describeFacts(values, ['monthlyCostEur', 'monthlyRentEur']);
  return (
    <Section title={t('detail.section.costs')} size="large">
      <RowGroup>
        <FactRows
          facts={describeFacts(values, ['salePriceEur', 'rentPerM2', 'serviceChargePerM2'])}
        />
        {monthlyTotal && (
          <View accessible style={styles.total}>
            <Text variant="labelMedium" color="textSecondary" style={styles.totalLabel}>
              {monthlyTotal.label}
            </Text>
            <Text variant="heading">{monthlyTotal.text}</Text>
          </View>
        )}
      </RowGroup>
    </Section>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceVariant,
  },
  totalLabel: { flexGrow: 1, flexBasis: '50%' },
}));
