import type { FeatureRoutes } from '../types';

export type IdeasParamList = {
  ThemePreview: undefined;
  BasketEditor: undefined;
  BasketDetail: { basketId: string };
  Rebalance: { basketId: string };
  RecurringSetup: { basketId: string };
};

export const ideasRoutes: FeatureRoutes<IdeasParamList> = {};
