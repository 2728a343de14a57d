import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { defineStyles, durationsMs, radius, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { useHasVeryLargeText } from './largeText';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_OFFSET_X = 20;

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  description?: string;
  icon?: IconName;
  /** A value shown before the switch. */
  trailing?: ReactNode;
}

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({
  label,
  isOn,
  onChange,
  description,
  icon,
  trailing,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const isStacked = useHasVeryLargeText();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET_X : 0, { duration: durationsMs.fast }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {icon && !isStacked && <Icon name={icon} color="textSecondary" />}
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        {description ? (
          <Text variant="caption" color="textTertiary">
            {description}
          </Text>
        ) : null}
        {isStacked && trailing}
      </View>
      {!isStacked && trailing}
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
  track: {
    width: 48,
    height: 28,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.borderControl,
  },
  trackOn: { backgroundColor: colors.selected },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.onSelected },
}));
