import { countDaysUntil, formatRecentDay } from '@/formatting/dates';
import { type Numeric, formatPercent, formatShareCount, formatShares, toNumber } from '@/formatting/numbers';
import { i18n } from '@/i18n';
import type {
  ConcentrationWarning,
  Contribution,
  Performance,
  PortfolioNotice,
  Position,
} from '@/services/api/generated';

const MAX_NOTICE_NAME_COUNT = 3;
const MIN_WEIGHT = 0.001;
const MIN_WHOLE_WEIGHT = 0.01;

export function isPastTradingDay(tradingDay: string): boolean {
  return countDaysUntil(tradingDay) < 0;
}

/** Returns "today", or "on Friday" when the latest trading day is in the past. */
export function getTradingDayLabel(tradingDay: string): string {
  if (!isPastTradingDay(tradingDay)) return i18n.t('portfolio:summary.today');
  return i18n.t('portfolio:summary.onDay', { day: formatRecentDay(tradingDay) });
}

/** False on the day of linking a broker that offers no history, when there is no earlier close to compare with. */
export function hasElapsedDays({ start_date, end_date }: Performance): boolean {
  return start_date < end_date;
}

export function isContract({ multiplier }: Position): boolean {
  return Number(multiplier) !== 1;
}

/** Counts `quantity` of the position in shares, or in contracts for an option. */
export function formatPositionQuantity(quantity: string, position: Position): string {
  if (!isContract(position)) return formatShareCount(quantity);
  const count = Math.abs(Number(quantity));
  return i18n.t('portfolio:holdings.contractCount', { count, quantity: formatShares(quantity) });
}

export function formatWholePercent(fraction: Numeric): string {
  return formatPercent(fraction, { digits: 0 });
}

/** Formats the return of a day or a week, which is small enough to need two decimals. */
export function formatShortTermReturn(fraction: Numeric): string {
  return formatPercent(fraction, { signed: true, digits: 2 });
}

/** Formats a share of the portfolio. One that would round to zero reads "<0.1%". */
export function formatWeight(weight: Numeric): string {
  const magnitude = Math.abs(toNumber(weight) ?? 0);
  return magnitude > 0 && magnitude < MIN_WEIGHT ? `<${formatPercent(MIN_WEIGHT)}` : formatPercent(weight);
}

/** Uses as few decimals as tell the weight from its limit, so that no warning reads "20%, above 20%". */
export function formatWeightAgainstLimit(weight: Numeric, limit: Numeric): string {
  if (Number(weight) < MIN_WHOLE_WEIGHT) return formatWeight(weight);
  if (toNumber(weight) === toNumber(limit)) return formatWholePercent(weight);
  const differsFromLimit = (digits: number): boolean =>
    formatPercent(weight, { digits }) !== formatPercent(limit, { digits });
  return formatPercent(weight, { digits: [0, 1].find(differsFromLimit) ?? 2 });
}

/** With an `accountId`, the weight is a share of that account. */
export function getWarningText(warning: ConcentrationWarning, accountId?: string): string {
  const { kind, name, weight, limit, is_fund } = warning;
  const values = {
    name,
    weight: formatWeightAgainstLimit(weight, limit),
    limit: formatWholePercent(limit),
    scope: i18n.t(`portfolio:concentration.scopes.${accountId === undefined ? 'portfolio' : 'account'}`),
  };
  if (kind === 'sector') return i18n.t('portfolio:concentration.sectorWarning', values);
  return i18n.t(is_fund ? 'portfolio:concentration.fundWarning' : 'portfolio:concentration.positionWarning', values);
}

/** Explains a gain whose sign differs from the price move's, which only trades in a long position can cause. */
export function getContributionSubtitle({ price_return, gain, opening_value }: Contribution): string {
  if (price_return === null) return i18n.t('portfolio:performance.heldPartly');
  const isOffsetByTrades = Number(opening_value) > 0 && price_return * Number(gain) < 0;
  return i18n.t(isOffsetByTrades ? 'portfolio:performance.offsetByTrades' : 'portfolio:performance.priceMove', {
    change: formatPercent(price_return, { signed: true }),
  });
}

export function getNoticeText({ kind, names }: PortfolioNotice): string {
  const shownNames = names.slice(0, MAX_NOTICE_NAME_COUNT).join(', ');
  const omittedCount = names.length - MAX_NOTICE_NAME_COUNT;
  const nameList =
    omittedCount > 0 ? i18n.t('portfolio:notices.more', { names: shownNames, count: omittedCount }) : shownNames;
  return i18n.t(`portfolio:notices.${kind}`, { names: nameList });
}
