import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { formatGermanyOutline } from '@/shared/geo';
import { spacing, useTheme } from '@/shared/theme';
import { Card, Text, useHasVeryLargeText } from '@/shared/ui';

const SIZE = { width: 96, height: 128 };
const OUTLINE_POINTS = formatGermanyOutline(SIZE);

/** A map this small is unreadable at the scale of the whole country, so an outline replaces it. */
export function NationwidePreview(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const needsFullWidth = useHasVeryLargeText();
  return (
    <Card style={styles.card}>
      {!needsFullWidth && (
        <Svg {...SIZE}>
          <Polygon
            points={OUTLINE_POINTS}
            fill={colors.regionFill}
            stroke={colors.regionStroke}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      )}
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
