import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SearchOrder } from '@/shared/api';
import { Dialog } from '@/shared/ui';

import { useDeleteOrder } from '../api/useDeleteOrder';

interface DeleteOrderDialogProps {
  order: SearchOrder;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteOrderDialog({
  order,
  onDeleted,
  onClose,
}: DeleteOrderDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteOrder();
  return (
    <Dialog
      icon="trash-can-outline"
      tone="error"
      title={t('orders.delete.title')}
      message={t('orders.delete.message', { name: order.name })}
      action={{
        label: t('orders.delete.confirm'),
        variant: 'destructive',
        isLoading: deletion.isPending,
        onPress: () => deletion.mutate(order.id, { onSuccess: onDeleted }),
      }}
      onClose={onClose}
    />
  );
}
