import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { GERMANY_BBOX, GERMANY_OUTLINE, projectBbox, projectCoordinate } from '@/shared/geo';
import { spacing, useTheme } from '@/shared/theme';
import { Card, Text } from '@/shared/ui';

const OUTLINE_HEIGHT = 128;
const FRAME = projectBbox(GERMANY_BBOX);
const SCALE = OUTLINE_HEIGHT / FRAME.height;
const OUTLINE_POINTS = GERMANY_OUTLINE.map(projectCoordinate)
  .map(({ x, y }) => `${(x - FRAME.x) * SCALE},${(y - FRAME.y) * SCALE}`)
  .join(' ');

/** A map this small is unreadable at the scale of the whole country, so an outline replaces it. */
export function NationwidePreview(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Svg width={FRAME.width * SCALE} height={OUTLINE_HEIGHT}>
        <Polygon
          points={OUTLINE_POINTS}
          fill={colors.regionFill}
          stroke={colors.regionStroke}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('map.area.nationwide')}</Text>
        <Text variant="bodySmall" color="textTertiary">
          {t('orders.area.nationwideHint')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl, paddingLeft: spacing.xl },
  texts: { flex: 1, gap: 2 },
});
