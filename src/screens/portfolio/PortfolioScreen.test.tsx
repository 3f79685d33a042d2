import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { errors } from '@/i18n/en-US/errors';
import { replyWithError, stubApi } from '@test/api';
import { buildConnection } from '@test/factories/brokers';
import {
  buildConcentration,
  buildDailyMovers,
  buildPerformance,
  buildPerformanceDetail,
  buildPortfolio,
  buildPortfolioAccount,
  buildPosition,
  buildWeekSummary,
} from '@test/factories/portfolio';
import { renderScreen, setOnline } from '@test/render';

const APPLE = buildPosition({ symbol: 'AAPL', name: 'Apple', value: '100', quantity: '2', weight: '0.1' });
const TWO_ACCOUNTS = [buildPortfolioAccount(), buildPortfolioAccount({ id: 'account-2', name: 'Roth IRA' })];

async function renderPortfolio(portfolio = buildPortfolio()) {
  stubApi('GET /portfolio', portfolio);
  return renderScreen('Portfolio');
}

async function selectAccount(name: RegExp) {
  await userEvent.press(await screen.findByRole('button', { name: /Choose an account/ }));
  await userEvent.press(await screen.findByRole('radio', { name }));
}

function pullToRefresh() {
  return act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
}

beforeEach(() => {
  stubApi('GET /connections', { results: [] });
  stubApi('GET /portfolio/performance', buildPerformance());
  stubApi('GET /portfolio/movers', buildDailyMovers());
  stubApi('GET /portfolio/week', buildWeekSummary());
});

describe('summary', () => {
  it('shows the total and the day change', async () => {
    await renderPortfolio();

    expect(await screen.findByText('$1,000.00')).toBeVisible();
    expect(screen.getByText('▲ $10.00 (1.01%) today')).toBeVisible();
  });

  it('names the trading day when it is not today', async () => {
    await renderPortfolio(buildPortfolio({ trading_day: '2020-03-06', day_change: '-10', day_return: -0.01 }));

    expect(await screen.findByText('▼ $10.00 (1.00%) on Mar 6, 2020')).toBeVisible();
  });

  it('gives the rate date and labels returns as in dollars for another currency', async () => {
    await renderPortfolio(buildPortfolio({ currency: 'EUR', total_value: '920', fx_rate_date: '2026-03-03' }));

    expect(await screen.findByText('In EUR at the rate of Mar 3, 2026')).toBeVisible();
    expect(await screen.findByText('Returns are in US dollars, like the S&P 500.')).toBeVisible();
  });

  it('loads the portfolio of the selected account', async () => {
    stubApi('GET /portfolio', ({ query }) =>
      buildPortfolio({ accounts: TWO_ACCOUNTS, total_value: query.account_id === 'account-2' ? '425' : '1000' }),
    );
    await renderScreen('Portfolio');

    await selectAccount(/Roth IRA/);

    expect(await screen.findByText('$425.00')).toBeVisible();
  });

  it('keeps the period when another account is selected', async () => {
    await renderPortfolio(buildPortfolio({ accounts: TWO_ACCOUNTS }));
    await userEvent.press(await screen.findByRole('radio', { name: '1M' }));

    await selectAccount(/Roth IRA/);

    expect(await screen.findByRole('radio', { name: '1M' })).toBeChecked();
  });

  it('has no account selector for one account', async () => {
    await renderPortfolio();
    await screen.findByText('$1,000.00');

    expect(screen.queryByText('All accounts')).toBeNull();
  });
});

