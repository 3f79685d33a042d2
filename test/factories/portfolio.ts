import type {
  Concentration,
  ConcentrationDetail,
  DailyMovers,
  HoldingDetail,
  Mover,
  Performance,
  PerformanceDetail,
  Portfolio,
  PortfolioAccount,
  Position,
  PositionWeight,
  WeekChange,
  WeekSummary,
} from '@/services/api/generated';

import { TODAY } from '../clock';

const NVDA_WEIGHT: PositionWeight = {
  symbol: 'NVDA',
  name: 'Nvidia',
  is_fund: false,
  sector: 'Technology',
  value: '350',
  weight: '0.35',
};

export function buildPosition(overrides: Partial<Position> = {}): Position {
  return {
    symbol: 'NVDA',
    name: 'Nvidia',
    asset_type: 'stock',
    sector: 'Technology',
    quantity: '10',
    multiplier: '1',
    price: '35',
    price_currency: 'USD',
    is_price_stale: false,
    value: '350',
    weight: '0.35',
    cost_basis: '300',
    gain: '50',
    gain_return: 0.1667,
    day_change: '10',
    day_return: 0.0294,
    ...overrides,
  };
}

export function buildPortfolioAccount(overrides: Partial<PortfolioAccount> = {}): PortfolioAccount {
  return {
    id: 'account-1',
    name: 'Individual',
    type: 'individual',
    connection_id: 'connection-1',
    broker_name: 'Alder Securities',
    account_currency: 'USD',
    can_trade: false,
    value: '1000',
    cash: '650',
    ...overrides,
  };
}

export function buildConcentration(overrides: Partial<Concentration> = {}): Concentration {
  const technology = { kind: 'sector', sector: 'Technology', value: '350', weight: '0.35' } as const;
  return {
    top_position: NVDA_WEIGHT,
    top_sector: technology,
    slices: [{ kind: 'cash', sector: null, value: '650', weight: '0.65' }, technology],
    warnings: [{ kind: 'position', name: 'NVDA', weight: '0.35', limit: '0.2', is_fund: false }],
    position_limit: '0.2',
    sector_limit: '0.4',
    ...overrides,
  };
}

export function buildPortfolio(overrides: Partial<Portfolio> = {}): Portfolio {
  const syncTime = new Date(`${TODAY}T14:41`).toISOString();
  return {
    currency: 'USD',
    fx_rate_date: null,
    trading_day: TODAY,
    is_market_open: true,
    as_of: syncTime,
    prices_as_of: syncTime,
    total_value: '1000',
    cash: '650',
    cash_weight: '0.65',
    day_change: '10',
    day_return: 0.0101,
    holdings: [buildPosition()],
    concentration: buildConcentration(),
    accounts: [buildPortfolioAccount()],
    connections: [
      {
        id: 'connection-1',
        broker_id: 'alder',
        broker_name: 'Alder Securities',
        status: 'active',
        last_sync_at: syncTime,
      },
    ],
    notices: [],
    history_progress: null,
    ...overrides,
  };
}

export function buildPerformance(overrides: Partial<Performance> = {}): Performance {
  return {
    start_date: '2025-03-03',
    end_date: '2026-03-03',
    is_partial_period: false,
    portfolio_return: 0.214,
    benchmark_return: 0.132,
    excess_return: 0.082,
    points: [
      { date: '2025-03-03', portfolio_return: 0, benchmark_return: 0 },
      { date: '2026-03-03', portfolio_return: 0.214, benchmark_return: 0.132 },
    ],
    partial_accounts: [],
    history_progress: null,
    ...overrides,
  };
}

