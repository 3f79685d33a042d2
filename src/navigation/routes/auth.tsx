import type { FeatureRoutes } from '../types';

export type AuthParamList = {
  Welcome: undefined;
  CodeEntry: { email: string };
  Disclaimer: undefined;
};

export const authRoutes: FeatureRoutes<AuthParamList> = {};
