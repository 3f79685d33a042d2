import { useIsFocused } from '@react-navigation/native';
import { type UseQueryResult, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type AlertOverview,
  type AlertSummary,
  activateAlertMutation,
  createAlertFromTextMutation,
  createAlertMutation,
  deleteAlertMutation,
  getAlertOverviewOptions,
  getAlertOverviewQueryKey,
  pauseAlertMutation,
  updateAlertMutation,
} from '@/services/api/generated';
import { invalidateOperations } from '@/services/api/invalidation';

// The server checks prices at this interval, so faster polling shows nothing new.
const POLL_INTERVAL_MS = 60_000;

export function useAlertOverviewQuery(): UseQueryResult<AlertOverview> {
  return useQuery({
    ...getAlertOverviewOptions(),
    subscribed: useIsFocused(),
    refetchInterval: POLL_INTERVAL_MS,
    // A conversation creates alerts, and a price check fires them, without a request from the app.
    staleTime: 0,
  });
}

/** Applies a saved change to the cached overview at once, then refetches the rest. */
function useOverviewCache() {
  const queryClient = useQueryClient();
  const updateOverview = (update: (overview: AlertOverview) => Partial<AlertOverview>) => {
    queryClient.setQueryData<AlertOverview>(
      getAlertOverviewQueryKey(),
      (overview) => overview && { ...overview, ...update(overview) },
    );
    void invalidateOperations(queryClient, ['getAlertOverview']);
  };

  return {
    storeAlert: (savedAlert: AlertSummary) =>
      updateOverview(({ alerts }) => ({
        alerts: alerts.some(({ id }) => id === savedAlert.id)
          ? alerts.map((alert) => (alert.id === savedAlert.id ? savedAlert : alert))
          : [savedAlert, ...alerts],
      })),
    removeAlert: (alertId: string) =>
      updateOverview(({ alerts, triggers }) => ({
        alerts: alerts.filter(({ id }) => id !== alertId),
        triggers: triggers.filter(({ alert_id }) => alert_id !== alertId),
      })),
  };
}

export function useCreateAlertMutation() {
  return useMutation({ ...createAlertMutation(), onSuccess: useOverviewCache().storeAlert });
}

export function useCreateAlertFromTextMutation() {
  const { storeAlert } = useOverviewCache();
  return useMutation({ ...createAlertFromTextMutation(), onSuccess: ({ alert }) => alert && storeAlert(alert) });
}

export function useUpdateAlertMutation() {
  return useMutation({ ...updateAlertMutation(), onSuccess: useOverviewCache().storeAlert });
}

export function usePauseAlertMutation() {
  return useMutation({ ...pauseAlertMutation(), onSuccess: useOverviewCache().storeAlert });
}

export function useActivateAlertMutation() {
  return useMutation({ ...activateAlertMutation(), onSuccess: useOverviewCache().storeAlert });
}

export function useDeleteAlertMutation() {
  const { removeAlert } = useOverviewCache();
  return useMutation({ ...deleteAlertMutation(), onSuccess: (_, { path }) => removeAlert(path.alert_id) });
}
