import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/global/ConfirmSheet';
import { formatAlertTitle } from '@/formatting/alerts';
import type { AlertSummary } from '@/services/api/generated';

import { useAlertActions } from './useAlertActions';

interface DeleteAlertSheetProps {
  alert: AlertSummary;
  isOpen: boolean;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteAlertSheet({ alert, isOpen, onClose, onDeleted }: DeleteAlertSheetProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { deleteAlert, isPending } = useAlertActions();

  const confirmDeletion = async () => {
    const isDeleted = await deleteAlert(alert.id);
    onClose();
    if (isDeleted) onDeleted?.();
  };

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('deletion.title')}
      message={t('deletion.message', { title: formatAlertTitle(alert) })}
      confirmLabel={t('deletion.confirm')}
      isDestructive
      isLoading={isPending}
      onConfirm={() => void confirmDeletion()}
    />
  );
}
