import { formatNumberInput } from '@/formatting/numberInput';
import { formatCurrency } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { PreviewRecurringPlanData, RecurringPlanDetail, RecurringPlanPreview } from '@/services/api/generated';

/** Each frequency has its own day, so that switching back restores the earlier choice. */
export interface PlanFormValues {
  amount: string;
  accountId: string;
  frequency: RecurringPlanDetail['frequency'];
  /** 1 is Monday. */
  weekday: number;
  monthDay: number;
}

export function toPlanValues(plan: RecurringPlanDetail | null, accountId: string): PlanFormValues {
  return {
    amount: formatNumberInput(plan?.amount),
    accountId,
    frequency: plan?.frequency ?? 'monthly',
    weekday: plan?.frequency === 'weekly' ? plan.day : 1,
    monthDay: plan?.frequency === 'monthly' ? plan.day : 1,
  };
}

export function toSchedule({
  accountId,
  frequency,
  weekday,
  monthDay,
}: PlanFormValues): PreviewRecurringPlanData['query'] {
  return { account_id: accountId, frequency, day: frequency === 'weekly' ? weekday : monthDay };
}

/** These amounts can be saved, because prices and cash may differ on the run date. */
export function findAmountWarning(amount: string | undefined, preview: RecurringPlanPreview): string | undefined {
  const { currency, minimum_amount: minimumAmount, available_cash: cash } = preview;
  if (amount === undefined) return undefined;
  if (Number(amount) < Number(minimumAmount)) return i18n.t('ideas:plan.belowMinimum');
  return Number(amount) > Number(cash)
    ? i18n.t('ideas:plan.aboveCash', { cash: formatCurrency(cash, currency) })
    : undefined;
}
