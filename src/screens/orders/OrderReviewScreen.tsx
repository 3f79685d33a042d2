import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Skeleton } from '@/components/base/Skeleton';
import { SkeletonCard } from '@/components/base/SkeletonCard';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { BatchProgress } from '@/components/features/orders/BatchProgress';
import { DraftActions } from '@/components/features/orders/DraftActions';
import { DraftReview } from '@/components/features/orders/DraftReview';
import { listDrafts } from '@/components/features/orders/orderText';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { useOrderBatchQuery } from '@/hooks/orders/orders';
import type { ScreenProps } from '@/navigation/types';
import { getErrorStatus } from '@/services/api/errors';

export function OrderReviewScreen({ navigation, route }: ScreenProps<'OrderReview'>): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const query = useOrderBatchQuery(route.params.batchId);
  const batch = query.data;

  if (getErrorStatus(query.error) === 404) {
    const action = { label: t('review.openOrders'), onPress: () => navigation.popTo('Orders') };
    return (
      <Screen variant="modal" title={t('review.loadingTitle')}>
        <EmptyState
          icon="receipt-text"
          title={t('review.notFound.title')}
          message={t('review.notFound.message')}
          action={action}
        />
      </Screen>
    );
  }
  if (batch?.draft_totals) {
    const drafts = listDrafts(batch);
    return (
      <Screen
        // Replacement drafts start a new review, scrolled to the notice that explains them.
        key={drafts[0]?.id}
        variant="modal"
        title={t('review.title', { count: drafts.length })}
        footer={<DraftActions batch={batch} onDiscarded={navigation.goBack} />}
      >
        <DraftReview batch={batch} totals={batch.draft_totals} />
      </Screen>
    );
  }
  return (
    <Screen
      variant="modal"
      title={t(batch ? 'progress.title' : 'review.loadingTitle')}
      onRefresh={query.refetch}
      footer={batch && <Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      <QueryState
        query={query}
        skeleton={
          <>
            <Skeleton className="mx-1 my-3 h-7 w-3/5" />
            <SkeletonRows count={3} />
            <SkeletonCard height={176} />
          </>
        }
      >
        {(loadedBatch) => <BatchProgress batch={loadedBatch} isStale={query.isError} />}
      </QueryState>
    </Screen>
  );
}
