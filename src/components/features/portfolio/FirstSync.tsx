import type { ReactElement } from 'react';

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { ReauthBanners } from '@/components/features/brokers/ReauthBanners';
import { useSyncConnections } from '@/hooks/brokers/sync';
import type { Portfolio } from '@/services/api/generated';

import { SyncProgressCard } from './SyncProgressCard';

/** Portfolio before any broker has delivered holdings: the sync's progress, or why it has stopped. */
export function FirstSync({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const syncConnections = useSyncConnections();
  const retry = useMutation({ mutationFn: syncConnections });
  if (portfolio.connections.every(({ status }) => status === 'needs_reauth')) return <ReauthBanners />;

  const failure = portfolio.notices.find(({ kind }) => kind === 'sync_failed');
  if (failure) {
    return (
      <EmptyState
        icon="bank-off"
        title={t('sync.failedTitle', { names: failure.names.join(', ') })}
        message={t('sync.failedMessage')}
        action={{
          label: t('common:actions.tryAgain'),
          disabled: retry.isPending,
          onPress: () => retry.mutate(),
        }}
      />
    );
  }
  return (
    <>
      <SyncProgressCard stage="holdings" progress={portfolio.history_progress ?? 0} />
      <SkeletonRows count={5} />
    </>
  );
}
