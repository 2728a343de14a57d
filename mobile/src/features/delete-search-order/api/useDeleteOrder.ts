import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { updateCachedOrders } from '@/entities/search-order';
import { deleteOrder, describeFailure, getFailureCode } from '@/shared/api';
import { showToast } from '@/shared/ui';

/** Another device, or an attempt whose response was lost, may have deleted the order already. */
async function deleteOrderIfPresent(orderId: string): Promise<void> {
  try {
    await deleteOrder(orderId);
  } catch (error) {
    if (getFailureCode(error) !== 'not_found') throw error;
  }
}

export function useDeleteOrder(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteOrderIfPresent,
    onSuccess(_response, orderId) {
      updateCachedOrders(queryClient, (orders) => orders.filter(({ id }) => id !== orderId));
      showToast({ icon: 'trash-can-outline', title: t('orders.delete.done') });
    },
    onError(error) {
      showToast({
        icon: 'alert-outline',
        title: t('orders.delete.failed'),
        message: describeFailure(error),
      });
    },
  });
}
