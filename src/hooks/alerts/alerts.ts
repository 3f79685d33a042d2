import { useIsFocused } from '@react-navigation/native';
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  type ActivateAlertData,
  type AlertOverview,
  type AlertSummary,
  type AlertTextResult,
  type CreateAlertData,
  type CreateAlertFromTextData,
  type DeleteAlertData,
  type Options,
  type PauseAlertData,
  type UpdateAlertData,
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

interface OverviewCache {
  storeAlert: (savedAlert: AlertSummary) => void;
  removeAlert: (alertId: string) => void;
}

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
function useOverviewCache(): OverviewCache {
  const queryClient = useQueryClient();
  const updateOverview = (update: (overview: AlertOverview) => Partial<AlertOverview>): void => {
    queryClient.setQueryData<AlertOverview>(
      getAlertOverviewQueryKey(),
      (overview) => overview && { ...overview, ...update(overview) },
    );
    void invalidateOperations(queryClient, ['getAlertOverview']);
  };

  return {
    storeAlert: (savedAlert) =>
      updateOverview(({ alerts }) => ({
        alerts: alerts.some(({ id }) => id === savedAlert.id)
          ? alerts.map((alert) => (alert.id === savedAlert.id ? savedAlert : alert))
          : [savedAlert, ...alerts],
      })),
    removeAlert: (alertId) =>
      updateOverview(({ alerts, triggers }) => ({
        alerts: alerts.filter(({ id }) => id !== alertId),
        triggers: triggers.filter(({ alert_id }) => alert_id !== alertId),
      })),
  };
}

export function useCreateAlertMutation(): UseMutationResult<AlertSummary, Error, Options<CreateAlertData>> {
  return useMutation({ ...createAlertMutation(), onSuccess: useOverviewCache().storeAlert });
}

export function useCreateAlertFromTextMutation(): UseMutationResult<
  AlertTextResult,
  Error,
  Options<CreateAlertFromTextData>
> {
  const { storeAlert } = useOverviewCache();
  return useMutation({ ...createAlertFromTextMutation(), onSuccess: ({ alert }) => alert && storeAlert(alert) });
}

export function useUpdateAlertMutation(): UseMutationResult<AlertSummary, Error, Options<UpdateAlertData>> {
  return useMutation({ ...updateAlertMutation(), onSuccess: useOverviewCache().storeAlert });
}

export function usePauseAlertMutation(): UseMutationResult<AlertSummary, Error, Options<PauseAlertData>> {
  return useMutation({ ...pauseAlertMutation(), onSuccess: useOverviewCache().storeAlert });
}

export function useActivateAlertMutation(): UseMutationResult<AlertSummary, Error, Options<ActivateAlertData>> {
  return useMutation({ ...activateAlertMutation(), onSuccess: useOverviewCache().storeAlert });
}

export function useDeleteAlertMutation(): UseMutationResult<void, Error, Options<DeleteAlertData>> {
  const { removeAlert } = useOverviewCache();
  return useMutation({ ...deleteAlertMutation(), onSuccess: (_, { path }) => removeAlert(path.alert_id) });
}