describe('states', () => {
  it('leads to Connect Broker when there is no connection', async () => {
    const { getCurrentRoute } = await renderPortfolio(buildPortfolio({ connections: [], as_of: null, holdings: [] }));

    await userEvent.press(await screen.findByRole('button', { name: 'Connect a broker' }));

    expect(getCurrentRoute()?.name).toBe('ConnectBroker');
  });

  it('shows holdings and progress while history is built', async () => {
    await renderPortfolio(buildPortfolio({ history_progress: 0.4 }));

    expect(await screen.findByRole('progressbar', { name: 'Building your history', value: { now: 40 } })).toBeVisible();
    expect(screen.getByText('10 shares · 35.0%')).toBeVisible();
  });

  it('replaces the progress with the chart once history is built', async () => {
    await renderPortfolio(buildPortfolio({ history_progress: 0.4 }));
    await screen.findByText('Building your history');

    stubApi('GET /portfolio', buildPortfolio());

    expect(await screen.findByText('8.2 pts ahead')).toBeVisible();
  });

  it('offers a retry instead of progress when the first sync has failed', async () => {
    await renderPortfolio(buildPortfolio({ as_of: null, notices: [{ kind: 'sync_failed', names: ['Alder'] }] }));
    await screen.findByText('We couldn’t reach Alder');
    stubApi('POST /sync', () => void stubApi('GET /portfolio', buildPortfolio()));

    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('$1,000.00')).toBeVisible();
  });

  it('shows no progress when the broker has refused the first sync', async () => {
    const connections = buildPortfolio().connections.map((item) => ({ ...item, status: 'needs_reauth' as const }));
    stubApi('GET /connections', { results: [buildConnection({ status: 'needs_reauth' })] });
    await renderPortfolio(buildPortfolio({ as_of: null, connections }));
    await screen.findByRole('button', { name: /Sign in again/ });

    expect(screen.queryByText('Reading your holdings')).toBeNull();
  });

  it('shortens a notice that names many symbols', async () => {
    await renderPortfolio(buildPortfolio({ notices: [{ kind: 'missing_price', names: ['A', 'B', 'C', 'D', 'E'] }] }));

    expect(await screen.findByText(/no price: A, B, C and 2 more\./)).toBeVisible();
  });

  it('keeps the holdings and gives their time while offline', async () => {
    await renderPortfolio();
    await screen.findByText('$1,000.00');

    setOnline(false);

    expect(screen.getByText(/These are your holdings as of 2:41\sPM/)).toBeVisible();
    expect(screen.getByText('$1,000.00')).toBeVisible();
  });

  it('still shows the other cards when one fails', async () => {
    stubApi('GET /portfolio/performance', replyWithError(500, 'error'));
    await renderPortfolio();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
    expect(await screen.findByText('Nvidia rose 5.1%')).toBeVisible();
  });

  it('syncs and reloads on pull to refresh', async () => {
    await renderPortfolio();
    await screen.findByText('$1,000.00');
    stubApi('POST /sync', () => void stubApi('GET /portfolio', buildPortfolio({ total_value: '1200' })));

    await pullToRefresh();

    expect(await screen.findByText('$1,200.00')).toBeVisible();
  });

  it('reports a failed sync and keeps the total', async () => {
    await renderPortfolio();
    await screen.findByText('$1,000.00');
    stubApi('POST /sync', replyWithError(429, 'throttled'));

    await pullToRefresh();

    expect(await screen.findByText(errors.throttled)).toBeVisible();
    expect(screen.getByText('$1,000.00')).toBeVisible();
  });
});

