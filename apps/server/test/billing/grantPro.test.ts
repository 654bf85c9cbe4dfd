import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { grantPro } from '../../src/billing/operatorGrant.ts';
import { DAY_MS } from '../../src/clock.ts';
import { setUpTestServer, START_TIME } from '../support/testServer.ts';

const server = setUpTestServer();

function runCommand(...commandArguments) {
  const scriptPath = fileURLToPath(new URL('../../src/grantPro.ts', import.meta.url));
  return promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
}

test('the command grants Pro for DAY_COUNT days', async () => {
  server.clock.setTime(Date.now());
  const user = await server.signIn();
  await runCommand(user.email.toUpperCase(), '7');
  server.clock.advanceTime(6 * DAY_MS);
  expect(await user.api.getEntitlement()).toMatchObject({
    tier: 'pro',
    source: 'operator',
    willRenew: false,
  });
  server.clock.advanceTime(2 * DAY_MS);
  expect((await user.api.getUser()).tier).toBe('free');
});

test.each([
  ['7', /^No user has the email "nobody@example.com"/],
  ['a week', /^Usage: /],
])('an unknown email with DAY_COUNT "%s" exits with status 1', async (dayCount, expectedMessage) => {
  await expect(runCommand('nobody@example.com', dayCount)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(expectedMessage),
  });
});

test('ending a grant leaves a store subscription in force', async () => {
  const user = await server.signIn({ tier: 'pro' });
  const { accountToken } = await user.api.getEntitlement();
  await user.api.verifyPurchase({
    body: { store: 'appStore', purchaseToken: `active:pro_monthly:${accountToken}:1` },
  });
  await grantPro(server.database, user.email, START_TIME);
  expect(await user.api.getEntitlement()).toMatchObject({ tier: 'pro', source: 'appStore' });
});
