import { type AxiosError, create } from 'axios';

import { client } from './generated/client.gen';
import type { Session } from './session';

const REQUEST_TIMEOUT_MS = 15_000;
/** For a request that reads every account from a broker, or waits for the lock of a sync that does. */
export const BROKER_REQUEST_TIMEOUT_MS = 120_000;

export function getApiUrl(): string {
  return client.getConfig().baseURL ?? '';
}

/** Points the generated client at `apiUrl`. A request rejected with 401 is sent once more with a new access token. */
export function configureApiClient(apiUrl: string, session: Session): void {
  const instance = create();
  const retryInstance = create();

  instance.interceptors.response.use(undefined, async (error: AxiosError) => {
    const request = error.config;
    if (error.response?.status !== 401 || !request?.headers.Authorization) throw error;

    // Another request may have completed a refresh since this one was sent.
    if (request.headers.Authorization === `Bearer ${session.getAccessToken()}`) await session.refreshAccessToken();
    const accessToken = session.getAccessToken();
    if (!accessToken) throw error;

    request.headers.Authorization = `Bearer ${accessToken}`;
    return retryInstance.request(request);
  });

  retryInstance.interceptors.response.use(undefined, async (error: AxiosError) => {
    if (error.response?.status === 401) await session.end('expired');
    throw error;
  });

  client.setConfig({
    axios: instance,
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    auth: () => session.getAccessToken(),
  });
}
