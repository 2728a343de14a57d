import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { useOrders } from '@/entities/search-order';
import { describeFailure, useIsOnline } from '@/shared/api';
import { sizes, useTheme } from '@/shared/theme';
import {
  Banner,
  EmptyState,
  ErrorState,
  IconButton,
  OfflineBanner,
  ScreenScrollView,
} from '@/shared/ui';

import { OrderLists } from './OrderLists';
import { OverviewSkeleton } from './OverviewSkeleton';
import { RadarHero } from './RadarHero';

interface OrderOverviewProps {
  userId: string;
  onAddOrder: () => void;
}

export function OrderOverview({ userId, onAddOrder }: OrderOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { data: orders, dataUpdatedAt, error, refetch } = useOrders(userId);
  // The query also refetches in the background, which must not pull the list down.
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  if (!orders) {
    return (
      <ScreenScrollView>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <OverviewSkeleton />}
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.primaryIcon}
          colors={[colors.primaryIcon]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
    >
      {!isOnline && (
        <OfflineBanner dataUpdatedAt={dataUpdatedAt} message={t('orders.list.offlineHint')} />
      )}
      {isOnline && error && (
        <Banner
          icon="alert-outline"
          title={t('orders.list.refreshFailed')}
          message={describeFailure(error)}
          action={
            <IconButton
              icon="refresh"
              color="warning"
              iconSize={sizes.iconMedium}
              label={t('common.retry')}
              onPress={refreshList}
            />
          }
        />
      )}
      {orders.length > 0 ? (
        <>
          <RadarHero orders={orders} checkedAt={dataUpdatedAt} />
          <OrderLists orders={orders} />
        </>
      ) : (
        <EmptyState
          icon="radar"
          title={t('orders.empty.title')}
          message={t('orders.empty.message')}
          action={{
            label: t('orders.create'),
            icon: 'plus',
            disabled: !isOnline,
            onPress: onAddOrder,
          }}
        />
      )}
    </ScreenScrollView>
  );
}
