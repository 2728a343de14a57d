import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { spacing } from '@/shared/theme';

interface PinnedLabelProps {
  scrollX: SharedValue<number>;
  children: ReactNode;
}

/** Stays at the left edge of the screen while the table scrolls sideways. */
export function PinnedLabel({ scrollX, children }: PinnedLabelProps): ReactElement {
  const width = useWindowDimensions().width - 2 * spacing.screenPadding;
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));
  return <Animated.View style={[styles.label, { width }, pinnedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
