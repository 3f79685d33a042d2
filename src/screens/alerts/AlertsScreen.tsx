import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/base/Composer';
import { Note } from '@/components/base/Note';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { AlertExamples } from '@/components/features/alerts/AlertExamples';
import { AlertSections } from '@/components/features/alerts/AlertSections';
import { DeleteAlertSheet } from '@/components/features/alerts/DeleteAlertSheet';
import { PermissionBanner } from '@/components/features/alerts/PermissionBanner';
import { useAlertComposer } from '@/components/features/alerts/useAlertComposer';
import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { formatAsOf } from '@/formatting/dates';
import { useAlertOverviewQuery } from '@/hooks/alerts/alerts';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { TabScreenProps } from '@/navigation/types';
import type { AlertSummary } from '@/services/api/generated';

const MAX_TEXT_LENGTH = 2000;

export function AlertsScreen({ navigation }: TabScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const overviewQuery = useAlertOverviewQuery();
  const alerts = overviewQuery.data?.alerts ?? [];
  const limit = overviewQuery.data?.active_limit ?? Infinity;
  const isAtLimit = alerts.filter(({ status }) => status === 'active').length >= limit;
  const canCreate = isOnline && !isAtLimit;
  const composer = useAlertComposer(alerts);
  const deleteSheet = useDisclosure();
  const [alertToDelete, setAlertToDelete] = useState<AlertSummary>();

  const openDeleteSheet = (alertId: string): void => {
    setAlertToDelete(alerts.find(({ id }) => id === alertId));
    deleteSheet.open();
  };

  const getPlaceholder = (): string => {
    if (!isOnline) return t('composer.offline');
    if (isAtLimit) return t('composer.atLimit');
    // The example sentence does not fit on one line in large text.
    return hasLargeText ? t('composer.label') : t('composer.placeholder');
  };

  return (
    <Screen
      variant="tab"
      title={t('title')}
      actions={[
        { icon: 'plus', label: t('add'), disabled: !canCreate, onPress: () => navigation.navigate('AlertForm') },
      ]}
      onRefresh={overviewQuery.refetch}
    >
      <Composer
        value={composer.text}
        onChangeText={composer.setText}
        onSubmit={composer.submitText}
        isSending={composer.isSending}
        disabled={!canCreate}
        label={t('composer.label')}
        placeholder={getPlaceholder()}
        sendLabel={t('composer.send')}
        maxLength={MAX_TEXT_LENGTH}
      />
      <OfflineBanner message={t('offline')} />
      {(!isOnline || overviewQuery.isError) && alerts.length > 0 && (
        <Note icon="clock-outline">
          {t('asOf', { time: formatAsOf(new Date(overviewQuery.dataUpdatedAt).toISOString()) })}
        </Note>
      )}
      {isAtLimit && <Banner message={t('limit', { limit })} />}
      <PermissionBanner hasAlerts={alerts.length > 0} />
      <QueryState query={overviewQuery} skeleton={<SkeletonRows count={4} />}>
        {(overview) =>
          overview.alerts.length === 0 ? (
            <AlertExamples onSelect={composer.setText} />
          ) : (
            <AlertSections overview={overview} onDelete={openDeleteSheet} />
          )
        }
      </QueryState>
      {alertToDelete && (
        <DeleteAlertSheet alert={alertToDelete} isOpen={deleteSheet.isOpen} onClose={deleteSheet.close} />
      )}
    </Screen>
  );
}
