import { type APIRequestContext, type Locator, type Page, expect, request } from '@playwright/test';

import type { RootStackParamList, TabParamList } from '@/navigation/types';

import type { ServerDriver } from './ServerDriver';
import { API_URL } from './environment';

type ParamList = RootStackParamList & TabParamList;

interface SignInOptions {
  email?: string;
  brokerIds?: string[];
  mode?: 'read_only' | 'trading';
}

export const TEST_EMAIL = 'investor@example.com';
const TAB_NAMES = ['Portfolio', 'Ask', 'Ideas', 'Alerts', 'Settings'];
const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_PX = 20;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

export function createApiContext(extraHTTPHeaders?: Record<string, string>): Promise<APIRequestContext> {
  return request.newContext({ baseURL: API_URL, failOnStatusCode: true, timeout: 120_000, extraHTTPHeaders });
}

/** Operates the browser preview as a user would operate the phone. */
export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly server: ServerDriver,
  ) {}

  async open(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.devNavigation?.isReady(), undefined, { timeout: 120_000 });
  }

  /** Opens the app on Portfolio, and returns an API client that is signed in as the same user. */
  async signIn({ email = TEST_EMAIL, brokerIds = ['alder'], mode = 'read_only' }: SignInOptions = {}) {
    const response = await this.server.request.post('/dev/sessions', { data: { email, broker_ids: brokerIds, mode } });
    const { access, refresh } = await response.json();

    // Local storage is writable from any document of the app's origin, and this one loads no bundle.
    await this.page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
    await this.page.goto('/blank');
    const storedSession = JSON.stringify({ id: crypto.randomUUID(), access, refresh });
    await this.page.evaluate((value) => localStorage.setItem('session', value), storedSession);

    await this.open();
    await expect(this.page.getByRole('tab', { name: 'Portfolio' })).toBeVisible();
    return createApiContext({ Authorization: `Bearer ${access}` });
  }

  async openScreen<Name extends keyof ParamList>(name: Name, params?: ParamList[Name]): Promise<void> {
    const payload = TAB_NAMES.includes(name) ? { name: 'Tabs', params: { screen: name }, pop: true } : { name, params };
    await this.page.evaluate(
      (json) => window.devNavigation?.dispatch(JSON.parse(json)),
      JSON.stringify({ type: 'NAVIGATE', payload }),
    );
  }

  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
  }

  /** Answers API requests whose path matches `pathGlob` with a 500. */
  async stubError(pathGlob: string): Promise<void> {
    const json = { type: 'server_error', errors: [{ code: 'error', detail: 'Stubbed error.', attr: null }] };
    await this.page.route(toUrlGlob(pathGlob), (route) => route.fulfill({ status: 500, json, headers: CORS_HEADERS }));
  }

  /** Leaves API requests whose path matches `pathGlob` unanswered. */
  async stubPending(pathGlob: string): Promise<void> {
    await this.page.route(toUrlGlob(pathGlob), () => {});
  }

  async scrollBy(distancePx: number): Promise<void> {
    await this.page.mouse.move(8, 420);
    await this.page.mouse.wheel(0, distancePx);
  }

  /** Uses touch events, because a mouse drag also presses the row. */
  async swipeLeft(locator: Locator): Promise<void> {
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator} is not visible`);
    const client = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
      await client.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: 300 - step * SWIPE_STEP_PX, y: box.y + box.height / 2 }],
      });
    }
    await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}

function toUrlGlob(pathGlob: string): string {
  return `${API_URL}/${pathGlob.replace(/^(\*\*)?\//, '')}`;
}
