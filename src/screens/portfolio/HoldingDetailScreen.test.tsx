import { screen, userEvent } from '@testing-library/react-native';

import { getPortfolioOptions } from '@/services/api/generated';
import { replyWithError, stubApi } from '@test/api';
import { buildConnection } from '@test/factories/brokers';
import { buildHoldingDetail, buildPortfolio, buildPosition } from '@test/factories/portfolio';
import { buildInstrumentDetail, buildPriceChart } from '@test/factories/research';
import { renderScreen, renderWithProviders, setOnline } from '@test/render';

function renderHolding(reply: object = buildHoldingDetail()) {
  stubApi('GET /portfolio/holdings/NVDA', reply);
  return renderScreen('HoldingDetail', { params: { symbol: 'NVDA' } });
}

beforeEach(() => {
  stubApi('GET /connections', { results: [] });
  stubApi('GET /portfolio', buildPortfolio());
  stubApi('GET /instruments/NVDA', buildInstrumentDetail());
  stubApi('GET /instruments/NVDA/chart', buildPriceChart());
});

describe('HoldingDetailScreen', () => {
  it('shows analyst targets with their source and date', async () => {
    await renderHolding();

    expect(await screen.findByText('Mean $42')).toBeVisible();
    expect(screen.getByText('Source: Example Research · Jan 6, 2026 · 12 analysts')).toBeVisible();
  });

  it.each([
    ['0.2', 'The mean is 20.0% above the current price.'],
    ['-0.031', 'The mean is 3.1% below the current price.'],
  ])('describes an upside of %s', async (analyst_upside, expected) => {
    stubApi('GET /instruments/NVDA', buildInstrumentDetail({ analyst_upside }));
    await renderHolding();

    expect(await screen.findByText(expected)).toBeVisible();
  });

  it('converts the price to the currency of the average cost', async () => {
    const position = buildPosition({ price: '35', price_currency: 'USD', quantity: '10', value: '322' });
    await renderHolding(buildHoldingDetail({ currency: 'EUR', position }));

    expect(await screen.findByText('The latest price comes to €32.20 a share.')).toBeVisible();
  });

  it('does not repeat a price that needs no conversion', async () => {
    await renderHolding();
    await screen.findByText('Your position');

    expect(screen.queryByText(/The latest price comes to/)).toBeNull();
  });

  it('gives the time of its figures while offline', async () => {
    await renderHolding();
    await screen.findByText('Your position');

    setOnline(false);

    expect(screen.getByText(/These are your figures as of \d+:\d\d/)).toBeVisible();
  });

  it('offers a new login when the broker needs one', async () => {
    stubApi('GET /connections', { results: [buildConnection({ status: 'needs_reauth' })] });
    await renderHolding();

    expect(await screen.findByRole('button', { name: /Sign in again/ })).toBeVisible();
  });

  it('leaves out the analyst card without targets', async () => {
    stubApi('GET /instruments/NVDA', buildInstrumentDetail({ analyst_view: null }));
    await renderHolding();
    await screen.findByText('Since Mar 3, 2025');

    expect(screen.queryByText('Analyst targets')).toBeNull();
  });

  it('says why the gain is unknown without a cost basis', async () => {
    await renderHolding(
      buildHoldingDetail({ position: buildPosition({ cost_basis: null, gain: null, gain_return: null }) }),
    );

    expect(await screen.findByText(/didn’t report what you paid/)).toBeVisible();
  });

  it('asks for the options of the holding', async () => {
    const { getCurrentRoute } = await renderHolding();

    await userEvent.press(await screen.findByRole('button', { name: 'Explore options' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Thread', params: { question: 'What are my options for NVDA?' } });
  });

  it('has no order button on a read-only connection', async () => {
    await renderHolding();
    await screen.findByText('Your position');

    expect(screen.queryByRole('button', { name: 'Prepare order' })).toBeNull();
  });

  it('prepares an order in the account that can trade', async () => {
    const { getCurrentRoute } = await renderHolding(buildHoldingDetail({ can_trade: true }));

    await userEvent.press(await screen.findByRole('button', { name: 'Prepare order' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'OrderForm', params: { symbol: 'NVDA', accountId: 'account-1' } });
  });

  it('starts an alert for the holding', async () => {
    const { getCurrentRoute } = await renderHolding();

    await userEvent.press(await screen.findByRole('button', { name: 'Create an alert for NVDA' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'AlertForm', params: { symbol: 'NVDA' } });
  });

  it.each(['Explore options', 'Prepare order', 'Create an alert for NVDA'])(
    'disables "%s" while offline',
    async (name) => {
      await renderHolding(buildHoldingDetail({ can_trade: true }));
      await screen.findByText('Your position');

      setOnline(false);

      expect(screen.getByRole('button', { name })).toBeDisabled();
    },
  );

  it('offers research for a symbol that is no longer held', async () => {
    await renderHolding(replyWithError(404, 'not_found'));

    expect(await screen.findByText('You don’t hold NVDA')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Research NVDA' })).toBeVisible();
  });
});

describe('a holding first opened while offline', () => {
  async function openHoldingOffline() {
    const { queryClient, navigate } = await renderWithProviders(null);
    await queryClient.prefetchQuery(getPortfolioOptions({ query: {} }));
    setOnline(false);
    await navigate('HoldingDetail', { symbol: 'NVDA' });
  }

  it('shows its position from the cached portfolio, with the time', async () => {
    await openHoldingOffline();

    expect(await screen.findByText('+$50.00')).toBeVisible();
    expect(screen.getByText('These are your figures as of 12:00 PM.')).toBeVisible();
  });

  it('loads its detail on reconnection', async () => {
    stubApi('GET /portfolio/holdings/NVDA', buildHoldingDetail());
    await openHoldingOffline();

    setOnline(true);

    expect(await screen.findByText('By account')).toBeVisible();
  });
});
