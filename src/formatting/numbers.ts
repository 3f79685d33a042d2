import { i18n } from '@/i18n';

/** The API sends decimals as strings, and an unknown value as null. */
export type Numeric = string | number | null | undefined;

export const UNKNOWN_VALUE = '—';
const MINUS_SIGN = '−';
const MAX_SHARE_DIGITS = 6;
const MAX_PRICE_DIGITS = 4;
const MAGNITUDES = [
  { name: 'trillion', size: 1e12 },
  { name: 'billion', size: 1e9 },
  { name: 'million', size: 1e6 },
] as const;

interface CurrencyOptions {
  signed?: boolean;
  /** Rounds to whole units. */
  whole?: boolean;
  /** Omits the fraction of a whole amount. */
  trimZeros?: boolean;
}

interface PercentOptions {
  signed?: boolean;
  digits?: number;
  trimZeros?: boolean;
}

// Constructing a formatter costs far more than using one, and a list formats hundreds of values.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const cacheKey = JSON.stringify(options);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(undefined, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
}

// The sign is added here because Hermes on iOS lacks signDisplay. A value that rounds to zero has none.
function formatValue(value: Numeric, options: Intl.NumberFormatOptions, signed = false): string {
  const number = toNumber(value);
  if (number === null) return UNKNOWN_VALUE;
  const numberFormat = getNumberFormat(options);
  const magnitude = numberFormat.format(Math.abs(number));
  if (magnitude === numberFormat.format(0)) return magnitude;
  if (number < 0) return MINUS_SIGN + magnitude;
  return signed ? `+${magnitude}` : magnitude;
}

export function toNumber(value: Numeric): number | null {
  if (value === null || value === undefined || value === '') return null;
  const number = Number(value);
  return Number.isFinite(number) ? number : null;
}

export function getDecimalSeparator(): string {
  return getNumberFormat({}).format(1.5).includes(',') ? ',' : '.';
}

export function formatCurrency(value: Numeric, currency: string, options: CurrencyOptions = {}): string {
  const hidesFraction = options.whole || (options.trimZeros && Number.isInteger(toNumber(value)));
  const fractionOptions = hidesFraction ? { minimumFractionDigits: 0, maximumFractionDigits: 0 } : {};
  return formatValue(value, { style: 'currency', currency, ...fractionOptions }, options.signed);
}

/** Formats the price of one share. A price below 1 keeps up to four decimals, so that it never reads as zero. */
export function formatPrice(value: Numeric, currency: string): string {
  if (Math.abs(toNumber(value) ?? 0) >= 1) return formatCurrency(value, currency);
  return formatValue(value, { style: 'currency', currency, maximumFractionDigits: MAX_PRICE_DIGITS });
}

/** Formats a very large amount in words, such as "$4.6 trillion". Hermes on iOS lacks compact notation. */
export function formatLargeCurrency(value: Numeric, currency: string): string {
  const number = toNumber(value) ?? 0;
  const magnitude = MAGNITUDES.find(({ size }) => Math.abs(number) >= size);
  if (!magnitude) return formatCurrency(value, currency, { whole: true });
  const options = { style: 'currency', currency, minimumFractionDigits: 0, maximumFractionDigits: 1 } as const;
  return i18n.t(`magnitudes.${magnitude.name}`, { amount: formatValue(number / magnitude.size, options) });
}

export function formatPercent(fraction: Numeric, options: PercentOptions = {}): string {
  const { digits = 1, trimZeros, signed } = options;
  return formatValue(
    fraction,
    { style: 'percent', minimumFractionDigits: trimZeros ? 0 : digits, maximumFractionDigits: digits },
    signed,
  );
}

export function formatNumber(value: Numeric, digits = 0): string {
  return formatValue(value, { minimumFractionDigits: digits, maximumFractionDigits: digits });
}

export function formatShares(quantity: Numeric): string {
  return formatValue(quantity, { maximumFractionDigits: MAX_SHARE_DIGITS });
}

export function formatShareCount(quantity: Numeric): string {
  return i18n.t('shareCount', { count: Math.abs(toNumber(quantity) ?? 0), shares: formatShares(quantity) });
}

/** Formats the difference between two returns in percentage points: 0.046 is "4.6 pts ahead". */
export function formatLead(difference: Numeric): string {
  const fraction = toNumber(difference);
  if (fraction === null) return UNKNOWN_VALUE;
  const points = formatNumber(Math.abs(fraction) * 100, 1);
  if (points === formatNumber(0, 1)) return i18n.t('lead.level');
  return i18n.t(fraction > 0 ? 'lead.ahead' : 'lead.behind', { points });
}

/** Returns the direction that a signed, formatted value shows, which is none after rounding to zero. */
export function getDirection(signedText: string): 'gain' | 'loss' | null {
  if (signedText.startsWith('+')) return 'gain';
  return signedText.startsWith(MINUS_SIGN) ? 'loss' : null;
}
