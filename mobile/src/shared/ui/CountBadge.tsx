import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { defineStyles, radius } from '../theme';
import { COMPACT_FONT_SCALE, Text } from './Text';

const MAX_EXACT_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a count of 0. The control that shows it includes the count in its label. */
export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text
        variant="captionStrong"
        color="onPrimary"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={1}
      >
        {count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
