import { object, string } from 'yup';

import { toIsoDate } from '@/formatting/dates';
import { createNumberSchema, formatNumberInput, requireNumberInput } from '@/formatting/numberInput';
import { formatNumber } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type { GoalProgress, GoalRequest } from '@/services/api/generated';

export interface GoalFormValues {
  name: string;
  amount: string;
  /** An ISO date. */
  date: string;
  accountIds: string[];
}

// The limits of GoalRequest in server/openapi.yaml.
const MAX_NAME_LENGTH = 80;
const MIN_AMOUNT = 1;
const MAX_AMOUNT = 1_000_000_000_000;
const DEFAULT_YEAR_COUNT = 5;

const t = i18n.getFixedT(null, 'goals');

function getAmountError(amount: number): string | undefined {
  if (amount >= MIN_AMOUNT && amount <= MAX_AMOUNT) return undefined;
  return t('editor.amountOutOfRange', { minimum: formatNumber(MIN_AMOUNT), maximum: formatNumber(MAX_AMOUNT) });
}

export const goalSchema = object({
  name: string()
    .trim()
    .required(t('editor.nameRequired'))
    .max(MAX_NAME_LENGTH, t('editor.nameTooLong', { limit: MAX_NAME_LENGTH })),
  amount: createNumberSchema(getAmountError),
});

export function getNewGoalValues(accountIds: string[]): GoalFormValues {
  const date = new Date();
  date.setFullYear(date.getFullYear() + DEFAULT_YEAR_COUNT);
  return { name: '', amount: '', date: toIsoDate(date), accountIds };
}

export function getGoalValues({ name, target_amount, target_date, accounts }: GoalProgress): GoalFormValues {
  return {
    name,
    amount: formatNumberInput(target_amount),
    date: target_date,
    accountIds: accounts.map(({ id }) => id),
  };
}

export function toGoalRequest({ name, amount, date, accountIds }: GoalFormValues): GoalRequest {
  const targetAmount = Number(requireNumberInput(amount)).toFixed(2);
  return { name: name.trim(), target_amount: targetAmount, target_date: date, account_ids: accountIds };
}
