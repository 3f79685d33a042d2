import type { ReactElement, ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { formatPrice } from '@/formatting/numbers';
import type { OrderDetail, ProposedTrade } from '@/services/api/generated';

import { formatCashChange, formatOrderTitle } from './orderText';

interface TradeRowProps {
  trade: OrderDetail | ProposedTrade;
  currency: string;
  /** Lines below the price. */
  children?: ReactNode;
}

/** A trade that has not been placed. Its amount wraps below the title where both do not fit on one line. */
export function TradeRow({ trade, currency, children }: TradeRowProps): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <View accessible className="flex-row items-center gap-3 py-2.5">
      <SymbolTile symbol={trade.symbol} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" className="shrink">
            {formatOrderTitle(trade)}
          </Text>
          <Text variant="label" tabular>
            {formatCashChange(trade, trade.estimated_value, currency)}
          </Text>
        </View>
        <Text variant="secondary">{t('estimatedPrice', { price: formatPrice(trade.estimated_price, currency) })}</Text>
        {children}
      </View>
    </View>
  );
}
