import { API_URL } from '../environment';
import { expect, test } from '../fixtures';

test('sign-in', async ({ app, page, capture }) => {
  await app.open();
  await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
  await capture('welcome');

  await page.getByLabel('Your e-mail').fill('ada@example');
  await app.tap('Send me a code');
  await capture('welcome-invalid');

  await app.goOffline();
  await capture('welcome-offline');
  await app.goOnline();

  await app.requestCode();
  await page.getByLabel('6-digit code').fill('482');
  await capture('code');

  await page.getByLabel('6-digit code').fill('482000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await capture('code-incorrect');

  await app.enterCode();
  await expect(page.getByText('Before you start')).toBeVisible();
  await capture('disclaimer');
});

test('small phone', async ({ app, page, capture }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.open();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await capture('welcome-small');
  await app.requestCode('a.very.long.address.for.a.small.phone@subdomain.example.com');
  await capture('code-small');
});

test('session problems', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.stubError('/me');
  await app.reloadWithoutCache();
  await expect(page.getByText('We couldn’t load your account.')).toBeVisible();
  await capture('account-error');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await app.tap('Try again');
  await expect(page.getByText('We can’t reach Plainstake')).toBeVisible();
  await capture('welcome-unreachable');
});

test('update required', async ({ page, app, capture }) => {
  await app.stubResponse('/config', { minimum_app_version: '99.0.0' });
  await app.open();
  await expect(page.getByText('Time to update')).toBeVisible();
  await capture('update-required');
});

test('crash', async ({ page, app, capture }) => {
  await app.stubResponse('/goals', { results: [{}] });
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Goals');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('crash');
});
