import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import { expect, test } from './fixtures';

async function expireAccessToken(page: Page) {
  await page.evaluate(() => {
    const session = JSON.parse(localStorage.getItem('session') ?? '');
    localStorage.setItem('session', JSON.stringify({ ...session, access: 'expired' }));
  });
}

test('a new user signs in by code and must accept the disclaimer before the app continues @acceptance', async ({
  app,
  page,
}) => {
  await app.open();
  await app.requestCode();
  await app.enterCode();
  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();

  await app.open('/portfolio');
  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);

  await app.tap('I understand and accept');
  await expect(page.getByRole('tab', { name: 'Portfolio' })).toBeVisible();
});

test('a wrong code is refused and the right one still works', async ({ app, page, server }) => {
  await app.open();
  await app.requestCode('ada@example.com');
  const code = await server.getLatestCode('ada@example.com');
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();

  await app.enterCode('ada@example.com');
  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} sign-in leads through the disclaimer to Connect Broker`, async ({ app, page }) => {
    await app.open();
    await app.tap(`Continue with ${provider}`);
    await app.tap(/^Continue$/);
    await app.tap('I understand and accept');

    await expect(page.getByRole('heading', { name: 'Supported brokers' })).toBeVisible();
  });
}

test('the development entry shows the e-mailed code as a banner', async ({ app, page, server }) => {
  await app.open();
  await app.requestCode('ada@example.com');

  await expect(page.getByTestId('outbox-banner')).toContainText(await server.getLatestCode('ada@example.com'));
});

test('one tap signs in to the sample portfolio', async ({ app, page }) => {
  await app.open();
  await app.tap('Try a sample portfolio');
  await page.getByRole('tab', { name: 'Settings' }).click();

  await expect(page.getByRole('button', { name: /Alder Securities/ })).toBeVisible();
});

test('an invalid access token is refreshed without a new sign-in', async ({ app, page }) => {
  await app.signIn();
  await expireAccessToken(page);
  await app.open('/settings');
  await app.tap('Display currency');

  await expect(page.getByRole('radio', { name: /Euro/ })).toBeVisible();
});

test('a refresh whose response is lost does not sign the user out', async ({ app, page }) => {
  await app.signIn();
  await page.route(`${API_URL}/auth/refresh`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await expireAccessToken(page);
  await app.reloadWithoutCache('/settings');

  await expect(page.getByRole('button', { name: /Alder Securities/ })).toBeVisible();
});

test('an unreachable server leads to Welcome, where a retry needs no code', async ({ app, page }) => {
  await app.signIn();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.openScreen('Goals');
  await expect(page.getByText('We can’t reach Plainstake')).toBeVisible();

  await page.unrouteAll();
  await app.tap('Try again');
  await expect(page.getByRole('tab', { name: 'Portfolio' })).toBeVisible();
});
