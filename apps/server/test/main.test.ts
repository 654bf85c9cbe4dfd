import { startInbox } from '@coach/dev-server/inbox';
import { createTemporaryDatabase } from '@coach/dev-server/databases';
import { findFreePort } from '@coach/dev-server/loopback';
import { routes } from '@coach/domain/routes';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { runWithClient } from '../src/database/database.ts';
import { createProductionEnvironment } from './support/productionEnvironment.ts';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../../..');
/** Covers training, for a run with an outdated engine cache. */
const BUILD_TIMEOUT_MS = 300_000;
const WAIT_OPTIONS = { timeout: 50_000 };

let releaseDirectory;
let database;
let inbox;

// The release holds only the files that docs/deployment.md lists.
beforeAll(async () => {
  releaseDirectory = await mkdtemp(path.join(tmpdir(), 'coach-release-'));
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'apps/server/scripts/build.ts', path.join(releaseDirectory, 'apps/server/dist')],
    { cwd: REPOSITORY_ROOT },
  );
  for (const name of ['apps/server/package.json', 'apps/server/migrations'])
    await cp(path.join(REPOSITORY_ROOT, name), path.join(releaseDirectory, name), { recursive: true });
  return () => rm(releaseDirectory, { recursive: true });
}, BUILD_TIMEOUT_MS);

beforeAll(async () => {
  database = await createTemporaryDatabase();
  inbox = await startInbox();
  return () => Promise.all([database.drop(), inbox.stop()]);
});

function startMain(variables) {
  const child = spawn(process.execPath, ['apps/server/dist/main.js'], {
    cwd: releaseDirectory,
    env: {
      ...process.env,
      ...createProductionEnvironment({
        HOST: '127.0.0.1',
        PORT: '0',
        DATABASE_URL: database.databaseUrl,
        SMTP_URL: inbox.smtpUrl,
        ...variables,
      }),
    },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (chunk) => (output[name] += chunk));

  function waitForLog(pattern) {
    return vi.waitUntil(() => {
      expect(child.exitCode, output.stderr).toBeNull();
      return pattern.exec(output.stdout);
    }, WAIT_OPTIONS);
  }

  return {
    child,
    waitForLog,
    async sendRequest(route, body, accessToken = '') {
      const [apiUrl] = await waitForLog(/http:\/\/127\.0\.0\.1:\d+/);
      const response = await fetch(apiUrl + route.path, {
        method: route.method,
        headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      return { statusCode: response.status, ...(await response.json()) };
    },
    exit: once(child, 'close').then(([exitCode]) => ({ exitCode, stderr: output.stderr })),
  };
}

test('refuses to start with a weak secret, naming the variable', async () => {
  const { exitCode, stderr } = await startMain({ AUTH_SECRET: 'secret' }).exit;
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Invalid configuration:\n {2}AUTH_SECRET: .*\n$/);
});

test('an unreachable database prints its address, the cause and the remedy, and nothing else', async () => {
  const address = `127.0.0.1:${await findFreePort()}`;
  const { exitCode, stderr } = await startMain({ DATABASE_URL: `postgres://coach:hunter2@${address}/coach` })
    .exit;
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(
    new RegExp(`^Cannot connect to PostgreSQL at ${address}.*ECONNREFUSED.*\n.*DATABASE_URL.*\n$`),
  );
  expect(stderr).not.toContain('hunter2');
});

test('a missing engine file is named in one line', async () => {
  const filePath = path.join(releaseDirectory, 'apps/server/dist/engine.bin');
  await rename(filePath, `${filePath}.moved`);
  onTestFinished(() => rename(`${filePath}.moved`, filePath));
  expect(await startMain().exit).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(/^Cannot read the engine file .*engine\.bin.*\n$/),
  });
});

test('with no store configured, nothing grants Pro', async () => {
  const { sendRequest } = startMain();
  const email = 'buyer@example.com';
  const challenge = await sendRequest(routes.requestSignIn, { email });
  const { code } = await inbox.waitForEmail(email);
  const { accessToken } = (await sendRequest(routes.redeemCode, { ...challenge, code })).tokens;
  const callRoute = (route, body) => sendRequest(route, body, accessToken);

  const { accountToken } = await callRoute(routes.getEntitlement);
  for (const store of ['appStore', 'googlePlay']) {
    const fakeStorePurchase = { store, purchaseToken: `active:pro_annual:${accountToken}:1` };
    expect((await callRoute(routes.verifyPurchase, fakeStorePurchase)).error.code).toBe(
      'store_not_configured',
    );
  }
  const controlResponse = await callRoute({ method: 'POST', path: '/pro' }, { email, isPro: true });
  expect(controlResponse.error.code).toBe('not_found');
  expect(await callRoute(routes.getEntitlement)).toMatchObject({ tier: 'free', configuredStores: [] });
});

test('SIGTERM lets a request in progress finish, then exits with status 0', async () => {
  const main = startMain();
  await main.waitForLog(/listening/);

  await runWithClient(database.databaseUrl, async (client) => {
    await client.query('begin; lock table sign_in_challenges');
    const response = main.sendRequest(routes.requestSignIn, { email: 'sam@example.com' });
    const blockedQuery =
      "select from pg_locks where relation = 'sign_in_challenges'::regclass and not granted";
    await vi.waitUntil(async () => (await client.query(blockedQuery)).rowCount, WAIT_OPTIONS);
    main.child.kill('SIGTERM');
    await main.waitForLog(/Shutting down/);
    await client.query('commit');
    expect((await response).statusCode).toBe(200);
  });
  expect(await main.exit).toEqual({ exitCode: 0, stderr: '' });
});
