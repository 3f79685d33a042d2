import {
  type UseMutationResult,
  type UseQueryResult,
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type PreviewRecurringPlanData,
  type RecurringPlanDetail,
  type RecurringPlanInputRequest,
  type RecurringPlanPreview,
  deleteRecurringPlan,
  previewRecurringPlanOptions,
  saveRecurringPlan,
  setRecurringPlanStatus,
} from '@/services/api/generated';

import { invalidateBaskets, storeBasket } from './baskets';

export function usePlanPreviewQuery(
  basketId: string,
  schedule: PreviewRecurringPlanData['query'],
): UseQueryResult<RecurringPlanPreview> {
  return useQuery({
    ...previewRecurringPlanOptions({ path: { basket_id: basketId }, query: schedule }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

export function useSavePlanMutation(basketId: string): UseMutationResult<unknown, Error, RecurringPlanInputRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: RecurringPlanInputRequest) => saveRecurringPlan({ path: { basket_id: basketId }, body }),
    onSuccess: ({ data }) => storeBasket(queryClient, data),
  });
}

export function usePlanStatusMutation(
  basketId: string,
): UseMutationResult<unknown, Error, RecurringPlanDetail['status']> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (status: RecurringPlanDetail['status']) =>
      setRecurringPlanStatus({ path: { basket_id: basketId }, body: { status } }),
    onSuccess: ({ data }) => storeBasket(queryClient, data),
  });
}

export function useDeletePlanMutation(basketId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteRecurringPlan({ path: { basket_id: basketId } }),
    onSuccess: () => void invalidateBaskets(queryClient),
  });
}
