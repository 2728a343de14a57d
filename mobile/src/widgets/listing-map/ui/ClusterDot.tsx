import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import type { Category } from '@/shared/api';
import { useTheme } from '@/shared/theme';

export const CLUSTER_DOT_SIZE = 12;
const CENTRE = CLUSTER_DOT_SIZE / 2;

export function ClusterDot({ category }: { category: Category }): ReactElement {
  const { colors, categoryColors } = useTheme();
  return (
    <Svg width={CLUSTER_DOT_SIZE} height={CLUSTER_DOT_SIZE}>
      <Circle
        cx={CENTRE}
        cy={CENTRE}
        r={CENTRE - 1}
        fill={categoryColors[category].fill}
        stroke={colors.markerBorder}
        strokeWidth={2}
      />
    </Svg>
  );
}
