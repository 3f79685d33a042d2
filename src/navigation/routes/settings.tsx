import type { FeatureRoutes } from '../types';

export type SettingsParamList = {
  CurrencyPicker: undefined;
  ChangeEmail: undefined;
  ConnectionDetail: { connectionId: string };
  DisclaimerDetail: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: FeatureRoutes<SettingsParamList> = {};
