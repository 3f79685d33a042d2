import { allowNotifications } from './alertSteps';
import { PLAN_DUE_DAY_OFFSET, buildBasketScenario, buildItem, createBasket, createDriftedBasket } from './basketSteps';
import { expect, test } from './fixtures';
import { confirmOnDevice } from './orderSteps';

test('a preset theme becomes a basket', async ({ app, page }) => {
  await app.signIn();
  await app.openScreen('Ideas');
  await app.tap(/Clean energy/);
  await app.tap('Make this a basket');
  await app.tap('Create basket');
  await expect(page.getByText('Not invested yet')).toBeVisible();

  await app.tap('Back');
  await expect(page.getByRole('button', { name: /Clean energy.*Not invested/ })).toBeVisible();
});

test('a described theme leaves out an excluded company', async ({ app, page }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Ideas');
  await page.getByLabel('Describe your own').fill('chip makers, no Nvidia');
  await app.tap('Find holdings');
  await expect(page.getByText('Left out: Nvidia')).toBeVisible();

  await app.tap('Make this a basket');
  await expect(page.getByLabel('Weight of AMD')).toBeVisible();
  await expect(page.getByLabel('Weight of NVDA')).toHaveCount(0);
});

test.describe('with $500 in cash', () => {
  test.use({ scenario: buildBasketScenario(500) });

  test('weights that add up to 90% are refused @acceptance', async ({ app, page }) => {
    const api = await app.signIn();
    await app.openScreen('Ideas');
    await app.tap('New basket');
    await page.getByLabel('Name', { exact: true }).fill('Two stocks');
    for (const [query, name] of [
      ['aaa', /Acme Chips/],
      ['bolt', /Bolt Energy/],
    ] as const) {
      await app.tap('Add a holding');
      await page.getByPlaceholder('Search by name or symbol').fill(query);
      await app.tap(name);
      await expect(page.getByPlaceholder('Search by name or symbol')).toHaveCount(0);
    }
    await page.getByLabel('Weight of BBB').fill('40');
    await app.tap('Create basket');

    await expect(page.getByText('Your weights add up to 90%. They need to add up to 100%.')).toBeVisible();
    expect((await (await api.get('/baskets')).json()).results).toEqual([]);
  });

  test('a rebalance restores the targets within the available cash @acceptance', async ({ app, page, server }) => {
    const basket = await createDriftedBasket(await app.signIn({ mode: 'trading' }));
    await app.openScreen('BasketDetail', { basketId: basket.id });
    await expect(page.getByText('60% of 40% target')).toBeVisible();

    await app.tap('Rebalance');
    await expect(page.getByText('Sell 20 AAA')).toBeVisible();
    await expect(page.getByText('Buy 20 CCC')).toBeVisible();
    await expect(page.getByText('Available cash').locator('..')).toContainText('$500.00');
    await expect(page.getByText('Estimated cost').locator('..')).toContainText('$200.00');

    await app.tap('Review 2 orders');
    await confirmOnDevice(page);
    await expect(async () => {
      await server.runJob('reconcile_orders');
      await expect(page.getByText('Filled', { exact: true }).first()).toBeVisible({ timeout: 2000 });
    }).toPass();
    await app.tap('Done');
    await expect(page.getByText('40% of 40% target')).toBeVisible();
    await expect(page.getByText('On target', { exact: true })).toBeVisible();
  });

  test('a read-only connection gets the trades as a list', async ({ app, page }) => {
    const basket = await createDriftedBasket(await app.signIn({ brokerIds: ['birchwood'] }));
    await app.openScreen('Rebalance', { basketId: basket.id });

    await expect(page.getByText('Sell 20 AAA')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Copy this list' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^Review/ })).toHaveCount(0);
  });

  test('owned shares can be counted later', async ({ app, page }) => {
    const basket = await createBasket(await app.signIn(), [buildItem('AAA', 0.5), buildItem('BBB', 0.5)]);
    await app.openScreen('BasketDetail', { basketId: basket.id });
    await app.tap(/Choose which shares count/);
    await app.tap('Count all');
    await page.getByLabel('AAA shares that count').fill('10');
    await app.tap('Save changes');

    await expect(page.getByText('25% of 50% target')).toBeVisible();
  });
});

test.describe('with a plan that is due', () => {
  test.use({ scenario: buildBasketScenario(500, PLAN_DUE_DAY_OFFSET) });

  test('the notification of a recurring run opens Order Review', async ({ app, page, server }) => {
    const basket = await createDriftedBasket(await app.signIn({ mode: 'trading' }));
    await app.openScreen('BasketDetail', { basketId: basket.id });
    await app.tap('Recurring');
    await page.getByLabel('Amount').fill('$100');
    await page.getByRole('radio', { name: 'Weekly' }).click();
    await app.tap('Start recurring investment');
    await allowNotifications(page);
    await expect(page.getByText(/^\$100 weekly · next on/).first()).toBeVisible();

    await server.runJob('run_recurring_plans');
    await page.getByTestId('outbox-banner').getByText('Your weekly investment in Chip makers is ready').click();

    await expect(page.getByText('Recurring investment in Chip makers')).toBeVisible();
    await expect(page.getByText(/^Buy \d+ CCC$/)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Confirm/ })).toBeEnabled();
  });
});

test.describe('with $50 in cash', () => {
  test.use({ scenario: buildBasketScenario(50) });

  test('buys beyond the cash wait for a second step', async ({ app, page }) => {
    const basket = await createDriftedBasket(await app.signIn({ mode: 'trading' }));
    await app.openScreen('Rebalance', { basketId: basket.id });

    await expect(page.getByText('Buy 5 CCC')).toBeVisible();
    await expect(page.getByText('Estimated cost').locator('..')).toContainText('$50.00');
    await expect(page.getByText('After the sales fill').locator('..')).toContainText('Buy 15 CCC');
  });
});
