import { PLAN_DUE_DAY_OFFSET, buildBasketScenario, buildItem, createBasket, createDriftedBasket } from '../basketSteps';
import { expect, test } from '../fixtures';
import { confirmOnDevice } from '../orderSteps';
import { HARD_CONTENT_SCENARIO } from '../portfolioScenarios';

const CHIP_ITEMS = [
  buildItem('NVDA', 0.4, 8),
  buildItem('AAPL', 0.2, 4),
  buildItem('MSFT', 0.2, 1),
  buildItem('AMD', 0.1),
  buildItem('TSM', 0.1),
];

test('themes and the editor', async ({ app, page, capture }) => {
  await app.signIn({ mode: 'trading' });
  await app.openScreen('Ideas');
  await expect(page.getByText('Clean energy')).toBeVisible();
  await capture('ideas-empty');

  await app.tap(/Chip makers/);
  await expect(page.getByText('How this is measured')).toBeVisible();
  await capture('theme');
  await app.scrollBy(2000);
  await capture('theme-scrolled');

  await app.tap('Make this a basket');
  await expect(page.getByText('Count all')).toBeVisible();
  await capture('editor');
  await page.getByLabel('Weight of NVDA').fill('60');
  await app.tap('Create basket');
  await expect(page.getByText('No holding can be more than 50%.')).toBeVisible();
  await capture('editor-error');
  await app.tap('Even out');
  await app.scrollBy(2000);
  await capture('editor-scrolled');
  await app.tap('Create basket');
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('editor-owned-shares');
  await app.tap('Close');

  await app.tap('Add a holding');
  await page.getByPlaceholder('Search by name or symbol').fill('micro');
  await expect(page.getByText('MSFT').last()).toBeVisible();
  await capture('editor-search');
});

test('described themes without a broker', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('ThemeMatch', { text: 'Robtos and zeppelins, no Tesla' });
  await expect(page.getByText('Why each one is here')).toBeVisible();
  await capture('match');
  await app.tap('Make this a basket');
  await app.tap('Create basket');
  await expect(page.getByText('This basket has no account')).toBeVisible();
  await expect(page.getByText('How this is measured')).toBeVisible();
  await capture('basket-no-broker');

  await app.openScreen('ThemeMatch', { text: 'Luxury brands' });
  await expect(page.getByText('Only a weak match')).toBeVisible();
  await capture('match-weak');

  await app.openScreen('ThemeMatch', { text: 'zeppelins' });
  await expect(page.getByText('Not enough matches')).toBeVisible();
  await capture('match-too-few');
  await app.tap('Choose holdings myself');
  await capture('editor-empty');
});

test('a basket with a plan', async ({ app, page, capture }) => {
  const api = await app.signIn({ mode: 'trading' });
  const { id: basketId, account } = await createBasket(api, CHIP_ITEMS);
  await app.openScreen('RecurringSetup', { basketId });
  await page.getByLabel('Amount').fill('20');
  await expect(page.getByText('this buys nothing')).toBeVisible();
  await capture('recurring-new');

  await api.put(`/baskets/${basketId}/plan`, {
    data: { account_id: account?.id, amount: 500, frequency: 'monthly', day: 1 },
  });
  await app.reloadWithoutCache();
  await app.openScreen('Ideas');
  await expect(page.getByText('off target')).toBeVisible();
  await expect(page.getByText('Clean energy')).toBeVisible();
  await capture('ideas');
  await app.tap(/off target/);
  await expect(page.getByText('How this is measured')).toBeVisible();
  await capture('basket');
  await app.scrollBy(2000);
  await capture('basket-scrolled');
  await app.tap('Basket options');
  await capture('basket-menu');
  await app.tap('Invest an amount');
  await page.getByRole('textbox', { name: 'Amount' }).fill('900');
  await expect(page.getByText('Stays as cash')).toBeVisible();
  await capture('invest');
  await app.tap('Close');

  await app.tap('Rebalance');
  await expect(page.getByText('Back to your targets')).toBeVisible();
  await capture('rebalance');
  await app.goOffline();
  await capture('rebalance-offline');
  await app.tap('Back');
  await app.scrollBy(-2000);
  await capture('basket-offline');
  await app.goOnline();
  await app.tap('Basket options');
  await app.tap('Delete basket');
  await capture('basket-delete');
});

