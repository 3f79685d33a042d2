import { useEffect, useRef } from 'react';

import {
  type QueryClient,
  type QueryState,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type CreateOrderRequest,
  type OrderBatchDetail,
  type OrderBatchSummary,
  type OrderContext,
  type OrderDetail,
  cancelOrder,
  createOrder,
  discardOrderBatch,
  getOrderBatchOptions,
  getOrderBatchQueryKey,
  getOrderContextOptions,
  listOrderBatchesInfiniteOptions,
} from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

const ACTIVE_POLL_INTERVAL_MS = 1500;
const IDLE_POLL_INTERVAL_MS = 15_000;
const BATCH_MUTATION_KEY = ['changeOrderBatch'];

/** Orders reserve cash and shares, and count in their basket's weights. */
function invalidateOrderDependents(queryClient: QueryClient): void {
  void invalidateOperations(queryClient, [
    'listOrderBatches',
    'getOrderContext',
    'listBaskets',
    'getBasket',
    'getRebalance',
    'previewInvestment',
  ]);
}

function getPollInterval(batch: OrderBatchDetail | undefined): number | false {
  if (!batch?.is_in_progress) return false;
  const isSending = batch.orders.some(({ status }) => status === 'confirmed');
  const isUnknown = batch.orders.some(({ status }) => status === 'unknown');
  return isSending || (batch.is_market_open && !isUnknown) ? ACTIVE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}

export function useOrderContextQuery(symbol: string): UseQueryResult<OrderContext> {
  return useQuery({ ...getOrderContextOptions({ query: { symbol } }), staleTime: 0 });
}

/** Polls while the batch is in progress. Synced fills change holdings and cash, so they invalidate every query. */
export function useOrderBatchQuery(batchId: string): UseQueryResult<OrderBatchDetail> {
  const queryClient = useQueryClient();
  const query = useQuery({
    ...getOrderBatchOptions({ path: { batch_id: batchId } }),
    staleTime: 0,
    refetchInterval: ({ state }) => getPollInterval(state.data),
  });

  const isFinished = query.data && query.data.confirmed_at !== null && !query.data.is_in_progress;
  const wasFinished = useRef(isFinished);
  useEffect(() => {
    if (isFinished && wasFinished.current === false) void queryClient.invalidateQueries();
    wasFinished.current = isFinished;
  }, [isFinished, queryClient]);

  const eventCount = query.data?.orders.flatMap(({ events }) => events).length;
  useEffect(() => {
    if (eventCount !== undefined) void invalidateOperations(queryClient, ['listOrderBatches']);
  }, [eventCount, queryClient]);

  return query;
}

/**
 * Polls the batches that the user has just confirmed or changed, because a fill can arrive after Order Review closes
 * and an early fill sends no notification. It stops when TanStack Query discards the mutation, after five minutes.
 */
export function useInvalidateAfterOrdersFinish(): void {
  const queryClient = useQueryClient();
  const changedBatches = useMutationState({
    filters: { mutationKey: BATCH_MUTATION_KEY, status: 'success' },
    select: ({ state }) => state.data as OrderBatchDetail,
  });
  const batchIds = new Set(changedBatches.filter((batch) => batch.is_in_progress).map(({ id }) => id));
  const inProgressCount = useQueries({
    queries: [...batchIds].map((batchId) => ({
      ...getOrderBatchOptions({ path: { batch_id: batchId } }),
      refetchInterval: ({ state }: { state: QueryState<OrderBatchDetail> }) => getPollInterval(state.data),
    })),
    combine: (queries) => queries.filter(({ data }) => data?.is_in_progress).length,
  });

  const previousCountRef = useRef(inProgressCount);
  useEffect(() => {
    if (inProgressCount < previousCountRef.current) void queryClient.invalidateQueries();
    previousCountRef.current = inProgressCount;
  }, [inProgressCount, queryClient]);
}

export function useOrderBatchesQuery(stage: 'draft' | 'placed'): UseInfiniteQueryResult<OrderBatchSummary[]> {
  return useInfiniteQuery({
    ...listOrderBatchesInfiniteOptions({ query: { stage } }),
    initialPageParam: { query: { stage } },
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ results }) => results),
    staleTime: 0,
    refetchInterval: IDLE_POLL_INTERVAL_MS,
  });
}

export function useCreateOrderMutation(): UseMutationResult<OrderDetail, Error, CreateOrderRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await createOrder({ body })).data,
    onSuccess: () => invalidateOrderDependents(queryClient),
  });
}

/** A failed request can also have changed the batch: a refused confirmation replaces its drafts. */
export function useBatchMutation<Input>(
  mutationFn: (input: Input) => Promise<OrderBatchDetail>,
): UseMutationResult<OrderBatchDetail, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: BATCH_MUTATION_KEY,
    mutationFn,
    onSuccess: async (batch) => {
      const queryKey = getOrderBatchQueryKey({ path: { batch_id: batch.id } });
      // A read that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, batch);
      invalidateOrderDependents(queryClient);
    },
    onError: () => {
      void invalidateOperations(queryClient, ['getOrderBatch', 'listConnections']);
      invalidateOrderDependents(queryClient);
    },
  });
}

export function useCancelOrderMutation(): UseMutationResult<OrderBatchDetail, Error, string> {
  return useBatchMutation(async (orderId) => (await cancelOrder({ path: { order_id: orderId } })).data);
}

export function useDiscardBatchMutation(): UseMutationResult<OrderBatchDetail, Error, string> {
  return useBatchMutation(async (batchId) => (await discardOrderBatch({ path: { batch_id: batchId } })).data);
}
