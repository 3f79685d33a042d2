import type { LinkedAccount, OrderAccount, OrderBatchDetail, OrderDetail } from '@/services/api/generated';

import { buildAccount } from './brokers';

const CREATED_AT = '2026-03-03T19:41:00Z';

export function buildOrder(overrides: Partial<OrderDetail> = {}): OrderDetail {
  return {
    id: 'order-1',
    batch_id: 'batch-1',
    symbol: 'AMD',
    side: 'buy',
    quantity: '5',
    estimated_price: '100',
    estimated_value: '500',
    estimated_realized_gain: null,
    status: 'draft',
    status_reason: null,
    rejection_reason: null,
    filled_quantity: '0',
    average_fill_price: null,
    filled_value: '0',
    broker_order_id: null,
    events: [{ status: 'draft', filled_quantity: '0', created_at: CREATED_AT }],
    ...overrides,
  };
}

export function buildDraftBatch(overrides: Partial<OrderBatchDetail> = {}): OrderBatchDetail {
  return {
    id: 'batch-1',
    kind: 'manual',
    basket_name: null,
    account_id: 'account-1',
    broker_name: 'Alder Securities',
    account_name: 'Individual',
    currency: 'USD',
    created_at: CREATED_AT,
    confirmed_at: null,
    orders: [buildOrder()],
    connection_id: 'connection-1',
    restriction: null,
    is_in_progress: false,
    is_taxable: true,
    has_second_step: false,
    is_market_open: true,
    next_open_at: null,
    draft_totals: {
      available_cash: '2000',
      budget: null,
      estimated_cost: '500',
      estimated_proceeds: '0',
      cash_afterwards: '1500',
      priced_at: CREATED_AT,
    },
    replaced_orders: [],
    ...overrides,
  };
}

/** A confirmed batch of one order. */
export function buildPlacedBatch(order: Partial<OrderDetail>, overrides: Partial<OrderBatchDetail> = {}) {
  return buildDraftBatch({ confirmed_at: CREATED_AT, draft_totals: null, orders: [buildOrder(order)], ...overrides });
}

export function buildOrderAccount(
  account: Partial<LinkedAccount> = {},
  overrides: Partial<OrderAccount> = {},
): OrderAccount {
  return {
    account: buildAccount({ mode: 'trading', can_trade: true, ...account }),
    restriction: null,
    available_cash: '2000',
    sellable_quantity: '20',
    price: '100',
    ...overrides,
  };
}
