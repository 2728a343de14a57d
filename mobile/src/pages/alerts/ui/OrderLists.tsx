import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_ORDER_COUNT,
  MAX_RADAR_ORDER_COUNT,
  PushOffBanner,
  usePushPermission,
} from '@/entities/search-order';
import { useRunOrder } from '@/features/run-search-order';
import type { SearchOrder } from '@/shared/api';
import { Card, RowGroup, Section, Text } from '@/shared/ui';

import { OrderMenu } from './OrderMenu';
import { OrderRow } from './OrderRow';

/** The orders with radar, and those without. */
export function OrderLists({ orders }: { orders: readonly SearchOrder[] }): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const permission = usePushPermission();
  const orderRun = useRunOrder();
  const [menuOrder, setMenuOrder] = useState<SearchOrder | null>(null);
  const isPushOff = permission === 'denied' || permission === 'undetermined';
  const radarOrders = orders.filter((order) => order.radar);
  const otherOrders = orders.filter((order) => !order.radar);

  function runOrder(order: SearchOrder): void {
    // A second request would answer that nothing is new, and remove the marks of the first.
    if (!orderRun.isPending) orderRun.mutate(order.id);
  }

  function renderOrders(listedOrders: SearchOrder[], emptyHint: string): ReactElement {
    if (listedOrders.length === 0) {
      return (
        <Card>
          <Text variant="bodySmall" color="textTertiary">
            {emptyHint}
          </Text>
        </Card>
      );
    }
    return (
      <RowGroup>
        {listedOrders.map((order) => (
          <OrderRow
            key={order.id}
            order={order}
            isPushOff={isPushOff}
            isOpening={orderRun.isPending && orderRun.variables === order.id}
            onPress={() => runOrder(order)}
            onMenuPress={() => setMenuOrder(order)}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <Section
        title={t('orders.list.radarTitle')}
        note={t('orders.list.radarUsage', {
          count: radarOrders.length,
          max: MAX_RADAR_ORDER_COUNT,
        })}
      >
        {isPushOff && radarOrders.length > 0 && <PushOffBanner />}
        {renderOrders(radarOrders, t('orders.list.radarHint'))}
      </Section>
      <Section
        title={t('orders.list.ordersTitle')}
        note={t('orders.list.ordersUsage', { count: orders.length, max: MAX_ORDER_COUNT })}
      >
        {renderOrders(otherOrders, t('orders.list.ordersHint'))}
      </Section>
      {menuOrder && isFocused && (
        <OrderMenu
          order={menuOrder}
          onRun={() => runOrder(menuOrder)}
          onClose={() => setMenuOrder(null)}
        />
      )}
    </>
  );
}
