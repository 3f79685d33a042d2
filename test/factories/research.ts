import type { InstrumentDetail, InstrumentSummary, PriceChart } from '@/services/api/generated';

import { START_TIME, TODAY } from '../clock';

export function buildInstrumentSummary(overrides: Partial<InstrumentSummary> = {}): InstrumentSummary {
  return {
    symbol: 'NVDA',
    name: 'NVIDIA Corporation',
    short_name: 'Nvidia',
    asset_type: 'stock',
    currency: 'USD',
    sector: 'Technology',
    ...overrides,
  };
}

export function buildInstrumentDetail(overrides: Partial<InstrumentDetail> = {}): InstrumentDetail {
  return {
    profile: {
      ...buildInstrumentSummary(),
      description: 'Designs graphics and AI chips.',
      industry: 'Semiconductors',
      exchange: 'Nasdaq',
      market_cap: '4560000000000',
      price_earnings_ratio: null,
      expense_ratio: null,
    },
    quote: {
      price: '35',
      day_change: '1',
      day_return: '0.0294',
      as_of: START_TIME.toISOString(),
      trading_day: TODAY,
      is_stale: false,
    },
    is_market_open: true,
    year_low: '20',
    year_high: '38',
    dividend_yield: null,
    analyst_view: {
      symbol: 'NVDA',
      target_low: '28',
      target_mean: '42',
      target_high: '55',
      rating: 'strong_buy',
      analyst_count: 12,
      source: 'Example Research',
      as_of_date: '2026-01-06',
    },
    analyst_upside: '0.2',
    next_earnings: null,
    constituents: null,
    news: [],
    ...overrides,
  };
}

export function buildPriceChart(): PriceChart {
  return {
    currency: 'USD',
    symbol: 'NVDA',
    start_date: '2025-03-03',
    is_partial_period: false,
    price_return: 0.75,
    total_return: 0.76,
    benchmark_return: 0.132,
    points: [
      { date: '2025-03-03', price: '20', total_return: 0, benchmark_return: 0 },
      { date: '2026-03-03', price: '35', total_return: 0.76, benchmark_return: 0.132 },
    ],
  };
}
