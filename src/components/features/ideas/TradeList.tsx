import type { ReactElement } from 'react';

import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/base/Button';
import { Section } from '@/components/base/Section';
import { Text } from '@/components/base/Text';
import { TradeRow } from '@/components/features/orders/TradeRow';
import { formatOrderTitle } from '@/components/features/orders/orderText';
import { useToast } from '@/components/global/Toast';
import type { InvestmentProposal, ProposedTrade, RebalanceProposal } from '@/services/api/generated';

import { formatBasketWeight } from './basketText';

interface TradeListProps {
  title: string;
  trades: ProposedTrade[];
  currency: string;
}

function WeightChange({ trade }: { trade: ProposedTrade }): ReactElement {
  const { t } = useTranslation('ideas');
  const weights = {
    current: formatBasketWeight(trade.current_weight ?? 0),
    resulting: formatBasketWeight(trade.resulting_weight),
    target: formatBasketWeight(trade.target_weight),
  };
  return (
    <Text variant="secondary" aria-label={t('trades.weightChangeLabel', weights)}>
      {t('trades.weightChange', weights)}
    </Text>
  );
}

export function TradeList({ title, trades, currency }: TradeListProps): ReactElement {
  return (
    <Section title={title}>
      {trades.map((trade) => (
        <TradeRow key={trade.symbol} trade={trade} currency={currency}>
          <WeightChange trade={trade} />
        </TradeRow>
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
