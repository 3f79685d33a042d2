import { screen, userEvent } from '@testing-library/react-native';

import { stubApi } from '@test/api';
import {
  buildConcentrationDetail,
  buildDailyMovers,
  buildMover,
  buildPerformanceDetail,
  buildPortfolio,
  buildWeekChange,
  buildWeekSummary,
} from '@test/factories/portfolio';
import { renderScreen } from '@test/render';

beforeEach(() => {
  stubApi('GET /connections', { results: [] });
  stubApi('GET /portfolio', buildPortfolio());
});

describe('Performance', () => {
  beforeEach(() => stubApi('GET /portfolio/performance/detail', buildPerformanceDetail()));

  it('gives the deposits, the gain and the value in the index', async () => {
    await renderScreen('PerformanceDetail');

    expect(await screen.findByText('+$170.00')).toBeVisible();
    expect(screen.getByText('+$130.00')).toBeVisible();
    expect(screen.getByText('$962.40')).toBeVisible();
  });

  it('explains a loss on a holding whose price rose', async () => {
    await renderScreen('PerformanceDetail');

    expect(await screen.findByText('Price +5.1%, offset by trades')).toBeVisible();
  });

  it('requests and names the account and period that it was opened for', async () => {
    const handler = stubApi('GET /portfolio/performance/detail', buildPerformanceDetail());
    await renderScreen('PerformanceDetail', { params: { accountId: 'account-1', period: 'YTD' } });

    expect(await screen.findByText('Individual only')).toBeVisible();
    expect(handler.mock.lastCall?.[0].query).toEqual({ account_id: 'account-1', period: 'YTD' });
  });

  it('explains the time-weighted return', async () => {
    await renderScreen('PerformanceDetail');

    await userEvent.press(await screen.findByRole('button', { name: 'Time-weighted return' }));

    expect(await screen.findByText(/measures your investments, not your timing/)).toBeOnTheScreen();
  });
});

describe('Concentration', () => {
  const detail = buildConcentrationDetail();

  beforeEach(() => stubApi('GET /portfolio/concentration', detail));

  it('shows a company that is held directly and through a fund', async () => {
    await renderScreen('ConcentrationDetail');

    expect(await screen.findByText('35.0% directly, 1.4% through VOO')).toBeVisible();
  });

  it('switches the sectors to the look-through view', async () => {
    await renderScreen('ConcentrationDetail');

    await userEvent.press(await screen.findByRole('radio', { name: 'Inside funds' }));

    expect(screen.getByRole('img', { name: 'Rest of your funds 7%' })).toBeVisible();
  });

  it('tells a screen reader whose risk figure each one is', async () => {
    await renderScreen('ConcentrationDetail');

    expect(await screen.findByLabelText('You: 24.3%')).toBeVisible();
    expect(screen.getByLabelText('S&P 500: 15.0%')).toBeVisible();
  });

  it('gives a market fall in money', async () => {
    await renderScreen('ConcentrationDetail');

    expect(await screen.findByText('You could lose about $244')).toBeVisible();
  });

  it('says why risk is unknown with a short history', async () => {
    stubApi('GET /portfolio/concentration', { ...detail, risk: { ...detail.risk, market_fall_loss: null } });
    await renderScreen('ConcentrationDetail');

    expect(await screen.findByText('Measuring risk takes about three months of prices.')).toBeVisible();
  });
});

describe('What moved', () => {
  it('splits a move into the market’s part and its own', async () => {
    stubApi('GET /portfolio/movers', buildDailyMovers());
    await renderScreen('MoversDetail');

    expect(await screen.findByText('+$2.31')).toBeVisible();
    expect(screen.getByText('+$7.69')).toBeVisible();
  });

  it('says when there is no news', async () => {
    stubApi('GET /portfolio/movers', buildDailyMovers());
    await renderScreen('MoversDetail');

    expect(await screen.findByText('We found no news or events for this day.')).toBeVisible();
  });

  it('lists income and fees when they are part of the change', async () => {
    stubApi('GET /portfolio/movers', buildDailyMovers({ other_amount: '4.2' }));
    await renderScreen('MoversDetail');

    expect(await screen.findByText('Income, fees and currency')).toBeVisible();
  });

  it('omits income and fees of zero', async () => {
    stubApi('GET /portfolio/movers', buildDailyMovers());
    await renderScreen('MoversDetail');
    await screen.findByText('Total change');

    expect(screen.queryByText('Income, fees and currency')).toBeNull();
  });

  it('gives the rate date of converted amounts', async () => {
    stubApi('GET /portfolio/movers', buildDailyMovers({ currency: 'EUR', fx_rate_date: '2026-03-03' }));
    await renderScreen('MoversDetail');

    expect(await screen.findByText('In EUR at the rate of Mar 3, 2026')).toBeVisible();
  });

  it('does not credit the gain to a holding that fell', async () => {
    stubApi('GET /portfolio/movers', buildDailyMovers({ movers: [buildMover({ amount: '-40' })] }));
    await renderScreen('MoversDetail');

    expect(await screen.findByText('Nvidia had the largest effect today.')).toBeVisible();
  });
});

describe('This week', () => {
  it('groups the changes by kind', async () => {
    stubApi(
      'GET /portfolio/week',
      buildWeekSummary([buildWeekChange({ kind: 'earnings_due' }), buildWeekChange({ kind: 'dividend' })]),
    );
    await renderScreen('WeekDetail');

    expect(await screen.findByText('Your activity')).toBeVisible();
    expect(screen.getByText('Coming up')).toBeVisible();
    expect(screen.queryByText('Biggest moves')).toBeNull();
  });

  it('opens the holding that a change concerns', async () => {
    stubApi('GET /portfolio/week', buildWeekSummary());
    const { getCurrentRoute } = await renderScreen('WeekDetail');

    await userEvent.press(await screen.findByRole('button', { name: /Nvidia rose/ }));

    expect(getCurrentRoute()).toMatchObject({ name: 'HoldingDetail', params: { symbol: 'NVDA' } });
  });

  it('says when nothing changed', async () => {
    stubApi('GET /portfolio/week', buildWeekSummary([]));
    await renderScreen('WeekDetail');

    expect(await screen.findByText('A quiet week, with no changes to report.')).toBeVisible();
  });
});
