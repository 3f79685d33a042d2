import type { AccountOption } from '@/components/features/orders/AccountRow';
import { formatShortDate } from '@/formatting/dates';
import { joinDetails } from '@/formatting/details';
import { type Numeric, formatCurrency, formatPercent } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { LinkedAccount, RecurringPlanDetail } from '@/services/api/generated';

/** Formats a weight with only the decimals that it needs, up to `digits`. */
export function formatBasketWeight(weight: Numeric, digits = 1): string {
  return formatPercent(weight, { digits, trimZeros: true });
}

export function formatAccountName({ broker_name, name }: LinkedAccount): string {
  return joinDetails(broker_name, name);
}

export function toAccountOption(account: LinkedAccount): AccountOption {
  const { mode, broker_name: broker, cash_balance, currency } = account;
  const description =
    mode === 'trading'
      ? i18n.t('ideas:account.option', { broker, cash: formatCurrency(cash_balance, currency) })
      : i18n.t('ideas:account.readOnlyOption', { broker });
  return { account, description };
}

export function formatPlanSummary({ amount, currency, frequency, next_run_date }: RecurringPlanDetail): string {
  const schedule = i18n.t(`ideas:plan.summary.${frequency}`, {
    amount: formatCurrency(amount, currency, { trimZeros: true }),
  });
  const status = next_run_date
    ? i18n.t('ideas:plan.next', { date: formatShortDate(next_run_date) })
    : i18n.t('ideas:plan.paused');
  return joinDetails(schedule, status);
}
