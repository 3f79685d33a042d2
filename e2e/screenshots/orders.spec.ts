import type { APIRequestContext } from '@playwright/test';

import { expect, test } from '../fixtures';
import { confirmOnDevice, createDraft, getFirstAccount } from '../orderSteps';

async function createRebalance(api: APIRequestContext, overrides: object = {}): Promise<string> {
  const items = [
    { symbol: 'NVDA', target_weight: '0.4', assigned_quantity: '8' },
    { symbol: 'AMD', target_weight: '0.3' },
    { symbol: 'TSM', target_weight: '0.3' },
  ];
  const data = { name: 'Chip makers', account_id: (await getFirstAccount(api)).id, items, ...overrides };
  const basket = await (await api.post('/baskets', { data })).json();
  return (await (await api.post(`/baskets/${basket.id}/rebalance`)).json()).id;
}

test('order form', async ({ app, page, capture }) => {
  await app.signIn({ mode: 'trading' });
  await app.openScreen('OrderForm', { symbol: 'NVDA', side: 'sell', quantity: '12' });
  await expect(page.getByText('Shares you can sell')).toBeVisible();
  await capture('form-sell');

  await page.getByRole('radio', { name: 'Buy' }).click();
  await page.getByRole('radio', { name: 'In USD' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('250,000');
  await page.getByRole('button', { name: 'Review order' }).click();
  await expect(page.getByText('That costs more')).toBeVisible();
  await capture('form-error');

  await page.getByRole('button', { name: /Individual/ }).click();
  await expect(page.getByRole('dialog', { name: 'Account' })).toBeVisible();
  await capture('form-accounts');
});

test('order form without a broker', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('OrderForm', { symbol: 'NVDA' });
  await expect(page.getByText('Connect a broker first')).toBeVisible();
  await capture('form-no-broker');
});

test('trading consent', async ({ app, page, capture }) => {
  await app.signIn();
  await app.openScreen('OrderForm', { symbol: 'NVDA' });
  await expect(page.getByText('Turn on trading')).toBeVisible();
  await capture('form-read-only');

  await page.getByText('Turn on trading').click();
  await expect(page.getByText('You confirm every order')).toBeVisible();
  await capture('enable-trading');
});

test('review of a purchase by amount', async ({ app, page, capture }) => {
  const api = await app.signIn({ mode: 'trading' });
  const draft = await createDraft(api, { symbol: 'NVDA', quantity: undefined, amount: '500' });
  await app.openScreen('OrderReview', { batchId: draft.batch_id });
  await expect(page.getByText(/The rest stays as cash/)).toBeVisible();
  await capture('review-unspent');
});

test('review of a rebalance', async ({ app, page, server, capture }) => {
  const api = await app.signIn({ mode: 'trading' });
  await app.openScreen('OrderReview', { batchId: await createRebalance(api) });
  await expect(page.getByText('Cash afterwards')).toBeVisible();
  await capture('review');

  await app.goOffline();
  await capture('review-offline');
  await app.goOnline();

  await confirmOnDevice(page, 'Fail check');
  await capture('review-authentication-failed');

  await server.setMarket({ prices: { TSM: 120 } });
  await confirmOnDevice(page);
  await expect(page.getByText('Please review again')).toBeVisible();
  await capture('review-price-moved');

  await confirmOnDevice(page);
  await expect(page.getByText('Your holdings are up to date.')).toBeVisible();
  await capture('status-filled');

  await page.getByRole('button', { name: /Sell \d+ NVDA/ }).click();
  await expect(page.getByText('You confirmed')).toBeVisible();
  await capture('status-order-sheet');
});

test('order while the market is closed', async ({ app, page, server, capture }) => {
  await server.setMarket({ is_open: false });
  const draft = await createDraft(await app.signIn({ mode: 'trading' }));
  await app.openScreen('OrderReview', { batchId: draft.batch_id });
  await expect(page.getByText('The market is closed')).toBeVisible();
  await capture('review-market-closed');

  await confirmOnDevice(page);
  await expect(page.getByText('Waiting to fill')).toBeVisible();
  await capture('status-submitted');

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await capture('status-cancel-sheet');
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await expect(page.getByText('You cancelled this order.')).toBeVisible();
  await capture('status-cancelled');
});

test('order outcomes and their list', async ({ app, page, server, capture }) => {
  const api = await app.signIn({ mode: 'trading' });
  await app.openScreen('Orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await capture('list-empty');
  await createRebalance(api);

  const outcomes = [
    { failure: 'order_rejection', symbol: 'JPM', heading: 'Order rejected' },
    { failure: 'order_lost', symbol: 'XOM', heading: 'Sending to your broker' },
    { failure: 'order_partial_fill', symbol: 'KO', heading: 'Partly filled' },
  ];
  for (const { failure, symbol, heading } of outcomes) {
    await server.request.patch('/dev/failures', { data: { [failure]: true } });
    const draft = await createDraft(api, { symbol, side: 'sell' });
    await app.openScreen('OrderReview', { batchId: draft.batch_id });
    await confirmOnDevice(page);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await capture(`status-${failure.replaceAll('_', '-')}`);
    await page.getByRole('button', { name: 'Done' }).click();
    await server.request.patch('/dev/failures', { data: { [failure]: false } });
  }

  await expect(page.getByRole('button', { name: /Sell 4 KO/ })).toBeVisible();
  await capture('list');
});

test('orders of a lost connection', async ({ app, page, server, capture }) => {
  const api = await app.signIn({ mode: 'trading' });
  const [openOrder, draft] = [await createDraft(api), await createDraft(api)];
  await server.request.patch('/dev/failures', { data: { order_no_fill: true } });
  await api.post('/orders/confirm', { data: { order_ids: [openOrder.id] } });
  await server.runJob('reconcile_orders');
  await server.request.patch('/dev/failures', { data: { broker_refusal: true } });
  await api.post('/sync');
  await app.openScreen('OrderReview', { batchId: draft.batch_id });
  await expect(page.getByText('Until you do')).toBeVisible();
  await capture('review-needs-reauth');

  await api.delete(`/connections/${(await getFirstAccount(api)).connection_id}`);
  await server.runJob('reconcile_orders');
  await app.openScreen('OrderReview', { batchId: openOrder.batch_id });
  await expect(page.getByRole('heading', { name: 'Check with your broker' })).toBeVisible();
  await capture('status-unknown');
});

test.describe('hard content', () => {
  const day = '2026-03-03';
  test.use({
    viewport: { width: 320, height: 640 },
    scenario: {
      benchmark: { [day]: 1000 },
      fx_rates: { JPY: { [day]: 150 } },
      instruments: ['GOOGL', 'BRK.B'].map((symbol) => ({ symbol, closes: { [day]: 1234.56 } })),
      accounts: [
        {
          broker_id: 'cedar',
          name: 'Joint retirement savings account',
          currency: 'JPY',
          holdings: [{ symbol: 'GOOGL', quantity: 1234.000123, cost_basis: 300_000_000 }],
        },
      ],
    },
  });

  test('rebalance in two steps', async ({ app, page, capture }) => {
    const api = await app.signIn({ brokerIds: ['cedar'], mode: 'trading' });
    const items = ['GOOGL', 'BRK.B'].map((symbol) => ({ symbol, target_weight: '0.5' }));
    const name = 'Companies that I plan to keep for a very long time';
    await app.openScreen('OrderReview', {
      batchId: await createRebalance(api, { name, items, include_owned_shares: true }),
    });
    await expect(page.getByText('Cash afterwards')).toBeVisible();
    await capture('narrow-review');

    await confirmOnDevice(page);
    await expect(page.getByText('See your orders')).toBeVisible();
    await capture('narrow-status');

    await page.getByText('See your orders').click();
    await expect(page.getByText('Placed')).toBeVisible();
    await capture('narrow-list');
  });
});

test('loading and failed review', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('OrderReview', { batchId: crypto.randomUUID() });
  await expect(page.getByText('These orders no longer exist')).toBeVisible();
  await capture('review-missing');

  await app.stubPending('order-batches/*');
  await app.openScreen('OrderReview', { batchId: crypto.randomUUID() });
  await capture('review-loading');
});
