import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { AlertForm } from '@/components/features/alerts/AlertForm';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useAlertOverviewQuery } from '@/hooks/alerts/alerts';
import type { ScreenProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { AlertSummary } from '@/services/api/generated';

function AlertEditor({ alertId }: { alertId: string }): ReactElement {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const overviewQuery = useAlertOverviewQuery();
  const currentAlert = overviewQuery.data?.alerts.find(({ id }) => id === alertId);
  // Keeps the form on screen while it closes after a deletion.
  const [lastKnownAlert, setLastKnownAlert] = useState<AlertSummary>();
  if (currentAlert && currentAlert !== lastKnownAlert) setLastKnownAlert(currentAlert);

  if (lastKnownAlert) return <AlertForm alert={lastKnownAlert} />;
  return (
    <Screen variant="modal" title={t('form.editTitle')}>
      <QueryState query={overviewQuery} skeleton={<SkeletonRows count={3} />}>
        {() =>
          overviewQuery.isFetching ? (
            <SkeletonRows count={3} />
          ) : (
            <EmptyState
              icon="bell-off"
              title={t('form.missing.title')}
              message={t('form.missing.message')}
              action={{ label: t('add'), onPress: () => navigation.replace('AlertForm') }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

export function AlertFormScreen({ route: { params } }: ScreenProps<'AlertForm'>): ReactElement {
  if (params?.alertId) return <AlertEditor alertId={params.alertId} />;
  return <AlertForm symbol={params?.symbol} draft={params?.draft} />;
}
