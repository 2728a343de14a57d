import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import type { Coordinate } from '@/shared/api';
import { formatGermanyOutline, projectOntoGermany } from '@/shared/geo';
import { useTheme } from '@/shared/theme';

const SIZE = { width: 146, height: 88 };
const MARGIN = 6;
const HEIGHT = SIZE.height + 2 * MARGIN;
const RING_RADII = [24, 42, 64, 90];
const OUTLINE_POINTS = formatGermanyOutline(SIZE);

interface RegionPictureProps {
  centre: Coordinate;
  isMuted: boolean;
}

/** Germany's outline, with radar rings around `centre`. */
export function RegionPicture({ centre, isMuted }: RegionPictureProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = projectOntoGermany(centre, SIZE);
  const accentColor = isMuted ? colors.borderControl : colors.regionStroke;
  return (
    <View aria-hidden style={{ backgroundColor: colors.surfaceVariant }}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 ${-MARGIN} ${SIZE.width} ${HEIGHT}`}>
        <Polygon
          points={OUTLINE_POINTS}
          fill={colors.surface}
          stroke={colors.borderControl}
          strokeWidth={0.75}
          strokeLinejoin="round"
        />
        {RING_RADII.map((ringRadius, index) => (
          <Circle
            key={ringRadius}
            cx={x}
            cy={y}
            r={ringRadius}
            fill="none"
            stroke={accentColor}
            strokeOpacity={0.36 / (index + 1)}
          />
        ))}
        <Circle cx={x} cy={y} r={11} fill={accentColor} fillOpacity={0.2} />
        <Circle
          cx={x}
          cy={y}
          r={5}
          fill={accentColor}
          stroke={colors.markerBorder}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}
