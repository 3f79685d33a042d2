import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/global/Toast';
import { formatAlertConfirmation } from '@/formatting/alerts';
import { useActivateAlertMutation, useDeleteAlertMutation, usePauseAlertMutation } from '@/hooks/alerts/alerts';
import { getErrorMessage } from '@/services/api/errors';

interface AlertActions {
  pauseAlert: (alertId: string) => void;
  activateAlert: (alertId: string) => void;
  deleteAlert: (alertId: string) => void;
  isPending: boolean;
}

/** Changes to a saved alert, each of which reports its result in a toast. */
export function useAlertActions(): AlertActions {
  const { t } = useTranslation('alerts');
  const showToast = useToast();
  const pauseMutation = usePauseAlertMutation();
  const activateMutation = useActivateAlertMutation();
  const deleteMutation = useDeleteAlertMutation();

  // The promise is awaited, and not given callbacks, because the row that starts a change unmounts with it.
  async function reportResult(pendingMessage: Promise<string>): Promise<void> {
    try {
      showToast({ message: await pendingMessage });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  }

  return {
    pauseAlert: (alertId) =>
      void reportResult(pauseMutation.mutateAsync({ path: { alert_id: alertId } }).then(formatAlertConfirmation)),
    activateAlert: (alertId) =>
      void reportResult(activateMutation.mutateAsync({ path: { alert_id: alertId } }).then(formatAlertConfirmation)),
    deleteAlert: (alertId) =>
      void reportResult(deleteMutation.mutateAsync({ path: { alert_id: alertId } }).then(() => t('toasts.deleted'))),
    isPending: pauseMutation.isPending || activateMutation.isPending || deleteMutation.isPending,
  };
}
