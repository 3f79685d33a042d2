import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/base/EmptyState';
import { GroupedItem } from '@/components/base/GroupedItem';
import { SectionLabel } from '@/components/base/SectionLabel';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { BatchRow } from '@/components/features/orders/BatchRow';
import { DraftBatchList } from '@/components/features/orders/DraftBatchList';
import { ListScreen } from '@/components/global/ListScreen';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { useOrderBatchesQuery } from '@/hooks/orders/orders';
import type { ScreenProps } from '@/navigation/types';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation('orders');
  const draftsQuery = useOrderBatchesQuery('draft');
  const placedQuery = useOrderBatchesQuery('placed');
  const placedBatches = placedQuery.data ?? [];

  return (
    <ListScreen
      title={t('list.title')}
      onRefresh={() => Promise.all([draftsQuery.refetch(), placedQuery.refetch()])}
      header={
        placedQuery.data && (
          <>
            <OfflineBanner message={t('list.offline')} />
            <DraftBatchList query={draftsQuery} />
          </>
        )
      }
      data={placedBatches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <>
          {index === 0 && <SectionLabel title={t('list.history')} />}
          <GroupedItem isFirst={index === 0} isLast={index === placedBatches.length - 1}>
            <BatchRow batch={item} />
          </GroupedItem>
        </>
      )}
      onEndReached={() =>
        placedQuery.hasNextPage && !placedQuery.isFetchingNextPage && void placedQuery.fetchNextPage()
      }
      ListFooterComponent={placedQuery.isFetchingNextPage ? <SkeletonRows count={1} className="mt-3" /> : null}
      ListEmptyComponent={
        <QueryState query={placedQuery} skeleton={<SkeletonRows count={4} />}>
          {() =>
            draftsQuery.data?.length === 0 && (
              <EmptyState
                icon="receipt-text"
                title={t('list.empty.title')}
                message={t('list.empty.message')}
                action={{ label: t('list.empty.action'), onPress: () => navigation.popTo('Tabs', { screen: 'Ideas' }) }}
              />
            )
          }
        </QueryState>
      }
    />
  );
}
