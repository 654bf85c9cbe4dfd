import { createTemporaryDatabase } from '@coach/dev-server/databases';
import { startInbox } from '@coach/dev-server/inbox';
import { findFreePort } from '@coach/dev-server/loopback';
import { routes } from '@coach/domain/routes';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runWithClient } from '../src/database/database.ts';
import { createProductionEnvironment } from './support/productionEnvironment.ts';

const WAIT_OPTIONS = { timeout: 50_000 };

function startMain(variables) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    env: { ...process.env, ...createProductionEnvironment({ HOST: '127.0.0.1', PORT: '0', ...variables }) },
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) child[name].on('data', (chunk) => (output[name] += chunk));
  return {
    child,
    waitForLog: (pattern) => vi.waitUntil(() => pattern.exec(output.stdout), WAIT_OPTIONS),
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

test('SIGTERM lets a request in progress finish, then exits with status 0', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const inbox = await startInbox();
  onTestFinished(inbox.stop);
  const main = startMain({ DATABASE_URL: databaseUrl, SMTP_URL: inbox.smtpUrl });
  const [apiUrl] = await main.waitForLog(/http:\/\/127\.0\.0\.1:\d+/);

  await runWithClient(databaseUrl, async (client) => {
    await client.query('begin; lock table sign_in_challenges');
    const response = fetch(apiUrl + routes.requestSignIn.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: 'sam@example.com' }),
    });
    const blockedQuery =
      "select from pg_locks where relation = 'sign_in_challenges'::regclass and not granted";
    await vi.waitUntil(async () => (await client.query(blockedQuery)).rowCount, WAIT_OPTIONS);
    main.child.kill('SIGTERM');
    await main.waitForLog(/Shutting down/);
    await client.query('commit');
    expect((await response).status).toBe(200);
  });
  expect(await main.exit).toEqual({ exitCode: 0, stderr: '' });
});
