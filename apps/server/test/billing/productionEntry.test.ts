import { findFreePort, LOOPBACK_HOST } from '@coach/dev-server/loopback';
import { REACHABILITY_PATH, routes } from '@coach/domain/routes';
import { fork } from 'node:child_process';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createProductionEnvironment } from '../support/productionEnvironment.ts';
import { setUpTestServer } from '../support/testServer.ts';

const devServer = setUpTestServer();

test('the production entry with no store configured grants no Pro', async () => {
  devServer.clock.setTime(Date.now());
  const user = await devServer.signIn();
  const port = await findFreePort();
  const child = fork(new URL('../../src/main.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      ...process.env,
      ...createProductionEnvironment({
        HOST: LOOPBACK_HOST,
        PORT: port,
        DATABASE_URL: devServer.databaseUrl,
        SMTP_URL: devServer.inbox.smtpUrl,
      }),
    },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  await vi.waitFor(() => fetch(apiUrl + REACHABILITY_PATH, { method: 'HEAD' }), { timeout: 50_000 });

  async function sendRequest({ method, path }, body) {
    const headers = {
      authorization: `Bearer ${user.tokens.accessToken}`,
      'content-type': 'application/json',
    };
    return (await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) })).json();
  }

  const { accountToken } = await sendRequest(routes.getEntitlement);
  for (const store of ['appStore', 'googlePlay']) {
    const fakeStorePurchase = { store, purchaseToken: `active:pro_annual:${accountToken}:1` };
    expect((await sendRequest(routes.verifyPurchase, fakeStorePurchase)).error.code).toBe(
      'store_not_configured',
    );
  }
  const controlResponse = await sendRequest(
    { method: 'POST', path: '/pro' },
    { email: user.email, isPro: true },
  );
  expect(controlResponse.error.code).toBe('not_found');
  expect(await sendRequest(routes.getEntitlement)).toMatchObject({ tier: 'free', configuredStores: [] });
});
