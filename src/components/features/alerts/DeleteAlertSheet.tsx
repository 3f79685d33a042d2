import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { MutationSheet } from '@/components/global/MutationSheet';
import { useToast } from '@/components/global/Toast';
import { formatAlertTitle } from '@/formatting/alerts';
import { useDeleteAlertMutation } from '@/hooks/alerts/alerts';
import type { AlertSummary } from '@/services/api/generated';

interface DeleteAlertSheetProps {
  alert: AlertSummary;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteAlertSheet({ alert, isOpen, onClose, onDeleted }: DeleteAlertSheetProps): ReactElement {
  const { t } = useTranslation('alerts');
  const showToast = useToast();
  const deletion = useDeleteAlertMutation();

  function handleDeleted(): void {
    showToast({ message: t('toasts.deleted') });
    onDeleted?.();
  }

  return (
    <MutationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('deletion.title')}
      message={t('deletion.message', { title: formatAlertTitle(alert) })}
      confirmLabel={t('deletion.confirm')}
      mutation={deletion}
      variables={{ path: { alert_id: alert.id } }}
      onSuccess={handleDeleted}
    />
  );
}
