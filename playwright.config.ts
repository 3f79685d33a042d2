import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

import { API_URL, APP_URL, environment, shouldReuseDevServer } from './e2e/environment';

const SERVER_START_TIMEOUT_MS = 10 * 60_000;

export default defineConfig({
  // Tests share one database, and each resets it.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: execSync('command -v chromium || command -v chromium-browser').toString().trim() },
    storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage: [{ name: 'apiUrl', value: API_URL }] }] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: shouldReuseDevServer
    ? []
    : [
        {
          name: 'server',
          command: 'node scripts/dev.js --server-only --e2e',
          env: environment,
          url: `${API_URL}/config`,
          timeout: SERVER_START_TIMEOUT_MS,
        },
        {
          name: 'app',
          command: `npm run export:preview && sirv dev/dist --single --quiet --port ${environment.APP_PORT}`,
          url: APP_URL,
          timeout: SERVER_START_TIMEOUT_MS,
        },
      ],
});
