import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/EmptyState';
import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { Text } from '@/components/base/Text';
import { ValueRow } from '@/components/base/ValueRow';
import { Banner } from '@/components/global/Banner';
import { formatCurrency } from '@/formatting/numbers';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { RebalanceProposal } from '@/services/api/generated';

import { ProposalTradeList, TradeList } from './TradeList';
import { TradingBanner } from './TradingBanner';

interface RebalanceContentProps {
  basketId: string;
  proposal: RebalanceProposal;
}

function CashBanner({ proposal }: { proposal: RebalanceProposal }): ReactElement | null {
  const { t } = useTranslation('ideas');
  if (proposal.second_step_trades.length > 0) {
    const message = t(proposal.restriction ? 'rebalance.twoStepsAtBroker' : 'rebalance.twoStepsMessage');
    return <Banner icon="debug-step-over" title={t('rebalance.twoSteps')} message={message} />;
  }
  return proposal.is_cash_short ? <Banner tone="warning" message={t('rebalance.cashShort')} /> : null;
}

function LaterTrades({ proposal }: { proposal: RebalanceProposal }): ReactElement | null {
  const { t } = useTranslation('ideas');
  if (proposal.second_step_trades.length === 0) return null;
  return (
    <TradeList title={t('rebalance.laterTrades')} trades={proposal.second_step_trades} currency={proposal.currency} />
  );
}

function ProposedTrades({ basketId, proposal }: RebalanceContentProps): ReactElement {
  const { t } = useTranslation(['ideas', 'orders']);
  const navigation = useAppNavigation();
  const { account, currency, restriction } = proposal;
  const isSecondStep = proposal.state === 'second_step';
  const hasSells = proposal.trades.some(({ side }) => side === 'sell');

  return (
    <>
      <View className="gap-0.5 px-1 pt-2">
        <Text variant="heading" role="heading">
          {t(isSecondStep ? 'rebalance.second_step' : 'rebalance.ready')}
        </Text>
        <Text tone="secondary">
          {t('orders:accountLine', { broker: account.broker_name, account: account.name, currency })}
        </Text>
      </View>
      <TradingBanner account={account} />
      {isSecondStep && <Banner icon="check-circle" message={t('rebalance.secondStepIntro')} />}
      <CashBanner proposal={proposal} />
      <ProposalTradeList proposal={proposal} />
      <Section>
        <ValueRow label={t('orders:availableCash')} value={formatCurrency(proposal.available_cash, currency)} />
        <ValueRow
          label={t(hasSells ? 'orders:review.estimatedCostOfBuys' : 'orders:review.estimatedCost')}
          value={formatCurrency(proposal.estimated_cost, currency)}
        />
        {hasSells && (
          <ValueRow
            label={t('orders:review.estimatedProceeds')}
            value={formatCurrency(proposal.estimated_proceeds, currency)}
          />
        )}
      </Section>
      <LaterTrades proposal={proposal} />
      {!account.supports_fractional_shares && (
        <Note icon="approximately-equal">{t('trades.wholeShares', { broker: account.broker_name })}</Note>
      )}
      <Note>{t(restriction ? 'trades.brokerNote' : 'trades.note')}</Note>
      {restriction && (
        <Button
          variant="plain"
          label={t('basket.unassignedTitle')}
          onPress={() => navigation.navigate('BasketShares', { basketId })}
        />
      )}
    </>
  );
}

export function RebalanceContent({ basketId, proposal }: RebalanceContentProps): ReactElement {
  const { t } = useTranslation('ideas');
  const navigation = useAppNavigation();
  const { state, open_batch_id: batchId } = proposal;

  if (batchId !== null) {
    return (
      <>
        <TradingBanner account={proposal.account} />
        <EmptyState
          icon="progress-clock"
          title={t('rebalance.ordersOpenTitle')}
          message={t('rebalance.ordersOpen')}
          action={{ label: t('basket.seeOrders'), onPress: () => navigation.navigate('OrderReview', { batchId }) }}
        />
        <LaterTrades proposal={proposal} />
      </>
    );
  }
  if (state === 'no_holdings') {
    return (
      <EmptyState
        icon="basket"
        title={t('rebalance.noHoldingsTitle')}
        message={t('rebalance.noHoldings')}
        action={{ label: t('basket.invest'), onPress: () => navigation.replace('Invest', { basketId }) }}
        secondaryAction={{
          label: t('basket.unassignedTitle'),
          onPress: () => navigation.navigate('BasketShares', { basketId }),
        }}
      />
    );
  }
  if (state === 'no_trades') {
    const closestKey = proposal.account.supports_fractional_shares ? 'rebalance.noTrades' : 'rebalance.noWholeShares';
    return (
      <EmptyState
        icon="scale-balance"
        title={t('rebalance.noTradesTitle')}
        message={t(proposal.is_cash_short ? 'rebalance.noCash' : closestKey)}
        action={{ label: t('basket.invest'), onPress: () => navigation.replace('Invest', { basketId }) }}
      />
    );
  }
  return <ProposedTrades basketId={basketId} proposal={proposal} />;
}
