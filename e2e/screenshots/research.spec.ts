import { expect, test } from '../fixtures';

const SCROLL_DISTANCE_PX = 620;

test('search', async ({ app, page, capture }) => {
  await app.signIn();
  await app.openScreen('Search');
  await expect(page.getByText('Your holdings')).toBeVisible();
  await capture('search-suggestions');
  await page.getByRole('textbox').fill('vangard');
  await expect(page.getByRole('button', { name: /VTI/ })).toBeVisible();
  await capture('search-results');
  await page.getByRole('textbox').fill('qqzzxx');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await capture('search-empty');
});

test('search without a connection', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Search');
  await expect(page.getByText('Look up any company or fund')).toBeVisible();
  await capture('search-prompt');
  await app.openScreen('Research', { symbol: 'NOPE' });
  await expect(page.getByText('We don’t cover NOPE')).toBeVisible();
  await capture('not-found');
});

for (const [symbol, name] of [
  ['COST', 'company'],
  ['VOO', 'fund'],
] as const) {
  test(name, async ({ app, page, capture }) => {
    await app.signIn();
    await app.openScreen('Research', { symbol });
    await expect(page.getByText('What to watch')).toBeVisible();
    await expect(page.getByLabel('Loading')).toHaveCount(0);
    for (const pageNumber of [1, 2, 3]) {
      await capture(`${name}-${pageNumber}`);
      await app.scrollBy(SCROLL_DISTANCE_PX);
    }
  });
}

test('states', async ({ app, page, capture }) => {
  await app.stubPending('/instruments/AMD');
  await app.stubError('/instruments/TSLA');
  await app.signIn();
  await app.openScreen('Research', { symbol: 'AMD' });
  await capture('loading');
  await app.openScreen('Research', { symbol: 'TSLA' });
  await expect(page.getByText('We couldn’t load TSLA.')).toBeVisible();
  await capture('error');
  await app.openScreen('Research', { symbol: 'COST' });
  await expect(page.getByText(/You already own/)).toBeVisible();
  await app.goOffline();
  await capture('offline');
  await app.openScreen('Search');
  await capture('search-offline');
});

test.describe('at 320 points', () => {
  test.use({ viewport: { width: 320, height: 844 } });

  test('a week of a held company', async ({ app, page, capture }) => {
    await app.signIn();
    await app.openScreen('Research', { symbol: 'NVDA' });
    await page.getByRole('radio', { name: '1W' }).last().click();
    await expect(page.getByText(/You already own/)).toBeVisible();
    await capture('narrow');
  });
});
