import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export const TEST_API_URL = 'https://api.plainstake.test';

export interface StubbedRequest {
  body: Record<string, unknown>;
  query: Record<string, string>;
  /** The values of the route's `{name}` segments. */
  path: Record<string, string>;
  authorization?: string;
}

type Responder = (request: StubbedRequest) => unknown;

class ErrorReply {
  constructor(
    readonly status?: number,
    readonly data?: unknown,
    readonly axiosCode?: string,
  ) {}
}

let stubs: { pattern: RegExp; respond: Responder }[] = [];

/**
 * Answers a route such as `PATCH /goals/{id}` with a body, an error reply, or a function that returns either.
 * A later stub replaces an earlier one. The returned mock records the requests.
 */
export function stubApi(route: string, reply: Responder | object | null = null): jest.Mock<unknown, [StubbedRequest]> {
  const respond = jest.fn<unknown, [StubbedRequest]>(typeof reply === 'function' ? (reply as Responder) : () => reply);
  stubs.unshift({ pattern: new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`), respond });
  return respond;
}

export function replyWithError(status: number, code: string, attr: string | null = null): ErrorReply {
  return new ErrorReply(status, { type: 'client_error', errors: [{ code, detail: code, attr }] });
}

export function replyWithNetworkError(): ErrorReply {
  return new ErrorReply(undefined, undefined, AxiosError.ERR_NETWORK);
}

export function replyWithTimeout(): ErrorReply {
  return new ErrorReply(undefined, undefined, AxiosError.ECONNABORTED);
}

export function replyNever(): Promise<never> {
  return new Promise(() => {});
}

async function sendStubbedRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const url = new URL(config.url ?? '');
  const route = `${config.method?.toUpperCase()} ${url.pathname}`;
  const stub = stubs.find(({ pattern }) => pattern.test(route));
  const reply = stub
    ? await stub.respond({
        body: JSON.parse(config.data ?? '{}'),
        query: Object.fromEntries(url.searchParams),
        path: { ...stub.pattern.exec(route)?.groups },
        authorization: config.headers.Authorization?.toString(),
      })
    : replyWithError(404, 'not_stubbed');

  const response = { config, headers: {}, statusText: '' };
  if (!(reply instanceof ErrorReply)) return { ...response, status: 200, data: reply };
  const errorResponse = reply.status ? { ...response, status: reply.status, data: reply.data } : undefined;
  throw new AxiosError(`${route} failed`, reply.axiosCode, config, undefined, errorResponse);
}

export function resetApiStubs(): void {
  stubs = [];
  axios.defaults.adapter = sendStubbedRequest;
}
