import type { ReactElement } from 'react';

import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Section } from '@/components/base/Section';
import { QueryState } from '@/components/global/QueryState';
import type { OrderBatchSummary } from '@/services/api/generated';

import { BatchRow } from './BatchRow';

export function DraftBatchList({ query }: { query: UseInfiniteQueryResult<OrderBatchSummary[]> }): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <QueryState query={query} skeleton={null}>
      {(batches) =>
        batches.length > 0 && (
          <Section title={t('list.drafts')}>
            {batches.map((batch) => (
              <BatchRow key={batch.id} batch={batch} />
            ))}
            {query.hasNextPage && (
              <Button
                variant="plain"
                label={t('list.showMore')}
                isLoading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </Section>
        )
      }
    </QueryState>
  );
}
