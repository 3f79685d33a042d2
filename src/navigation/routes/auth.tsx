import { CodeEntryScreen } from '@/screens/auth/CodeEntryScreen';
import { DisclaimerScreen } from '@/screens/auth/DisclaimerScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';

import type { FeatureRoutes } from '../types';

export type AuthParamList = {
  Welcome: undefined;
  CodeEntry: { email: string };
  Disclaimer: undefined;
};

export const signedOutRoutes: FeatureRoutes<AuthParamList> = {
  Welcome: { component: WelcomeScreen },
  CodeEntry: { component: CodeEntryScreen },
};

export const disclaimerRoutes: FeatureRoutes<AuthParamList> = {
  Disclaimer: { component: DisclaimerScreen },
};
