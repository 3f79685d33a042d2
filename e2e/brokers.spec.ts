import { expect, test } from './fixtures';

test.describe('linking', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn({ brokerIds: [] });
    await app.openScreen('ConnectBroker');
  });

  test('a trading broker is linked read-only by default', async ({ app, page }) => {
    await page.getByLabel('Search brokers').fill(' alder ');
    await app.tap('Alder Securities');
    await app.tap('Continue to sign in');
    await app.getBrokerPageButton('Allow access').click();

    await expect(page.getByRole('heading', { name: 'Alder Securities is connected' })).toBeVisible();
    await expect(page.getByText('Access is read-only')).toBeVisible();
    await expect(page.getByRole('heading', { name: '2 accounts' })).toBeVisible();

    await app.tap('See my portfolio');
    await expect(page.getByRole('tab', { name: 'Portfolio' })).toHaveAttribute('aria-selected', 'true');
  });

  test('trading stays off when the broker grants less than was asked', async ({ app, page }) => {
    await app.tap('Alder Securities');
    await page.getByRole('radio', { name: /Trading/ }).click();
    await app.tap('Continue to sign in');
    await app.getBrokerPageButton('Allow read-only access').click();

    await expect(page.getByText('Access is read-only')).toBeVisible();
  });

  for (const [buttonName, message] of [
    ['Cancel', 'The sign-in was cancelled'],
    ['Simulate a failed sign-in', 'Your broker didn’t accept the sign-in'],
  ] as const) {
    test(`"${buttonName}" returns to the list with a retry`, async ({ app, page }) => {
      await app.tap('Birchwood Invest');
      await app.getBrokerPageButton(buttonName).click();
      await expect(page.getByText(message)).toBeVisible();

      await app.tap('Try again');
      await app.getBrokerPageButton('Allow access').click();
      await expect(page.getByRole('heading', { name: 'Birchwood Invest is connected' })).toBeVisible();
    });
  }
});

test('signing in again repairs a connection that the broker refused', async ({ app, page, server }) => {
  const api = await app.signIn();
  await server.setFailures({ broker_refusal: true });
  await api.post('/sync');
  await app.reloadWithoutCache('/settings');

  await app.tap('Sign in again to keep syncing');
  await app.tap(/^Sign in again/);
  await app.getBrokerPageButton('Allow access').click();

  await expect(page.getByText('Alder Securities is connected again.')).toBeVisible();
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
});

test('removing a connection first lists the goals that it affects', async ({ app, page }) => {
  const api = await app.signIn();
  const [account] = (await (await api.get('/accounts')).json()).results;
  const goal = { name: 'House deposit', target_amount: '150000', target_date: '2099-06-01', account_ids: [account.id] };
  await api.post('/goals', { data: goal });

  await app.openScreen('ConnectionDetail', { connectionId: account.connection_id });
  await app.tap('Remove connection');
  await expect(page.getByRole('dialog').getByText('House deposit')).toBeVisible();
  await app.tap(/^Remove$/);

  await expect(page.getByText('Alder Securities was removed.')).toBeVisible();
  expect((await (await api.get('/connections')).json()).results).toEqual([]);
});

test('a goal keeps its input while the user connects a broker for it', async ({ app, page }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('GoalEditor');
  await page.getByLabel('Name').fill('House deposit');

  await app.tap('Connect a broker');
  await app.tap('Birchwood Invest');
  await app.getBrokerPageButton('Allow access').click();
  await app.tap(/^Continue$/);

  await expect(page.getByRole('checkbox', { name: /Joint account/ })).toBeVisible();
  await expect(page.getByLabel('Name')).toHaveValue('House deposit');
});