export function buildPerformanceDetail(overrides: Partial<PerformanceDetail> = {}): PerformanceDetail {
  const contribution = { income: '0', opening_value: '200', closing_value: '350' };
  return {
    currency: 'USD',
    fx_rate_date: null,
    performance: buildPerformance(),
    opening_value: '700',
    gain: '130',
    net_flow: '170',
    closing_value: '1000',
    benchmark_value: '962.4',
    contributions: [
      { ...contribution, symbol: 'NVDA', name: 'Nvidia', gain: '150', price_return: 0.75 },
      { ...contribution, symbol: 'XOM', name: 'Exxon Mobil', gain: '-20', price_return: 0.051 },
    ],
    other_gain: '0',
    ...overrides,
  };
}

export function buildConcentrationDetail(overrides: Partial<ConcentrationDetail> = {}): ConcentrationDetail {
  return {
    currency: 'USD',
    fx_rate_date: null,
    total_value: '1000',
    concentration: buildConcentration(),
    positions: [NVDA_WEIGHT],
    look_through: {
      companies: [
        {
          symbol: 'NVDA',
          name: 'Nvidia',
          sector: 'Technology',
          value: '364',
          weight: '0.364',
          direct_value: '350',
          direct_weight: '0.35',
          funds: [{ symbol: 'VOO', name: 'Vanguard S&P 500', weight_in_fund: '0.08', value: '14', weight: '0.014' }],
        },
      ],
      slices: [{ kind: 'funds', sector: null, value: '71', weight: '0.071' }],
      uncovered_weight: '0.071',
      as_of: '2026-02-27',
    },
    risk: {
      start_date: '2025-03-03',
      statistics: { volatility: 0.243, beta: 1.22, max_drawdown: -0.18, return_count: 250 },
      benchmark_statistics: { volatility: 0.15, beta: 1, max_drawdown: -0.1, return_count: 250 },
      market_fall: 0.2,
      market_fall_loss: '244',
      unmeasured_weight: '0',
      positions: [],
    },
    ...overrides,
  };
}

export function buildMover(overrides: Partial<Mover> = {}): Mover {
  return {
    symbol: 'NVDA',
    name: 'Nvidia',
    amount: '10',
    quantity: '10',
    price: '35',
    price_change: '1',
    price_currency: 'USD',
    day_return: 0.0294,
    is_traded_today: false,
    explanation: {
      beta: 1.7,
      market_return: 0.0068,
      own_return: 0.0226,
      market_amount: '2.31',
      own_amount: '7.69',
      events: [],
    },
    ...overrides,
  };
}

export function buildDailyMovers(overrides: Partial<DailyMovers> = {}): DailyMovers {
  return {
    currency: 'USD',
    fx_rate_date: null,
    trading_day: TODAY,
    day_change: '10',
    day_return: 0.0101,
    benchmark_return: 0.004,
    movers: [buildMover()],
    other_amount: '0',
    ...overrides,
  };
}

export function buildWeekChange(overrides: Partial<WeekChange> = {}): WeekChange {
  return {
    kind: 'price_move',
    symbol: 'NVDA',
    name: 'Nvidia',
    date: null,
    account_name: null,
    amount: null,
    quantity: null,
    price_return: null,
    opening_weight: null,
    closing_weight: null,
    limit: null,
    ...overrides,
  };
}

export function buildWeekSummary(changes = [buildWeekChange({ amount: '17', price_return: 0.051 })]): WeekSummary {
  return { detail: buildPerformanceDetail(), highlights: changes, changes };
}

export function buildHoldingDetail(overrides: Partial<HoldingDetail> = {}): HoldingDetail {
  return {
    currency: 'USD',
    fx_rate_date: null,
    trading_day: TODAY,
    position: buildPosition(),
    average_cost: '30',
    is_above_limit: true,
    has_market_data: true,
    can_trade: false,
    accounts: [
      {
        account_id: 'account-1',
        account_name: 'Individual',
        account_type: 'individual',
        broker_name: 'Alder Securities',
        can_trade: overrides.can_trade ?? false,
        quantity: '10',
        value: '350',
        cost_basis: '300',
        gain: '50',
      },
    ],
    ...overrides,
  };
}
