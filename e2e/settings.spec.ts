import { FAKE_PUSH_TOKEN } from '../dev/standIns/pushes';
import { TEST_EMAIL } from './AppDriver';
import { allowNotifications, checkAlertsAtPrices, submitAlertText } from './alertSteps';
import { buildItem, createBasket } from './basketSteps';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.signIn();
  await app.openScreen('Settings');
});

test('deleting the account returns to Welcome, and signing in again gives an empty app @acceptance', async ({
  app,
  page,
}) => {
  const api = await app.signIn();
  await api.post('/alerts', { data: { kind: 'price_below', symbol: 'ABC', threshold: '150' } });
  await api.post('/goals', {
    data: { name: 'House', target_amount: '9000', target_date: '2099-06-01', account_ids: [] },
  });
  await createBasket(api, [buildItem('NVDA', 0.5), buildItem('AMD', 0.5)]);
  await app.openScreen('Thread', { question: 'How much cash do I have?' });
  await expect(page.getByRole('button', { name: 'Copy answer' })).toBeVisible();

  await app.openScreen('Settings');
  await expect(page.getByRole('button', { name: /Alder Securities/ })).toBeVisible();
  await app.tap('Delete account');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await app.tap('Delete my account');
  await expect(page.getByText('Your account and all its data have been deleted.')).toBeVisible();
  await expect(page.getByLabel('Your e-mail')).toBeVisible();

  await app.requestCode();
  await app.enterCode();
  await app.tap('I understand and accept');
  await expect(page.getByRole('heading', { name: 'Supported brokers' })).toBeVisible();
  await app.dismissBanners();
  await app.tap('Close');
  await expect(page.getByText('See what you really own')).toBeVisible();
  await page.getByRole('tab', { name: 'Ask' }).click();
  await expect(page.getByText('Try asking')).toBeVisible();
  await page.getByRole('tab', { name: 'Ideas' }).click();
  await expect(page.getByText('No baskets yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Connect a broker' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Alder Securities/ })).toHaveCount(0);
  await app.tap('Goals');
  await expect(page.getByText('What are you investing for?')).toBeVisible();
});

test('signing out leaves nothing of the user on the device', async ({ app, page }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Alder Securities');
  await app.tap('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Your e-mail')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(/Alder Securities|investor@|refresh/);
});

test('signing out offline stops notifications once the phone is online again', async ({ app, page, server }) => {
  await app.openScreen('Alerts');
  await submitAlertText(page, 'ABC under 150');
  await allowNotifications(page);
  await app.openScreen('Settings');
  await app.goOffline();
  await app.tap('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Your e-mail')).toBeVisible();

  const signOutResponse = page.waitForResponse('**/auth/sign-out');
  await app.goOnline();
  await signOutResponse;
  await checkAlertsAtPrices(server, { ABC: 149 });

  const { pushes } = await server.getOutbox();
  expect(pushes.map(({ token }) => token)).not.toContain(FAKE_PUSH_TOKEN);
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
