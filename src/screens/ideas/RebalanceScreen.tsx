import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/base/Skeleton';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { RebalanceActions } from '@/components/features/ideas/RebalanceActions';
import { RebalanceContent } from '@/components/features/ideas/RebalanceContent';
import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useRebalanceQuery } from '@/hooks/ideas/proposals';
import type { ScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/services/api/errors';

export function RebalanceScreen({ route }: ScreenProps<'Rebalance'>): ReactElement {
  const { t } = useTranslation('ideas');
  const { basketId } = route.params;
  const query = useRebalanceQuery(basketId);
  const footer = query.data && query.data.trades.length > 0 && (
    <RebalanceActions basketId={basketId} proposal={query.data} />
  );
  const skeleton = (
    <>
      <Skeleton className="mx-1 my-3 h-7 w-3/5" />
      <SkeletonRows count={4} />
    </>
  );

  return (
    <Screen title={t('rebalance.title')} footer={footer} onRefresh={query.refetch}>
      <OfflineBanner message={t('trades.offline')} />
      {query.data && query.isError && <Banner tone="error" message={getErrorMessage(query.error)} />}
      <QueryState query={query} errorMessage={getErrorMessage(query.error)} skeleton={skeleton}>
        {(proposal) => <RebalanceContent basketId={basketId} proposal={proposal} />}
      </QueryState>
    </Screen>
  );
}
