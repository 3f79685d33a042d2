import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { OrderBatchSummary } from '@/services/api/generated';
import { replyWithError, stubApi } from '@test/api';
import { buildDraftBatch, buildPlacedBatch } from '@test/factories/orders';
import { renderScreen } from '@test/render';

function renderOrders(batchesByStage: Record<string, OrderBatchSummary[]>) {
  stubApi('GET /order-batches', ({ query }) => ({ results: batchesByStage[query.stage ?? ''] ?? [], next: null }));
  return renderScreen('Orders');
}

it('reopens a draft', async () => {
  const { getCurrentRoute } = await renderOrders({
    draft: [buildDraftBatch({ kind: 'recurring', basket_name: 'Chips' })],
  });

  fireEvent.press(await screen.findByText('Recurring investment in Chips'));

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'OrderReview', params: { batchId: 'batch-1' } }));
});

it('lists a past order with its outcome', async () => {
  await renderOrders({ placed: [buildPlacedBatch({ status: 'rejected' })] });

  expect(await screen.findByText('Buy 5 AMD')).toBeOnTheScreen();
  expect(screen.getByText('Rejected')).toBeOnTheScreen();
});

it('says where orders come from when there are none', async () => {
  await renderOrders({});

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

it('offers a retry after a failure', async () => {
  stubApi('GET /order-batches', replyWithError(500, 'error'));
  await renderScreen('Orders');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
