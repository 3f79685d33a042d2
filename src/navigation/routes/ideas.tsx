import type { BasketDraft, DraftItem } from '@/components/features/ideas/basketFormValues';
import { BasketDetailScreen } from '@/screens/ideas/BasketDetailScreen';
import { BasketEditorScreen } from '@/screens/ideas/BasketEditorScreen';
import { BasketItemSearchScreen } from '@/screens/ideas/BasketItemSearchScreen';
import { BasketSharesScreen } from '@/screens/ideas/BasketSharesScreen';
import { InvestScreen } from '@/screens/ideas/InvestScreen';
import { RebalanceScreen } from '@/screens/ideas/RebalanceScreen';
import { RecurringSetupScreen } from '@/screens/ideas/RecurringSetupScreen';
import { ThemeMatchScreen } from '@/screens/ideas/ThemeMatchScreen';
import { ThemePreviewScreen } from '@/screens/ideas/ThemePreviewScreen';

import type { FeatureRoutes } from '../types';

export type IdeasParamList = {
  ThemePreview: { themeId: string };
  ThemeMatch: { text: string };
  /** BasketItemSearch returns its result as `addedItem`. */
  BasketEditor: { basketId?: string; draft?: BasketDraft; addedItem?: DraftItem } | undefined;
  BasketItemSearch: undefined;
  BasketShares: { basketId: string };
  BasketDetail: { basketId: string };
  Rebalance: { basketId: string };
  Invest: { basketId: string };
  RecurringSetup: { basketId: string };
};

export const ideasRoutes: FeatureRoutes<IdeasParamList> = {
  ThemePreview: { component: ThemePreviewScreen },
  ThemeMatch: { component: ThemeMatchScreen },
  BasketEditor: { component: BasketEditorScreen, isModal: true },
  BasketItemSearch: { component: BasketItemSearchScreen, isModal: true },
  BasketShares: { component: BasketSharesScreen, isModal: true },
  BasketDetail: { component: BasketDetailScreen, path: 'baskets/:basketId' },
  Rebalance: { component: RebalanceScreen },
  Invest: { component: InvestScreen, isModal: true },
  RecurringSetup: { component: RecurringSetupScreen, isModal: true },
};
