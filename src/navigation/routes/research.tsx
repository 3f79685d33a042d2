import { ResearchScreen } from '@/screens/research/ResearchScreen';
import { SearchScreen } from '@/screens/research/SearchScreen';

import type { FeatureRoutes } from '../types';

export type ResearchParamList = {
  Search: undefined;
  Research: { symbol: string };
};

export const researchRoutes: FeatureRoutes<ResearchParamList> = {
  Search: { component: SearchScreen },
  Research: { component: ResearchScreen, path: 'research/:symbol' },
};