describe('cards', () => {
  it('loads the chart for the selected period', async () => {
    stubApi('GET /portfolio/performance', ({ query }) =>
      buildPerformance(query.period === '1M' ? { is_partial_period: true, start_date: '2026-02-20' } : {}),
    );
    await renderPortfolio();

    await userEvent.press(await screen.findByRole('radio', { name: '1M' }));

    expect(await screen.findByText('Since Feb 20, 2026, when your history starts.')).toBeVisible();
  });

  it('does not show the previous period while the selected one is unavailable offline', async () => {
    await renderPortfolio();
    await screen.findByText('8.2 pts ahead');
    setOnline(false);

    await userEvent.press(screen.getByRole('radio', { name: '1W' }));

    expect(await screen.findByText(/This will load when you’re back online/)).toBeVisible();
    expect(screen.queryByText('8.2 pts ahead')).toBeNull();
  });

  it('does not call the week quiet on the first day of history', async () => {
    const performance = buildPerformance({ start_date: '2026-03-03', end_date: '2026-03-03' });
    stubApi('GET /portfolio/week', { ...buildWeekSummary([]), detail: buildPerformanceDetail({ performance }) });
    await renderPortfolio();

    expect(await screen.findByText(/changes will appear here after the next trading day/)).toBeVisible();
  });

  it('opens What moved from the body of its card', async () => {
    const { getCurrentRoute } = await renderPortfolio();

    await userEvent.press(await screen.findByText('Nvidia drove your gain today.'));

    expect(getCurrentRoute()?.name).toBe('MoversDetail');
  });

  it('says when no limit is passed', async () => {
    await renderPortfolio(buildPortfolio({ concentration: buildConcentration({ warnings: [] }) }));

    expect(await screen.findByText('No position above 20%, no sector above 40%.')).toBeVisible();
  });

  it.each([
    'Am I beating the S&P 500 over the past year?',
    'What moved my portfolio today, and why?',
    'Is my portfolio too concentrated?',
    'What changed this week?',
  ])('leads into Ask with "%s"', async (question) => {
    const { getCurrentRoute } = await renderPortfolio();

    await userEvent.press(await screen.findByRole('button', { name: `Ask: ${question}` }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Thread', params: { question } });
  });

  it('names the selected account in the question', async () => {
    const { getCurrentRoute } = await renderPortfolio(buildPortfolio({ accounts: TWO_ACCOUNTS }));
    await selectAccount(/Roth IRA/);

    await userEvent.press(await screen.findByRole('button', { name: 'Ask: What changed this week?' }));

    expect(getCurrentRoute()).toMatchObject({
      params: { question: 'In my Roth IRA account: What changed this week?' },
    });
  });

  it('reloads the chart when the history of a newly linked account is complete', async () => {
    stubApi('POST /sync', {});
    await renderPortfolio();
    await screen.findByText('8.2 pts ahead');
    stubApi('GET /portfolio', buildPortfolio({ history_progress: 0.4 }));
    await pullToRefresh();
    await screen.findByText('Building your history');

    stubApi('GET /portfolio/performance', buildPerformance({ is_partial_period: true, start_date: '2026-02-20' }));
    stubApi('GET /portfolio', buildPortfolio());

    expect(await screen.findByText(/Since Feb 20, 2026/, {}, { timeout: 10_000 })).toBeVisible();
  });
});

describe('holdings', () => {
  it('shows a holding without a price as unknown', async () => {
    await renderPortfolio(buildPortfolio({ holdings: [buildPosition({ price: null, value: null, weight: null })] }));

    expect(await screen.findByText('No price')).toBeVisible();
    expect(screen.getByText('—')).toBeVisible();
  });

  it('does not round a tiny weight to zero', async () => {
    await renderPortfolio(buildPortfolio({ holdings: [buildPosition({ quantity: '0.000123', weight: '0.00001' })] }));

    expect(await screen.findByText('0.000123 shares · <0.1%')).toBeVisible();
  });

  it('counts an option in contracts', async () => {
    await renderPortfolio(buildPortfolio({ holdings: [buildPosition({ quantity: '2', multiplier: '100' })] }));

    expect(await screen.findByText(/^2 contracts/)).toBeVisible();
  });

  it('says that the rows show the total gain when sorted by it', async () => {
    await renderPortfolio(buildPortfolio({ holdings: [buildPosition(), APPLE] }));

    await userEvent.press(await screen.findByRole('button', { name: /^Sort holdings/ }));
    await userEvent.press(await screen.findByRole('radio', { name: 'By total gain' }));

    expect(screen.getByText('Total gain')).toBeVisible();
  });

  it('tells a screen reader what each percentage is', async () => {
    await renderPortfolio();

    expect(await screen.findByRole('button', { name: /^Nvidia,/ })).toHaveAccessibleName(
      'Nvidia, $350.00, 10 shares, 35.0% of the total, Change today: +2.94%',
    );
  });

  it('says when an account holds only cash', async () => {
    await renderPortfolio(buildPortfolio({ holdings: [] }));

    expect(await screen.findByText('No investments yet')).toBeVisible();
  });

  it('opens a holding', async () => {
    const { getCurrentRoute } = await renderPortfolio(buildPortfolio({ holdings: [APPLE] }));

    await userEvent.press(await screen.findByRole('button', { name: /Apple/ }));

    expect(getCurrentRoute()).toMatchObject({ name: 'HoldingDetail', params: { symbol: 'AAPL' } });
  });
});
