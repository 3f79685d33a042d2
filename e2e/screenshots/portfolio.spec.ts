import { expect, test } from '../fixtures';
import { HARD_CONTENT_SCENARIO, buildLargeScenario } from '../portfolioScenarios';

const SCROLL_DISTANCE_PX = 620;

test('overview', async ({ app, page, capture }) => {
  await app.signIn();
  await expect(page.getByText(/pts (ahead|behind)/)).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await capture('overview');

  const chart = await page.getByRole('img', { name: /^Chart from/ }).boundingBox();
  await page.mouse.move(120, (chart?.y ?? 0) + 60);
  await page.mouse.down();
  await page.mouse.move(220, (chart?.y ?? 0) + 60, { steps: 8 });
  await capture('scrubbing');
  await page.mouse.up();

  await app.scrollBy(SCROLL_DISTANCE_PX);
  await capture('overview-cards');
  await app.scrollBy(SCROLL_DISTANCE_PX);
  await capture('overview-holdings');
  await page.getByRole('button', { name: /^Sort holdings/ }).click();
  await capture('sort-sheet');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /Choose an account/ }).click();
  await capture('account-sheet');
});

for (const [screen, name, pageCount] of [
  ['PerformanceDetail', 'performance', 3],
  ['ConcentrationDetail', 'concentration', 3],
  ['MoversDetail', 'movers', 4],
  ['WeekDetail', 'week', 2],
] as const) {
  test(`${name} detail`, async ({ app, page, capture }) => {
    await app.signIn();
    await app.openScreen(screen);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await expect(page.getByLabel('Loading')).toHaveCount(0);
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      await capture(`${name}-${pageNumber}`);
      await app.scrollBy(SCROLL_DISTANCE_PX);
    }
  });
}

test('one account over a month', async ({ app, page, capture }) => {
  await app.signIn();
  await page.getByRole('radio', { name: '1M' }).click();
  await app.tap(/Choose an account/);
  await page.getByRole('radio', { name: /Roth IRA/ }).click();
  await expect(page.getByRole('button', { name: /^Roth IRA/ })).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await capture('one-account');
  await app.tap('Concentration');
  await page.getByRole('radio', { name: 'Inside funds' }).click();
  await capture('one-account-look-through');
});

test('detail screen states', async ({ app, page, capture }) => {
  await app.stubPending('/portfolio/concentration*');
  await app.stubError('/portfolio/holdings/*');
  await app.signIn();
  await app.openScreen('ConcentrationDetail');
  await capture('detail-loading');
  await app.openScreen('HoldingDetail', { symbol: 'NVDA' });
  await expect(page.getByText('We couldn’t load your NVDA position.')).toBeVisible();
  await capture('detail-error');
  await app.openScreen('WeekDetail');
  await expect(page.getByText('Biggest moves')).toBeVisible();
  await app.goOffline();
  await capture('detail-offline');
  await app.openScreen('PerformanceDetail');
  await capture('detail-offline-uncached');
});

test('holding', async ({ app, page, capture }) => {
  await app.signIn({ mode: 'trading' });
  await app.openScreen('HoldingDetail', { symbol: 'NVDA' });
  await expect(page.getByText('Analyst targets')).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await capture('holding-1');
  await app.scrollBy(SCROLL_DISTANCE_PX);
  await capture('holding-2');
  await page.getByRole('button', { name: 'What is cost basis?' }).click();
  await capture('term-sheet');
  await page.getByRole('button', { name: 'Close' }).click();
  await app.openScreen('HoldingDetail', { symbol: 'TSLA' });
  await expect(page.getByText('You don’t hold TSLA')).toBeVisible();
  await capture('holding-not-held');
});

test('no connection', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await expect(page.getByText('See what you really own')).toBeVisible();
  await capture('no-connection');
});

test('loading and timeout', async ({ app, page, capture }) => {
  await app.stubPending('/portfolio');
  await app.signIn();
  await capture('loading');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('timeout');
});

test('failed card', async ({ app, page, capture }) => {
  await app.stubError('/portfolio/performance*');
  await app.signIn();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('failed-card');
});

test('failed first sync', async ({ app, page, capture }) => {
  const notices = [{ kind: 'sync_failed', names: ['Alder Securities'] }];
  const api = await app.signIn();
  const portfolio = await (await api.get('/portfolio')).json();
  await app.stubResponse('/portfolio', { ...portfolio, as_of: null, notices });
  await app.reloadWithoutCache();
  await expect(page.getByText('We couldn’t reach Alder Securities')).toBeVisible();
  await capture('first-sync-failed');
});

