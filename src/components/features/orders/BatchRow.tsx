import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/base/IconTile';
import { ListRow } from '@/components/base/ListRow';
import { SymbolTile } from '@/components/base/SymbolTile';
import { formatRelativeDay } from '@/formatting/dates';
import { joinDetails } from '@/formatting/details';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OrderBatchSummary } from '@/services/api/generated';

import { StatusChip } from './StatusChip';
import { formatBatchTitle, getBatchStatus } from './orderText';

const BASKET_ICONS = {
  rebalance: 'scale-balance',
  second_step: 'scale-balance',
  investment: 'cash-plus',
  recurring: 'repeat',
} as const;

export function BatchRow({ batch }: { batch: OrderBatchSummary }): ReactElement {
  const { t } = useTranslation('orders');
  const navigation = useAppNavigation();
  const { kind, orders } = batch;
  const details = [formatRelativeDay(batch.confirmed_at ?? batch.created_at), batch.account_name];
  if (kind !== 'manual') details.push(t('orderCount', { count: orders.length }));
  return (
    <ListRow
      leading={
        kind === 'manual' ? <SymbolTile symbol={orders[0]?.symbol ?? ''} /> : <IconTile icon={BASKET_ICONS[kind]} />
      }
      title={formatBatchTitle(batch)}
      titleLines={2}
      subtitle={joinDetails(...details)}
      trailing={<StatusChip status={getBatchStatus(batch)} />}
      onPress={() => navigation.navigate('OrderReview', { batchId: batch.id })}
    />
  );
}
