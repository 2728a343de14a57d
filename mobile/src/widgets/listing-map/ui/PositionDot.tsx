import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/shared/theme';

export const POSITION_DOT_SIZE = 40;
const CENTRE = POSITION_DOT_SIZE / 2;

export function PositionDot(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={POSITION_DOT_SIZE} height={POSITION_DOT_SIZE}>
      <Circle cx={CENTRE} cy={CENTRE} r={CENTRE} fill={colors.userLocation} opacity={0.14} />
      <Circle
        cx={CENTRE}
        cy={CENTRE}
        r={7.5}
        fill={colors.userLocation}
        stroke={colors.markerBorder}
        strokeWidth={3}
      />
    </Svg>
  );
}
