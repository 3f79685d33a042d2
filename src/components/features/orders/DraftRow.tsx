import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ListRow } from '@/components/base/ListRow';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { formatCurrency, formatShareCount } from '@/formatting/numbers';
import type { OrderDetail } from '@/services/api/generated';

import { formatCashChange, formatOrderTitle } from './orderText';

const MIN_INLINE_WINDOW_WIDTH = 360;
const MAX_INLINE_AMOUNT_LENGTH = 12;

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
  const { width } = useWindowDimensions();
  const hasChanged =
    previousOrder &&
    (previousOrder.quantity !== order.quantity || previousOrder.estimated_price !== order.estimated_price);
  const cashChangeText = formatCashChange(order, order.estimated_value, currency);
  // Beside a wide amount, the quantity would break across lines.
  const isStacked = width < MIN_INLINE_WINDOW_WIDTH || cashChangeText.length > MAX_INLINE_AMOUNT_LENGTH;
  const cashChange = (
    <Text variant="label" tabular>
      {cashChangeText}
    </Text>
  );
  return (
    <ListRow
      leading={<SymbolTile symbol={order.symbol} />}
      title={formatOrderTitle(order)}
      titleLines={0}
      subtitle={t('estimatedPrice', { price: formatCurrency(order.estimated_price, currency) })}
      trailing={!isStacked && cashChange}
      className={isStacked ? 'items-start' : undefined}
    >
      {isStacked && cashChange}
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
