import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countNewMatches } from '@/entities/search-order';
import type { SearchOrder } from '@/shared/api';
import { formatDate, formatTime } from '@/shared/i18n';
import { defineStyles, radius, spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

import { RadarIllustration } from './RadarIllustration';

function describeCheckTime(checkedAt: number, t: TFunction): string {
  const date = formatDate(checkedAt);
  return date === formatDate(Date.now())
    ? t('orders.hero.checkedToday', { time: formatTime(checkedAt) })
    : t('orders.hero.checkedOn', { date });
}

interface RadarHeroProps {
  orders: readonly SearchOrder[];
  /** In epoch milliseconds. */
  checkedAt: number;
}

export function RadarHero({ orders, checkedAt }: RadarHeroProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const newCategories = orders.filter((order) => order.newCount > 0).map((order) => order.category);
  return (
    <View accessible style={styles.hero}>
      <RadarIllustration categories={newCategories} />
      <Text variant="bodySmall" color="onHeroMuted">
        {t('orders.hero.caption')}
      </Text>
      <Text variant="display" color="onHero">
        {t('orders.hero.newCount', { count: countNewMatches(orders) })}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {describeCheckTime(checkedAt, t)}
      </Text>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  hero: {
    overflow: 'hidden',
    gap: 2,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: 84,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
  },
}));
