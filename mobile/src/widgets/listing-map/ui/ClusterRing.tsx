import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { CATEGORIES, type Cluster } from '@/shared/api';
import { formatNumber } from '@/shared/i18n';
import { sizes, useTheme } from '@/shared/theme';
import { Text } from '@/shared/ui';

const RING_WIDTH = 4.5;
const RING_INSET = 2;
const ARC_GAP = 1.5;

export function getClusterSize({ listingCount }: Cluster): number {
  return listingCount < 10 ? sizes.clusterSmall : sizes.clusterLarge;
}

function getFontSize(listingCount: number): number {
  if (listingCount < 100) return 14;
  return listingCount < 1000 ? 12 : 10;
}

/** The count, in a ring whose arcs show the share of each category. */
export function ClusterRing({ cluster }: { cluster: Cluster }): ReactElement {
  const { colors, categoryColors } = useTheme();
  const size = getClusterSize(cluster);
  const centre = size / 2;
  const ringRadius = centre - RING_INSET - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const categories = CATEGORIES.filter((category) => cluster.countsByCategory[category] > 0);
  const arcLengths = categories.map(
    (category) => (circumference * cluster.countsByCategory[category]) / cluster.listingCount,
  );
  const gap = categories.length > 1 ? ARC_GAP : 0;

  return (
    <View style={[styles.marker, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={centre}
          cy={centre}
          r={centre - 0.5}
          fill={colors.surface}
          stroke={colors.borderEmphasis}
          strokeWidth={0.75}
        />
        {categories.map((category, index) => {
          const startLength = arcLengths
            .slice(0, index)
            .reduce((sum, length) => sum + length, gap / 2);
          return (
            <Circle
              key={category}
              cx={centre}
              cy={centre}
              r={ringRadius}
              fill="none"
              stroke={categoryColors[category].fill}
              strokeWidth={RING_WIDTH}
              strokeDasharray={[Math.max((arcLengths[index] ?? 0) - gap, 1), circumference]}
              transform={`rotate(${(360 * startLength) / circumference - 90} ${centre} ${centre})`}
            />
          );
        })}
      </Svg>
      <Text
        variant="heading"
        isNumeric
        allowFontScaling={false}
        style={{ fontSize: getFontSize(cluster.listingCount) }}
      >
        {formatNumber(cluster.listingCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ marker: { alignItems: 'center', justifyContent: 'center' } });
