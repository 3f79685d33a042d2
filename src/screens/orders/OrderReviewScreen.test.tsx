import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { OrderBatchDetail } from '@/services/api/generated';
import { replyWithError, replyWithNetworkError, stubApi } from '@test/api';
import { buildConnection } from '@test/factories/brokers';
import { buildDraftBatch, buildOrder, buildPlacedBatch } from '@test/factories/orders';
import { renderScreen, setOnline } from '@test/render';

const FILLED_ORDER = {
  status: 'filled',
  filled_quantity: '5',
  average_fill_price: '101',
  filled_value: '505',
} as const;

async function renderReview(batch: OrderBatchDetail = buildDraftBatch()) {
  stubApi('GET /connections', { results: [buildConnection({ id: 'connection-1', mode: 'trading' })] });
  stubApi('GET /order-batches/{id}', batch);
  const result = await renderScreen('OrderReview', { params: { batchId: batch.id } });
  await screen.findByText(/Alder Securities · Individual/);
  return result;
}

/** After `route` has answered, polling returns `batch` too, as the server's would. */
function stubBatchChange(route: string, batch: OrderBatchDetail) {
  return stubApi(route, () => {
    stubApi('GET /order-batches/{id}', batch);
    return batch;
  });
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

describe('drafts', () => {
  it('shows the order, its cost and the cash in the currency of the account', async () => {
    await renderReview(buildDraftBatch({ currency: 'EUR' }));

    expect(screen.getByText('About €100.00 each')).toBeOnTheScreen();
    expect(screen.getByText('−€500.00')).toBeOnTheScreen();
    expect(screen.getByText('€2,000.00')).toBeOnTheScreen();
  });

  it('says how much of the chosen amount stays as cash', async () => {
    const batch = buildDraftBatch();

    await renderReview({ ...batch, draft_totals: batch.draft_totals && { ...batch.draft_totals, budget: '580' } });

    expect(screen.getByText(/come to \$500.00 of the \$580.00 you chose/)).toBeOnTheScreen();
  });

  it.each([
    ['200', 'Estimated gain $200.00'],
    ['-50', 'Estimated loss $50.00'],
    [null, 'Gain or loss unknown'],
  ])('describes a realized gain of %s', async (gain, expectedText) => {
    await renderReview(buildDraftBatch({ orders: [buildOrder({ side: 'sell', estimated_realized_gain: gain })] }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows a price below one cent', async () => {
    await renderReview(buildDraftBatch({ orders: [buildOrder({ estimated_price: '0.0042' })] }));

    expect(screen.getByText('About $0.0042 each')).toBeOnTheScreen();
  });

  it('says that the price is unknown while the market is closed', async () => {
    await renderReview(buildDraftBatch({ is_market_open: false }));

    expect(screen.getByText(/wait for the next open, at a price that isn’t known yet/)).toBeOnTheScreen();
  });

  it('disables confirmation while offline', async () => {
    await renderReview();

    setOnline(false);

    expect(screen.getByRole('button', { name: 'Confirm order' })).toBeDisabled();
  });

  it('asks for a new broker login instead of a confirmation', async () => {
    await renderReview(buildDraftBatch({ restriction: 'connection_needs_reauth' }));

    expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm order' })).toBeDisabled();
  });

  it('closes after discarding the drafts', async () => {
    stubBatchChange(
      'POST /order-batches/{id}/discard',
      buildPlacedBatch({ status: 'cancelled' }, { confirmed_at: null }),
    );
    const { getCurrentRoute } = await renderReview();

    pressButton('Cancel');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Origin'));
  });

  it('stays open when the drafts to discard turn out to be placed', async () => {
    stubBatchChange('POST /order-batches/{id}/discard', buildPlacedBatch({ status: 'submitted' }));
    await renderReview();

    pressButton('Cancel');

    expect(await screen.findByText('Waiting to fill')).toBeOnTheScreen();
    expect(screen.queryByText('Cancelled. Nothing was sent.')).toBeNull();
  });
});

describe('confirmation', () => {
  afterEach(() => jest.useRealTimers());

  it('sends the ids on screen once, also after a double tap', async () => {
    const confirmOrders = stubBatchChange('POST /orders/confirm', buildPlacedBatch({ status: 'submitted' }));
    await renderReview(buildDraftBatch({ orders: [buildOrder(), buildOrder({ id: 'order-2', symbol: 'TSM' })] }));

    act(() => {
      pressButton('Confirm 2 orders');
      pressButton('Confirm 2 orders');
    });

    await screen.findByText('Waiting to fill');
    expect(confirmOrders.mock.calls.map(([{ body }]) => body)).toEqual([{ order_ids: ['order-1', 'order-2'] }]);
  });

  it.each([
    ['failed', /couldn’t verify that it’s you/],
    ['not_enrolled', /this phone has none set up/],
  ] as const)('sends nothing and says why when authentication returns %s', async (result, expectedText) => {
    const confirmOrders = stubApi('POST /orders/confirm');
    const { services } = await renderReview();
    services.deviceAuthentication.authenticate.mockResolvedValue(result);

    pressButton('Confirm order');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(confirmOrders).not.toHaveBeenCalled();
  });

  it('sends nothing when authentication is cancelled', async () => {
    const confirmOrders = stubApi('POST /orders/confirm');
    const { services } = await renderReview();
    services.deviceAuthentication.authenticate.mockResolvedValue('cancelled');

    await act(async () => pressButton('Confirm order'));

    expect(confirmOrders).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Confirm order' })).toBeEnabled();
  });

  it('shows the replacement drafts after a price move, and does not confirm them', async () => {
    const confirmOrders = stubApi('POST /orders/confirm', replyWithError(409, 'review_outdated'));
    await renderReview();
    const orders = [buildOrder({ id: 'order-2', estimated_price: '110' })];
    const replacedOrders = [buildOrder({ status: 'cancelled', status_reason: 'price_moved' })];
    stubApi('GET /order-batches/{id}', buildDraftBatch({ orders, replaced_orders: replacedOrders }));

    pressButton('Confirm order');

    expect(await screen.findByText('Was 5 shares at $100.00')).toBeOnTheScreen();
    expect(confirmOrders).toHaveBeenCalledTimes(1);
  });

  it('repeats the request without a second authentication while the account syncs', async () => {
    const confirmOrders = stubBatchChange('POST /orders/confirm', buildPlacedBatch({ status: 'submitted' }));
    confirmOrders.mockReturnValueOnce(replyWithError(409, 'sync_in_progress'));
    const { services } = await renderReview();

    pressButton('Confirm order');

    expect(await screen.findByText('Waiting to fill', {}, { timeout: 10_000 })).toBeOnTheScreen();
    expect(services.deviceAuthentication.authenticate).toHaveBeenCalledTimes(1);
  });

  it('stops repeating the request when the sync takes over 15 seconds', async () => {
    stubApi('POST /orders/confirm', replyWithError(409, 'sync_in_progress'));
    await renderReview();
    jest.useFakeTimers();

    pressButton('Confirm order');
    await act(() => jest.advanceTimersByTimeAsync(17_000));

    expect(screen.getByText(/Your broker is slow/)).toBeOnTheScreen();
  });

  describe('while the account syncs', () => {
    afterEach(() => focusManager.setFocused(undefined));

    async function startConfirmation() {
      const confirmOrders = stubApi('POST /orders/confirm', replyWithError(409, 'sync_in_progress'));
      await renderReview();
      jest.useFakeTimers();
      pressButton('Confirm order');
      await act(() => jest.advanceTimersByTimeAsync(100));
      return confirmOrders;
    }

    it('sends no further request after the review is closed', async () => {
      const confirmOrders = await startConfirmation();

      pressButton('Close');
      await act(() => jest.advanceTimersByTimeAsync(3000));

      expect(confirmOrders).toHaveBeenCalledTimes(1);
    });

    it('says that nothing was sent after the review is closed', async () => {
      await startConfirmation();

      pressButton('Close');
      await act(() => jest.advanceTimersByTimeAsync(2000));

      expect(screen.getByText(/so nothing was sent/)).toBeOnTheScreen();
    });

    it('sends no further request after the app moves to the background', async () => {
      const confirmOrders = await startConfirmation();

      focusManager.setFocused(false);
      await act(() => jest.advanceTimersByTimeAsync(3000));

      expect(confirmOrders).toHaveBeenCalledTimes(1);
    });
  });

  it('names a failed sync and keeps the draft', async () => {
    stubApi('POST /orders/confirm', replyWithError(409, 'sync_failed'));
    await renderReview();

    pressButton('Confirm order');

    expect(await screen.findByText(/couldn’t check your cash and shares with your broker/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm order' })).toBeEnabled();
  });

  it('says that a retry is safe after a lost response', async () => {
    stubApi('POST /orders/confirm', replyWithNetworkError());
    await renderReview();

    pressButton('Confirm order');

    expect(await screen.findByText(/never placed twice/)).toBeOnTheScreen();
  });

  it('finds the placed order after a lost response', async () => {
    stubApi('POST /orders/confirm', replyWithNetworkError());
    await renderReview();
    stubApi('GET /order-batches/{id}', buildPlacedBatch(FILLED_ORDER));

    pressButton('Confirm order');

    expect(await screen.findByText('Order filled')).toBeOnTheScreen();
  });
});

describe('status', () => {
  it('follows an open order until it fills', async () => {
    await renderReview(buildPlacedBatch({ status: 'submitted' }, { is_in_progress: true }));

    stubApi('GET /order-batches/{id}', buildPlacedBatch(FILLED_ORDER));

    expect(await screen.findByText('−$505.00', {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  it.each([
    [{ ...FILLED_ORDER, status: 'submitted', filled_quantity: '2' }, '2 of 5 filled at $101.00'],
    [{ status: 'rejected', rejection_reason: 'Symbol is halted.' }, 'Alder Securities says: Symbol is halted.'],
    [{ status: 'unknown', status_reason: 'no_response' }, /we won’t send it again/],
    [{ status: 'unknown', status_reason: 'connection_removed' }, /It may still fill/],
    [{ status: 'cancelled', status_reason: 'submission_expired' }, /^Not sent: we couldn’t reach/],
  ] as const)('explains %j', async (order, expectedText) => {
    await renderReview(buildPlacedBatch(order));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a new broker login for an order that was not sent without one', async () => {
    const order = { status: 'cancelled', status_reason: 'trading_unavailable' } as const;

    await renderReview(buildPlacedBatch(order, { restriction: 'connection_needs_reauth' }));

    expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  });

  it('does not call a batch filled when one order was rejected', async () => {
    const orders = [buildOrder(FILLED_ORDER), buildOrder({ id: 'order-2', status: 'rejected' })];
    await renderReview(buildPlacedBatch({}, { orders }));

    expect(screen.getByRole('heading', { name: 'Partly filled' })).toBeOnTheScreen();
  });

  it('cancels an open order after asking', async () => {
    stubBatchChange(
      'POST /orders/{id}/cancel',
      buildPlacedBatch({ status: 'cancelled', status_reason: 'user_request' }),
    );
    await renderReview(buildPlacedBatch({ status: 'submitted' }));

    pressButton('Cancel order');
    pressButton('Yes, cancel it');

    expect(await screen.findByText('You cancelled this order.')).toBeOnTheScreen();
  });

  it('offers no cancellation for a filled order', async () => {
    await renderReview(buildPlacedBatch(FILLED_ORDER));

    expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  });
});
