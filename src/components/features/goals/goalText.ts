import { countDaysUntil, formatMonthYear } from '@/formatting/dates';
import { joinDetails } from '@/formatting/details';
import { formatCurrency, formatPercent } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { GoalProgress } from '@/services/api/generated';

const MAX_MONTH_COUNT = 36;
const MAX_UNREACHED_PROGRESS = 0.99;
const t = i18n.getFixedT(null, 'goals');

export function formatGoalSubtitle({ target_date, accounts }: GoalProgress): string {
  const accountText = accounts.length > 1 ? t('card.accountCount', { count: accounts.length }) : accounts[0]?.name;
  return joinDetails(formatMonthYear(target_date), accountText);
}

/** A goal that is not reached never shows as 100%. */
export function formatGoalProgress({ progress, status }: GoalProgress): string {
  const isCapped = status !== 'reached' && Number(progress) > MAX_UNREACHED_PROGRESS;
  return formatPercent(isCapped ? MAX_UNREACHED_PROGRESS : progress, { digits: 0 });
}

export function formatTimeLeft({ status, months_left, target_date }: GoalProgress): string {
  if (status !== 'in_progress') return t(`card.${status}`);
  if (months_left > MAX_MONTH_COUNT) return t('card.yearsLeft', { count: Math.round(months_left / 12) });
  if (months_left > 0) return t('card.monthsLeft', { count: months_left });
  return t('card.daysLeft', { count: Math.max(countDaysUntil(target_date), 0) });
}

/** Says what it takes to reach the goal. Amounts are rounded up, so that paying them is enough. */
export function formatNextStep(goal: GoalProgress): string | undefined {
  const formatAmount = (amount: string | null): string =>
    formatCurrency(Math.ceil(Number(amount)), goal.currency, { whole: true });

  if (goal.status === 'reached') return undefined;
  if (goal.accounts.length === 0) return t('card.noAccounts');
  if (goal.remaining_amount === null) return t('card.unknownValue');
  if (goal.status === 'overdue') return t('card.remainingOverdue', { amount: formatAmount(goal.remaining_amount) });
  if (goal.months_left <= 1) return t('card.remaining', { amount: formatAmount(goal.remaining_amount) });
  return t('card.monthly', { amount: formatAmount(goal.monthly_amount) });
}
