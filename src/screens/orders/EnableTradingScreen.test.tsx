import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LinkedConnection } from '@/services/api/generated';
import { stubApi } from '@test/api';
import { buildConnection } from '@test/factories/brokers';
import { renderScreen, setOnline } from '@test/render';

const CONTINUE_BUTTON = { name: 'Continue to Alder Securities' };

function renderConsent(overrides: Partial<LinkedConnection> = {}) {
  stubApi('GET /connections', { results: [buildConnection({ id: 'connection-1', mode: 'read_only', ...overrides })] });
  return renderScreen('EnableTrading', { params: { connectionId: 'connection-1' } });
}

it('opens the hosted login in trading mode for the same connection', async () => {
  const { getCurrentRoute } = await renderConsent();

  fireEvent.press(await screen.findByRole('button', CONTINUE_BUTTON));

  const params = { brokerId: 'alder', mode: 'trading', connectionId: 'connection-1' };
  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'BrokerLogin', params }));
});

it('cannot continue while offline', async () => {
  await renderConsent();
  await screen.findByText('You confirm every order');

  setOnline(false);

  expect(screen.getByRole('button', CONTINUE_BUTTON)).toBeDisabled();
});

it.each([
  ['Trading is on', { mode: 'trading' }],
  ['Your broker is read-only', { supports_trading: false }],
  ['This broker is no longer linked', { id: 'connection-2' }],
] as const)('shows "%s" in place of the consent', async (expectedTitle, overrides) => {
  await renderConsent(overrides);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
