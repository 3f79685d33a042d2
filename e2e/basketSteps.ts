import type { APIRequestContext } from '@playwright/test';

import type { BasketDetail } from '@/services/api/generated';

import { getFirstAccount } from './orderSteps';

const MILLISECONDS_PER_DAY = 86_400_000;
/** With the market this many days ahead, a new weekly plan is already due. */
export const PLAN_DUE_DAY_OFFSET = 8;

export function buildItem(symbol: string, target_weight: number, assigned_quantity?: number) {
  return { symbol, target_weight, assigned_quantity };
}

export async function createBasket(
  api: APIRequestContext,
  items: object[],
  fields: object = {},
): Promise<BasketDetail> {
  const account = await getFirstAccount(api);
  const data = { name: 'Chip makers', theme: 'chip-makers', account_id: account?.id ?? null, items, ...fields };
  return (await api.post('/baskets', { data })).json();
}

/**
 * Three stocks at $10, of which each account holds 60, 30 and 10 shares.
 * The market's trading day is `dayOffset` days from today.
 */
export function buildBasketScenario(cashBalance: number, dayOffset = -1) {
  const toDate = (offset: number) => new Date(Date.now() + offset * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
  const buildCloses = (close: number) => ({ [toDate(-7)]: close, [toDate(dayOffset)]: close });
  const stocks = [
    { symbol: 'AAA', name: 'Acme Chips', quantity: 60 },
    { symbol: 'BBB', name: 'Bolt Energy', quantity: 30 },
    { symbol: 'CCC', name: 'Cove Foods', quantity: 10 },
  ];
  return {
    benchmark: buildCloses(1000),
    fx_rates: { JPY: buildCloses(150) },
    instruments: stocks.map(({ symbol, name }) => ({ symbol, name, closes: buildCloses(10) })),
    accounts: ['alder', 'birchwood'].map((brokerId) => ({
      broker_id: brokerId,
      name: 'Individual',
      cash_balance: cashBalance,
      holdings: stocks.map(({ symbol, quantity }) => ({ symbol, quantity, cost_basis: quantity * 8 })),
    })),
  };
}

/** In `buildBasketScenario`, its weights are 60%, 30% and 10%, against targets of 40%, 30% and 30%. */
export function createDriftedBasket(api: APIRequestContext): Promise<BasketDetail> {
  const items = [buildItem('AAA', 0.4), buildItem('BBB', 0.3), buildItem('CCC', 0.3)];
  return createBasket(api, items, { include_owned_shares: true });
}
