import { test as baseTest } from '@playwright/test';
import path from 'node:path';

import { AppDriver, createApiContext } from './AppDriver';
import { ServerDriver } from './ServerDriver';

export { expect } from '@playwright/test';

interface Fixtures {
  /** Loaded before each test. Set it with `test.use`. An empty object is the default scenario. */
  scenario: object;
  server: ServerDriver;
  app: AppDriver;
  /** Writes screenshots/<spec name>/<name>-light.png and <name>-dark.png. */
  capture: (name: string) => Promise<void>;
}

const PHONE_SAFE_AREA_INSETS = { top: 47, bottom: 34 };
// Skia canvases and scrolling give no signal when they have finished drawing.
const REPAINT_DELAY_MS = 500;

export const test = baseTest.extend<Fixtures>({
  scenario: [{}, { option: true }],

  server: async ({ scenario }, use) => {
    const server = new ServerDriver(await createApiContext());
    await server.reset(scenario);
    await use(server);
    await server.request.dispose();
  },

  app: async ({ page, server }, use) => {
    const client = await page.context().newCDPSession(page);
    await client.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_SAFE_AREA_INSETS });
    await use(new AppDriver(page, server));
  },

  capture: async ({ page }, use, testInfo) => {
    const outputDirectory = path.join('screenshots', path.basename(testInfo.file, '.spec.ts'));
    await use(async (name) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        // The page learns of the new color scheme in its next frame, which can be late on a busy machine.
        await page.evaluate(
          () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
        );
        await page.waitForTimeout(REPAINT_DELAY_MS);
        await page.screenshot({
          path: path.join(outputDirectory, `${name}-${colorScheme}.png`),
          style: '[data-testid="dev-tools"], .__expo_fast_refresh { display: none }',
        });
      }
    });
  },
});
