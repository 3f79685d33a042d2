import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { type StubbedRequest, replyWithError, replyWithNetworkError, replyWithTimeout, stubApi } from '@test/api';
import { buildAppConfig } from '@test/factories/auth';
import { buildGoal } from '@test/factories/goals';
import { createTestSession } from '@test/render';
import { TEST_SESSION, createFakeServices } from '@test/services';

import { listGoals, listGoalsOptions, listGoalsQueryKey } from './generated';
import type { Session } from './session';

const NEW_TOKENS = { access: 'access-2', refresh: 'refresh-2' };
const GOALS = { results: [buildGoal()] };
const UNAUTHORIZED = replyWithError(401, 'token_not_valid');

function replyToNewTokenOnly({ authorization }: StubbedRequest) {
  return authorization === `Bearer ${NEW_TOKENS.access}` ? GOALS : UNAUTHORIZED;
}

async function readStoredCache(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

async function cacheGoals(session: Session) {
  stubApi('GET /goals', GOALS);
  await session.queryClient.fetchQuery(listGoalsOptions());
  await waitFor(async () => expect(await readStoredCache()).toContain('House deposit'));
}

describe('token refresh', () => {
  it('sends one refresh for concurrent requests', async () => {
    stubApi('GET /goals', replyToNewTokenOnly);
    const refresh = stubApi('POST /auth/refresh', NEW_TOKENS);
    await createTestSession(createFakeServices());

    const responses = await Promise.all([listGoals(), listGoals(), listGoals()]);

    expect(responses.map(({ data }) => data)).toEqual([GOALS, GOALS, GOALS]);
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('stores the rotated tokens', async () => {
    stubApi('POST /auth/refresh', NEW_TOKENS);
    const services = createFakeServices();
    await (await createTestSession(services)).refreshAccessToken();

    expect(await services.tokenStorage.loadSession()).toEqual({ id: TEST_SESSION.id, ...NEW_TOKENS });
  });

  it('ends the session when the refresh is refused', async () => {
    stubApi('GET /goals', UNAUTHORIZED);
    stubApi('POST /auth/refresh', UNAUTHORIZED);
    const session = await createTestSession(createFakeServices());

    await expect(listGoals()).rejects.toThrow();
    expect(session.getState()).toEqual({ status: 'signedOut', reason: 'expired' });
  });

  it('ends the session when the new access token is also refused', async () => {
    stubApi('GET /goals', UNAUTHORIZED);
    stubApi('POST /auth/refresh', NEW_TOKENS);
    const session = await createTestSession(createFakeServices());

    await expect(listGoals()).rejects.toThrow();
    expect(session.getState().status).toBe('signedOut');
  });

  it('keeps the session when the refresh gets no response', async () => {
    stubApi('GET /goals', UNAUTHORIZED);
    stubApi('POST /auth/refresh', replyWithNetworkError());
    const session = await createTestSession(createFakeServices());

    await expect(listGoals()).rejects.toThrow();
    expect(session.getState().status).toBe('signedIn');
  });

  it('discards tokens that arrive after sign-out', async () => {
    const services = createFakeServices();
    const session = await createTestSession(services);
    stubApi('POST /auth/refresh', () => session.signOut().then(() => NEW_TOKENS));

    await session.refreshAccessToken();

    expect(await services.tokenStorage.loadSession()).toBeNull();
  });
});

describe('unreachable server', () => {
  async function failQuery(session: Session) {
    stubApi('GET /goals', replyWithTimeout());
    await session.queryClient.prefetchQuery(listGoalsOptions());
    await new Promise((resolve) => setTimeout(resolve));
  }

  it('keeps the tokens, so that reconnecting needs no code', async () => {
    stubApi('GET /config', replyWithNetworkError());
    const session = await createTestSession(createFakeServices());
    await failQuery(session);
    expect(session.getState().status).toBe('unreachable');

    stubApi('GET /config', buildAppConfig());
    await session.reconnect();

    expect(session.getState().status).toBe('signedIn');
  });

  it('stays signed in when only one route is slow', async () => {
    const session = await createTestSession(createFakeServices());
    await failQuery(session);

    expect(session.getState().status).toBe('signedIn');
  });

  it('stays signed in when the phone has gone offline', async () => {
    stubApi('GET /config', () => {
      onlineManager.setOnline(false);
      return replyWithNetworkError();
    });
    const session = await createTestSession(createFakeServices());
    await failQuery(session);

    expect(session.getState().status).toBe('signedIn');
  });
});

describe('offline cache', () => {
  it('is restored for the same session', async () => {
    await cacheGoals(await createTestSession(createFakeServices()));

    const { queryClient } = await createTestSession(createFakeServices());

    expect(queryClient.getQueryData(listGoalsQueryKey())).toEqual(GOALS);
  });

  it('is discarded for another session', async () => {
    await cacheGoals(await createTestSession(createFakeServices()));

    const { queryClient } = await createTestSession(createFakeServices({ ...TEST_SESSION, id: 'session-2' }));

    expect(queryClient.getQueryData(listGoalsQueryKey())).toBeUndefined();
  });

  it('is ignored when it is corrupt', async () => {
    await AsyncStorage.setItem('REACT_QUERY_OFFLINE_CACHE', '{"clientState":');
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    expect((await createTestSession(createFakeServices())).getState().status).toBe('signedIn');
  });
});

describe('sign-out', () => {
  async function signOutWithReply(reply: Parameters<typeof stubApi>[1]) {
    const signOut = stubApi('POST /auth/sign-out', reply);
    const services = createFakeServices();
    await (await createTestSession(services)).signOut();
    await waitFor(() => expect(signOut).toHaveBeenCalled());
    return { services, signOut };
  }

  it('asks the server to end the session', async () => {
    const { signOut } = await signOutWithReply({});

    expect(signOut.mock.lastCall?.[0].body).toEqual({ refresh: TEST_SESSION.refresh });
  });

  it.each([
    ['ends the session', {}],
    ['has already ended the session', UNAUTHORIZED],
  ])('deletes the refresh token when the server %s', async (_, reply) => {
    const { services } = await signOutWithReply(reply);

    await waitFor(async () => expect(await services.tokenStorage.loadPendingSignOut()).toBeNull());
  });

  it('is sent again when the next launch is online', async () => {
    const { services } = await signOutWithReply(replyWithNetworkError());
    const signOut = stubApi('POST /auth/sign-out');

    await createTestSession(services);
    services.network.addStatusListener.mock.lastCall?.[0](true);

    await waitFor(() => expect(signOut.mock.lastCall?.[0].body).toEqual({ refresh: TEST_SESSION.refresh }));
  });

  it('is sent after a refused refresh', async () => {
    stubApi('POST /auth/refresh', UNAUTHORIZED);
    const signOut = stubApi('POST /auth/sign-out');

    await (await createTestSession(createFakeServices())).refreshAccessToken();

    await waitFor(() => expect(signOut).toHaveBeenCalled());
  });

  it('clears the device when the server is unreachable', async () => {
    stubApi('POST /auth/sign-out', replyWithNetworkError());
    const services = createFakeServices();
    const session = await createTestSession(services);
    await cacheGoals(session);

    await session.signOut();

    expect(await services.tokenStorage.loadSession()).toBeNull();
    expect(services.notifications.unregister).toHaveBeenCalled();
    expect(session.queryClient.getQueryData(listGoalsQueryKey())).toBeUndefined();
    expect(await readStoredCache()).not.toContain('House deposit');
  });
});
