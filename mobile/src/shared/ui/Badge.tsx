import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors, tones } = useTheme();
  const { container, text } = tones[tone];
  // The neutral container is too close to the page background to outline a badge.
  const backgroundColor = tone === 'neutral' ? colors.skeleton : container;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} tint={text} />}
      <Text variant="captionStrong" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xxs,
    minHeight: sizes.badge,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
