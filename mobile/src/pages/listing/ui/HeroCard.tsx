import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category, Offer } from '@/shared/api';
import { formatPercent } from '@/shared/i18n';
import { darkTheme, defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { Badge, Text, useHasLargeText } from '@/shared/ui';

import type { Capacity, Hero } from '../model/hero';

interface CapacityBarProps {
  capacity: Capacity;
  category: Category;
}

function CapacityBar({ capacity, category }: CapacityBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // The card is dark in both themes.
  const { fill, text } = darkTheme.categoryColors[category];
  return (
    <View style={styles.capacity}>
      <View style={styles.track}>
        <View
          style={[styles.track, { width: `${capacity.freePercent}%`, backgroundColor: fill }]}
        />
      </View>
      <View accessible style={styles.spacedRow}>
        <Text variant="caption" style={{ color: text }}>
          {t('detail.hero.free', { percent: formatPercent(capacity.freePercent) })}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          {t('detail.hero.total', { total: capacity.total.text })}
        </Text>
      </View>
    </View>
  );
}

function Statistics({ statistics }: Pick<Hero, 'statistics'>): ReactElement {
  const styles = useStyles();
  const isStacked = useHasLargeText();
  return (
    <View style={[styles.statistics, !isStacked && styles.statisticsRow]}>
      {statistics.map(({ key, label, text }, index) => (
        <View
          key={key}
          accessible
          style={[styles.statistic, index > 0 && !isStacked && styles.dividedStatistic]}
        >
          <Text variant="bodyStrong" color="onHero">
            {text}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface HeroCardProps {
  hero: Hero;
  category: Category;
  offer?: Offer | null;
}

export function HeroCard({ hero, category, offer }: HeroCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { headline, capacity, statistics } = hero;
  return (
    <View style={styles.card}>
      <View style={styles.spacedRow}>
        <Text variant="bodySmall" color="onHeroMuted">
          {headline.label}
        </Text>
        {offer && <Badge label={t(`detail.badge.${offer}`)} tone="hero" />}
      </View>
      <Text variant="display" color="onHero">
        {headline.text}
      </Text>
      {capacity && <CapacityBar capacity={capacity} category={category} />}
      {statistics.length > 0 && <Statistics statistics={statistics} />}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.hero },
  spacedRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  capacity: { gap: spacing.xs, marginTop: spacing.sm },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.heroVariant },
  statistics: {
    gap: spacing.xs,
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.heroVariant,
  },
  statisticsRow: { flexDirection: 'row' },
  statistic: { flexGrow: 1, flexShrink: 1, gap: 2 },
  dividedStatistic: {
    paddingLeft: spacing.sm,
    borderLeftWidth: sizes.borderWidth,
    borderLeftColor: colors.heroVariant,
  },
}));
