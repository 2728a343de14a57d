import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, radius, sizes, spacing, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_HIT_SLOP = { top: spacing.xxs, bottom: spacing.xxs };

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconTone?: Tone;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const hasIcons = segments.some((segment) => segment.icon);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, hasIcons && styles.iconGroup]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const iconTint = isSelected ? colors.onSelected : tones[segment.iconTone ?? 'neutral'].text;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            hitSlop={SEGMENT_HIT_SLOP}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, hasIcons && styles.iconSegment, isSelected && styles.selected]}
          >
            {segment.icon && <Icon name={segment.icon} tint={iconTint} />}
            <Text
              variant={hasIcons ? 'captionStrong' : 'label'}
              color={isSelected ? 'onSelected' : 'textSecondary'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.control,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  iconGroup: { borderRadius: radius.card },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    minWidth: 72,
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.small,
  },
  iconSegment: { minHeight: 52, gap: 2, borderRadius: radius.control },
  selected: { backgroundColor: colors.selected },
}));
