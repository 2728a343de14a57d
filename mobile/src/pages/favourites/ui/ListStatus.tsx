import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Favourites } from '@/entities/favourite';
import { useIsOnline } from '@/shared/api';
import { sizes, spacing } from '@/shared/theme';
import { Badge, OfflineBanner, Text } from '@/shared/ui';

interface ListStatusProps {
  favourites: Favourites;
  isSelecting: boolean;
}

export function ListStatus({ favourites, isSelecting }: ListStatusProps): ReactElement {
  const { t } = useTranslation();
  const { entries, pendingCount, syncedAt, error } = favourites;
  const isDisconnected = !useIsOnline() || error !== null;
  return (
    <View style={styles.status}>
      <View style={styles.summary}>
        <Text variant="bodySmall" color="textTertiary">
          {isSelecting
            ? t('favourites.selection.hint')
            : t('favourites.entryCount', { count: entries.length })}
        </Text>
        {!isSelecting && pendingCount > 0 && (
          <Badge
            tone="warning"
            icon="cloud-sync-outline"
            label={t(isDisconnected ? 'favourites.pendingCount' : 'favourites.syncingCount', {
              count: pendingCount,
            })}
          />
        )}
      </View>
      {isDisconnected && (
        <OfflineBanner dataUpdatedAt={syncedAt} message={t('favourites.offlineHint')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.sm, paddingTop: spacing.xxs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.badge,
  },
});
