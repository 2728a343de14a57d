import { type QueryClient, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildOfflineOptions, listOrders, type SearchOrder, ORDERS_KEY } from '@/shared/api';

/** Returns the user's search orders, newest first. A guest has no `data`. */
export function useOrders(userId: string | undefined): UseQueryResult<SearchOrder[]> {
  return useQuery({
    queryKey: [ORDERS_KEY, userId],
    queryFn: userId ? async ({ signal }) => (await listOrders({ signal })).items : skipToken,
    ...buildOfflineOptions(1),
  });
}

export function refreshOrders(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: [ORDERS_KEY] });
}

/** Shows a change that the server has confirmed at once, without waiting for the refetch. */
export function updateCachedOrders(
  queryClient: QueryClient,
  applyChange: (orders: SearchOrder[]) => SearchOrder[],
): void {
  queryClient.setQueriesData<SearchOrder[]>(
    { queryKey: [ORDERS_KEY] },
    (orders) => orders && applyChange(orders),
  );
  refreshOrders(queryClient);
}
