import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { replyNever, replyWithError, stubApi } from '@test/api';
import { buildConnection } from '@test/factories/brokers';
import { renderScreen, setOnline } from '@test/render';

const CALLBACK_URL = 'plainstake://broker-login?state=abc';
const BROKERS = [
  { id: 'alder', name: 'Alder Securities', supports_trading: true, supports_fractional_shares: false },
  { id: 'birchwood', name: 'Birchwood Invest', supports_trading: false, supports_fractional_shares: false },
];

let startLogin: ReturnType<typeof stubApi>;

beforeEach(() => {
  stubApi('GET /brokers', { results: BROKERS });
  stubApi('GET /connections', { results: [] });
  startLogin = stubApi('POST /broker-logins', {
    login_url: 'https://broker.test',
    redirect_url: 'plainstake://broker-login',
  });
});

afterEach(() => jest.useRealTimers());

async function finishHostedLogin() {
  fireEvent(await screen.findByTestId('hosted-login'), 'callback', CALLBACK_URL);
}

describe('Connect Broker', () => {
  it('filters the list by the search text', async () => {
    await renderScreen('ConnectBroker');
    await screen.findByText('Alder Securities');
    fireEvent.changeText(screen.getByLabelText('Search brokers'), 'birch');

    expect(screen.getByRole('button', { name: /Birchwood Invest/ })).toHaveTextContent(/Read-only/);
    expect(screen.queryByText('Alder Securities')).toBeNull();
  });

  it('disables the brokers while offline', async () => {
    await renderScreen('ConnectBroker');
    await screen.findByText('Alder Securities');
    setOnline(false);

    expect(screen.getByRole('button', { name: /Alder Securities/ })).toBeDisabled();
  });

  it('requests read-only access from a trading broker by default', async () => {
    await renderScreen('ConnectBroker');
    await pressButton(/Alder Securities/);
    await pressButton('Continue to sign in');

    await waitFor(() => expect(startLogin.mock.lastCall?.[0].body).toEqual({ broker_id: 'alder', mode: 'read_only' }));
  });

  it('shows the linked accounts after a login', async () => {
    const completeLogin = stubApi('POST /broker-logins/complete', () => {
      stubApi('GET /connections', { results: [buildConnection()] });
      return buildConnection();
    });
    await renderScreen('ConnectBroker');
    await pressButton(/Birchwood Invest/);
    await finishHostedLogin();

    expect(await screen.findByText('Individual')).toBeOnTheScreen();
    expect(completeLogin.mock.lastCall?.[0].body).toEqual({ callback_url: CALLBACK_URL });
  });

  it('starts a new login when the user retries a failed one', async () => {
    stubApi('POST /broker-logins/complete', replyWithError(400, 'login_expired'));
    await renderScreen('ConnectBroker');
    await pressButton(/Birchwood Invest/);
    await finishHostedLogin();
    expect(await screen.findByText('Birchwood Invest wasn’t connected')).toBeOnTheScreen();

    await pressButton('Try again');

    await waitFor(() => expect(startLogin).toHaveBeenCalledTimes(2));
  });

  it("says so when the broker's page does not load", async () => {
    await renderScreen('ConnectBroker');
    await pressButton(/Birchwood Invest/);
    fireEvent(await screen.findByTestId('hosted-login'), 'error');

    expect(await screen.findByText('Your broker’s sign-in page didn’t load.')).toBeOnTheScreen();
  });
});

describe('login for an existing connection', () => {
  const params = { brokerId: 'alder', mode: 'trading', connectionId: 'connection-1' } as const;

  it('says so when the broker grants read-only access instead of trading', async () => {
    stubApi('POST /broker-logins/complete', buildConnection({ mode: 'read_only' }));
    await renderScreen('BrokerLogin', { params });
    await finishHostedLogin();

    expect(await screen.findByText('Alder Securities gave read-only access, so trading is off.')).toBeOnTheScreen();
  });

  it('offers to send the same callback again after 15 seconds', async () => {
    const completeLogin = stubApi('POST /broker-logins/complete', buildConnection({ mode: 'trading' }));
    completeLogin.mockReturnValueOnce(replyNever());
    await renderScreen('BrokerLogin', { params });
    await screen.findByTestId('hosted-login');
    jest.useFakeTimers();
    await finishHostedLogin();
    await screen.findByText(/Reading your accounts/);
    await act(() => jest.advanceTimersByTimeAsync(15_000));

    await pressButton('Try again');

    expect(await screen.findByText('Alder Securities is connected, with trading on.')).toBeOnTheScreen();
    expect(completeLogin.mock.lastCall?.[0].body).toEqual({ callback_url: CALLBACK_URL });
  });

  it('retries for the same connection', async () => {
    stubApi('POST /broker-logins/complete', replyWithError(400, 'login_cancelled'));
    await renderScreen('BrokerLogin', { params });
    await finishHostedLogin();
    await pressButton('Try again');

    await waitFor(() => expect(startLogin).toHaveBeenCalledTimes(2));
    expect(startLogin.mock.lastCall?.[0].body.connection_id).toBe('connection-1');
  });
});
