import { expect, test } from './fixtures';
import { HARD_CONTENT_SCENARIO, THOUSAND_DOLLAR_SCENARIO, buildLargeScenario } from './portfolioScenarios';

test.describe('with a portfolio of $1,000', () => {
  test.use({ scenario: THOUSAND_DOLLAR_SCENARIO });

  test('Portfolio shows the connect prompt and no data without a connection @acceptance', async ({ app, page }) => {
    await app.signIn({ brokerIds: [] });

    await expect(page.getByRole('button', { name: 'Connect a broker' })).toBeVisible();
    await expect(page.getByText(/\$\d|Holdings/)).toHaveCount(0);
  });

  test('linking a read-only broker shows holdings that have no order button @acceptance', async ({ app, page }) => {
    await app.signIn({ brokerIds: [] });
    await page.getByRole('button', { name: 'Connect a broker' }).click();
    await page.getByRole('button', { name: /Birchwood/ }).click();
    await app.getBrokerPageButton('Allow access').click();
    await app.tap('See my portfolio');

    await page.getByRole('button', { name: /Acme Chips, \$350/ }).click();

    await expect(page.getByRole('button', { name: 'Explore options' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Prepare order' })).toHaveCount(0);
  });

  test('a holding on a trading connection has an order button', async ({ app, page }) => {
    await app.signIn({ mode: 'trading' });

    await page.getByRole('button', { name: /Acme Chips, \$350/ }).click();

    await expect(page.getByRole('button', { name: 'Prepare order' })).toBeVisible();
  });

  test('a concentration warning names the position at 35% @acceptance', async ({ app, page }) => {
    await app.signIn();

    await expect(page.getByText('AAA is 35% of your portfolio, above 20%.')).toBeVisible();
  });

  test('the total shows as €920 with the rate date after choosing euros @acceptance', async ({ app, page }) => {
    await app.signIn();
    await expect(page.getByText('$1,000.00')).toBeVisible();

    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /Display currency/ }).click();
    await page.getByRole('radio', { name: /Euro/ }).click();
    await page.getByRole('tab', { name: 'Portfolio' }).click();

    await expect(page.getByText('€920.00')).toBeVisible();
    await expect(page.getByText('In EUR at the rate of Mar 3, 2026')).toBeVisible();
  });

  test('offline, Ask is disabled and cached holdings show their "as of" time @acceptance', async ({ app, page }) => {
    await app.signIn();
    await expect(page.getByText('$1,000.00')).toBeVisible();

    await app.goOffline();

    await page.getByRole('tab', { name: 'Ask' }).click();
    await expect(page.getByLabel('Your question')).not.toBeEditable();
    await expect(page.getByText('Answers need a connection')).toBeVisible();
    await page.getByRole('tab', { name: 'Portfolio' }).click();
    await expect(page.getByText(/These are your holdings as of .*\d+:\d\d/)).toBeVisible();
    await expect(page.getByText('$1,000.00')).toBeVisible();
  });
});

test('dragging across the chart shows the date in place of the lead', async ({ app, page }) => {
  await app.signIn();
  await page.getByRole('img', { name: /^Chart from/ }).hover({ position: { x: 100, y: 60 } });

  await page.mouse.down();
  await page.mouse.move(220, 330, { steps: 8 });

  await expect(page.getByText(/^\w{3} \d+, \d{4}$/)).toBeVisible();
  await expect(page.getByText(/pts (ahead|behind)/)).toHaveCount(0);
});

test('holding a finger on the chart shows the date under it', async ({ app, page }) => {
  await app.signIn();
  await page.getByRole('img', { name: /^Chart from/ }).hover({ position: { x: 100, y: 60 } });

  await page.mouse.down();

  await expect(page.getByText(/^\w{3} \d+, \d{4}$/)).toBeVisible();
});

test('the account selector shows the total of one account', async ({ app, page }) => {
  const api = await app.signIn();
  const { accounts } = await (await api.get('/portfolio')).json();
  const expectedTotal = Number(accounts[1].value).toLocaleString('en-US', { style: 'currency', currency: 'USD' });

  await page.getByRole('button', { name: /Choose an account/ }).click();
  await page.getByRole('radio', { name: accounts[1].name }).click();

  await expect(page.getByText(expectedTotal, { exact: true })).toBeVisible();
});

test.describe('with 500 holdings', () => {
  test.use({ scenario: buildLargeScenario(500) });

  test('only the rows near the screen are rendered', async ({ app, page }) => {
    await app.signIn();
    await expect(page.getByText('Performance details')).toBeVisible();

    await app.scrollBy(100_000);

    await expect(page.getByText('Company S500')).toBeVisible();
    expect(await page.getByRole('button', { name: /Company S\d+/ }).count()).toBeLessThan(50);
  });
});

test.describe('at 320 points', () => {
  test.use({ scenario: HARD_CONTENT_SCENARIO, viewport: { width: 320, height: 844 } });

  test('a ten-digit amount leaves a long name the width of its row', async ({ app, page }) => {
    await app.signIn();
    await expect(page.getByText('Performance details')).toBeVisible();

    await app.scrollBy(100_000);

    const name = page.getByRole('button', { name: /^Global Small.*, \$12,345,678/ }).getByText(/^Global Small/);
    expect((await name.boundingBox())?.width).toBeGreaterThan(200);
  });
});

test('sorting by name puts Amazon above Nvidia', async ({ app, page }) => {
  await app.signIn();
  const getRowTop = async (name: RegExp) => (await page.getByRole('button', { name }).boundingBox())?.y ?? NaN;
  await expect(page.getByText(/pts (ahead|behind)/)).toBeVisible();
  await app.scrollBy(100_000);

  await page.getByRole('button', { name: /^Sort holdings/ }).click();
  await page.getByRole('radio', { name: 'By name' }).click();

  await expect.poll(async () => (await getRowTop(/Nvidia, \$/)) - (await getRowTop(/Amazon, \$/))).toBeGreaterThan(0);
});
