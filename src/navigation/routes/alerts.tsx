import type { FeatureRoutes } from '../types';

export type AlertsParamList = {
  AlertForm: { alertId?: string; symbol?: string } | undefined;
};

export const alertsRoutes: FeatureRoutes<AlertsParamList> = {};