test('broker and market data outage', async ({ app, page, server, capture }) => {
  await app.signIn();
  await server.setFailures({ broker_outage: true, market_data_outage: true });
  await server.runJob('sync_connections');
  await app.reloadWithoutCache();
  await expect(page.getByText(/We couldn’t reach Alder Securities/)).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await capture('outage');
});

test('offline', async ({ app, page, capture }) => {
  await app.signIn();
  await expect(page.getByText(/pts (ahead|behind)/)).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await app.goOffline();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await capture('offline');
  await app.openScreen('HoldingDetail', { symbol: 'NVDA' });
  await expect(page.getByText('Your position')).toBeVisible();
  await capture('offline-holding');
});

test('needs re-authentication, in euros', async ({ app, page, server, capture }) => {
  const api = await app.signIn();
  await api.patch('/me', { data: { display_currency: 'EUR' } });
  await server.setFailures({ broker_refusal: true });
  await server.runJob('sync_connections');
  await app.reloadWithoutCache();
  await expect(page.getByText(/In EUR at the rate of/)).toBeVisible();
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await capture('needs-reauth');
  await app.openScreen('HoldingDetail', { symbol: 'NVDA' });
  await expect(page.getByText('Analyst targets')).toBeVisible();
  await capture('needs-reauth-holding');
});

test.describe('hard content', () => {
  test.use({ scenario: HARD_CONTENT_SCENARIO, viewport: { width: 320, height: 844 } });

  for (const currency of ['USD', 'JPY']) {
    test(`at 320 points in ${currency}`, async ({ app, page, capture }) => {
      const prefix = `hard-${currency.toLowerCase()}`;
      const api = await app.signIn({ mode: 'trading' });
      await api.patch('/me', { data: { display_currency: currency } });
      await app.reloadWithoutCache();
      await expect(page.getByText('Performance details')).toBeVisible();
      await expect(page.getByLabel('Loading')).toHaveCount(0);
      for (const pageNumber of [1, 2, 3]) {
        await capture(`${prefix}-${pageNumber}`);
        await app.scrollBy(SCROLL_DISTANCE_PX);
      }
      await app.openScreen('HoldingDetail', { symbol: 'GLOBX' });
      await expect(page.getByText('Your position')).toBeVisible();
      await capture(`${prefix}-holding`);
      await app.openScreen('HoldingDetail', { symbol: 'PRIVATE' });
      await expect(page.getByText('No price available')).toBeVisible();
      await capture(`${prefix}-unpriced`);
      await app.openScreen('ConcentrationDetail');
      await expect(page.getByText('Sectors')).toBeVisible();
      await capture(`${prefix}-concentration`);
      await app.openScreen('MoversDetail');
      await expect(page.getByText('How it adds up')).toBeVisible();
      await capture(`${prefix}-movers`);
    });
  }

  test('on the first day of history', async ({ app, page, capture }) => {
    await app.signIn();
    await app.openScreen('PerformanceDetail');
    await expect(page.getByText('How it’s calculated')).toBeVisible();
    await capture('first-day-performance');
    await app.openScreen('WeekDetail');
    await expect(page.getByText('Your history starts now')).toBeVisible();
    await capture('first-day-week');
  });

  test('in an empty account', async ({ app, page, capture }) => {
    await app.signIn();
    await app.tap(/Choose an account/);
    await page.getByRole('radio', { name: /Empty IRA/ }).click();
    await expect(page.getByText('No investments yet')).toBeVisible();
    await expect(page.getByLabel('Loading')).toHaveCount(0);
    await capture('empty-account');
  });
});

for (const holdingCount of [1, 500]) {
  test.describe(`${holdingCount} holdings`, () => {
    test.use({ scenario: buildLargeScenario(holdingCount) });

    test('list', async ({ app, page, capture }) => {
      await app.signIn();
      await expect(page.getByText('Performance details')).toBeVisible();
      await expect(page.getByLabel('Loading')).toHaveCount(0);
      await app.scrollBy(SCROLL_DISTANCE_PX);
      await expect(page.getByText('Company S001').first()).toBeAttached();
      await capture(`holdings-${holdingCount}`);
    });
  });
}
