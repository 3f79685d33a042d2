import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Section } from '@/components/base/Section';
import type { AlertOverview, AlertSummary } from '@/services/api/generated';

import { AlertRow } from './AlertRow';
import { TriggerRow } from './TriggerRow';

interface AlertSectionsProps {
  overview: AlertOverview;
  onDelete: (alertId: string) => void;
}

export function AlertSections({ overview, onDelete }: AlertSectionsProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { alerts, triggers, active_limit: limit } = overview;
  const activeAlerts = alerts.filter(({ status }) => status === 'active');
  const pausedAlerts = alerts.filter(({ status }) => status === 'paused');
  const renderAlert = (alert: AlertSummary): ReactElement => (
    <AlertRow key={alert.id} alert={alert} onDelete={onDelete} />
  );

  return (
    <>
      {activeAlerts.length > 0 && (
        <Section title={t('sections.active', { count: activeAlerts.length, limit })}>
          {activeAlerts.map(renderAlert)}
        </Section>
      )}
      {pausedAlerts.length > 0 && <Section title={t('sections.paused')}>{pausedAlerts.map(renderAlert)}</Section>}
      {triggers.length > 0 && (
        <Section title={t('sections.triggers')}>
          {triggers.map((trigger) => (
            <TriggerRow key={trigger.id} trigger={trigger} onDelete={onDelete} />
          ))}
        </Section>
      )}
    </>
  );
}
