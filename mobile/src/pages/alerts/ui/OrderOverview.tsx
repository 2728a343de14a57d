import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrders } from '@/entities/search-order';
import { describeFailure, useIsOnline } from '@/shared/api';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  RetryBanner,
  ScreenScrollView,
  usePullToRefresh,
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
  const isOnline = useIsOnline();
  const { data: orders, dataUpdatedAt, error, refetch } = useOrders(userId);
  const { refreshControl, startRefresh } = usePullToRefresh(refetch);

  if (!orders) {
    return (
      <ScreenScrollView>
        {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <OverviewSkeleton />}
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      {!isOnline && (
        <OfflineBanner dataUpdatedAt={dataUpdatedAt} message={t('orders.list.offlineHint')} />
      )}
      {isOnline && error && (
        <RetryBanner
          icon="alert-outline"
          title={t('orders.list.refreshFailed')}
          message={describeFailure(error)}
          onRetry={startRefresh}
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
