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
    await this.page.waitForFunction(() => window.devNavigation !== undefined, undefined, { timeout: 120_000 });
  }

  /** Opens the app on Portfolio, and returns an API client that is signed in as the same user. */
  async signIn({ email = TEST_EMAIL, brokerIds = ['alder'], mode = 'read_only' }: SignInOptions = {}) {
    const response = await this.server.request.post('/dev/sessions', { data: { email, broker_ids: brokerIds, mode } });
    const { access, refresh } = await response.json();

    await this.openBlankPage();
    const storedSession = JSON.stringify({ id: crypto.randomUUID(), access, refresh });
    await this.page.evaluate((value) => localStorage.setItem('session', value), storedSession);

    await this.open();
    await expect(this.page.getByRole('tab', { name: 'Portfolio' })).toBeVisible();
    return createApiContext({ Authorization: `Bearer ${access}` });
  }

  /** Restarts the app with an empty offline cache, so that it shows changes made through the API. */
  async reloadWithoutCache(path = '/'): Promise<void> {
    await this.openBlankPage();
    await this.page.evaluate(() => localStorage.removeItem('REACT_QUERY_OFFLINE_CACHE'));
    await this.open(path);
  }

  /** Goes from Welcome to code entry. */
  async requestCode(email = TEST_EMAIL): Promise<void> {
    await this.page.getByLabel('Your e-mail').fill(email);
    await this.tap('Send me a code');
    await expect(this.page.getByLabel('6-digit code')).toBeVisible();
  }

  async enterCode(email = TEST_EMAIL): Promise<void> {
    await expect(this.page.getByLabel('6-digit code')).toBeVisible();
    await this.page.getByLabel('6-digit code').fill(await this.server.getLatestCode(email));
  }

  /** Presses a button in the topmost sheet or screen. A row's name includes its subtitle and value. */
  async tap(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name }).last().click();
  }

  /** The development banners cover the header. */
  async dismissBanners(): Promise<void> {
    await this.page.getByRole('button', { name: 'Dismiss banner' }).first().waitFor();
    for (const button of (await this.page.getByRole('button', { name: 'Dismiss banner' }).all()).reverse()) {
      await button.click();
    }
  }

  getBrokerPageButton(name: string): Locator {
    return this.page.frameLocator('iframe').getByRole('button', { name, exact: true });
  }

  async openScreen<Name extends keyof ParamList>(name: Name, params?: ParamList[Name]): Promise<void> {
    await this.page.waitForFunction(() => window.devNavigation?.isReady());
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

  /** Answers API requests whose path matches `pathGlob` with `json`. */
  async stubResponse(pathGlob: string, json: object, status = 200): Promise<void> {
    await this.page.route(toUrlGlob(pathGlob), (route) => route.fulfill({ status, json, headers: CORS_HEADERS }));
  }

  async stubError(pathGlob: string): Promise<void> {
    const json = { type: 'server_error', errors: [{ code: 'error', detail: 'Stubbed error.', attr: null }] };
    await this.stubResponse(pathGlob, json, 500);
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

  /** Gives access to the app's local storage while the app is not running. */
  private async openBlankPage(): Promise<void> {
    await this.page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
    await this.page.goto('/blank');
  }
}

function toUrlGlob(pathGlob: string): string {
  return `${API_URL}/${pathGlob.replace(/^(\*\*)?\//, '')}`;
}
