import { stubApi } from '@test/api';
import { createTestSession } from '@test/render';
import { createFakeServices } from '@test/services';
import { FakeWebSocket, getLatestSocket } from '@test/webSocket';

import { openAnswerSocket } from './answerSocket';

async function openSocket() {
  const session = await createTestSession(createFakeServices());
  jest.useFakeTimers();
  return { session, closeSocket: openAnswerSocket(session, jest.fn()) };
}

afterEach(() => jest.useRealTimers());

it('sends the access token in the first frame and not in the URL', async () => {
  const { session } = await openSocket();
  const socket = getLatestSocket();

  socket.onopen?.();

  expect(socket.url).toBe('wss://api.plainstake.test/socket');
  expect(JSON.parse(socket.send.mock.calls[0][0]).access_token).toBe(session.getAccessToken());
});

it('reconnects after a dropped connection', async () => {
  await openSocket();

  getLatestSocket().onclose?.({ code: 1006 });
  await jest.advanceTimersByTimeAsync(500);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('refreshes the access token when the server refuses it', async () => {
  stubApi('POST /auth/refresh', { access: 'new-access', refresh: 'new-refresh' });
  const { session } = await openSocket();

  getLatestSocket().onclose?.({ code: 4401 });
  await jest.advanceTimersByTimeAsync(500);

  expect(session.getAccessToken()).toBe('new-access');
});

it('signs out when the server ends the session', async () => {
  const { session } = await openSocket();

  getLatestSocket().onclose?.({ code: 4403 });

  expect(session.getState().status).toBe('signedOut');
});

it('does not reconnect once it is closed', async () => {
  const { closeSocket } = await openSocket();

  getLatestSocket().onclose?.({ code: 1006 });
  closeSocket();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
