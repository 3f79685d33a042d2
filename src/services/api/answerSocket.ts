import { getApiUrl } from './client';
import type { SocketAuthentication, SocketMessageEvent, SocketReadyEvent } from './generated';
import type { Session } from './session';

const CLOSE_CODE_UNAUTHENTICATED = 4401;
const CLOSE_CODE_SESSION_ENDED = 4403;
const FIRST_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

export type AnswerSocketEvent = SocketReadyEvent | SocketMessageEvent;

/** Keeps a socket to the user's answers open, reconnecting with backoff. Returns a function that closes it. */
export function openAnswerSocket(session: Session, onEvent: (event: AnswerSocketEvent) => void): () => void {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  function connect(): void {
    socket = new WebSocket(`${getApiUrl().replace(/^http/, 'ws')}/socket`);
    socket.onopen = () => {
      const frame: SocketAuthentication = { type: 'authenticate', access_token: session.getAccessToken() ?? '' };
      socket.send(JSON.stringify(frame));
    };
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_CODE_SESSION_ENDED) {
        void session.end('expired');
        return;
      }
      // A failed refresh is repeated when the next connection is refused.
      if (code === CLOSE_CODE_UNAUTHENTICATED) session.refreshAccessToken().catch(() => {});
      reconnectTimer = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
