import type { ReactElement } from 'react';

import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { object } from 'yup';

import { Button } from '@/components/base/Button';
import { Note } from '@/components/base/Note';
import { Section } from '@/components/base/Section';
import { SkeletonRows } from '@/components/base/SkeletonRows';
import { ValueRow } from '@/components/base/ValueRow';
import { Banner } from '@/components/global/Banner';
import { OfflineBanner } from '@/components/global/OfflineBanner';
import { QueryState } from '@/components/global/QueryState';
import { Screen } from '@/components/global/Screen';
import { createNumberSchema, requireNumberInput } from '@/formatting/numberInput';
import { formatCurrency } from '@/formatting/numbers';
import { useDraftInvestmentMutation, useInvestmentQuery } from '@/hooks/ideas/proposals';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { i18n } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { getErrorMessage } from '@/services/api/errors';
import type { BasketDetail, InvestmentProposal, LinkedAccount } from '@/services/api/generated';

import { AmountField } from './AmountField';
import { BasketIdentity } from './BasketIdentity';
import { CopyTradesButton, ProposalTradeList } from './TradeList';
import { TradingBanner } from './TradingBanner';
import { MIN_AMOUNT, checkAmount, parseAmount } from './amounts';
import { formatAccountName } from './basketText';

const PREVIEW_DELAY_MS = 250;

function checkInvestment(amount: number, proposal: InvestmentProposal): string | undefined {
  const { currency, available_cash: cash, minimum_amount: minimumAmount } = proposal;
  if (amount < Number(minimumAmount))
    return i18n.t('ideas:invest.belowMinimum', { amount: formatCurrency(minimumAmount, currency) });
  // A list for the broker may exceed the cash, so that the user can plan a deposit.
  if (proposal.restriction || amount <= Number(cash)) return undefined;
  return i18n.t('ideas:invest.insufficientCash', { cash: formatCurrency(cash, currency) });
}

export function InvestForm({ basket, account }: { basket: BasketDetail; account: LinkedAccount }): ReactElement {
  const { t } = useTranslation(['ideas', 'orders']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const drafting = useDraftInvestmentMutation(basket.id);
  const { currency } = account;
  const formik = useFormik({
    initialValues: { amount: '' },
    validationSchema: object({ amount: createNumberSchema(validateAmount) }),
    onSubmit: ({ amount }) =>
      drafting.mutate(requireNumberInput(amount), {
        onSuccess: ({ id }) => navigation.replace('OrderReview', { batchId: id }),
      }),
  });
  const amount = parseAmount(formik.values.amount, currency);
  const previewAmount = useDebouncedValue(amount, PREVIEW_DELAY_MS);
  // Without an amount, the preview still gives the cash and the minimum.
  const query = useInvestmentQuery(basket.id, previewAmount ?? String(MIN_AMOUNT));
  const isOutdated = amount !== previewAmount || query.isPlaceholderData;
  const trades = previewAmount === undefined ? [] : (query.data?.trades ?? []);

  function validateAmount(value: number): string | undefined {
    return checkAmount(value, currency) ?? (query.data && checkInvestment(value, query.data));
  }

  const footer = account.can_trade ? (
    <>
      {drafting.isError && <Banner tone="error" message={getErrorMessage(drafting.error)} />}
      <Button
        label={t('invest.review')}
        disabled={!isOnline}
        isLoading={drafting.isPending}
        onPress={formik.submitForm}
      />
    </>
  ) : (
    <CopyTradesButton trades={isOutdated ? [] : trades} />
  );

  return (
    <FormikProvider value={formik}>
      <Screen variant="modal" title={t('invest.title')} footer={footer}>
        <BasketIdentity basket={basket} subtitle={formatAccountName(account)} />
        <OfflineBanner message={t('trades.offline')} />
        <TradingBanner account={account} />
        <AmountField currency={currency} minimumAmount={query.data?.minimum_amount} />
        <QueryState query={query} errorMessage={getErrorMessage(query.error)} skeleton={<SkeletonRows count={1} />}>
          {(proposal) => (
            <View className={twMerge('gap-3', isOutdated && 'opacity-40')}>
              {trades.length > 0 && <ProposalTradeList proposal={proposal} />}
              <Section>
                <ValueRow label={t('orders:availableCash')} value={formatCurrency(proposal.available_cash, currency)} />
                {trades.length > 0 && (
                  <ValueRow
                    label={t('orders:review.estimatedCost')}
                    value={formatCurrency(proposal.estimated_cost, currency)}
                  />
                )}
                {trades.length > 0 && (
                  <ValueRow
                    label={t('invest.uninvested')}
                    value={formatCurrency(proposal.uninvested_amount, currency)}
                  />
                )}
              </Section>
            </View>
          )}
        </QueryState>
        <Note icon="scale-balance">{t('invest.method')}</Note>
        <Note>{t(account.can_trade ? 'trades.note' : 'trades.brokerNote')}</Note>
      </Screen>
    </FormikProvider>
  );
}
