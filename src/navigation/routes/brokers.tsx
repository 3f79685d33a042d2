import type { FeatureRoutes } from '../types';

export type BrokersParamList = {
  ConnectBroker: undefined;
  BrokerLogin: { brokerId: string; mode: 'read_only' | 'trading'; connectionId?: string };
  LinkedAccounts: { connectionId: string };
};

export const brokersRoutes: FeatureRoutes<BrokersParamList> = {};
