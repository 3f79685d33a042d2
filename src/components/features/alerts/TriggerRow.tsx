import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/base/IconTile';
import { type SwipeAction, SwipeRow } from '@/components/base/SwipeRow';
import { formatTriggerDetail, formatTriggerTitle } from '@/formatting/alerts';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AlertTriggerSummary } from '@/services/api/generated';

import { ActionRow } from './ActionRow';
import { AlertIcon } from './AlertIcon';
import { useAlertActions } from './useAlertActions';

interface TriggerRowProps {
  trigger: AlertTriggerSummary;
  onDelete: (alertId: string) => void;
}

export function TriggerRow({ trigger, onDelete }: TriggerRowProps): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { activateAlert, isPending } = useAlertActions();
  const { alert_id: alertId, conversation_id: conversationId, symbol } = trigger;
  const rowProps = {
    title: formatTriggerTitle(trigger),
    subtitle: formatTriggerDetail(trigger),
    leading: symbol ? <IconTile icon="bell-ring" tint="amber" /> : <AlertIcon kind="recap" />,
  };

  if (!trigger.can_rearm) {
    const openSubject = (): void => {
      if (conversationId) navigation.navigate('Thread', { conversationId });
      else if (symbol) navigation.navigate('Research', { symbol });
    };
    return <ActionRow {...rowProps} hasChevron onPress={openSubject} />;
  }

  const openForm = (): void => navigation.navigate('AlertForm', { alertId });
  const swipeActions: SwipeAction[] = [
    { label: t('common:actions.edit'), icon: 'pencil', onPress: openForm },
    { label: t('common:actions.delete'), icon: 'delete', isDestructive: true, onPress: () => onDelete(alertId) },
  ];
  return (
    <SwipeRow actions={isOnline ? swipeActions : []}>
      <ActionRow
        {...rowProps}
        onPress={openForm}
        action={{
          label: t('actions.rearm'),
          onPress: () => activateAlert(alertId),
          disabled: !isOnline || isPending,
        }}
      />
    </SwipeRow>
  );
}
