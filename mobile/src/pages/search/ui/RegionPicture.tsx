import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';

import type { Coordinate } from '@/shared/api';
import {
  GERMANY_BBOX,
  GERMANY_OUTLINE,
  type Point,
  projectBbox,
  projectCoordinate,
} from '@/shared/geo';
import { useTheme } from '@/shared/theme';

const WIDTH = 146;
const HEIGHT = 100;
const GERMANY_HEIGHT = 88;
const RING_RADII = [24, 42, 64, 90];
const GERMANY_RECT = projectBbox(GERMANY_BBOX);

function convertToPicturePoint(coordinate: Coordinate): Point {
  const { x, y } = projectCoordinate(coordinate);
  const scale = GERMANY_HEIGHT / GERMANY_RECT.height;
  return {
    x: WIDTH / 2 + (x - GERMANY_RECT.x - GERMANY_RECT.width / 2) * scale,
    y: HEIGHT / 2 + (y - GERMANY_RECT.y - GERMANY_RECT.height / 2) * scale,
  };
}

const OUTLINE_POINTS = GERMANY_OUTLINE.map(convertToPicturePoint)
  .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
  .join(' ');

interface RegionPictureProps {
  centre: Coordinate;
  isMuted: boolean;
}

/** Germany's outline, with radar rings around `centre`. */
export function RegionPicture({ centre, isMuted }: RegionPictureProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = convertToPicturePoint(centre);
  const accentColor = isMuted ? colors.borderControl : colors.regionStroke;
  return (
    <View aria-hidden style={{ backgroundColor: colors.surfaceVariant }}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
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
