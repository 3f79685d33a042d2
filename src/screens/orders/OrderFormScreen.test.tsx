import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { OrdersParamList } from '@/navigation/routes/orders';
import { fillField } from '@test/actions';
import { replyWithError, stubApi } from '@test/api';
import { buildConnection } from '@test/factories/brokers';
import { buildOrder, buildOrderAccount } from '@test/factories/orders';
import { renderScreen, setOnline } from '@test/render';

async function renderForm(
  params: Partial<OrdersParamList['OrderForm']> = {},
  accounts = [buildOrderAccount({ id: 'account-1' })],
) {
  stubApi('GET /connections', { results: [buildConnection()] });
  stubApi('GET /orders/context', { symbol: 'AMD', name: 'Advanced Micro Devices', accounts });
  const createOrder = stubApi('POST /orders', buildOrder());
  const result = await renderScreen('OrderForm', { params: { symbol: 'AMD', ...params } });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return { ...result, getRequestBody: () => createOrder.mock.calls[0]?.[0].body };
}

const pressText = (text: string) => act(async () => fireEvent.press(screen.getByText(text)));

it('drafts the prefilled order and opens its review', async () => {
  const { getRequestBody, getCurrentRoute } = await renderForm({ side: 'sell', quantity: '3' });

  await pressText('Review order');

  expect(getRequestBody()).toEqual({ account_id: 'account-1', symbol: 'AMD', side: 'sell', quantity: '3' });
  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'OrderReview', params: { batchId: 'batch-1' } }));
});

it('takes an amount as people type it', async () => {
  const { getRequestBody, getCurrentRoute } = await renderForm();
  await pressText('In USD');
  await fillField('Amount', ' $1,250.50');

  await pressText('Review order');

  expect(getRequestBody()).toEqual({ account_id: 'account-1', symbol: 'AMD', side: 'buy', amount: '1250.5' });
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('OrderReview'));
});

it('estimates the cost of the typed shares', async () => {
  await renderForm();

  await fillField('Shares', '12');

  expect(screen.getByText('$1,200.00')).toBeOnTheScreen();
});

it('clears the size when its unit changes', async () => {
  await renderForm({ quantity: '500' });

  await pressText('In USD');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

it('fills in every sellable share', async () => {
  await renderForm({ side: 'sell' });

  await pressText('Sell all 20');

  expect(screen.getByLabelText('Shares')).toHaveDisplayValue('20');
});

it('starts a sell in the account that holds the shares', async () => {
  const emptyAccount = buildOrderAccount({ id: 'account-1' }, { sellable_quantity: '0' });
  await renderForm({ side: 'sell' }, [emptyAccount, buildOrderAccount({ id: 'account-2', name: 'Roth IRA' })]);

  expect(screen.getByText('Roth IRA')).toBeOnTheScreen();
});

it('refuses zero shares without a request', async () => {
  const { getRequestBody } = await renderForm({ quantity: '0' });

  await pressText('Review order');

  expect(screen.getByText('Enter more than 0 shares.')).toBeOnTheScreen();
  expect(getRequestBody()).toBeUndefined();
});

it('names the available cash beside the field and keeps the input', async () => {
  await renderForm({ quantity: '50' });
  stubApi('POST /orders', replyWithError(400, 'insufficient_cash', 'quantity'));

  await pressText('Review order');

  expect(await screen.findByText('That costs more than the $2,000.00 you have available.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Shares')).toHaveDisplayValue('50');
});

it('disables ordering while offline', async () => {
  await renderForm();

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Review order' })).toBeDisabled();
});

it('leads from a read-only connection to the trading consent', async () => {
  const account = buildOrderAccount({ can_trade: false }, { restriction: 'connection_read_only' });
  const { getCurrentRoute } = await renderForm({}, [account]);

  fireEvent.press(await screen.findByText('Turn on trading'));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('EnableTrading'));
});

it.each([
  ['Connect a broker first', []],
  ['Your broker is read-only', [buildOrderAccount({ supports_trading: false })]],
])('shows "%s" in place of the form', async (expectedTitle, accounts) => {
  await renderForm({}, accounts);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
