import type { ConnectionMode } from '@/components/features/brokers/ModeChip';
import { BrokerLoginScreen } from '@/screens/brokers/BrokerLoginScreen';
import { ConnectBrokerScreen } from '@/screens/brokers/ConnectBrokerScreen';
import { LinkedAccountsScreen } from '@/screens/brokers/LinkedAccountsScreen';

import type { FeatureRoutes } from '../types';

export type BrokersParamList = {
  ConnectBroker: { failedLogin?: { brokerId: string; mode: ConnectionMode; message: string } } | undefined;
  /** With `connectionId`, the login repairs that connection or changes its mode. */
  BrokerLogin: { brokerId: string; mode: ConnectionMode; connectionId?: string };
  LinkedAccounts: { connectionId: string };
};

export const brokersRoutes: FeatureRoutes<BrokersParamList> = {
  ConnectBroker: { component: ConnectBrokerScreen, isModal: true },
  BrokerLogin: { component: BrokerLoginScreen, isModal: true },
  LinkedAccounts: { component: LinkedAccountsScreen, isModal: true },
};
