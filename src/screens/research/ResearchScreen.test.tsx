import { screen, userEvent } from '@testing-library/react-native';

import { replyWithError, stubApi } from '@test/api';
import { buildPortfolio } from '@test/factories/portfolio';
import { buildInstrumentDetail, buildPriceChart } from '@test/factories/research';
import { renderScreen } from '@test/render';

const NEWS_ITEM = { symbol: 'NVDA', title: 'Orders rise', publisher: 'Example Wire', date: '2020-03-06', summary: '' };

function renderResearch(reply: object = buildInstrumentDetail()) {
  stubApi('GET /instruments/NVDA', reply);
  return renderScreen('Research', { params: { symbol: 'NVDA' } });
}

beforeEach(() => {
  stubApi('GET /portfolio', buildPortfolio());
  stubApi('GET /instruments/NVDA/chart', buildPriceChart());
  stubApi('GET /instruments/NVDA/research', {
    watch_points: [{ kind: 'earnings', title: 'Earnings on March 4', detail: 'After the close', source: NEWS_ITEM }],
  });
});

describe('ResearchScreen', () => {
  it('compares the total return with the index', async () => {
    await renderResearch();

    expect(await screen.findByText('62.8 pts ahead')).toBeVisible();
  });

  it('switches the chart to the price', async () => {
    await renderResearch();

    await userEvent.press(await screen.findByRole('button', { name: 'Show the price' }));

    expect(await screen.findByRole('img', { name: /NVDA price chart, from \$20\.00/ })).toBeVisible();
  });

  it('gives the source and date of a point to watch', async () => {
    await renderResearch();

    expect(await screen.findByText('Example Wire · Mar 6, 2020')).toBeVisible();
  });

  it('formats the analysts’ rating', async () => {
    await renderResearch();

    expect(await screen.findByText('Rated strong buy')).toBeVisible();
  });

  it('keeps the profile when the points to watch fail', async () => {
    stubApi('GET /instruments/NVDA/research', replyWithError(500, 'error'));
    await renderResearch();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
    expect(screen.getByText('Designs graphics and AI chips.')).toBeVisible();
  });

  it('links a headline that has a web address', async () => {
    await renderResearch(buildInstrumentDetail({ news: [{ ...NEWS_ITEM, url: 'https://example.com/orders' }] }));

    expect(await screen.findByRole('link', { name: /Orders rise/ })).toBeVisible();
  });

  it('does not link a headline whose address has another scheme', async () => {
    await renderResearch(buildInstrumentDetail({ news: [{ ...NEWS_ITEM, url: 'plainstake://alerts' }] }));
    await screen.findByText('Orders rise');

    expect(screen.queryByRole('link')).toBeNull();
  });

  it('shows a headline once when it is also a point to watch', async () => {
    await renderResearch(buildInstrumentDetail({ news: [{ ...NEWS_ITEM, title: 'Earnings on March 4', url: null }] }));
    await screen.findByText('After the close');

    expect(screen.getAllByText('Earnings on March 4')).toHaveLength(1);
  });

  it('says that there is no price instead of showing zero', async () => {
    await renderResearch(buildInstrumentDetail({ quote: null }));

    expect(await screen.findByText('No price available')).toBeVisible();
  });

  it('dates the price at the close while the market is closed', async () => {
    await renderResearch(buildInstrumentDetail({ is_market_open: false }));

    expect(await screen.findByText('Price as of the market’s close today.')).toBeVisible();
  });

  it('calls the market value of a fund its size', async () => {
    const { profile } = buildInstrumentDetail();
    await renderResearch(buildInstrumentDetail({ profile: { ...profile, asset_type: 'etf' } }));

    expect(await screen.findByText('Fund size')).toBeVisible();
  });

  it('leads to the position in a held symbol', async () => {
    const { getCurrentRoute } = await renderResearch();

    await userEvent.press(await screen.findByRole('button', { name: /You hold 10 shares/ }));

    expect(getCurrentRoute()).toMatchObject({ name: 'HoldingDetail', params: { symbol: 'NVDA' } });
  });

  it('says when the symbol is unknown', async () => {
    await renderResearch(replyWithError(404, 'not_found'));

    expect(await screen.findByText('We don’t cover NVDA')).toBeVisible();
  });
});
