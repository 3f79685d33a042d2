import { expect, test } from './fixtures';

test('a misspelled name leads to research without a connection', async ({ app, page }) => {
  await app.signIn({ brokerIds: [] });
  await page.getByRole('button', { name: 'Research a company first' }).click();

  await page.getByRole('textbox').fill('costko');
  await page.getByRole('button', { name: /Costco/ }).click();

  await expect(page.getByRole('img', { name: /COST: .*S&P 500: / })).toBeVisible();
  await expect(page.getByText(/^Source: .+ · \w{3} \d+, \d{4}/)).toBeVisible();
  await expect(page.getByText('Next earnings')).toBeVisible();
});

test('research says what the user already owns through a fund', async ({ app, page }) => {
  await app.signIn();

  await app.openScreen('Research', { symbol: 'COST' });

  await expect(page.getByText(/You already own \$\d+/)).toBeVisible();
});

test('a fund’s constituent opens its own research', async ({ app, page }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Research', { symbol: 'VOO' });

  await page.getByRole('button', { name: /^AAPL/ }).click();

  await expect(page.getByRole('button', { name: 'Ask about AAPL' })).toBeVisible();
});
