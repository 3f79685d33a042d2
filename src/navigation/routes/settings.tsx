import { ChangeEmailScreen } from '@/screens/settings/ChangeEmailScreen';
import { ConnectionDetailScreen } from '@/screens/settings/ConnectionDetailScreen';
import { CurrencyPickerScreen } from '@/screens/settings/CurrencyPickerScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { DisclaimerDetailScreen } from '@/screens/settings/DisclaimerDetailScreen';

import type { FeatureRoutes } from '../types';

export type SettingsParamList = {
  CurrencyPicker: undefined;
  ChangeEmail: undefined;
  ConnectionDetail: { connectionId: string };
  DisclaimerDetail: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: FeatureRoutes<SettingsParamList> = {
  CurrencyPicker: { component: CurrencyPickerScreen },
  ChangeEmail: { component: ChangeEmailScreen },
  ConnectionDetail: { component: ConnectionDetailScreen },
  DisclaimerDetail: { component: DisclaimerDetailScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
