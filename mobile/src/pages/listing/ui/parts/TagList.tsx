import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

import { type Feature, getAccessibilityLabel } from '../../model/features';

function Tag({ feature }: { feature: Feature }): ReactElement {
  const styles = useStyles();
  const { label, isMatch } = feature;
  const icon = isMatch ? 'check' : feature.icon;
  const color = isMatch ? 'success' : 'textSecondary';
  return (
    <View
      accessible
      role="listitem"
      aria-label={getAccessibilityLabel(feature)}
      style={[styles.tag, isMatch && styles.match]}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <Text variant={isMatch ? 'label' : 'labelMedium'} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function TagList({ features }: { features: Feature[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {features.map((feature) => (
        <Tag key={feature.label} feature={feature} />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, padding: spacing.md },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceVariant,
  },
  match: { backgroundColor: colors.successContainer },
  label: { flexShrink: 1 },
}));
