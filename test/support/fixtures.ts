import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { startDevServer } from '@coach/dev-server/startDevServer';
import { loadTrainedModel } from '@coach/dev-server/trainedModel';
import { test as baseTest } from '@playwright/test';
import sirv from 'sirv';
import { AppDriver } from './appDriver.ts';

const WEB_EXPORT_DIRECTORY = path.resolve(import.meta.dirname, '../../dev/mobile/dist');

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  /** Serves the web export, unless E2E_APP_URL names a running bundler. */
  appUrl: [
    async ({}, provide) => {
      if (process.env.E2E_APP_URL) return provide(new URL(process.env.E2E_APP_URL).href);
      const staticServer = createServer(sirv(WEB_EXPORT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
      await once(staticServer, 'listening');
      await provide(`http://127.0.0.1:${staticServer.address().port}/`);
      staticServer.close();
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
  page: async ({ page, server: { apiUrl, controlUrl } }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await page
      .context()
      .addInitScript((serverUrls) => Object.assign(window, { serverUrls }), { apiUrl, controlUrl });
    await provide(page);
    // Otherwise the page would still be sending requests while the server stops.
    await page.close();
    baseTest.expect(pageErrors).toEqual([]);
  },

  app: ({ page, server }, provide) => provide(new AppDriver(page, server)),
});
