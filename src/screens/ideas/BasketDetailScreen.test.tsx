import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { BasketDetail } from '@/services/api/generated';
import { pressButton } from '@test/actions';
import { replyWithError, stubApi } from '@test/api';
import { buildBasket, buildBasketItem, buildPlan, buildTradingAccount, stubBasket } from '@test/factories/ideas';
import { renderScreen } from '@test/render';

function renderBasket(overrides: Partial<BasketDetail> = {}) {
  stubBasket(buildBasket(overrides));
  return renderScreen('BasketDetail', { params: { basketId: 'basket-1' } });
}

it('shows each actual weight against its target', async () => {
  await renderBasket({ items: [buildBasketItem('AMD', { actual_weight: '0.38', target_weight: '0.3' })] });
  expect(await screen.findByText('38% of 30% target')).toBeOnTheScreen();
});

it('labels the chart and names its creation marker', async () => {
  await renderBasket();
  expect(await screen.findByText(/bought on Mar 2.* and held\. Vertical line: basket created Mar 3/)).toBeOnTheScreen();
});

it('names no marker for a basket that is older than the chart', async () => {
  await renderBasket({ created_at: '2025-01-10T12:00:00Z' });
  expect(await screen.findByText(/and held\.$/)).toBeOnTheScreen();
});

it('offers an investment instead of a rebalance without holdings', async () => {
  await renderBasket({ has_holdings: false, value: '0' });

  expect(await screen.findByRole('button', { name: 'Invest an amount' })).toBeOnTheScreen();
  expect(screen.queryByText('Rebalance')).toBeNull();
});

it('leads to Connect Broker without any account', async () => {
  await renderBasket({ account: null, has_holdings: false });
  expect(await screen.findByRole('button', { name: 'Connect a broker' })).toBeOnTheScreen();
});

it('opens drafts that wait for review', async () => {
  const { getCurrentRoute } = await renderBasket({
    pending_batches: [{ id: 'batch-1', kind: 'recurring', is_draft: true }],
  });
  fireEvent.press(await screen.findByText('Review orders'));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'OrderReview', params: { batchId: 'batch-1' } }));
});

it('says why the last run was skipped', async () => {
  await renderBasket({
    plan: buildPlan({ recent_runs: [{ due_date: '2026-03-02', batch_id: null, skip_reason: 'insufficient_cash' }] }),
  });
  expect(await screen.findByText('There wasn’t enough cash.')).toBeOnTheScreen();
});

it('asks for a new login when the connection needs one', async () => {
  await renderBasket({ account: buildTradingAccount({ connection_status: 'needs_reauth', can_trade: false }) });
  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
});

it('deletes the basket after confirmation', async () => {
  const deleteHandler = stubApi('DELETE /baskets/{id}');
  await renderBasket();
  await pressButton('Basket options');
  fireEvent.press(await screen.findByText('Delete basket'));
  expect(deleteHandler).not.toHaveBeenCalled();

  await pressButton('Delete');
  await waitFor(() => expect(deleteHandler).toHaveBeenCalledTimes(1));
});

it('says that a deleted basket is gone', async () => {
  stubApi('GET /baskets/{id}', replyWithError(404, 'not_found'));
  await renderScreen('BasketDetail', { params: { basketId: 'basket-1' } });

  expect(await screen.findByText('This basket is gone')).toBeOnTheScreen();
});
