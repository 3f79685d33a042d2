import type { APIRequestContext, Page } from '@playwright/test';

import type { LinkedAccount, OrderDetail } from '@/services/api/generated';

export async function getFirstAccount(api: APIRequestContext): Promise<LinkedAccount> {
  return (await (await api.get('/accounts')).json()).results[0];
}

export async function createDraft(api: APIRequestContext, fields: object = {}): Promise<OrderDetail> {
  const data = { account_id: (await getFirstAccount(api)).id, symbol: 'KO', side: 'buy', quantity: '4', ...fields };
  return (await api.post('/orders', { data })).json();
}

export async function confirmOnDevice(page: Page, answer: 'Pass check' | 'Fail check' = 'Pass check'): Promise<void> {
  await page.getByRole('button', { name: /^Confirm/ }).click();
  await page.getByRole('button', { name: answer }).click();
}
