import { FAKE_PUSH_TOKEN } from '../dev/standIns/pushes';
import type { ServerDriver } from './ServerDriver';
import { allowNotifications, checkAlertsAtPrices, sendRecapNow, submitAlertText } from './alertSteps';
import { expect, test } from './fixtures';

async function listPushTitles(server: ServerDriver): Promise<string[]> {
  const { pushes } = await server.getOutbox();
  return pushes.filter(({ token }) => token === FAKE_PUSH_TOKEN).map(({ title }) => title);
}

test('an alert typed in a conversation is confirmed by a card and notifies once @acceptance', async ({
  app,
  page,
  server,
}) => {
  const api = await app.signIn();
  await app.openScreen('Ask');
  await page.getByPlaceholder('Ask about your portfolio').fill('let me know if ABC drops below 150');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('ABC below $150', { exact: true })).toBeVisible({ timeout: 30_000 });
  const { alerts } = await (await api.get('/alerts')).json();
  expect(alerts).toMatchObject([{ kind: 'price_below', symbol: 'ABC', threshold: '150' }]);
  await allowNotifications(page);

  await checkAlertsAtPrices(server, { ABC: 149 });
  await checkAlertsAtPrices(server, { ABC: 148 });

  expect(await listPushTitles(server)).toEqual(['ABC fell below $150']);
  await page.getByTestId('outbox-banner').getByText('ABC fell below $150').click();
  await expect(page.getByRole('button', { name: 'Re-arm ABC fell below $150' })).toBeVisible();
});

test('undo on the card removes the alert', async ({ app, page }) => {
  const api = await app.signIn({ brokerIds: [] });
  await app.openScreen('Thread', { question: 'tell me if Apple rises above 900' });
  await page.getByRole('button', { name: "Don't allow" }).click({ timeout: 30_000 });

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText('Removed')).toBeVisible();
  expect((await (await api.get('/alerts')).json()).alerts).toEqual([]);
});

test('ambiguous text is completed in the form', async ({ app, page }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Alerts');
  await submitAlertText(page, 'tell me when ABC hits 200');
  await expect(page.getByRole('textbox', { name: 'Price' })).toHaveValue('200');

  await page.getByRole('radio', { name: 'Rises above' }).click();
  await page.getByRole('button', { name: 'Set alert' }).last().click();
  await allowNotifications(page);

  await expect(page.getByRole('button', { name: /^ABC above \$200/ })).toBeVisible();
  await expect(page.getByLabel('Describe an alert')).toHaveValue('');
});

test('an alert paused by a swipe does not fire until it is resumed', async ({ app, page, server }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Alerts');
  await submitAlertText(page, 'ABC under 150');
  await allowNotifications(page);

  await app.swipeLeft(page.getByText('ABC below $150', { exact: true }));
  await page.getByRole('button', { name: 'Pause' }).click();
  const resumeButton = page.getByRole('button', { name: 'Resume ABC below $150' });
  await expect(resumeButton).toBeVisible();
  await checkAlertsAtPrices(server, { ABC: 149 });
  expect(await listPushTitles(server)).toEqual([]);

  await resumeButton.click();
  await expect(page.getByText('Active · 1 of 50')).toBeVisible();
  await server.runJob('check_price_alerts');
  expect(await listPushTitles(server)).toHaveLength(1);
});

test('a trigger shows in Alerts when its push fails', async ({ app, page, server }) => {
  const api = await app.signIn({ brokerIds: [] });
  await api.post('/alerts', { data: { kind: 'price_below', symbol: 'ABC', threshold: '150' } });
  await server.request.patch('/dev/failures', { data: { push_failure: true } });

  await checkAlertsAtPrices(server, { ABC: 149 });

  await app.openScreen('Alerts');
  await expect(page.getByText('ABC fell below $150')).toBeVisible();
  expect((await server.getOutbox()).pushes).toEqual([]);
});

test('a recap notification opens the recap', async ({ app, page, server }) => {
  const api = await app.signIn();
  await app.openScreen('Alerts');
  await submitAlertText(page, 'ABC under 150');
  await allowNotifications(page);

  await sendRecapNow(api, server, 'weekly');
  await page.getByTestId('outbox-banner').getByText('Your weekly recap is ready').click();

  await expect(page.getByText(/this week, while the S&P 500/)).toBeVisible();
});
