import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { BasketDetail } from '@/services/api/generated';
import { pressButton } from '@test/actions';
import { stubApi } from '@test/api';
import { buildAccount } from '@test/factories/brokers';
import { buildBasket, buildPlan, stubBasket } from '@test/factories/ideas';
import { renderScreen } from '@test/render';

async function renderSetup(overrides: Partial<BasketDetail> = {}) {
  stubBasket(buildBasket(overrides));
  stubApi('GET /baskets/{id}/plan/preview', {
    next_run_date: '2026-04-01',
    currency: 'USD',
    available_cash: '2000',
    minimum_amount: '100',
  });
  await renderScreen('RecurringSetup', { params: { basketId: 'basket-1' } });
  await screen.findByText('The smallest amount that buys a share is $100.00.');
}

const enterAmount = (text: string) => act(async () => fireEvent.changeText(screen.getByLabelText('Amount'), text));
const selectOption = (name: string) => act(async () => fireEvent.press(screen.getByRole('radio', { name })));

it('shows the next run', async () => {
  await renderSetup();
  expect(screen.getByText(/^Wednesday, Apr 1/)).toBeOnTheScreen();
});

it('saves the day of the selected frequency', async () => {
  const saveHandler = stubApi('PUT /baskets/{id}/plan', buildBasket());
  await renderSetup();
  await enterAmount('$200');
  await selectOption('Day 31');
  await selectOption('Weekly');
  await selectOption('Fri');
  fireEvent.press(screen.getByRole('button', { name: 'Start recurring investment' }));

  await waitFor(() => expect(saveHandler).toHaveBeenCalled());
  expect(saveHandler.mock.calls[0]?.[0].body).toEqual({
    account_id: 'account-1',
    amount: '200',
    frequency: 'weekly',
    day: 5,
  });
});

it.each([
  ['50', /this buys nothing/],
  ['2500', /more than the \$2,000.00 available today/],
])('warns that a run of %s would be skipped', async (text, expectedMessage) => {
  await renderSetup();
  await enterAmount(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('needs trading to be turned on', async () => {
  await renderSetup({ account: buildAccount() });

  expect(await screen.findByText('Turn on trading')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start recurring investment' })).toBeDisabled();
});

it('offers a list of buys in place of the form at a broker that takes no orders', async () => {
  stubBasket(buildBasket({ account: buildAccount({ supports_trading: false }) }));
  const { getCurrentRoute } = await renderScreen('RecurringSetup', { params: { basketId: 'basket-1' } });

  await pressButton('Invest an amount');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Invest'));
});

it('pauses a plan', async () => {
  await renderSetup({ plan: buildPlan() });
  const pausedBasket = buildBasket({ plan: buildPlan({ status: 'paused', next_run_date: null }) });
  const statusHandler = stubApi('PUT /baskets/{id}/plan/status', pausedBasket);
  stubBasket(pausedBasket);
  fireEvent.press(screen.getByText('Pause'));

  expect(await screen.findByText('$200 monthly · paused')).toBeOnTheScreen();
  expect(statusHandler.mock.calls[0]?.[0].body).toEqual({ status: 'paused' });
});

it('deletes a plan after confirmation', async () => {
  const deleteHandler = stubApi('DELETE /baskets/{id}/plan');
  await renderSetup({ plan: buildPlan() });
  fireEvent.press(screen.getByText('Delete recurring investment'));
  await pressButton('Delete');

  await waitFor(() => expect(deleteHandler).toHaveBeenCalledTimes(1));
});
