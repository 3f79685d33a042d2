import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { Text } from '@/components/base/Text';
import { ValueRow } from '@/components/base/ValueRow';
import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { formatAsOf } from '@/formatting/dates';
import { formatCurrency } from '@/formatting/numbers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { DraftTotals, OrderBatchDetail } from '@/services/api/generated';

import { DraftRow } from './DraftRow';
import { MarketClosedBanner } from './MarketClosedBanner';
import { RestrictionBanner } from './RestrictionBanner';
import { formatAccountLine, formatBatchTitle, listDrafts } from './orderText';

const REPLACEMENT_REASONS = ['price_moved', 'insufficient_cash', 'insufficient_shares'] as const;
// In units of the account's currency. A smaller remainder is only rounding.
const MIN_UNSPENT_AMOUNT = 1;

function UnspentNote({ totals, currency }: { totals: DraftTotals; currency: string }): ReactElement | null {
  const { t } = useTranslation('orders');
  const { budget, estimated_cost: cost } = totals;
  if (budget === null || Number(budget) - Number(cost) < MIN_UNSPENT_AMOUNT) return null;
  return (
    <Note icon="cash">
      {t('review.unspentNote', { cost: formatCurrency(cost, currency), budget: formatCurrency(budget, currency) })}
    </Note>
  );
}

export function DraftReview({ batch, totals }: { batch: OrderBatchDetail; totals: DraftTotals }): ReactElement {
  const { t } = useTranslation('orders');
  const { currency, replaced_orders: replacedOrders } = batch;
  const drafts = listDrafts(batch);
  const hasBuys = drafts.some(({ side }) => side === 'buy');
  const hasSells = drafts.some(({ side }) => side === 'sell');
  const replacementReason = REPLACEMENT_REASONS.find((reason) => reason === replacedOrders[0]?.status_reason);
  useAnnouncement(replacementReason && t('review.replaced.title'));

  return (
    <>
      <View className="gap-0.5 px-1 pt-2">
        <Text variant="heading" role="heading">
          {formatBatchTitle(batch)}
        </Text>
        <Text tone="secondary">{formatAccountLine(batch)}</Text>
      </View>
      <OfflineBanner message={t('review.offline')} />
      <RestrictionBanner
        restriction={batch.restriction}
        connectionId={batch.connection_id}
        brokerName={batch.broker_name}
      />
      {replacementReason && (
        <Banner tone="warning" title={t('review.replaced.title')} message={t(`review.replaced.${replacementReason}`)} />
      )}
      <MarketClosedBanner batch={batch} />

      <Section title={t('marketOrderCount', { count: drafts.length })}>
        {drafts.map((order) => (
          <DraftRow
            key={order.id}
            order={order}
            previousOrder={replacedOrders.find(({ symbol }) => symbol === order.symbol)}
            currency={currency}
          />
        ))}
      </Section>
      <Section>
        <ValueRow label={t('availableCash')} value={formatCurrency(totals.available_cash, currency)} />
        {hasBuys && (
          <ValueRow
            label={t(hasSells ? 'review.estimatedCostOfBuys' : 'review.estimatedCost')}
            value={formatCurrency(totals.estimated_cost, currency)}
          />
        )}
        {hasSells && (
          <ValueRow label={t('review.estimatedProceeds')} value={formatCurrency(totals.estimated_proceeds, currency)} />
        )}
        <ValueRow isTotal label={t('review.cashAfterwards')} value={formatCurrency(totals.cash_afterwards, currency)} />
      </Section>

      {hasBuys && <UnspentNote totals={totals} currency={currency} />}
      {batch.has_second_step && <Note icon="debug-step-over">{t('review.secondStepNote')}</Note>}
      <Note>{t('review.priceNote', { time: formatAsOf(totals.priced_at) })}</Note>
      {hasSells && batch.is_taxable && <Note icon="receipt-text">{t('review.taxNote')}</Note>}
    </>
  );
}
