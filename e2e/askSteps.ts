import { type Page, expect } from '@playwright/test';

/** Sends `question` from the visible composer and waits for its complete answer. */
export async function askQuestion(page: Page, question: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your question' }).fill(question);
  await page.getByRole('button', { name: 'Send' }).click();
  const exchange = page.getByText(question, { exact: true }).locator('../..');
  await expect(exchange.getByRole('button', { name: 'Copy answer' })).toBeVisible();
}
