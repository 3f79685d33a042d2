import { expect, test } from '../fixtures';

test('connections', async ({ app, page, server, capture }) => {
  const api = await app.signIn({ brokerIds: ['alder', 'birchwood'], mode: 'trading' });
  const accounts: { id: string }[] = (await (await api.get('/accounts')).json()).results;
  const goal = { name: 'House deposit', target_amount: '150000', target_date: '2099-06-01' };
  await api.post('/goals', { data: { ...goal, account_ids: accounts.map(({ id }) => id) } });
  await app.reloadWithoutCache('/settings');
  await expect(page.getByRole('button', { name: /Alder Securities/ })).toBeVisible();
  await capture('settings');

  await app.scrollBy(600);
  await capture('settings-scrolled');

  await app.tap('Alder Securities');
  await capture('connection');

  await app.tap('Remove connection');
  await expect(page.getByRole('dialog').getByText('House deposit')).toBeVisible();
  await capture('remove-connection');

  await server.setFailures({ broker_refusal: true });
  await api.post('/sync');
  await app.reloadWithoutCache('/settings');
  await expect(page.getByText('Sign in again to keep syncing').first()).toBeVisible();
  await app.goOffline();
  await capture('settings-reauth-offline');
  await app.goOnline();

  await app.tap('Alder Securities');
  await capture('connection-reauth');

  await app.tap(/^Sign in again/);
  await app.getBrokerPageButton('Cancel').click();
  await expect(page.getByText('Sign-in didn’t finish')).toBeVisible();
  await capture('reauth-cancelled');
});

test('preferences and account', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('Settings');
  await app.tap('Sign out');
  await capture('sign-out');
  await app.tap('Cancel');

  await app.openScreen('CurrencyPicker');
  await expect(page.getByRole('radio', { name: /Euro/ })).toBeVisible();
  await capture('currency');

  await app.openScreen('ChangeEmail');
  await capture('change-email');

  await app.openScreen('DisclaimerDetail');
  await capture('disclaimer');

  await app.openScreen('DeleteAccount');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await capture('delete-account');

  await app.tap('Delete my account');
  await expect(page.getByText('have been deleted')).toBeVisible();
  await capture('deleted');
});
