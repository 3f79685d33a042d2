import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type GoalProgress,
  type GoalRequest,
  createGoal,
  deleteGoal,
  listGoalsOptions,
  updateGoal,
} from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

export function useGoalsQuery(): UseQueryResult<GoalProgress[]> {
  return useQuery({ ...listGoalsOptions(), select: ({ results }) => results });
}

/** Updates the goal with `goalId`, or creates one without it. Resolves once the list shows the change. */
export function useSaveGoalMutation(goalId?: string): UseMutationResult<unknown, Error, GoalRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: GoalRequest) =>
      goalId ? updateGoal({ path: { goal_id: goalId }, body }) : createGoal({ body }),
    onSuccess: () => invalidateOperations(queryClient, ['listGoals']),
  });
}

export function useDeleteGoalMutation(goalId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteGoal({ path: { goal_id: goalId } }),
    onSuccess: () => void invalidateOperations(queryClient, ['listGoals']),
  });
}
