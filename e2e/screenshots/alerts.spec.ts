import type { APIRequestContext } from '@playwright/test';

import { allowNotifications, checkAlertsAtPrices, sendRecapNow, submitAlertText } from '../alertSteps';
import { expect, test } from '../fixtures';

const ACTIVE_ALERT_LIMIT = 50;

async function createAlert(api: APIRequestContext, kind: string, symbol: string, threshold: number): Promise<string> {
  return (await (await api.post('/alerts', { data: { kind, symbol, threshold } })).json()).id;
}

test('list', async ({ app, page, server, capture }) => {
  const api = await app.signIn();
  await sendRecapNow(api, server, 'weekly');
  await createAlert(api, 'price_below', 'AAPL', 270);
  await api.post(`/alerts/${await createAlert(api, 'price_above', 'AMZN', 260)}/pause`);
  await checkAlertsAtPrices(server, { AAPL: 269.85, NVDA: 187.3, AMZN: 231.8 });
  await createAlert(api, 'pct_move', 'MSFT', 3);
  await createAlert(api, 'price_below', 'NVDA', 170);
  await app.openScreen('Alerts');
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await capture('notifications-off');

  await page.getByText('Turn on notifications').click();
  await allowNotifications(page);
  await capture('list');
  await app.swipeLeft(page.getByText('MSFT moves 3% in a day'));
  await capture('swipe');
  await page.getByRole('button', { name: 'Delete', exact: true }).nth(1).click();
  await capture('delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByText('NVDA below $170').click();
  await expect(page.getByText('Nvidia', { exact: true }).last()).toBeVisible();
  await capture('edit');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByText(/^Your week/).click();
  await expect(page.getByText(/this week, while/)).toBeVisible();
  await capture('recap');

  await app.openScreen('Alerts');
  await app.goOffline();
  await capture('offline');
  await page.setViewportSize({ width: 320, height: 640 });
  await app.scrollBy(240);
  await capture('narrow');
});

test('creation', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await capture('empty');

  await page.getByRole('button', { name: 'New alert' }).click();
  await page.getByRole('button', { name: 'Set alert' }).last().click();
  await capture('form-errors');
  await page.getByLabel('Search by name or symbol').fill('micro');
  await expect(page.getByText('Microsoft', { exact: true })).toBeVisible();
  await capture('form-search');
  await page.getByText('Microsoft', { exact: true }).click();
  await page.getByRole('radio', { name: 'Big move' }).click();
  await page.getByRole('button', { name: '5% in a day' }).click();
  await capture('form-move');
  await page.getByRole('radio', { name: 'Recap' }).click();
  await capture('form-recap');
  await page.getByRole('button', { name: 'Set alert' }).last().click();
  await page.getByRole('button', { name: "Don't allow" }).click();

  await submitAlertText(page, 'ABC under 160');
  await expect(page.getByText(/is already below/)).toBeVisible();
  await capture('denied-and-already-met');
});

test('draft', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Alerts');
  await submitAlertText(page, 'tell me when Nvidia hits 200');
  await expect(page.getByRole('textbox', { name: 'Price' })).toHaveValue('200');
  await capture('form-draft');
  await page.getByRole('radio', { name: 'Drops below' }).click();
  await capture('form-already-met');
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole('radio', { name: 'Recap' }).click();
  await capture('form-narrow');
});

test('cards', async ({ app, page, capture }) => {
  await app.signIn();
  await app.openScreen('Thread', { question: 'let me know if ABC drops below 150' });
  await page.getByRole('button', { name: 'Allow', exact: true }).click({ timeout: 30_000 });
  await capture('card');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByText('Removed')).toBeVisible();
  await capture('card-removed');
  await page.getByPlaceholder('Ask a follow-up').fill('alert me if Tesla drops 5%');
  await page.getByRole('button', { name: 'Send' }).last().click();
  await expect(page.getByText('Finish this alert')).toBeVisible();
  await capture('card-unfinished');
});

test('limit', async ({ app, page, capture }) => {
  const api = await app.signIn({ brokerIds: [] });
  for (let index = 0; index < ACTIVE_ALERT_LIMIT; index++)
    await createAlert(api, 'price_above', 'BRK.B', 9000.5 + index);
  await app.openScreen('Alerts');
  await expect(page.getByText(/Pause or delete one/)).toBeVisible();
  await capture('limit');
});

test('loading', async ({ app, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.stubPending('/alerts');
  await app.openScreen('Alerts');
  await capture('loading');
});

test('error', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.stubError('/alerts');
  await app.openScreen('Alerts');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible({ timeout: 20_000 });
  await capture('error');
});
