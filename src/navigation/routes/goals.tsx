import { GoalEditorScreen } from '@/screens/goals/GoalEditorScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';

import type { FeatureRoutes } from '../types';

export type GoalsParamList = {
  Goals: undefined;
  GoalEditor: { goalId?: string } | undefined;
};

export const goalsRoutes: FeatureRoutes<GoalsParamList> = {
  Goals: { component: GoalsScreen },
  GoalEditor: { component: GoalEditorScreen, isModal: true },
};
