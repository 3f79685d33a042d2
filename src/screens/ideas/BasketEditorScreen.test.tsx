import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { replyWithError, stubApi } from '@test/api';
import { buildBasket, buildBasketItem, buildTradingAccount, stubBasket } from '@test/factories/ideas';
import { renderScreen } from '@test/render';

const AMD_SHARES = { symbol: 'AMD', held_quantity: '12', assignable_quantity: '8' };

async function renderEditor(basket = buildBasket(), accounts = [buildTradingAccount()]) {
  stubBasket(basket, accounts);
  stubApi('GET /baskets/assignable-shares', { results: [AMD_SHARES] });
  const saveHandler = stubApi('PUT /baskets/{id}', basket);
  await renderScreen('BasketEditor', { params: { basketId: basket.id } });
  await screen.findByText('Count all');
  return saveHandler;
}

async function addHolding(symbol: string) {
  stubApi('GET /instruments', { results: [{ symbol, name: 'Search result', short_name: symbol }] });
  await pressButton(/Add a holding/);
  fireEvent.changeText(await screen.findByPlaceholderText('Search by name or symbol'), symbol);
  fireEvent.press(await screen.findByText('Search result'));
}

it.each([
  ['Weight of AMD', '40', 'Your weights add up to 90%. They need to add up to 100%.'],
  ['Weight of AMD', '0.4', 'Each holding needs at least 0.5%.'],
  ['Weight of AMD', '50.5', 'No holding can be more than 50%.'],
  ['Weight of AMD', '49.99999', 'Use at most 4 decimals.'],
  ['Weight of AMD', '', 'Enter a number.'],
  ['AMD shares that count', '9', 'Enter 0 to 8 shares.'],
  ['Name', '  ', 'Give your basket a name.'],
  ['Name', 'a'.repeat(81), 'Use at most 80 characters.'],
])('refuses %s of "%s"', async (label, text, expectedMessage) => {
  const saveHandler = await renderEditor();
  await fillField(label, text);
  await pressButton('Save changes');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(saveHandler).not.toHaveBeenCalled();
});

it('refuses a single holding', async () => {
  await renderEditor();
  await pressButton('Remove TSM');
  await pressButton('Save changes');

  expect(await screen.findByText('A basket needs at least 2 holdings.')).toBeOnTheScreen();
});

it('stops adding at 30 holdings', async () => {
  const otherItems = Array.from({ length: 29 }, (_, index) => buildBasketItem(`S${index}`));
  await renderEditor(buildBasket({ items: [buildBasketItem('AMD'), ...otherItems] }));

  expect(screen.getByText('Add a holding')).toBeDisabled();
  expect(screen.getByText(/at most 30 holdings/)).toBeOnTheScreen();
});

it('keeps typed weights when a holding is added', async () => {
  await renderEditor();
  await fillField('Weight of AMD', '30');
  await addHolding('NVDA');

  expect(await screen.findByLabelText('Weight of NVDA')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Weight of AMD')).toHaveDisplayValue('30');
});

it('says that an added holding is already there', async () => {
  await renderEditor();
  await addHolding('TSM');

  expect(await screen.findByText('TSM is already in this basket.')).toBeOnTheScreen();
});

it('restores a removed holding with its weight', async () => {
  await renderEditor();
  await fillField('Weight of TSM', '35');
  await pressButton('Remove TSM');
  await pressButton('Undo');

  expect(screen.getByLabelText('Weight of TSM')).toHaveDisplayValue('35');
});

it('shows a running total', async () => {
  await renderEditor();
  await fillField('Weight of AMD', '37.5');

  expect(screen.getByText('Total 87.5% · 12.5% left')).toBeOnTheScreen();
});

it('evens out the weights', async () => {
  await renderEditor();
  await fillField('Weight of AMD', '10');
  await pressButton('Even out');

  expect(screen.getByLabelText('Weight of AMD')).toHaveDisplayValue('50');
});

it('sends a share count only for an edited holding', async () => {
  const saveHandler = await renderEditor();
  await pressButton('Count all');
  await pressButton('Save changes');

  await waitFor(() => expect(saveHandler).toHaveBeenCalled());
  expect(saveHandler.mock.calls[0]?.[0].body.items).toEqual([
    { symbol: 'AMD', target_weight: '0.5', assigned_quantity: '8' },
    { symbol: 'TSM', target_weight: '0.5' },
  ]);
});

it('counts no shares after a change of account', async () => {
  await renderEditor(buildBasket(), [
    buildTradingAccount(),
    buildTradingAccount({ id: 'account-2', name: 'Roth IRA' }),
  ]);
  await pressButton('Count all');
  await pressButton(/Individual/);
  fireEvent.press(await screen.findByText('Roth IRA'));

  expect(await screen.findByText('The basket starts with no shares in the new account.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('AMD shares that count')).toHaveDisplayValue('0');
});

it('keeps the input after a failed save', async () => {
  await renderEditor();
  stubApi('PUT /baskets/{id}', replyWithError(409, 'basket_changed'));
  await fillField('Name', 'Renamed');
  await pressButton('Save changes');

  expect(await screen.findByText(/changed in the meantime/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
});

it('asks before discarding changes', async () => {
  await renderEditor();
  await fillField('Name', 'Renamed');
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it.each([
  ['Count them', true],
  ['Start empty', false],
])('asks whether owned shares count in a new basket, and saves "%s"', async (answer, expected) => {
  stubBasket();
  stubApi('GET /baskets/assignable-shares', { results: [AMD_SHARES] });
  const createHandler = stubApi('POST /baskets', buildBasket());
  await renderScreen('BasketEditor', { params: { draft: buildBasket() } });
  await screen.findByText('Count all');
  await pressButton('Create basket');
  fireEvent.press(await screen.findByText(answer));

  await waitFor(() => expect(createHandler).toHaveBeenCalledTimes(1));
  expect(createHandler.mock.calls[0]?.[0].body.include_owned_shares).toBe(expected);
});
