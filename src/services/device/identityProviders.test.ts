import { openAuthSessionAsync } from 'expo-web-browser';

import { createIdentityProviders } from './identityProviders';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-application', () => ({ applicationId: 'com.plainstake.app' }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  CryptoEncoding: { BASE64: 'base64' },
  getRandomValues: (array: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(array),
  digestStringAsync: async () => 'challenge',
}));

const API_URL = 'https://api.plainstake.test';
const { apple, google } = createIdentityProviders({
  apiUrl: API_URL,
  appleClientId: 'apple-client',
  googleIosClientId: 'google-client',
});

/** Makes the browser return to the app with the query that `createQuery` builds from the request's state. */
function stubRedirect(createQuery: (state: string | null) => string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => ({
    type: 'success',
    url: `${returnUrl}?${createQuery(new URL(url).searchParams.get('state'))}`,
  }));
}

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(jest.mocked(openAuthSessionAsync).mock.lastCall?.[0] ?? '').searchParams);
}

it('offers no provider without a client id', () => {
  expect(createIdentityProviders({ apiUrl: API_URL })).toEqual({});
});

it("asks Apple to post the ID token to the server's callback", async () => {
  stubRedirect((state) => `code=apple-code&id_token=apple-token&state=${state}`);

  await apple?.requestCredential('hashed-nonce');

  expect(getAuthorizationParameters()).toMatchObject({
    nonce: 'hashed-nonce',
    redirect_uri: `${API_URL}/auth/apple/callback`,
    response_mode: 'form_post',
  });
});

it("resolves to Apple's ID token and authorization code", async () => {
  stubRedirect((state) => `code=apple-code&id_token=apple-token&state=${state}`);

  const credential = await apple?.requestCredential('hashed-nonce');

  expect(credential).toEqual({ idToken: 'apple-token', authorizationCode: 'apple-code' });
});

it("percent-encodes the space in Apple's response type", async () => {
  stubRedirect((state) => `code=apple-code&id_token=apple-token&state=${state}`);

  await apple?.requestCredential('hashed-nonce');

  expect(jest.mocked(openAuthSessionAsync).mock.lastCall?.[0]).toContain('response_type=code%20id_token');
});

it('rejects a response with another state', async () => {
  stubRedirect(() => 'id_token=apple-token&state=other');

  await expect(apple?.requestCredential('hashed-nonce')).rejects.toThrow('state_mismatch');
});

it('resolves to null when the user cancels', async () => {
  stubRedirect((state) => `error=user_cancelled_authorize&state=${state}`);

  expect(await apple?.requestCredential('hashed-nonce')).toBeNull();
});

it("exchanges Google's code and the PKCE verifier for an ID token", async () => {
  stubRedirect((state) => `code=google-code&state=${state}`);
  const fetchMock = jest.spyOn(global, 'fetch').mockResolvedValue({
    headers: new Headers({ 'content-type': 'application/json' }),
    json: async () => ({ access_token: 'access', id_token: 'google-token' }),
  } as Response);

  expect(await google?.requestCredential('hashed-nonce')).toEqual({ idToken: 'google-token' });
  expect(getAuthorizationParameters()).toMatchObject({ nonce: 'hashed-nonce', code_challenge_method: 'S256' });
  expect(fetchMock.mock.lastCall?.[1]?.body).toMatch(/code_verifier=\w+/);
});
