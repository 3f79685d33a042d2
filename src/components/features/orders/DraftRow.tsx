import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/base/ListRow';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { formatCurrency, formatShareCount } from '@/formatting/numbers';
import type { OrderDetail } from '@/services/api/generated';

import { formatCashChange, formatOrderTitle } from './orderText';

interface DraftRowProps {
  order: OrderDetail;
  /** The out-of-date draft that `order` replaces. */
  previousOrder?: OrderDetail;
  currency: string;
}

function RealizedGain({ gain, currency }: { gain: string | null; currency: string }) {
  const { t } = useTranslation('orders');
  if (gain === null) return <Text variant="secondary">{t('review.unknownGain')}</Text>;
  const amount = formatCurrency(Math.abs(Number(gain)), currency);
  return <Text variant="secondary">{t(Number(gain) < 0 ? 'review.loss' : 'review.gain', { amount })}</Text>;
}

export function DraftRow({ order, previousOrder, currency }: DraftRowProps) {
  const { t } = useTranslation('orders');
  const hasChanged =
    previousOrder &&
    (previousOrder.quantity !== order.quantity || previousOrder.estimated_price !== order.estimated_price);
  return (
    <ListRow
      leading={<SymbolTile symbol={order.symbol} />}
      title={formatOrderTitle(order)}
      titleLines={0}
      subtitle={t('estimatedPrice', { price: formatCurrency(order.estimated_price, currency) })}
      trailing={
        <Text variant="label" tabular>
          {formatCashChange(order, order.estimated_value, currency)}
        </Text>
      }
    >
      {order.side === 'sell' && <RealizedGain gain={order.estimated_realized_gain} currency={currency} />}
      {hasChanged && (
        <Text variant="secondary" tone="warning">
          {t('review.previousDraft', {
            shares: formatShareCount(previousOrder.quantity),
            price: formatCurrency(previousOrder.estimated_price, currency),
          })}
        </Text>
      )}
    </ListRow>
  );
}
