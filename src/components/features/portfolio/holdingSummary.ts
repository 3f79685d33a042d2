import type { HoldingDetail, Portfolio, Position } from '@/services/api/generated';

/** The part of a holding's detail that the portfolio also determines. */
export type HoldingSummary = Omit<HoldingDetail, 'accounts' | 'can_trade' | 'has_market_data'>;

/** Divides `amount` by the number of shares that the position stands for. */
export function calculatePerShare(amount: string | null, { quantity, multiplier }: Position): string | null {
  const unitCount = Number(quantity) * Number(multiplier);
  return amount === null || unitCount === 0 ? null : String(Number(amount) / unitCount);
}

/** Returns undefined if `portfolio` does not hold `symbol`. */
export function findHoldingSummary(portfolio: Portfolio, symbol: string): HoldingSummary | undefined {
  const { currency, fx_rate_date, trading_day, holdings, concentration } = portfolio;
  const position = holdings.find((holding) => holding.symbol === symbol);
  if (!position) return undefined;
  return {
    currency,
    fx_rate_date,
    trading_day,
    position,
    average_cost: calculatePerShare(position.cost_basis, position),
    is_above_limit: Number(position.weight) > Number(concentration.position_limit),
  };
}