test.describe('with little cash', () => {
  test.use({ scenario: buildBasketScenario(50) });

  test('a rebalance in two steps', async ({ app, page, server, capture }) => {
    const { id: basketId } = await createDriftedBasket(await app.signIn({ mode: 'trading' }));
    await server.setFailures({ order_no_fill: true });
    await app.openScreen('Rebalance', { basketId });
    await expect(page.getByText('This takes two steps')).toBeVisible();
    await capture('rebalance-two-steps');

    await app.tap('Review 2 orders');
    await confirmOnDevice(page);
    await app.tap('Done');
    await app.openScreen('Rebalance', { basketId });
    await expect(page.getByText('A rebalance is under way')).toBeVisible();
    await capture('rebalance-orders-open');

    await server.setFailures({ order_no_fill: false });
    await expect(async () => {
      await server.runJob('reconcile_orders');
      await expect(page.getByText('Finish your rebalance')).toBeVisible({ timeout: 6000 });
    }).toPass();
    await capture('rebalance-second-step');
  });

  test('a read-only broker', async ({ app, page, capture }) => {
    const { id: basketId } = await createDriftedBasket(await app.signIn({ brokerIds: ['birchwood'] }));
    await app.openScreen('Rebalance', { basketId });
    await expect(page.getByText('Copy this list')).toBeVisible();
    await capture('rebalance-read-only');
    await app.openScreen('BasketShares', { basketId });
    await expect(page.getByText('Count all')).toBeVisible();
    await capture('shares');
    await app.openScreen('RecurringSetup', { basketId });
    await expect(page.getByText('needs a broker that takes orders')).toBeVisible();
    await capture('recurring-read-only');
  });

  test('proposals that load or fail, in a converted currency', async ({ app, page, capture }) => {
    const api = await app.signIn({ mode: 'trading' });
    const { id: basketId } = await createDriftedBasket(api);
    await api.patch('/me', { data: { display_currency: 'JPY' } });
    await app.reloadWithoutCache();
    await app.openScreen('Ideas');
    await expect(page.getByText('¥150,000')).toBeVisible();
    await capture('ideas-converted');
    await app.tap(/off target/);
    await expect(page.getByText('How this is measured')).toBeVisible();
    await capture('basket-converted');

    await app.stubPending('/baskets/*/rebalance');
    await app.tap('Rebalance');
    await capture('rebalance-loading');
    await app.stubError('/baskets/*/investment*');
    await app.openScreen('Invest', { basketId });
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await capture('invest-error');
    await app.tap('Close');
    await app.stubError('/baskets/*/plan/preview*');
    await app.openScreen('RecurringSetup', { basketId });
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await capture('recurring-error');
  });

  test('loading and failure', async ({ app, page, capture }) => {
    await app.signIn();
    await app.stubPending('/themes');
    await app.stubError('/baskets');
    await app.openScreen('Ideas');
    await expect(page.getByText('We couldn’t load this.')).toBeVisible();
    await capture('ideas-error-and-loading');
    await app.openScreen('BasketDetail', { basketId: crypto.randomUUID() });
    await expect(page.getByText('This basket is gone')).toBeVisible();
    await capture('basket-missing');
    await app.stubPending('/baskets/*');
    await app.openScreen('BasketDetail', { basketId: crypto.randomUUID() });
    await capture('basket-loading');
  });
});

test.describe('with a plan that is due', () => {
  test.use({ scenario: buildBasketScenario(50, PLAN_DUE_DAY_OFFSET) });

  test('a skipped run, then a refused connection', async ({ app, page, server, capture }) => {
    const api = await app.signIn({ mode: 'trading' });
    const { id: basketId, account } = await createDriftedBasket(api);
    await api.put(`/baskets/${basketId}/plan`, {
      data: { account_id: account?.id, amount: 200, frequency: 'weekly', day: 3 },
    });
    await server.runJob('run_recurring_plans');
    await app.openScreen('RecurringSetup', { basketId });
    await app.tap('Pause');
    await expect(page.getByText('Resume', { exact: true })).toBeVisible();
    await capture('recurring-paused');
    await app.scrollBy(2000);
    await capture('recurring-runs');
    await app.tap('Resume');
    await expect(page.getByText('Pause', { exact: true })).toBeVisible();

    await server.setFailures({ broker_refusal: true });
    await api.post('/sync', { failOnStatusCode: false });
    await app.reloadWithoutCache();
    await app.openScreen('BasketDetail', { basketId });
    await expect(page.getByText('We skipped your investment')).toBeVisible();
    await capture('basket-needs-reauth');
  });
});

test.describe('hard content', () => {
  test.use({ scenario: HARD_CONTENT_SCENARIO, viewport: { width: 320, height: 640 } });

  test('a narrow phone', async ({ app, page, capture }) => {
    const api = await app.signIn({ mode: 'trading' });
    const { results: accounts } = await (await api.get('/accounts')).json();
    const { id: basketId } = await createBasket(
      api,
      [buildItem('GLOBX', 0.5), buildItem('BRK.A', 0.495), buildItem('PENY', 0.005)],
      {
        name: 'A very long basket name that describes everything in the basket',
        account_id: accounts.find(({ name }: { name: string }) => name.startsWith('Joint')).id,
        include_owned_shares: true,
      },
    );
    await app.openScreen('Ideas');
    await expect(page.getByText('off target')).toBeVisible();
    await capture('hard-ideas');
    await app.openScreen('BasketDetail', { basketId });
    await expect(page.getByText('How this is measured')).toBeVisible();
    await app.scrollBy(2000);
    await capture('hard-basket');
    await app.tap('Rebalance');
    await expect(page.getByText('Back to your targets')).toBeVisible();
    await capture('hard-rebalance');
    await app.openScreen('BasketEditor', { basketId });
    await expect(page.getByText('Count all')).toBeVisible();
    await capture('hard-editor');
    await app.scrollBy(2000);
    await capture('hard-shares');
  });
});
