import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearchCriteria } from '@/entities/search';
import { MAX_ORDER_COUNT, useOrders } from '@/entities/search-order';
import { useUser } from '@/entities/session';
import { OrderLimitDialog } from '@/features/delete-search-order';
import { openOrderForm } from '@/features/save-search-order';
import { useIsOnline } from '@/shared/api';
import { Button, EmptyState, Screen, ScreenScrollView, TabHeader } from '@/shared/ui';

import { OrderOverview } from './OrderOverview';

function GuestState(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon="radar"
        title={t('orders.guest.title')}
        message={t('orders.guest.message')}
        action={{ label: t('orders.guest.signIn'), onPress: () => router.navigate('/sign-in') }}
        secondaryAction={{
          label: t('orders.guest.register'),
          onPress: () => router.navigate('/register'),
        }}
      />
    </ScreenScrollView>
  );
}

export function AlertsPage(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const isOnline = useIsOnline();
  const criteria = useSearchCriteria();
  const orderCount = useOrders(user?.id).data?.length ?? 0;
  const [isLimitDialogOpen, setIsLimitDialogOpen] = useState(false);

  function showForm(): void {
    setIsLimitDialogOpen(false);
    openOrderForm(criteria);
  }

  function addOrder(): void {
    if (orderCount < MAX_ORDER_COUNT) showForm();
    else setIsLimitDialogOpen(true);
  }

  const addButton = orderCount > 0 && (
    <Button
      size="medium"
      icon="plus"
      label={t('orders.add')}
      accessibilityLabel={t('orders.create')}
      disabled={!isOnline}
      onPress={addOrder}
    />
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.alerts')} action={addButton} />}>
      {user ? <OrderOverview userId={user.id} onAddOrder={addOrder} /> : <GuestState />}
      {isLimitDialogOpen && (
        <OrderLimitDialog onOrderDeleted={showForm} onClose={() => setIsLimitDialogOpen(false)} />
      )}
    </Screen>
  );
}
