import { buildGoal } from '@test/factories/goals';

import { expect, test } from '../fixtures';

test('goals', async ({ app, page, capture }) => {
  const api = await app.signIn();
  await app.openScreen('Goals');
  await expect(page.getByText('What are you investing for?')).toBeVisible();
  await capture('empty');

  await app.tap('Add a goal');
  await app.tap('Save goal');
  await capture('editor-invalid');

  const [first, second] = (await (await api.get('/accounts')).json()).results.map(({ id }: { id: string }) => id);
  const year = new Date().getFullYear();
  for (const [name, target_amount, target_date, account_ids] of [
    ['House deposit', '150000', `${year + 2}-06-15`, [first]],
    ['Retirement', '1000000', `${year + 28}-03-15`, [first, second]],
    ['Master’s degree', '45000', `${year + 1}-09-01`, [second]],
  ]) {
    await api.post('/goals', { data: { name, target_amount, target_date, account_ids } });
  }
  await app.reloadWithoutCache();
  await app.openScreen('Goals');
  await expect(page.getByText('Retirement', { exact: true })).toBeVisible();
  await capture('list');

  await app.tap(/^House deposit/);
  await expect(page.getByLabel('Target amount')).toBeVisible();
  await capture('editor');

  await page.setViewportSize({ width: 320, height: 640 });
  await capture('editor-small');
  await page.setViewportSize({ width: 390, height: 844 });

  await app.tap('Delete goal');
  await capture('delete');
});

test('hard content', async ({ app, page, capture }) => {
  const results = [
    buildGoal({
      id: '1',
      name: 'Emergency fund',
      status: 'reached',
      progress: '1.28',
      current_amount: '192000',
      monthly_amount: null,
    }),
    buildGoal({ id: '2', name: 'New car', status: 'overdue', target_date: '2025-11-01', monthly_amount: null }),
    buildGoal({
      id: '3',
      name: 'A sabbatical year travelling through Japan, Korea and Vietnam by train',
      currency: 'JPY',
      progress: '0.617',
      current_amount: '1234567890',
      target_amount: '2000000000',
      monthly_amount: '26394210',
    }),
    buildGoal({ id: '4', name: 'Wedding', accounts: [], current_amount: null, progress: null, remaining_amount: null }),
  ];
  await app.stubResponse('/goals', { results });
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Goals');
  await expect(page.getByText('New car')).toBeVisible();
  await capture('states');

  await page.setViewportSize({ width: 320, height: 844 });
  await app.goOffline();
  await capture('small-offline');
});

test('loading and error', async ({ app, page, capture }) => {
  await app.stubError('/goals');
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Goals');
  await capture('loading');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');
});
