import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { Section } from '@/components/base/Section';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { AlertSummary } from '@/services/api/generated';

import { DeleteAlertSheet } from './DeleteAlertSheet';
import { useAlertActions } from './useAlertActions';

interface SavedAlertActionsProps {
  alert: AlertSummary;
  onDeleted: () => void;
}

/** The swipe actions of the list, as rows in the form. */
export function SavedAlertActions({ alert, onDeleted }: SavedAlertActionsProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { pauseAlert, activateAlert, isPending } = useAlertActions();
  const deleteSheet = useDisclosure();
  const disabled = !useIsOnline() || isPending;

  return (
    <>
      <Section>
        {alert.status === 'active' && (
          <ListRow icon="pause" title={t('form.pause')} disabled={disabled} onPress={() => pauseAlert(alert.id)} />
        )}
        {alert.status === 'paused' && (
          <ListRow icon="play" title={t('form.resume')} disabled={disabled} onPress={() => activateAlert(alert.id)} />
        )}
        <ListRow
          icon="delete"
          title={t('deletion.confirm')}
          isDestructive
          disabled={disabled}
          onPress={deleteSheet.open}
        />
      </Section>
      <DeleteAlertSheet alert={alert} isOpen={deleteSheet.isOpen} onClose={deleteSheet.close} onDeleted={onDeleted} />
    </>
  );
}
