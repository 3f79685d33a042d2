import { ThreadScreen } from '@/screens/ask/ThreadScreen';

import type { FeatureRoutes } from '../types';

export type AskParamList = {
  Thread: { conversationId?: string; question?: string } | undefined;
};

export const askRoutes: FeatureRoutes<AskParamList> = {
  Thread: { component: ThreadScreen, path: 'conversations/:conversationId' },
};
