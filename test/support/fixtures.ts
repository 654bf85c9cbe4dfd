import { startDevServer } from '@coach/dev-server/startDevServer';
import { loadTrainedModel } from '@coach/dev-server/trainedModel';
import { test as baseTest } from '@playwright/test';
import { AppDriver } from '../../tools/src/browser/appDriver.ts';
import { serveWebApp, setServerUrls } from '../../tools/src/browser/webApp.ts';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  /** Chromium would render its address bar's popups for each test's window, at a second of CPU time each. */
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({ ...launchOptions, args: ['--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'] }),
    { scope: 'worker' },
  ],

  /** Serves the web export, unless E2E_APP_URL names a running bundler. */
  appUrl: [
    async ({}, provide) => {
      if (process.env.E2E_APP_URL) return provide(new URL(process.env.E2E_APP_URL).href);
      const webApp = await serveWebApp();
      await provide(webApp.url);
      webApp[Symbol.dispose]();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  model: [async ({}, provide) => provide(await loadTrainedModel()), { scope: 'worker' }],

  /** The real server and engine. Each test has its own database, inbox and ports. */
  server: async ({ appUrl, model }, provide) => {
    const server = await startDevServer({ appUrl, model });
    await provide(server);
    await server.stop();
  },

  /** An uncaught exception in the page fails the test. */
  page: async ({ page, server }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await setServerUrls(page.context(), server);
    await provide(page);
    // Otherwise the page would still be sending requests while the server stops.
    await page.close();
    baseTest.expect(pageErrors).toEqual([]);
  },

  app: ({ page, server }, provide) => provide(new AppDriver(page, server)),
});
