import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Category } from '@/shared/api';
import { darkTheme, useTheme } from '@/shared/theme';

const SIZE = 176;
const RING_RADII = [20, 42, 64, 86];
/** Relative to the centre of the rings. */
const DOT_POSITIONS = [
  { cx: 30, cy: -31 },
  { cx: -30, cy: 29 },
  { cx: 22, cy: 36 },
  { cx: -27, cy: -32 },
  { cx: 17, cy: 11 },
];

/** Radar rings at the right edge of the parent, with a dot for each of the first `categories`. */
export function RadarIllustration({ categories }: { categories: Category[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox="-88 -88 176 176">
        {RING_RADII.map((ringRadius) => (
          <Circle
            key={ringRadius}
            r={ringRadius}
            fill="none"
            stroke={colors.heroVariant}
            strokeWidth={1.5}
          />
        ))}
        <Path d="M0 0L44 -74A86 86 0 0 1 84 -18Z" fill={colors.brand} fillOpacity={0.16} />
        <Path d="M0 0L84 -18" stroke={colors.brand} strokeWidth={1.5} />
        <Circle r={4} fill={colors.brand} />
        {categories.slice(0, DOT_POSITIONS.length).map((category, index) => (
          <Circle
            key={index}
            {...DOT_POSITIONS[index]}
            r={5.5}
            // The hero card is dark in both themes.
            fill={darkTheme.categoryColors[category].fill}
            stroke={colors.hero}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -40,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
