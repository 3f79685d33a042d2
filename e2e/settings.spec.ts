import { TEST_EMAIL } from './AppDriver';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.openScreen('Settings');
});

test('deleting the account returns to Welcome, and signing in again gives an empty app', async ({ app, page }) => {
  await expect(page.getByRole('button', { name: /Alder Securities/ })).toBeVisible();
  await app.tap('Delete account');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete my account');
  await expect(page.getByText('Your account and all its data have been deleted.')).toBeVisible();

  await app.requestCode();
  await app.enterCode();
  await app.tap('I understand and accept');
  await expect(page.getByRole('heading', { name: 'Supported brokers' })).toBeVisible();
  await app.dismissBanners();
  await app.tap('Close');
  await expect(page.getByText('See what you really own')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Connect a broker' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Alder Securities/ })).toHaveCount(0);
});

test('signing out leaves nothing of the user on the device', async ({ app, page }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Alder Securities');
  await app.tap('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Your e-mail')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Alder Securities|investor@|refresh/);
});

test('the e-mail address changes with a code sent to the new address', async ({ app, page }) => {
  await app.tap(TEST_EMAIL);
  await page.getByLabel('New e-mail').fill('New@Example.com');
  await app.tap('Send me a code');
  await app.enterCode('new@example.com');

  await expect(page.getByRole('button', { name: /^E-mail new@example.com/ })).toBeVisible();
});

test('the display currency is found by name and shown in Settings', async ({ app, page }) => {
  await app.tap('Display currency');
  await page.getByLabel('Search currencies').fill('euro');
  await page.getByRole('radio', { name: /Euro/ }).click();

  await expect(page.getByRole('button', { name: 'Display currency EUR' })).toBeVisible();
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test("the user's time zone follows the device", async ({ app }) => {
    const api = await app.signIn();

    await expect.poll(async () => (await (await api.get('/me')).json()).time_zone).toBe('Europe/Berlin');
  });
});
