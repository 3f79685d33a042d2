import {
  type UseMutationResult,
  type UseQueryResult,
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type InvestmentProposal,
  type OrderBatchDetail,
  type RebalanceProposal,
  createInvestmentOrders,
  createRebalanceOrders,
  discardSecondStep,
  getRebalanceOptions,
  previewInvestmentOptions,
} from '@/services/api/generated';

import { getPollInterval, invalidateBaskets } from './baskets';

export function useRebalanceQuery(basketId: string): UseQueryResult<RebalanceProposal> {
  return useQuery({
    ...getRebalanceOptions({ path: { basket_id: basketId } }),
    staleTime: 0,
    refetchInterval: ({ state }) => getPollInterval(state.data?.state === 'orders_open'),
  });
}

export function useInvestmentQuery(basketId: string, amount: string): UseQueryResult<InvestmentProposal> {
  return useQuery({
    ...previewInvestmentOptions({ path: { basket_id: basketId }, query: { amount } }),
    staleTime: 0,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

/** A refusal means that the proposal on screen is out of date, so both outcomes invalidate it. */
function useProposalMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSettled: () => void invalidateBaskets(queryClient) });
}

export function useDraftRebalanceMutation(basketId: string): UseMutationResult<OrderBatchDetail, Error, void> {
  return useProposalMutation(async () => (await createRebalanceOrders({ path: { basket_id: basketId } })).data);
}

export function useDraftInvestmentMutation(basketId: string): UseMutationResult<OrderBatchDetail, Error, string> {
  return useProposalMutation(
    async (amount: string) => (await createInvestmentOrders({ path: { basket_id: basketId }, body: { amount } })).data,
  );
}

export function useDiscardSecondStepMutation(basketId: string): UseMutationResult<unknown, Error, void> {
  return useProposalMutation(() => discardSecondStep({ path: { basket_id: basketId } }));
}
