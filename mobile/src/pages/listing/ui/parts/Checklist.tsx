import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FlagIcon } from '@/entities/listing';
import { type ColorName, defineStyles, radius, spacing } from '@/shared/theme';
import { Text, useHasLargeText } from '@/shared/ui';

import { type Feature, getAccessibilityLabel } from '../../model/features';

const MAX_HALF_ROW_LENGTH = 15;

/** On a small screen a long label takes a whole row, which would leave a gap before it. */
function moveLongLabelsLast(features: Feature[]): Feature[] {
  const isLong = ({ label }: Feature): boolean => label.length > MAX_HALF_ROW_LENGTH;
  return [...features.filter((feature) => !isLong(feature)), ...features.filter(isLong)];
}

function getLabelColor({ isAbsent, isMatch }: Feature): ColorName {
  if (isMatch) return 'success';
  return isAbsent ? 'textTertiary' : 'textPrimary';
}

export function Checklist({ features }: { features: Feature[] }): ReactElement {
  const styles = useStyles();
  const minWidth = useHasLargeText() ? '100%' : '50%';
  return (
    <View role="list" style={styles.list}>
      {moveLongLabelsLast(features).map((feature) => (
        <View
          key={feature.label}
          accessible
          role="listitem"
          aria-label={getAccessibilityLabel(feature)}
          style={[styles.cell, { minWidth }]}
        >
          <View style={[styles.entry, feature.isMatch && styles.match]}>
            <FlagIcon flag={!feature.isAbsent} />
            <Text variant="labelMedium" color={getLabelColor(feature)} style={styles.label}>
              {feature.label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, padding: spacing.xs },
  cell: { alignItems: 'flex-start', maxWidth: '100%' },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    maxWidth: '100%',
    paddingLeft: spacing.xs,
    borderRadius: radius.small,
  },
  match: { paddingRight: spacing.xs, backgroundColor: colors.successContainer },
  label: { flexShrink: 1 },
}));
