import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Chip, type ChipTone } from '@/components/base/Chip';
import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { Text } from '@/components/base/Text';
import { formatAlertStatus, formatAlertTitle } from '@/formatting/alerts';
import { useAlertOverviewQuery } from '@/hooks/alerts/alerts';
import { usePermissionPromptForNewAlert } from '@/hooks/alerts/permissionPrompt';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AlertSummary, AlertTextResult } from '@/services/api/generated';

import { AlertIcon } from './AlertIcon';
import { useAlertActions } from './useAlertActions';

const TONE_BY_STATUS: Record<AlertSummary['status'] | 'removed', ChipTone> = {
  active: 'gain',
  paused: 'neutral',
  triggered: 'warning',
  removed: 'neutral',
};

function SavedAlertCard({ alert, isRemoved }: { alert: AlertSummary; isRemoved: boolean }): ReactElement {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { deleteAlert, isPending } = useAlertActions();
  const status = isRemoved ? 'removed' : alert.status;

  return (
    <Card>
      <ListRow
        title={formatAlertTitle(alert)}
        titleLines={2}
        subtitle={isRemoved ? undefined : formatAlertStatus(alert)}
        leading={<AlertIcon kind={alert.kind} isMuted={isRemoved || status === 'paused'} />}
        trailing={<Chip label={t(`card.${status}`)} tone={TONE_BY_STATUS[status]} />}
        className="min-h-0 py-0"
      />
      {!isRemoved && (
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            label={t('common:actions.edit')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('AlertForm', { alertId: alert.id })}
            className="flex-1"
          />
          <Button
            variant="secondary"
            label={t('common:actions.undo')}
            disabled={!isOnline}
            isLoading={isPending}
            onPress={() => deleteAlert(alert.id)}
            className="flex-1"
          />
        </View>
      )}
    </Card>
  );
}

function UnsavedAlertCard({ result: { outcome, draft } }: { result: AlertTextResult }): ReactElement {
  const { t } = useTranslation(['alerts', 'errors']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();

  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile icon="bell-plus" tint="amber" />
        <View className="flex-1 gap-0.5">
          <Text variant="label">{t('card.unfinished')}</Text>
          <Text variant="secondary">
            {draft.reason ? t(`reasons.${draft.reason}`) : t('errors:alert_limit_reached')}
          </Text>
        </View>
      </View>
      {outcome === 'limit_reached' ? (
        <Button
          variant="secondary"
          label={t('card.manage')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Alerts' })}
        />
      ) : (
        <Button
          label={t('card.finish')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('AlertForm', { draft })}
        />
      )}
    </Card>
  );
}

/** The result of asking for an alert in a conversation. It follows the alert's later edits, triggers and deletion. */
export function AlertConfirmationCard({ result }: { result: AlertTextResult }): ReactElement {
  const { data: overview, isFetchedAfterMount, isSuccess } = useAlertOverviewQuery();
  usePermissionPromptForNewAlert(result.alert);

  // The form saves an ambiguous request together with its text.
  const currentAlert = overview?.alerts.find(({ id, source_text }) =>
    result.alert ? id === result.alert.id : source_text === result.draft.source_text,
  );
  const alert = currentAlert ?? result.alert;
  if (!alert) return <UnsavedAlertCard result={result} />;
  return <SavedAlertCard alert={alert} isRemoved={!currentAlert && isFetchedAfterMount && isSuccess} />;
}
