import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createHash } from 'node:crypto';

import { pressButton } from '@test/actions';
import { replyNever, replyWithError, replyWithNetworkError, stubApi } from '@test/api';
import { buildAppConfig, buildCurrentUser } from '@test/factories/auth';
import { renderApp, setOnline } from '@test/render';
import { createFakeServices } from '@test/services';

const TOKENS = { access: 'new-access', refresh: 'new-refresh' };

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const renderSignedOut = (services = createFakeServices(null)) => renderApp({ services });

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Your e-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

async function openCodeEntry() {
  stubApi('POST /auth/code');
  const result = await renderSignedOut();
  submitEmail('ada@example.com');
  return { ...result, codeInput: await screen.findByLabelText('6-digit code') };
}

describe('Welcome', () => {
  it('requests a code for the trimmed, lower-case address', async () => {
    const requestCode = stubApi('POST /auth/code');
    await renderSignedOut();
    submitEmail('  Ada@Example.com ');

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
    expect(requestCode.mock.lastCall?.[0].body).toEqual({ email: 'ada@example.com' });
  });

  it.each([
    ['', 'Enter your e-mail address.'],
    ['ada@example', 'That doesn’t look like an e-mail address.'],
  ])('refuses the address "%s" without a request', async (email, message) => {
    const requestCode = stubApi('POST /auth/code');
    await renderSignedOut();
    submitEmail(email);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(requestCode).not.toHaveBeenCalled();
  });

  it('keeps the address when the request fails', async () => {
    stubApi('POST /auth/code', replyWithError(429, 'throttled'));
    await renderSignedOut();
    submitEmail('ada@example.com');

    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('ada@example.com')).toBeOnTheScreen();
  });

  it('requests one code when the return key is pressed twice', async () => {
    const requestCode = stubApi('POST /auth/code', replyNever);
    await renderSignedOut();
    submitEmail('ada@example.com');
    await waitFor(() => expect(requestCode).toHaveBeenCalled());

    await act(async () => fireEvent(screen.getByLabelText('Your e-mail'), 'submitEditing'));

    expect(requestCode).toHaveBeenCalledTimes(1);
  });

  it('disables sign-in while offline', async () => {
    await renderSignedOut();
    setOnline(false);

    expect(screen.getByRole('button', { name: 'Send me a code' })).toBeDisabled();
  });
});

describe('code entry', () => {
  it.each(['123456', '123 456', 'Enter 123456 in Plainstake. It works for 10 minutes.'])(
    'signs in with the pasted text "%s"',
    async (text) => {
      const verifyCode = stubApi('POST /auth/verify', TOKENS);
      const { codeInput, getCurrentRoute } = await openCodeEntry();
      fireEvent.changeText(codeInput, text);

      await waitFor(() => expect(getCurrentRoute()?.name).toBe('Portfolio'));
      expect(verifyCode.mock.lastCall?.[0].body).toEqual({ email: 'ada@example.com', code: '123456' });
    },
  );

  it('replaces partly typed digits with a pasted code', async () => {
    const verifyCode = stubApi('POST /auth/verify', replyWithError(400, 'code_expired'));
    const { codeInput } = await openCodeEntry();
    fireEvent.changeText(codeInput, '48');
    fireEvent.changeText(codeInput, '48123456');
    await screen.findByText(/That code has expired/);

    expect(verifyCode.mock.lastCall?.[0].body.code).toBe('123456');
  });

  it('clears an incorrect code', async () => {
    stubApi('POST /auth/verify', replyWithError(400, 'code_incorrect'));
    const { codeInput } = await openCodeEntry();
    fireEvent.changeText(codeInput, '111111');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(codeInput).toHaveDisplayValue('');
  });

  it('offers a new code at once when the code has expired', async () => {
    stubApi('POST /auth/verify', replyWithError(400, 'code_expired'));
    const { codeInput } = await openCodeEntry();
    fireEvent.changeText(codeInput, '111111');
    await pressButton('Send a new code');

    expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
  });

  it('sends the same code again after a network error', async () => {
    const verifyCode = stubApi('POST /auth/verify', replyWithNetworkError());
    const { codeInput } = await openCodeEntry();
    fireEvent.changeText(codeInput, '123456');
    await pressButton('Try again');

    await waitFor(() => expect(verifyCode.mock.calls.map(([{ body }]) => body.code)).toEqual(['123456', '123456']));
  });

  it('leads a user with no connection to Connect Broker', async () => {
    stubApi('POST /auth/verify', TOKENS);
    stubApi('GET /me', buildCurrentUser({ has_connection: false }));
    const { codeInput, getCurrentRoute } = await openCodeEntry();
    fireEvent.changeText(codeInput, '123456');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('ConnectBroker'));
  });
});

describe('Apple and Google', () => {
  it('gives the provider the hash of the nonce that it sends to the server', async () => {
    const signIn = stubApi('POST /auth/apple', TOKENS);
    const { services, getCurrentRoute } = await renderSignedOut();
    await pressButton('Continue with Apple');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Portfolio'));

    const body = signIn.mock.lastCall?.[0].body;
    const expectedHash = createHash('sha256').update(String(body?.nonce)).digest('hex');
    expect(services.identityProviders.apple?.requestCredential).toHaveBeenCalledWith(expectedHash);
  });

  it("sends Apple's ID token and authorization code to the server", async () => {
    const signIn = stubApi('POST /auth/apple', TOKENS);
    const { getCurrentRoute } = await renderSignedOut();
    await pressButton('Continue with Apple');
    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Portfolio'));

    expect(signIn.mock.lastCall?.[0].body).toMatchObject({
      id_token: 'apple-id-token',
      authorization_code: 'apple-code',
    });
  });

  it('explains a rejected token', async () => {
    stubApi('POST /auth/google', replyWithError(400, 'identity_token_invalid'));
    await renderSignedOut();
    await pressButton('Continue with Google');

    expect(await screen.findByText(/We couldn’t confirm that sign-in/)).toBeOnTheScreen();
  });

  it('hides a provider that the server has not enabled', async () => {
    stubApi('GET /config', buildAppConfig({ is_apple_enabled: false }));
    await renderSignedOut();

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  it('hides a provider that the build has no client id for', async () => {
    const services = createFakeServices(null);
    services.identityProviders.google = undefined;
    await renderSignedOut(services);

    expect(await screen.findByRole('button', { name: 'Continue with Apple' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  });
});
