import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Favourites, useFavourites } from '@/entities/favourite';
import { useOrders } from '@/entities/search-order';
import type { User } from '@/shared/api';
import { formatDate, formatNumber, formatTime } from '@/shared/i18n';
import { defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { COMPACT_FONT_SCALE, Icon, Text } from '@/shared/ui';

function describeSyncState({ pendingCount, syncedAt }: Favourites, t: TFunction): string {
  if (pendingCount > 0) return t('favourites.pendingCount', { count: pendingCount });
  if (syncedAt === undefined) return t('favourites.syncState.pending');
  const date = formatDate(syncedAt);
  return date === formatDate(Date.now())
    ? t('account.summary.syncedAt', { time: formatTime(syncedAt) })
    : t('account.summary.syncedOn', { date });
}

export function AccountSummary({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const favourites = useFavourites();
  const { data: orders } = useOrders(user.id);
  const isLoaded = favourites.syncedAt !== undefined;
  const isSynced = isLoaded && favourites.pendingCount === 0;
  const statistics = [
    { name: 'favourites', count: isLoaded ? favourites.entries.length : undefined },
    { name: 'orders', count: orders?.length },
    { name: 'radar', count: orders?.filter((order) => order.radar).length },
  ] as const;

  return (
    <>
      <View accessible style={styles.identity}>
        <View style={styles.avatar}>
          <Icon name="account" size={sizes.iconLarge} color="onHero" />
        </View>
        <View style={styles.fill}>
          <Text variant="bodyStrong" color="onHero" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
          <View style={styles.syncState}>
            <Icon
              name={isSynced ? 'cloud-check-outline' : 'cloud-sync-outline'}
              size={14}
              color="onHeroMuted"
            />
            <Text variant="caption" color="onHeroMuted" style={styles.fill}>
              {describeSyncState(favourites, t)}
            </Text>
          </View>
        </View>
      </View>
      <View style={styles.statistics}>
        {statistics.map(({ name, count }, index) => (
          <View key={name} accessible style={[styles.statistic, index > 0 && styles.divided]}>
            <Text variant="bodyStrong" color="onHero" isNumeric>
              {count === undefined ? '–' : formatNumber(count)}
            </Text>
            <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`account.summary.${name}`, { count: count ?? 0 })}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  avatar: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.heroVariant },
  fill: { flex: 1 },
  syncState: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, marginTop: 2 },
  statistics: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.heroVariant,
  },
  statistic: { flexGrow: 1, flexShrink: 1, gap: 2 },
  divided: {
    paddingLeft: spacing.md,
    borderLeftWidth: sizes.borderWidth,
    borderLeftColor: colors.heroVariant,
  },
}));
