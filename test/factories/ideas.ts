import type {
  BasketDetail,
  BasketItemDetail,
  BasketPerformance,
  InvestmentProposal,
  LinkedAccount,
  ProposedTrade,
  RebalanceProposal,
  RecurringPlanDetail,
  ThemeItem,
  ThemeMatch,
} from '@/services/api/generated';
import { stubApi } from '@test/api';

import { buildAccount, buildConnection } from './brokers';

export function buildTradingAccount(overrides: Partial<LinkedAccount> = {}): LinkedAccount {
  return buildAccount({ mode: 'trading', can_trade: true, ...overrides });
}

export function buildThemeItem(symbol: string): ThemeItem {
  return { symbol, name: `${symbol} Inc.`, target_weight: '0.5', reason: `${symbol} makes chips.` };
}

export function buildThemeMatch(overrides: Partial<ThemeMatch> = {}): ThemeMatch {
  return {
    name: 'Chips',
    has_enough_matches: true,
    items: [buildThemeItem('AMD'), buildThemeItem('TSM')],
    exclusions: [],
    unmatched_terms: [],
    partial_matches: [],
    corrections: [],
    ...overrides,
  };
}

export function buildBasketItem(symbol: string, overrides: Partial<BasketItemDetail> = {}): BasketItemDetail {
  return {
    symbol,
    name: `${symbol} Inc.`,
    target_weight: '0.5',
    actual_weight: '0.5',
    assigned_quantity: '5',
    unassigned_quantity: '0',
    value: '500',
    ...overrides,
  };
}

export function buildBasket(overrides: Partial<BasketDetail> = {}): BasketDetail {
  return {
    id: 'basket-1',
    name: 'Chip makers',
    theme: 'chip-makers',
    created_at: '2026-03-03T12:00:00Z',
    account: buildTradingAccount(),
    currency: 'USD',
    fx_rate_date: null,
    value: '1000',
    has_holdings: true,
    is_off_target: false,
    items: [buildBasketItem('AMD'), buildBasketItem('TSM')],
    plan: null,
    pending_batches: [],
    ...overrides,
  };
}

export function buildBasketPerformance(): BasketPerformance {
  return {
    start_date: '2026-03-02',
    is_partial_period: false,
    basket_return: 0.1,
    benchmark_return: 0.04,
    points: [
      { date: '2026-03-02', basket_return: 0, benchmark_return: 0 },
      { date: '2026-03-04', basket_return: 0.1, benchmark_return: 0.04 },
    ],
  };
}

export function buildPlan(overrides: Partial<RecurringPlanDetail> = {}): RecurringPlanDetail {
  return {
    account_id: 'account-1',
    amount: '200',
    currency: 'USD',
    frequency: 'monthly',
    day: 1,
    status: 'active',
    next_run_date: '2026-04-01',
    recent_runs: [],
    ...overrides,
  };
}

export function buildTrade(overrides: Partial<ProposedTrade> = {}): ProposedTrade {
  return {
    side: 'buy',
    symbol: 'AMD',
    name: 'AMD Inc.',
    quantity: '2',
    estimated_price: '100',
    estimated_value: '200',
    target_weight: '0.5',
    current_weight: '0.3',
    resulting_weight: '0.5',
    ...overrides,
  };
}

function buildProposal() {
  return {
    account: buildTradingAccount(),
    restriction: null,
    currency: 'USD',
    available_cash: '2000',
    estimated_cost: '200',
    estimated_proceeds: '0',
    trades: [buildTrade()],
  };
}

export function buildRebalance(overrides: Partial<RebalanceProposal> = {}): RebalanceProposal {
  return {
    ...buildProposal(),
    state: 'ready',
    is_cash_short: false,
    second_step_trades: [],
    open_batch_id: null,
    ...overrides,
  };
}

export function buildInvestment(): InvestmentProposal {
  return { ...buildProposal(), minimum_amount: '100', uninvested_amount: '50' };
}

/** Stubs what every basket screen reads. */
export function stubBasket(basket = buildBasket(), accounts = basket.account ? [basket.account] : []): void {
  stubApi('GET /baskets/{id}', basket);
  stubApi('GET /baskets/{id}/performance', buildBasketPerformance());
  stubApi('GET /baskets/assignable-shares', { results: [] });
  stubApi('GET /accounts', { results: accounts });
  stubApi('GET /connections', { results: [buildConnection()] });
}
