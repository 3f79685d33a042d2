import {
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Period } from '@/components/charts/PeriodSelector';
import {
  type AssignableShares,
  type BasketDetail,
  type BasketInputRequest,
  type BasketPerformance,
  type BasketSummary,
  createBasket,
  deleteBasket,
  getBasketOptions,
  getBasketPerformanceOptions,
  getBasketQueryKey,
  listAssignableSharesOptions,
  listBasketsOptions,
  updateBasket,
} from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

const OPEN_ORDERS_POLL_INTERVAL_MS = 5000;

export function getPollInterval(hasOpenOrders: boolean): number | false {
  return hasOpenOrders && OPEN_ORDERS_POLL_INTERVAL_MS;
}

/** Baskets in one account share its shares and cash, so a change to one invalidates them all. */
export function invalidateBaskets(queryClient: QueryClient): Promise<void> {
  return invalidateOperations(queryClient, [
    'listBaskets',
    'getBasket',
    'getBasketPerformance',
    'listAssignableShares',
    'getRebalance',
    'previewInvestment',
    'previewRecurringPlan',
    'listOrderBatches',
  ]);
}

export function storeBasket(queryClient: QueryClient, basket: BasketDetail): void {
  queryClient.setQueryData(getBasketQueryKey({ path: { basket_id: basket.id } }), basket);
  void invalidateBaskets(queryClient);
}

export function useRefreshBaskets(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateBaskets(queryClient);
}

export function useBasketsQuery(): UseQueryResult<BasketSummary[]> {
  return useQuery({ ...listBasketsOptions(), select: ({ results }) => results });
}

/** Refetches on every mount, because a recurring run changes the basket without any request from the app. */
export function useBasketQuery(basketId: string): UseQueryResult<BasketDetail> {
  return useQuery({
    ...getBasketOptions({ path: { basket_id: basketId } }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      getPollInterval(state.data?.pending_batches.some(({ is_draft }) => !is_draft) ?? false),
  });
}

export function useBasketPerformanceQuery(basketId: string, period: Period): UseQueryResult<BasketPerformance> {
  return useQuery({
    ...getBasketPerformanceOptions({ path: { basket_id: basketId }, query: { period } }),
    placeholderData: keepPreviousData,
  });
}

export function useAssignableSharesQuery(
  accountId: string | null,
  basketId?: string,
): UseQueryResult<AssignableShares[]> {
  return useQuery({
    ...listAssignableSharesOptions({ query: { account_id: accountId ?? '', basket_id: basketId } }),
    enabled: accountId !== null,
    staleTime: 0,
    select: ({ results }) => results,
  });
}

/** Updates the basket with `basketId`, or creates one without it. */
export function useSaveBasketMutation(basketId?: string): UseMutationResult<BasketDetail, Error, BasketInputRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: BasketInputRequest) => {
      const request = basketId ? updateBasket({ path: { basket_id: basketId }, body }) : createBasket({ body });
      return (await request).data;
    },
    onSuccess: (basket) => storeBasket(queryClient, basket),
    onError: () => void invalidateOperations(queryClient, ['listAssignableShares']),
  });
}

/** Resolves once the list no longer has the basket. */
export function useDeleteBasketMutation(basketId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteBasket({ path: { basket_id: basketId } }),
    onSuccess: () => invalidateOperations(queryClient, ['listBaskets', 'listOrderBatches']),
  });
}
