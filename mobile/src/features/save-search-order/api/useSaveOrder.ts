import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshOrders, updateCachedOrders, upsertOrder } from '@/entities/search-order';
import { createOrder, type SearchOrder, type SearchOrderInput, updateOrder } from '@/shared/api';
import { showToast } from '@/shared/ui';

/** Updates the order with `editedOrderId`, or else creates one. */
export function useSaveOrder(
  editedOrderId: string | null,
): UseMutationResult<SearchOrder, Error, SearchOrderInput> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  // Every attempt sends the same id, so a retry after a lost response creates no duplicate.
  const [newOrderId] = useState(randomUUID);
  return useMutation({
    mutationFn: (input) =>
      editedOrderId ? updateOrder(editedOrderId, input) : createOrder({ ...input, id: newOrderId }),
    onSuccess(order) {
      updateCachedOrders(queryClient, (orders) => upsertOrder(orders, order));
      showToast({ icon: 'bell-check-outline', title: t('orders.form.saved'), message: order.name });
    },
    // A reached limit can come from orders that another device has added.
    onError: () => refreshOrders(queryClient),
  });
}
