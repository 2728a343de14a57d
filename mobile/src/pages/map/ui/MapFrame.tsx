import type { ReactElement, ReactNode } from 'react';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '@/shared/geo';

interface MapFrameProps {
  size: Size;
  sheetPosition: SharedValue<number>;
  /** How far the map has moved up once the sheet is half open. */
  splitOffset: number;
  isHidden: boolean;
  children: ReactNode;
}

/** Keeps the map's bottom edge, which carries its attribution, on top of the opening sheet. */
export function MapFrame({
  size,
  sheetPosition,
  splitOffset,
  isHidden,
  children,
}: MapFrameProps): ReactElement {
  const followSheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(sheetPosition.get() - size.height, -splitOffset, 0) }],
  }));
  return (
    <Animated.View aria-hidden={isHidden} style={[size, followSheetStyle]}>
      {children}
    </Animated.View>
  );
}
