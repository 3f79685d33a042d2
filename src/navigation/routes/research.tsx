import type { FeatureRoutes } from '../types';

export type ResearchParamList = {
  Search: undefined;
  Research: { symbol: string };
};

export const researchRoutes: FeatureRoutes<ResearchParamList> = {};
