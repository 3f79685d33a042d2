import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { type SwipeAction, SwipeRow } from '@/components/base/SwipeRow';
import { formatAlertStatus, formatAlertTitle } from '@/formatting/alerts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AlertSummary } from '@/services/api/generated';

import { ActionRow } from './ActionRow';
import { AlertIcon } from './AlertIcon';
import { useAlertActions } from './useAlertActions';

interface AlertRowProps {
  alert: AlertSummary;
  onDelete: (alertId: string) => void;
}

export function AlertRow({ alert, onDelete }: AlertRowProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { pauseAlert, activateAlert, isPending } = useAlertActions();
  const isPaused = alert.status === 'paused';

  const toggleAction: SwipeAction = isPaused
    ? { label: t('actions.resume'), icon: 'play', onPress: () => activateAlert(alert.id) }
    : { label: t('actions.pause'), icon: 'pause', onPress: () => pauseAlert(alert.id) };
  const deleteAction: SwipeAction = {
    label: t('common:actions.delete'),
    icon: 'delete',
    isDestructive: true,
    onPress: () => onDelete(alert.id),
  };

  return (
    <SwipeRow actions={isOnline ? [toggleAction, deleteAction] : []}>
      <ActionRow
        title={formatAlertTitle(alert)}
        subtitle={formatAlertStatus(alert)}
        leading={<AlertIcon kind={alert.kind} isMuted={isPaused} />}
        onPress={() => navigation.navigate('AlertForm', { alertId: alert.id })}
        action={
          isPaused
            ? { label: toggleAction.label, onPress: toggleAction.onPress, disabled: !isOnline || isPending }
            : undefined
        }
      />
    </SwipeRow>
  );
}
