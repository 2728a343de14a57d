import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Fact } from '@/entities/listing';
import { defineStyles, sizes, spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

/** Labels and values with inset dividers, for use inside a `RowGroup`. */
export function FactRows({ facts }: { facts: Fact[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rows}>
      {facts.map(({ key, label, text }, index) => (
        <View key={key} accessible style={[styles.row, index > 0 && styles.divided]}>
          <Text variant="bodySmall" color="textTertiary" style={styles.text}>
            {label}
          </Text>
          <Text variant="label" isNumeric style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  rows: { paddingHorizontal: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  divided: { borderTopWidth: sizes.borderWidth, borderTopColor: colors.border },
  text: { flexShrink: 1 },
}));
