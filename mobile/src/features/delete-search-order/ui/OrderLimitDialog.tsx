import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/entities/listing';
import { describeArea } from '@/entities/search';
import { useOrders } from '@/entities/search-order';
import { useUser } from '@/entities/session';
import type { SearchOrder } from '@/shared/api';
import { Dialog, IconTile, ListRow, ModalSheet, RowGroup, Text } from '@/shared/ui';

import { DeleteOrderDialog } from './DeleteOrderDialog';

interface OrderLimitDialogProps {
  /** Called once the user has deleted an order, so that another one can be saved. */
  onOrderDeleted: () => void;
  onClose: () => void;
}

/** Lets the user delete an order without leaving the screen, which may hold an unsaved form. */
export function OrderLimitDialog({ onOrderDeleted, onClose }: OrderLimitDialogProps): ReactElement {
  const { t } = useTranslation();
  const { data: orders } = useOrders(useUser()?.id);
  const [isListOpen, setIsListOpen] = useState(false);
  const [selectedOrder, setSelectedOrder] = useState<SearchOrder | null>(null);

  if (selectedOrder) {
    return (
      <DeleteOrderDialog
        order={selectedOrder}
        onDeleted={onOrderDeleted}
        onClose={() => setSelectedOrder(null)}
      />
    );
  }
  if (isListOpen) {
    return (
      <ModalSheet title={t('orders.limit.manage')} onClose={onClose}>
        <Text variant="bodySmall" color="textTertiary">
          {t('orders.limit.orderMessage')}
        </Text>
        <RowGroup>
          {orders?.map((order) => (
            <ListRow
              key={order.id}
              leading={<IconTile icon={CATEGORY_ICONS[order.category]} tone={order.category} />}
              title={order.name}
              subtitle={describeArea(order.area ?? undefined)}
              actionIcon="trash-can-outline"
              onPress={() => setSelectedOrder(order)}
            />
          ))}
        </RowGroup>
      </ModalSheet>
    );
  }
  return (
    <Dialog
      icon="bell-alert-outline"
      title={t('common.failure.order_limit_reached')}
      message={t('orders.limit.orderMessage')}
      action={{ label: t('orders.limit.manage'), onPress: () => setIsListOpen(true) }}
      onClose={onClose}
    />
  );
}
