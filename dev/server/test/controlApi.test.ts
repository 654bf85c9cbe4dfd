import { once } from 'node:events';
import { get } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createCannedModel } from '../src/cannedModel.ts';
import { startDevServer } from '../src/startDevServer.ts';

const EMAIL = 'sam@example.com';

let server;
beforeAll(async () => {
  server = await startDevServer({ model: createCannedModel(), appUrl: 'http://localhost:8100' });
});
afterAll(() => server?.stop());

const postJson = (url, body) =>
  fetch(url, { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) });
const readJson = async (request) => (await request).json();

test('the panel reads the sign-in email, then grants and removes Pro', async () => {
  const { apiUrl, controlUrl } = server;
  expect(await readJson(fetch(`${controlUrl}/emails/latest`))).toEqual({ email: null });
  expect((await postJson(`${controlUrl}/pro`, { email: EMAIL, isPro: true })).status).toBe(404);

  const challenge = await readJson(postJson(`${apiUrl}/v1/auth/challenges`, { email: EMAIL }));
  const { email } = await readJson(fetch(`${controlUrl}/emails/latest?to=${EMAIL}`));
  expect(await (await fetch(email.link)).text()).toContain(
    `http://localhost:8100/sign-in?token=${email.linkToken}`,
  );
  const { tokens } = await readJson(postJson(`${apiUrl}/v1/auth/code`, { ...challenge, code: email.code }));

  for (const [isPro, tier] of [
    [true, 'pro'],
    [false, 'free'],
  ]) {
    await postJson(`${controlUrl}/pro`, { email: EMAIL, isPro });
    const user = await readJson(
      fetch(`${apiUrl}/v1/user`, { headers: { authorization: `Bearer ${tokens.accessToken}` } }),
    );
    expect(user.tier).toBe(tier);
  }
});

test.each([
  ['http://localhost:8100', 'http://localhost:8100'],
  ['http://localhost.example.com', null],
])('for origin %s the allowed origin is %s', async (origin, expected) => {
  const { headers } = await fetch(`${server.controlUrl}/emails/latest`, { headers: { origin } });
  expect(headers.get('access-control-allow-origin')).toBe(expected);
});

test('a request with a foreign Host header is refused', async () => {
  const request = get(`${server.controlUrl}/emails/latest`, { headers: { host: 'example.com' } });
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(403);
});

test('a port in use is named in the error', async () => {
  const apiPort = Number(new URL(server.apiUrl).port);
  await expect(
    startDevServer({ model: createCannedModel(), databaseUrl: server.databaseUrl, apiPort }),
  ).rejects.toThrow(`Cannot listen on 127.0.0.1:${apiPort}`);
});
