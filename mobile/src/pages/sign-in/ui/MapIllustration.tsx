import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { CATEGORY_ICONS } from '@/entities/listing';
import { darkTheme, radius, sizes } from '@/shared/theme';
import { Icon } from '@/shared/ui';

// The illustration is dark in both colour schemes.
const { colors, categoryColors } = darkTheme;

const MAP_SIZE = { width: 390, height: 360 };
const TOWNS =
  'M28 62l46-30 58 14 16 52-34 44-66-6zM236 44l62-22 64 26 14 66-46 48-74-12-28-54zM170 196l58-14 44 34-12 52-66 10-34-40z';
const FORESTS =
  'M0 150c30-18 62-8 70 20s-22 56-70 50zM160 0h70c4 24-14 44-40 40s-36-20-30-40zM330 190c26-14 60-8 60-8v80c-40 8-84-50-60-72z';
const RIVER = 'M96-8c14 30-16 48 6 78s44 22 52 58 40 34 78 22 58 18 88 12 48-26 78-18';
const STREETS =
  'M-4 38l62 12 70-22 84 26 76-34 106 30M-4 112l58-14 52 22 90-36 62 20 70-22 66 26M-4 204l84-22 70 30 74-14 82 30 88-16M-4 276l96-14 88 22 96-26 118 18M40-4l18 54-4 48 26 84 12 80-20 102M136-4l-8 32-22 92 44 92 30 72-6 80M222-4l-10 58-16 30 28 114 52 60 8 106M296-4l-8 24-30 84 48 124 26 136M352-4l-24 86 34 84 10 130M58 50l48 70M212 54l46 50M288 20l40 62M80 182l26-62M224 198l34-94';
const MOTORWAYS =
  'M-6 86C70 78 120 58 200 62s130-26 196-44M-6 170c80-10 130-34 210-44s130 10 192-2M176-6c-10 70 16 120 4 190s-50 120-58 182M330-6c-24 70-50 130-36 200s50 110 66 172';

const REGION_SIZE = { width: 200, height: 150 };
const REGION = 'M22 44C36 16 78 6 118 9s74 20 76 56-10 72-44 76-46-20-76-30S6 78 22 44z';
const PINS = [
  { category: 'property', left: 36, top: 44 },
  { category: 'park', left: 112, top: 22 },
  { category: 'warehouse', left: 86, top: 70 },
  { category: 'provider', left: 140, top: 88 },
] as const;

/** A drawn region with one pin of each category, on a map that fades into the page. */
export function MapIllustration(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height={MAP_SIZE.height}
        viewBox={`0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`}
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.1} />
            <Stop offset="0.85" stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect {...MAP_SIZE} fill={colors.mapLand} />
        <Path d={FORESTS} fill={colors.mapVegetation} />
        <Path d={TOWNS} fill={colors.mapUrban} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={RIVER} stroke={colors.mapWater} strokeWidth={5} />
          <Path d={STREETS} stroke={colors.mapRoad} strokeOpacity={0.5} />
          <Path d={MOTORWAYS} stroke={colors.mapRoad} strokeWidth={2.5} />
        </G>
        <Rect {...MAP_SIZE} fill="url(#fade)" />
      </Svg>
      <View style={[styles.region, { marginTop: insets.top }]}>
        <Svg {...REGION_SIZE}>
          <Path d={REGION} fill={colors.regionFill} stroke={colors.regionStroke} strokeWidth={2} />
        </Svg>
        {PINS.map(({ category, ...position }) => (
          <View
            key={category}
            style={[styles.pin, position, { backgroundColor: categoryColors[category].fill }]}
          >
            <Icon
              name={CATEGORY_ICONS[category]}
              size={sizes.iconSmall}
              tint={categoryColors[category].onFill}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', top: 6, right: 12 },
  pin: {
    position: 'absolute',
    width: sizes.mapPin,
    height: sizes.mapPin,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.markerBorder,
  },
});
