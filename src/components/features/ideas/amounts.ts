import { fitsDecimalPlaces, parseNumberInput } from '@/formatting/numberInput';
import { formatCurrency } from '@/formatting/numbers';
import { i18n } from '@/i18n';

export const MIN_AMOUNT = 1;
const MAX_AMOUNT = 1_000_000_000;

export function checkAmount(amount: number, currency: string): string | undefined {
  const formatLimit = (limit: number): string => formatCurrency(limit, currency, { whole: true });
  if (amount < MIN_AMOUNT) return i18n.t('ideas:amount.tooLow', { amount: formatLimit(MIN_AMOUNT) });
  if (amount > MAX_AMOUNT) return i18n.t('ideas:amount.tooHigh', { amount: formatLimit(MAX_AMOUNT) });
  return fitsDecimalPlaces(amount, 2) ? undefined : i18n.t('ideas:amount.tooManyDecimals');
}

/** Returns the decimal string of a valid amount, and undefined for any other text. */
export function parseAmount(text: string, currency: string): string | undefined {
  const { value } = parseNumberInput(text);
  return value !== undefined && checkAmount(Number(value), currency) === undefined ? value : undefined;
}
