import type { FeatureRoutes } from '../types';

export type GoalsParamList = {
  Goals: undefined;
  GoalEditor: { goalId?: string } | undefined;
};

export const goalsRoutes: FeatureRoutes<GoalsParamList> = {};
