import { expect, test } from '../fixtures';

test('linking', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('ConnectBroker');
  await expect(page.getByText('Alder Securities')).toBeVisible();
  await capture('list');

  await page.getByLabel('Search brokers').fill('oak');
  await capture('no-match');
  await app.tap('Show all brokers');

  await app.goOffline();
  await capture('offline');
  await app.goOnline();

  await app.tap('Alder Securities');
  await capture('access');

  await app.tap('Continue to sign in');
  await expect(app.getBrokerPageButton('Allow access')).toBeVisible();
  await capture('hosted-login');

  await app.getBrokerPageButton('Simulate a failed sign-in').click();
  await expect(page.getByText('wasn’t connected')).toBeVisible();
  await capture('failed');

  await app.tap('Try again');
  await app.getBrokerPageButton('Allow access').click();
  await expect(page.getByText('Alder Securities is connected')).toBeVisible();
  await capture('linked');
});

test('first sync at a slow broker', async ({ app, page, server, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('BrokerLogin', { brokerId: 'alder', mode: 'read_only' });
  await expect(app.getBrokerPageButton('Allow access')).toBeVisible();
  await server.setFailures({ broker_delay: true });
  await app.getBrokerPageButton('Allow access').click();
  await expect(page.getByText('Reading your accounts')).toBeVisible();
  await capture('login-completing');

  await app.tap('See my portfolio');
  await expect(page.getByText('Building your history')).toBeVisible();
  await capture('first-sync');

  await server.setFailures({ broker_delay: false });
  await expect(page.getByText('Building your history')).toBeHidden();
});

test('linking that takes over 15 seconds', async ({ app, page, capture }) => {
  await app.signIn({ brokerIds: [] });
  await app.openScreen('BrokerLogin', { brokerId: 'alder', mode: 'read_only' });
  await app.stubPending('/broker-logins/complete');
  await app.getBrokerPageButton('Allow access').click();
  await expect(page.getByText('This is taking longer than usual.')).toBeVisible();
  await capture('login-slow');
});

test('loading and errors', async ({ app, page, capture }) => {
  await app.stubError('/brokers');
  await app.signIn({ brokerIds: [] });
  await app.openScreen('ConnectBroker');
  await capture('loading');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('error');

  await app.stubPending('/broker-logins');
  await app.openScreen('BrokerLogin', { brokerId: 'alder', mode: 'read_only' });
  await capture('login-loading');
});
