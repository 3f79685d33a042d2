import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import { ProgressBar } from '@/components/base/ProgressBar';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { formatPrice, formatShares } from '@/formatting/numbers';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { OrderBatchSummary, OrderDetail } from '@/services/api/generated';

import { StatusChip } from './StatusChip';
import { explainOutcome, formatCashChange, formatOrderTitle, getDisplayStatus, hasFill } from './orderText';

interface OrderStatusRowProps {
  order: OrderDetail;
  batch: OrderBatchSummary;
  onPress?: () => void;
}

export function OrderStatusRow({ order, batch, onPress }: OrderStatusRowProps): ReactElement {
  const { t } = useTranslation('orders');
  const hasLargeText = useHasLargeText();
  const status = getDisplayStatus(order);
  const explanation = explainOutcome(order, batch.broker_name);

  function describePrice(): string {
    const price = formatPrice(order.average_fill_price ?? order.estimated_price, batch.currency);
    if (!hasFill(order)) return t('estimatedPrice', { price });
    if (status === 'filled') return t('fillPrice', { price });
    return t('partialFill', {
      filled: formatShares(order.filled_quantity),
      total: formatShares(order.quantity),
      price,
    });
  }

  return (
    <View>
      <ListRow
        leading={<SymbolTile symbol={order.symbol} />}
        title={formatOrderTitle(order)}
        titleLines={0}
        subtitle={describePrice()}
        onPress={onPress}
        hasChevron={Boolean(onPress)}
        trailing={
          <View className={hasLargeText ? 'items-start gap-1' : 'items-end gap-1'}>
            <StatusChip status={status} />
            {hasFill(order) && (
              <Text variant="secondary" tone="primary" tabular className="font-medium">
                {formatCashChange(order, order.filled_value, batch.currency)}
              </Text>
            )}
          </View>
        }
      />
      {status === 'partly_filled' && (
        <ProgressBar
          label={t('statuses.partly_filled')}
          value={Number(order.filled_quantity) / Number(order.quantity)}
          tint="amber"
          className="mb-2.5"
        />
      )}
      {explanation && (
        <Text variant="secondary" tone="primary" className="mb-3 rounded-control bg-background px-3 py-2.5">
          {explanation}
        </Text>
      )}
    </View>
  );
}
