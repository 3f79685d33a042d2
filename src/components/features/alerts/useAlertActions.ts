import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/global/Toast';
import { formatAlertConfirmation } from '@/formatting/alerts';
import { useActivateAlertMutation, useDeleteAlertMutation, usePauseAlertMutation } from '@/hooks/alerts/alerts';
import { getErrorMessage } from '@/services/api/errors';

/** Changes to a saved alert, each of which reports its result in a toast and resolves to whether it succeeded. */
export function useAlertActions() {
  const { t } = useTranslation('alerts');
  const showToast = useToast();
  const pauseMutation = usePauseAlertMutation();
  const activateMutation = useActivateAlertMutation();
  const deleteMutation = useDeleteAlertMutation();

  // The promise is awaited, and not given callbacks, because the row that starts a change unmounts with it.
  async function reportResult(pendingMessage: Promise<string>): Promise<boolean> {
    try {
      showToast({ message: await pendingMessage });
      return true;
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
      return false;
    }
  }

  return {
    pauseAlert: (alertId: string) =>
      reportResult(pauseMutation.mutateAsync({ path: { alert_id: alertId } }).then(formatAlertConfirmation)),
    activateAlert: (alertId: string) =>
      reportResult(activateMutation.mutateAsync({ path: { alert_id: alertId } }).then(formatAlertConfirmation)),
    deleteAlert: (alertId: string) =>
      reportResult(deleteMutation.mutateAsync({ path: { alert_id: alertId } }).then(() => t('toasts.deleted'))),
    isPending: pauseMutation.isPending || activateMutation.isPending || deleteMutation.isPending,
  };
}
