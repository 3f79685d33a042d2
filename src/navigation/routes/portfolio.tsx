import type { Period } from '@/components/charts/PeriodSelector';
import { ConcentrationDetailScreen } from '@/screens/portfolio/ConcentrationDetailScreen';
import { HoldingDetailScreen } from '@/screens/portfolio/HoldingDetailScreen';
import { MoversDetailScreen } from '@/screens/portfolio/MoversDetailScreen';
import { PerformanceDetailScreen } from '@/screens/portfolio/PerformanceDetailScreen';
import { WeekDetailScreen } from '@/screens/portfolio/WeekDetailScreen';

import type { FeatureRoutes } from '../types';

/** Without an `accountId`, a screen covers all accounts. */
type AccountFilter = { accountId?: string };

export type PortfolioParamList = {
  HoldingDetail: AccountFilter & { symbol: string };
  PerformanceDetail: (AccountFilter & { period?: Period }) | undefined;
  ConcentrationDetail: AccountFilter | undefined;
  MoversDetail: AccountFilter | undefined;
  WeekDetail: AccountFilter | undefined;
};

export const portfolioRoutes: FeatureRoutes<PortfolioParamList> = {
  HoldingDetail: { component: HoldingDetailScreen },
  PerformanceDetail: { component: PerformanceDetailScreen },
  ConcentrationDetail: { component: ConcentrationDetailScreen },
  MoversDetail: { component: MoversDetailScreen },
  WeekDetail: { component: WeekDetailScreen },
};
