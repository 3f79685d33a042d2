import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { RebalanceProposal } from '@/services/api/generated';
import { pressButton } from '@test/actions';
import { stubApi } from '@test/api';
import { buildAccount } from '@test/factories/brokers';
import { buildInvestment, buildRebalance, buildTrade, buildTradingAccount, stubBasket } from '@test/factories/ideas';
import { buildDraftBatch } from '@test/factories/orders';
import { renderScreen, setOnline } from '@test/render';

jest.mock('expo-clipboard');

const params = { basketId: 'basket-1' };

beforeEach(() => {
  stubBasket();
  stubApi('GET /order-batches/{id}', buildDraftBatch());
});

describe('Rebalance', () => {
  function renderRebalance(overrides: Partial<RebalanceProposal> = {}) {
    stubApi('GET /baskets/{id}/rebalance', buildRebalance(overrides));
    return renderScreen('Rebalance', { params });
  }

  it('opens Order Review with its drafts', async () => {
    stubApi('POST /baskets/{id}/rebalance', buildDraftBatch());
    const { getCurrentRoute } = await renderRebalance();
    await pressButton('Review order');

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'OrderReview', params: { batchId: 'batch-1' } }),
    );
  });

  it('copies the trades of both steps on a read-only connection', async () => {
    await renderRebalance({
      restriction: 'connection_read_only',
      account: buildAccount(),
      second_step_trades: [buildTrade({ symbol: 'TSM' })],
    });
    await pressButton('Copy this list');

    expect(await screen.findByText('List copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith('Buy 2 AMD\nBuy 2 TSM');
  });

  it('offers no new orders while earlier ones are open', async () => {
    await renderRebalance({ state: 'orders_open', trades: [], open_batch_id: 'batch-1' });

    expect(await screen.findByText('A rebalance is under way')).toBeOnTheScreen();
    expect(screen.queryByText(/^Review/)).toBeNull();
  });

  it('says when short cash leaves nothing to trade', async () => {
    await renderRebalance({ state: 'no_trades', trades: [], is_cash_short: true });
    expect(await screen.findByText(/need more cash than this account has/)).toBeOnTheScreen();
  });

  it('says when whole shares leave nothing to trade', async () => {
    const account = buildTradingAccount({ supports_fractional_shares: false });
    await renderRebalance({ state: 'no_trades', trades: [], account });
    expect(await screen.findByText(/less than one share from its target/)).toBeOnTheScreen();
  });

  it('discards the second step after confirmation', async () => {
    const discardHandler = stubApi('DELETE /baskets/{id}/rebalance');
    await renderRebalance({ state: 'second_step' });
    await pressButton('Skip these buys');
    await pressButton('Skip');

    await waitFor(() => expect(discardHandler).toHaveBeenCalledTimes(1));
  });

  it('disables ordering while offline', async () => {
    await renderRebalance();
    const button = await screen.findByRole('button', { name: 'Review order' });
    setOnline(false);

    await waitFor(() => expect(button).toBeDisabled());
  });
});

describe('Invest', () => {
  async function submitAmount(text: string) {
    stubApi('GET /baskets/{id}/investment', buildInvestment());
    const draftHandler = stubApi('POST /baskets/{id}/investment', buildDraftBatch());
    await renderScreen('Invest', { params });
    await screen.findByText('The smallest amount that buys a share is $100.00.');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), text));
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Review orders' })));
    return draftHandler;
  }

  it('drafts orders for an amount as people type it', async () => {
    const draftHandler = await submitAmount('$1,250.50');
    await waitFor(() => expect(draftHandler.mock.calls[0]?.[0].body).toEqual({ amount: '1250.5' }));
  });

  it.each([
    ['0.5', 'Enter at least $1.'],
    ['99', 'That isn’t enough for a share. Enter at least $100.00.'],
    ['2000.01', 'That’s more than the $2,000.00 you have available.'],
    ['150.005', 'Use at most two decimals.'],
  ])('refuses an amount of %s', async (text, expectedMessage) => {
    const draftHandler = await submitAmount(text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(draftHandler).not.toHaveBeenCalled();
  });
});
