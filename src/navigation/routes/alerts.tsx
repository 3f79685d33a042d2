import { AlertFormScreen } from '@/screens/alerts/AlertFormScreen';
import type { AlertDraft } from '@/services/api/generated';

import type { FeatureRoutes } from '../types';

export type AlertsParamList = {
  AlertForm: { alertId?: string; symbol?: string; draft?: AlertDraft } | undefined;
};

export const alertsRoutes: FeatureRoutes<AlertsParamList> = {
  AlertForm: { component: AlertFormScreen, isModal: true },
};
