import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Text } from '@/components/base/Text';
import { formatCurrency, formatPrice, formatShareCount } from '@/formatting/numbers';
import type { OrderDetail } from '@/services/api/generated';

import { TradeRow } from './TradeRow';

interface DraftRowProps {
  order: OrderDetail;
  /** The out-of-date draft that `order` replaces. */
  previousOrder?: OrderDetail;
  currency: string;
}

function RealizedGain({ gain, currency }: { gain: string | null; currency: string }): ReactElement {
  const { t } = useTranslation('orders');
  if (gain === null) return <Text variant="secondary">{t('review.unknownGain')}</Text>;
  const amount = formatCurrency(Math.abs(Number(gain)), currency);
  return <Text variant="secondary">{t(Number(gain) < 0 ? 'review.loss' : 'review.gain', { amount })}</Text>;
}

export function DraftRow({ order, previousOrder, currency }: DraftRowProps): ReactElement {
  const { t } = useTranslation('orders');
  const hasChanged =
    previousOrder &&
    (previousOrder.quantity !== order.quantity || previousOrder.estimated_price !== order.estimated_price);
  return (
    <TradeRow trade={order} currency={currency}>
      {order.side === 'sell' && <RealizedGain gain={order.estimated_realized_gain} currency={currency} />}
      {hasChanged && (
        <Text variant="secondary" tone="warning">
          {t('review.previousDraft', {
            shares: formatShareCount(previousOrder.quantity),
            price: formatPrice(previousOrder.estimated_price, currency),
          })}
        </Text>
      )}
    </TradeRow>
  );
}
