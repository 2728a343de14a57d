import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { durationsMs, radius, useTheme } from '../theme';

const MIN_OPACITY = 0.5;

interface SkeletonProps {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** A pulsing block that stands for content while it loads. */
export function Skeleton({
  width,
  height,
  borderRadius = radius.small,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, { duration: durationsMs.skeletonPulse / 2 }), -1, true),
    );
  }, [isMotionReduced, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.skeleton }, pulseStyle]}
    />
  );
}
