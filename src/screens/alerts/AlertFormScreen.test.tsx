import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { replyWithError, stubApi } from '@test/api';
import { buildAlert, buildAlertDraft, buildAlertOverview, buildRecapAlert } from '@test/factories/alerts';
import { renderScreen } from '@test/render';

const NVIDIA = { symbol: 'NVDA', name: 'NVIDIA Corporation', short_name: 'Nvidia', currency: 'USD' };

let createHandler: ReturnType<typeof stubApi>;

function selectOption(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

async function saveNewAlert() {
  await pressButton('Set alert');
  await screen.findByText(/^(Alert|Recap) set/);
  return createHandler.mock.lastCall?.[0].body;
}

async function renderForNvidia(threshold: string) {
  const result = await renderScreen('AlertForm', { params: { symbol: 'NVDA' } });
  await screen.findByText('Nvidia');
  fireEvent.changeText(screen.getByLabelText('Price'), threshold);
  return result;
}

beforeEach(() => {
  stubApi('GET /instruments', { results: [NVIDIA] });
  stubApi('GET /instruments/NVDA', {
    profile: NVIDIA,
    quote: { price: '187.3', day_return: '0.007', trading_day: '2027-01-08' },
  });
  createHandler = stubApi('POST /alerts', buildAlert());
});

it('saves a price alert for a searched company', async () => {
  await renderScreen('AlertForm');
  selectOption('Rises above');
  fireEvent.changeText(screen.getByLabelText('Search by name or symbol'), 'nvi');
  fireEvent.press(await screen.findByText('Nvidia'));
  fireEvent.changeText(screen.getByLabelText('Price'), '$1,250.50');

  expect(await saveNewAlert()).toEqual({ kind: 'price_above', symbol: 'NVDA', threshold: '1250.5' });
});

it('names the trading day of the quote’s change', async () => {
  await renderScreen('AlertForm', { params: { symbol: 'NVDA' } });

  expect(await screen.findByText('Now $187.30 · +0.7% on Friday')).toBeOnTheScreen();
});

it('saves a recap for the selected day and time', async () => {
  await renderScreen('AlertForm');
  selectOption('Recap');
  selectOption('Fri');
  fireEvent(screen.getByLabelText('Time'), 'change', new Date(2030, 0, 1, 17, 5));

  expect(await saveNewAlert()).toEqual({ kind: 'recap', schedule: 'FRI 17:05' });
});

it('closes after saving without asking to discard', async () => {
  const { getCurrentRoute } = await renderForNvidia('170');

  await saveNewAlert();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Origin'));
});

it('says so when the condition already holds', async () => {
  stubApi('POST /alerts', buildAlert({ is_condition_met: true }));
  await renderForNvidia('200');

  await pressButton('Set alert');

  expect(await screen.findByText(/NVDA is already below/)).toBeOnTheScreen();
});

it.each([
  ['170', 'That’s 9.2% below the current price.'],
  ['200', 'The price is already below that.'],
])('compares the price %s with the current one before saving', async (threshold, expectedHint) => {
  await renderForNvidia(threshold);

  expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
});

it('hides the missing symbol error during a search', async () => {
  await renderScreen('AlertForm');
  await pressButton('Set alert');
  await screen.findByText('Choose a stock or fund.');

  fireEvent.changeText(screen.getByLabelText('Search by name or symbol'), 'nvi');

  await screen.findByText('Nvidia');
  expect(screen.queryByText('Choose a stock or fund.')).not.toBeOnTheScreen();
});

it('keeps the symbol when a search for another is abandoned', async () => {
  await renderForNvidia('170');
  await pressButton('Change Nvidia');

  fireEvent(screen.getByLabelText('Search by name or symbol'), 'blur');

  expect(await screen.findByText('Nvidia')).toBeOnTheScreen();
});

it('fills the price from a preset', async () => {
  await renderForNvidia('');

  await pressButton('10% below the current price');

  await waitFor(() => expect(screen.getByLabelText('Price')).toHaveDisplayValue('169'));
});

it('does not carry a price over as a percentage', async () => {
  await renderForNvidia('170');

  selectOption('Big move');

  expect(await screen.findByLabelText('Move in a day, up or down')).toHaveDisplayValue('');
});

it('does not carry the price of a draft without a kind over as a percentage', async () => {
  const draft = buildAlertDraft({ kind: null, symbol: 'NVDA', threshold: '200' });
  await renderScreen('AlertForm', { params: { draft } });
  await screen.findByText('Nvidia');

  selectOption('Big move');

  expect(await screen.findByLabelText('Move in a day, up or down')).toHaveDisplayValue('');
});

it.each([
  ['0', 'Enter a number above zero.'],
  ['1.23456', 'Use at most 4 decimal places.'],
  ['99999999', 'That number is too large.'],
])('refuses the threshold %s', async (threshold, message) => {
  await renderForNvidia(threshold);

  await pressButton('Set alert');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(createHandler).not.toHaveBeenCalled();
});

it('requires a direction for a draft that has none', async () => {
  await renderScreen('AlertForm', { params: { draft: buildAlertDraft() } });

  await pressButton('Set alert');

  expect(await screen.findByText('Choose the kind of alert.')).toBeOnTheScreen();
  expect(createHandler).not.toHaveBeenCalled();
});

it('saves a completed draft with what was understood', async () => {
  await renderScreen('AlertForm', { params: { draft: buildAlertDraft() } });
  selectOption('Rises above');

  expect(await saveNewAlert()).toEqual({
    kind: 'price_above',
    symbol: 'NVDA',
    threshold: '200',
    source_text: 'nvidia hits 200',
  });
});

it('keeps the input when saving fails', async () => {
  stubApi('POST /alerts', replyWithError(409, 'alert_limit_reached'));
  await renderForNvidia('170');

  await pressButton('Set alert');

  expect(await screen.findByText(/Pause or delete one/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue('170');
});

it('keeps the time when a recap changes frequency', async () => {
  stubApi('GET /alerts', buildAlertOverview([buildRecapAlert('TUE 18:30')]));
  const updateHandler = stubApi('PUT /alerts/alert-1', buildRecapAlert('WEEKDAYS 18:30'));
  await renderScreen('AlertForm', { params: { alertId: 'alert-1' } });
  fireEvent.press(await screen.findByRole('radio', { name: 'Weekdays' }));

  await pressButton('Save');

  await screen.findByText('Recap set: Weekdays at 6:30 PM');
  expect(updateHandler.mock.lastCall?.[0].body.schedule).toBe('WEEKDAYS 18:30');
});

it('says that a deleted alert is gone', async () => {
  stubApi('GET /alerts', buildAlertOverview());

  await renderScreen('AlertForm', { params: { alertId: 'alert-1' } });

  expect(await screen.findByText('This alert is gone')).toBeOnTheScreen();
});

it('offers a new alert in place of a deleted one', async () => {
  stubApi('GET /alerts', buildAlertOverview());
  await renderScreen('AlertForm', { params: { alertId: 'alert-1' } });

  await pressButton('New alert');

  expect(await screen.findByRole('radio', { name: 'Drops below' })).toBeChecked();
});
