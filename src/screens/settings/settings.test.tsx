import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { replyNever, replyWithError, replyWithNetworkError, stubApi } from '@test/api';
import { buildCurrentUser } from '@test/factories/auth';
import { buildConnection } from '@test/factories/brokers';
import { renderScreen } from '@test/render';
import { createFakeServices } from '@test/services';

afterEach(() => jest.useRealTimers());

async function pressAndWaitForRetryOffer(buttonName: string) {
  await waitFor(() => expect(screen.getByRole('button', { name: buttonName })).toBeEnabled());
  jest.useFakeTimers();
  await pressButton(buttonName);
  await waitFor(() => expect(screen.getByRole('button', { name: buttonName })).toBeBusy());
  await act(() => jest.advanceTimersByTimeAsync(15_000));
}

describe('Settings', () => {
  it('marks a connection that needs a new login', async () => {
    stubApi('GET /connections', { results: [buildConnection({ status: 'needs_reauth' })] });
    await renderScreen('Settings');

    expect(await screen.findByText('Sign in again to keep syncing')).toBeOnTheScreen();
  });

  it('requests the notification permission the first time', async () => {
    const services = createFakeServices();
    services.notifications.getPermission.mockResolvedValue('undetermined');
    await renderScreen('Settings', { services });
    fireEvent.press(await screen.findByText('Off'));

    expect(await screen.findByText('On')).toBeOnTheScreen();
  });

  it('opens system settings once the permission is denied', async () => {
    const services = createFakeServices();
    services.notifications.getPermission.mockResolvedValue('denied');
    await renderScreen('Settings', { services });
    fireEvent.press(await screen.findByText('Off'));

    expect(services.system.openAppSettings).toHaveBeenCalled();
  });

  it("sends the device's time zone when the user's differs", async () => {
    stubApi('GET /me', buildCurrentUser({ time_zone: 'Asia/Tokyo' }));
    const updateUser = stubApi('PATCH /me', buildCurrentUser());
    await renderScreen('Settings');

    await waitFor(() => expect(updateUser.mock.lastCall?.[0].body).toEqual({ time_zone: 'America/New_York' }));
  });
});

describe('connection', () => {
  it.each([
    ['read_only', 'Until then, its holdings won’t update.'],
    ['trading', 'Until then, updates and trading are paused.'],
  ] as const)('says what a %s connection loses until the next login', async (mode, expectedText) => {
    stubApi('GET /connections', { results: [buildConnection({ status: 'needs_reauth', mode })] });
    await renderScreen('ConnectionDetail', { params: { connectionId: 'connection-1' } });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('connection removal', () => {
  async function openRemovalSheet(dependentsReply: object) {
    stubApi('GET /connections', { results: [buildConnection()] });
    stubApi('GET /connections/{id}/dependents', dependentsReply);
    await renderScreen('ConnectionDetail', { params: { connectionId: 'connection-1' } });
    await pressButton(/Remove connection/);
  }

  it('lists the goals, baskets, plans and orders that it affects', async () => {
    await openRemovalSheet({
      goal_names: ['House deposit'],
      basket_names: ['Chip makers'],
      plan_basket_names: ['Clean energy'],
      open_order_count: 2,
    });

    for (const title of ['House deposit', 'Chip makers', 'Clean energy', '2 open orders']) {
      expect(await screen.findByText(title)).toBeOnTheScreen();
    }
  });

  it('offers a retry after 15 seconds, which succeeds if the connection is already removed', async () => {
    stubApi('DELETE /connections/{id}', replyWithError(404, 'not_found')).mockReturnValueOnce(replyNever());
    await openRemovalSheet({ goal_names: [], basket_names: [], plan_basket_names: [], open_order_count: 0 });
    await pressAndWaitForRetryOffer('Remove');

    await pressButton('Try again');

    expect(await screen.findByText('Alder Securities was removed.')).toBeOnTheScreen();
  });

  it('cannot be confirmed while the affected items are unknown', async () => {
    await openRemovalSheet(replyWithError(500, 'error'));
    await screen.findByRole('button', { name: 'Try again' });

    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });
});

describe('display currency', () => {
  it.each(['eur', 'Euros', '€'])('finds the euro by the search text "%s"', async (text) => {
    const currencies = [
      { code: 'EUR', name: 'Euro', symbol: '€' },
      { code: 'GBP', name: 'British Pound', symbol: '£' },
    ];
    stubApi('GET /currencies', { results: currencies });
    await renderScreen('CurrencyPicker');
    fireEvent.changeText(screen.getByLabelText('Search currencies'), text);

    expect(await screen.findByRole('radio')).toHaveTextContent(/Euro/);
  });

  it('stays on the picker when the server refuses the currency', async () => {
    stubApi('GET /currencies', { results: [{ code: 'EUR', name: 'Euro' }] });
    stubApi('PATCH /me', replyWithError(400, 'currency_unavailable', 'display_currency'));
    const { getCurrentRoute } = await renderScreen('CurrencyPicker');
    fireEvent.press(await screen.findByRole('radio', { name: /Euro/ }));

    expect(await screen.findByText('We have no exchange rate for that currency right now.')).toBeOnTheScreen();
    expect(getCurrentRoute()?.name).toBe('CurrencyPicker');
  });
});

describe('e-mail change', () => {
  async function requestCode() {
    stubApi('POST /me/email');
    await renderScreen('ChangeEmail');
    fireEvent.changeText(screen.getByLabelText('New e-mail'), 'new@example.com');
    await pressButton('Send me a code');
    return screen.findByLabelText('6-digit code');
  }

  it('explains that the address is in use', async () => {
    stubApi('POST /me/email/confirm', replyWithError(400, 'email_in_use'));
    fireEvent.changeText(await requestCode(), '123456');

    expect(await screen.findByText('Another Plainstake account uses that address.')).toBeOnTheScreen();
  });

  it('keeps the address when the user goes back to correct it', async () => {
    await requestCode();
    await pressButton('Back');

    expect(screen.getByDisplayValue('new@example.com')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function typeConfirmation(text: string) {
    const result = await renderScreen('DeleteAccount');
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
    return result;
  }

  it('is disabled until DELETE is typed', async () => {
    await typeConfirmation('DELET');

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('ends the session', async () => {
    stubApi('DELETE /me');
    const { session } = await typeConfirmation('DELETE ');
    await pressButton('Delete my account');

    await waitFor(() => expect(session.getState()).toEqual({ status: 'signedOut', reason: 'deleted' }));
  });

  it('offers a retry after 15 seconds', async () => {
    stubApi('DELETE /me').mockReturnValueOnce(replyNever());
    const { session } = await typeConfirmation('DELETE');
    await pressAndWaitForRetryOffer('Delete my account');

    await pressButton('Try again');

    await waitFor(() => expect(session.getState()).toEqual({ status: 'signedOut', reason: 'deleted' }));
  });

  it('keeps the session when the request fails', async () => {
    stubApi('DELETE /me', replyWithNetworkError());
    const { session } = await typeConfirmation('DELETE');
    await pressButton('Delete my account');

    expect(await screen.findByText(/We couldn’t reach Plainstake/)).toBeOnTheScreen();
    expect(session.getState().status).toBe('signedIn');
  });
});
