import { expect, test } from './fixtures';
import { confirmOnDevice, createDraft, getFirstAccount } from './orderSteps';

const DAY = '2026-03-03';

test.use({
  scenario: {
    benchmark: { [DAY]: 1000 },
    instruments: [{ symbol: 'KO', name: 'Coca-Cola', closes: { [DAY]: 100 } }],
    accounts: [
      { broker_id: 'alder', name: 'Individual', cash_balance: 2000, holdings: [{ symbol: 'KO', quantity: 10 }] },
    ],
  },
});

test('a failed biometric check leaves the order in draft @acceptance', async ({ app, page, server }) => {
  const api = await app.signIn({ mode: 'trading' });
  const draft = await createDraft(api);
  await app.openScreen('OrderReview', { batchId: draft.batch_id });

  await confirmOnDevice(page, 'Fail check');

  await expect(page.getByText('We couldn’t verify that it’s you')).toBeVisible();
  await server.runJob('reconcile_orders');
  expect((await (await api.get(`/orders/${draft.id}`)).json()).status).toBe('draft');
  expect((await server.getOutbox()).broker_orders).toEqual([]);
});

test('an order from a holding is filled once and updates that holding', async ({ app, page, server }) => {
  await app.signIn({ mode: 'trading' });
  await app.openScreen('HoldingDetail', { symbol: 'KO' });
  await page.getByRole('button', { name: 'Prepare order' }).click();
  await page.getByRole('radio', { name: 'Buy' }).click();
  await page.getByRole('textbox', { name: 'Shares' }).fill('4');
  await page.getByRole('button', { name: 'Review order' }).click();
  await expect(page.getByText('$1,600.00')).toBeVisible();

  await confirmOnDevice(page);

  await expect(page.getByText('Your holdings are up to date.')).toBeVisible();
  expect((await server.getOutbox()).broker_orders).toHaveLength(1);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('$1,400.00').last()).toBeVisible();
});

test('a holding updates when its order fills after the review was closed', async ({ app, page, server }) => {
  await server.setMarket({ is_open: false });
  const draft = await createDraft(await app.signIn({ mode: 'trading' }));
  await app.openScreen('HoldingDetail', { symbol: 'KO' });
  await app.openScreen('OrderReview', { batchId: draft.batch_id });
  await confirmOnDevice(page);
  await expect(page.getByRole('heading', { name: 'Waiting to fill' })).toBeVisible();
  await app.tap('Done');

  await server.setMarket({ is_open: true });
  await server.runJob('reconcile_orders');

  await expect(page.getByText('$1,400.00').last()).toBeVisible({ timeout: 40_000 });
});

test('a moved price needs a second confirmation', async ({ app, page, server }) => {
  const draft = await createDraft(await app.signIn({ mode: 'trading' }));
  await app.openScreen('OrderReview', { batchId: draft.batch_id });
  await expect(page.getByText('About $100.00 each')).toBeVisible();
  await server.setMarket({ prices: { KO: 110 } });

  await confirmOnDevice(page);

  await expect(page.getByText('About $110.00 each')).toBeVisible();
  expect((await server.getOutbox()).broker_orders).toEqual([]);
  await confirmOnDevice(page);
  await expect(page.getByRole('heading', { name: 'Order filled' })).toBeVisible();
});

test('an order that waits for the open can be found again and cancelled', async ({ app, page, server }) => {
  await server.setMarket({ is_open: false });
  await createDraft(await app.signIn({ mode: 'trading' }));
  await app.openScreen('Orders');
  await page.getByRole('button', { name: /Buy 4 KO/ }).click();
  await confirmOnDevice(page);
  await expect(page.getByRole('heading', { name: 'Waiting to fill' })).toBeVisible();

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(page.getByText('You cancelled this order.')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /Buy 4 KO.*Cancelled/ })).toBeVisible();
});

test('trading is turned on through the consent and the hosted login', async ({ app, page }) => {
  const api = await app.signIn();
  await app.openScreen('EnableTrading', { connectionId: (await getFirstAccount(api)).connection_id });

  await page.getByRole('button', { name: /^Continue to/ }).click();
  await page.frameLocator('iframe').getByRole('button', { name: 'Allow access' }).click();

  await expect(page.getByText('Trading is on').last()).toBeVisible();
  expect((await getFirstAccount(api)).can_trade).toBe(true);
});
