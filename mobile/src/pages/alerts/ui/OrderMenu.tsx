import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteOrderDialog } from '@/features/delete-search-order';
import { editOrder } from '@/features/save-search-order';
import type { SearchOrder } from '@/shared/api';
import { IconTile, ListRow, ModalSheet, RowGroup } from '@/shared/ui';

interface OrderMenuProps {
  order: SearchOrder;
  onRun: () => void;
  onClose: () => void;
}

export function OrderMenu({ order, onRun, onClose }: OrderMenuProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function showResults(): void {
    onClose();
    onRun();
  }

  function showForm(): void {
    onClose();
    editOrder(order.id);
  }

  if (isConfirmingDeletion) {
    return <DeleteOrderDialog order={order} onDeleted={onClose} onClose={onClose} />;
  }
  return (
    <ModalSheet title={order.name} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="map-search-outline"
          title={t('orders.menu.showResults')}
          subtitle={t(`listing.categoryCount.${order.category}`, { count: order.totalCount })}
          onPress={showResults}
        />
        <ListRow
          icon="pencil-outline"
          title={t('orders.menu.edit')}
          subtitle={t('orders.menu.editHint')}
          onPress={showForm}
        />
        <ListRow
          leading={<IconTile icon="trash-can-outline" tone="error" />}
          title={t('orders.menu.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
    </ModalSheet>
  );
}
