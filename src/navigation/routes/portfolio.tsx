import type { FeatureRoutes } from '../types';

export type PortfolioParamList = {
  HoldingDetail: { symbol: string };
  PerformanceDetail: undefined;
  ConcentrationDetail: undefined;
  MoversDetail: undefined;
  WeekDetail: undefined;
};

export const portfolioRoutes: FeatureRoutes<PortfolioParamList> = {};
