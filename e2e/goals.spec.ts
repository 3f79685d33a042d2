import { expect, test } from './fixtures';

test.use({
  scenario: {
    benchmark: { '2026-03-02': 1000, '2026-03-03': 1010 },
    instruments: [{ symbol: 'AAA', closes: { '2026-03-02': 100, '2026-03-03': 100 } }],
    accounts: [{ broker_id: 'alder', name: 'Individual', holdings: [{ symbol: 'AAA', quantity: 10 }] }],
  },
});

test.beforeEach(async ({ app, page }) => {
  await app.signIn();
  await app.openScreen('Goals');
  await app.tap('Add a goal');
  await page.getByLabel('Name', { exact: true }).fill('House deposit');
  await page.getByLabel('Target amount').fill('$4,000');
  await page.getByLabel('Target date').fill('2099-06-01');
  await app.tap('Save goal');
});

test("a new goal shows its accounts' value as progress", async ({ page }) => {
  const card = page.getByRole('button', { name: /House deposit/ });

  await expect(card).toContainText('25%');
  await expect(card).toContainText('$1,000 of $4,000');
  await expect(card).toContainText('June 2099 · Individual');
});

test('lowering the target to the current value marks the goal as reached', async ({ app, page }) => {
  await app.tap('House deposit');
  await page.getByLabel('Target amount').tap();
  await page.getByLabel('Target amount').fill('1000');
  await app.tap('Save goal');

  await expect(page.getByRole('button', { name: /House deposit/ })).toContainText('Reached');
});

test('deleting the last goal shows the empty state', async ({ app, page }) => {
  await app.tap('House deposit');
  await app.tap('Delete goal');
  await app.tap(/^Delete$/);

  await expect(page.getByText('What are you investing for?')).toBeVisible();
});
