import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type Search, startSearch } from '@/entities/search';
import { refreshOrders, updateCachedOrders, upsertOrder } from '@/entities/search-order';
import { describeFailure, type OpenedSearchOrder, openOrder, type SearchOrder } from '@/shared/api';
import { showToast } from '@/shared/ui';

function convertToSearch({ category, area, q, filters }: SearchOrder): Search {
  return { categories: [category], scope: area ?? { type: 'nationwide' }, q: q ?? '', filters };
}

/** Takes an order's id, marks its matches as seen, and shows them with the new ones first. */
export function useRunOrder(): UseMutationResult<OpenedSearchOrder, Error, string> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (orderId) => openOrder(orderId),
    onSuccess({ order, newListingIds }) {
      updateCachedOrders(queryClient, (orders) => upsertOrder(orders, order));
      // Results and pins that were cached before the catalogue changed lack the new listings.
      if (newListingIds.length > 0) void queryClient.invalidateQueries();
      startSearch({ ...convertToSearch(order), newListingIds, sort: 'distance' }, 'split');
    },
    onError(error) {
      refreshOrders(queryClient);
      showToast({
        icon: 'alert-outline',
        title: t('orders.list.openFailed'),
        message: describeFailure(error),
      });
    },
  });
}
