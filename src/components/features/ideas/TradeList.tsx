import type { ReactElement } from 'react';

import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { Section } from '@/components/base/Section';
import { SymbolTile } from '@/components/base/SymbolTile';
import { Text } from '@/components/base/Text';
import { formatCashChange, formatOrderTitle } from '@/components/features/orders/orderText';
import { useToast } from '@/components/global/Toast';
import { formatPrice } from '@/formatting/numbers';
import type { InvestmentProposal, ProposedTrade, RebalanceProposal } from '@/services/api/generated';

import { formatBasketWeight } from './basketText';

interface TradeListProps {
  title: string;
  trades: ProposedTrade[];
  currency: string;
}

export function TradeList({ title, trades, currency }: TradeListProps): ReactElement {
  const { t } = useTranslation(['ideas', 'orders']);
  return (
    <Section title={title}>
      {trades.map((trade) => (
        <View key={trade.symbol} accessible className="flex-row items-center gap-3 py-2.5">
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
            <Text variant="secondary">
              {t('orders:estimatedPrice', { price: formatPrice(trade.estimated_price, currency) })}
            </Text>
            <Text variant="secondary">
              {t('trades.weightChange', {
                current: formatBasketWeight(trade.current_weight ?? 0),
                resulting: formatBasketWeight(trade.resulting_weight),
                target: formatBasketWeight(trade.target_weight),
              })}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  );
}

/** The trades of a proposal: orders to review, or a list for the broker's own app where the account cannot trade. */
export function ProposalTradeList({ proposal }: { proposal: RebalanceProposal | InvestmentProposal }): ReactElement {
  const { t } = useTranslation('ideas');
  const { trades, currency, restriction, account } = proposal;
  const title = restriction
    ? t('trades.brokerList', { broker: account.broker_name })
    : t('trades.count', { count: trades.length });
  return <TradeList title={title} trades={trades} currency={currency} />;
}

export function CopyTradesButton({ trades }: { trades: ProposedTrade[] }): ReactElement {
  const { t } = useTranslation('ideas');
  const showToast = useToast();

  async function copyTrades(): Promise<void> {
    await setStringAsync(trades.map(formatOrderTitle).join('\n'));
    showToast({ message: t('trades.copied') });
  }

  return (
    <Button
      icon="content-copy"
      label={t('trades.copy')}
      disabled={trades.length === 0}
      onPress={() => void copyTrades()}
    />
  );
}
