import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach } from 'vitest';
import { loadBillingDependencies } from '../../../src/billing/billingConfiguration.ts';
import { DAY_MS } from '../../../src/clock.ts';
import { getOutcome } from '../../support/apiClient.ts';
import { setUpTestServer } from '../../support/testServer.ts';
import { registerAppStoreMock } from './appStoreMock.ts';
import { registerGooglePlayMock } from './googlePlayMock.ts';

export const PERIOD_MS = 30 * DAY_MS;

/** Both stores on one loopback server. Set `failure` to a status, `disconnect` or `malformed` for an outage. */
async function startMockStores(stores) {
  const credentialDirectory = mkdtempSync(path.join(tmpdir(), 'store-credentials-'));
  function writeCredentialFile(fileName, content) {
    const filePath = path.join(credentialDirectory, fileName);
    writeFileSync(filePath, content);
    return filePath;
  }

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  app.addHook('onRequest', (request, reply, done) => {
    stores.requestCount += 1;
    if (stores.failure === 'disconnect') request.socket.destroy();
    else if (stores.failure === 'malformed') reply.send({});
    else if (stores.failure) reply.code(stores.failure).send();
    else done();
  });
  stores.appStore = await registerAppStoreMock(app, writeCredentialFile);
  stores.googlePlay = registerGooglePlayMock(app, writeCredentialFile);
  const mockUrl = await app.listen({ host: '127.0.0.1', port: 0 });

  // Every request goes to the mock, with its original host as the first path segment.
  const fetchFromMock = (url, options) =>
    fetch(`${mockUrl}/${new URL(url).host}${new URL(url).pathname}`, options);
  stores.loadDependencies = (variables) =>
    loadBillingDependencies(
      { ...stores.appStore.variables, ...stores.googlePlay.variables, ...variables },
      fetchFromMock,
    );
  stores.stop = async () => {
    await app.close();
    rmSync(credentialDirectory, { recursive: true });
  };
}

/** The real server with its production verifiers, configured from variables and files, against the mocks. */
export function setUpBillingTest() {
  const stores = { requestCount: 0, failure: null };
  const server = setUpTestServer(async () => {
    await startMockStores(stores);
    return {
      billing: stores.loadDependencies({
        SANDBOX_ACCOUNT_EMAILS: 'appStore@example.com, googlePlay@example.com',
      }),
    };
  });
  afterEach(() => (stores.failure = null));
  afterAll(() => stores.stop?.());

  /** Creates a subscription in the store only. Changes to the returned `subscription` change the store's state. */
  async function createPurchase(store, { email, ...overrides } = {}) {
    const user = await server.signIn({ email });
    const { accountToken } = await user.api.getEntitlement();
    const nowMs = server.clock.getNow().getTime();
    const subscription = {
      state: 'active',
      productId: 'pro_monthly',
      accountToken,
      purchasedAtMs: nowMs,
      expiresAtMs: nowMs + PERIOD_MS,
      ...overrides,
    };
    const body = { store, purchaseToken: await stores[store].addSubscription(subscription) };
    return {
      user,
      subscription,
      body,
      submitPurchase: (sender = user) => getOutcome(sender.api.verifyPurchase({ body })),
    };
  }

  return { server, stores, createPurchase };
}

export async function getTier(user) {
  return (await user.api.getPracticeAccess()).tier;
}
