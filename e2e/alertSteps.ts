import type { APIRequestContext, Page } from '@playwright/test';

import type { ServerDriver } from './ServerDriver';

const FIRST_TIME_ZONE = 'Pacific/Kiritimati';
const LAST_TIME_ZONE = 'Pacific/Pago_Pago';
const MILLISECONDS_PER_HOUR = 3_600_000;

export async function submitAlertText(page: Page, text: string): Promise<void> {
  await page.getByLabel('Describe an alert').fill(text);
  await page.getByRole('button', { name: 'Set alert' }).click();
}

/** Answers the system prompt with Allow, and waits until the device is registered. */
export async function allowNotifications(page: Page): Promise<void> {
  const registration = page.waitForResponse('**/push-tokens');
  await page.getByRole('button', { name: 'Allow', exact: true }).click();
  await registration;
}

export async function checkAlertsAtPrices(server: ServerDriver, prices: Record<string, number>): Promise<void> {
  await server.setMarket({ prices });
  await server.runJob('check_price_alerts');
}

/** Makes a recap due at any hour: it is set for later today, and the user's time zone then moves 25 hours ahead. */
export async function sendRecapNow(
  api: APIRequestContext,
  server: ServerDriver,
  frequency: 'daily' | 'weekly',
): Promise<void> {
  const { time_zone } = await (await api.get('/me')).json();
  const inTwoHours = new Date(Date.now() + 2 * MILLISECONDS_PER_HOUR);
  const formatRecapTime = (options: Intl.DateTimeFormatOptions): string =>
    inTwoHours.toLocaleString('en-GB', { timeZone: LAST_TIME_ZONE, ...options });
  const days = frequency === 'daily' ? 'DAILY' : formatRecapTime({ weekday: 'short' }).toUpperCase();

  await api.patch('/me', { data: { time_zone: LAST_TIME_ZONE } });
  await api.post('/alerts', {
    data: { kind: 'recap', schedule: `${days} ${formatRecapTime({ hour: '2-digit' })}:00` },
  });
  await api.patch('/me', { data: { time_zone: FIRST_TIME_ZONE } });
  await server.runJob('send_recaps');
  await api.patch('/me', { data: { time_zone } });
}
