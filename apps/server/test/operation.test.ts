import { getMaintenanceUrl } from '@coach/dev-server/databases';
import { REACHABILITY_PATH, routes } from '@coach/domain/routes';
import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { runTransaction, runWithClient } from '../src/database/database.ts';
import { isDatabaseUnavailable } from '../src/database/errors.ts';
import { getOutcome } from './support/apiClient.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

const getStatusCode = async (request) => (await server.app.inject(request)).statusCode;

test('the reachability probe answers HEAD with 204', async () => {
  expect(await getStatusCode({ method: 'HEAD', url: REACHABILITY_PATH })).toBe(204);
});

test.each(['/privacy', routes.getUser.path, '/v1/unknown'])('%s has the security headers', async (url) => {
  expect((await server.app.inject(url)).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
});

test('a response loses undeclared fields, and an invalid one becomes internal_error', async () => {
  const { api } = await server.signIn();
  const user = await api.getUser();
  vi.spyOn(server.services.accountService, 'getUser')
    .mockResolvedValueOnce({ ...user, accountToken: 'undeclared' })
    .mockResolvedValueOnce({ ...user, tier: 'invalid' });
  expect(await api.getUser()).toEqual(user);
  expect(await getOutcome(api.getUser())).toBe('internal_error');
});

test('the OpenAPI document describes exactly the shared routes', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const documented = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`),
  );
  const expected = Object.values(routes).map(
    ({ method, path }) => `${method.toLowerCase()} ${path.replace(/:(\w+)/g, '{$1}')}`,
  );
  expect(documented.filter((operation) => operation.includes('/v1/')).toSorted()).toEqual(
    expected.toSorted(),
  );
  expect(paths['/v1/sessions/{sessionId}/messages'].post).toMatchObject({
    security: [{ bearerToken: [] }],
    requestBody: {
      content: { 'application/json': { schema: { required: ['messageId', 'text', 'expectedVersion'] } } },
    },
  });
});

test.each([
  ['malformed JSON', { payload: '{"email":' }, 400, 'invalid_request'],
  ['an empty body', { payload: '' }, 400, 'invalid_request'],
  [
    'another media type',
    { payload: '<email/>', headers: { 'content-type': 'text/xml' } },
    400,
    'invalid_request',
  ],
  ['an oversized body', { payload: JSON.stringify({ email: 'a'.repeat(40_000) }) }, 413, 'payload_too_large'],
  ['a malformed URL', { url: '/v1/sessions/%zz/score' }, 400, 'invalid_request'],
  ['an unknown path', { url: '/v1/unknown', payload: '{}' }, 404, 'not_found'],
])('%s gets the standard error format', async (_description, overrides, statusCode, code) => {
  const response = await server.app.inject({
    method: 'POST',
    url: routes.requestSignIn.path,
    headers: { 'content-type': 'application/json' },
    ...overrides,
  });
  expect([response.statusCode, response.json()]).toEqual([
    statusCode,
    { error: { code, message: expect.any(String) } },
  ]);
});

test.each(['a\0b', 'a\ud800'])('%j in a text field causes no server fault', async (text) => {
  const user = await server.signIn();
  const session = await user.startSession();
  const challenge = await server.api.requestSignIn({ body: { email: user.email } });
  const requests = [
    [server.api.requestSignIn({ body: { email: `${text}@example.com` } }), 'invalid_request'],
    [server.api.redeemCode({ body: { ...challenge, code: text } }), 'invalid_request'],
    [server.api.redeemLink({ body: { ...challenge, linkToken: text } }), 'link_invalid'],
    [
      server.api.redeemLink({ body: { ...challenge, deviceSecret: text, linkToken: 'a' } }),
      'challenge_expired',
    ],
    [server.api.refreshTokens({ body: { refreshToken: text } }), 'refresh_token_invalid'],
    [user.api.verifyPurchase({ body: { store: 'appStore', purchaseToken: text } }), 'invalid_request'],
    [user.createSession({ scenarioId: text }), 'invalid_request'],
    [session.send('Hello', { messageId: `message-${text}` }), 'invalid_request'],
    [session.report({ note: text }), 'invalid_request'],
    [session.wrapUp(text), 'ok'],
  ];
  expect(await Promise.all(requests.map(([request]) => getOutcome(request)))).toEqual(
    requests.map(([, expectedOutcome]) => expectedOutcome),
  );
});

test('a database outage gives 503 on requests and readiness, and the server recovers', async () => {
  const user = await server.signIn();
  const session = await user.startSession();
  const [{ name }] = await server.queryRows('select current_database() as name');

  await runWithClient(getMaintenanceUrl(), async (client) => {
    await client.query(`alter database ${name} allow_connections false`);
    await client.query(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    expect(await getOutcome(session.send())).toBe('database_unavailable');
    expect(await getOutcome(server.api.requestSignIn({ body: { email: user.email } }))).toBe(
      'database_unavailable',
    );
    expect([await getStatusCode('/health'), await getStatusCode('/ready')]).toEqual([200, 503]);
    await client.query(`alter database ${name} allow_connections true`);
  });
  expect(await getStatusCode('/ready')).toBe(200);
  expect((await session.send()).state.session.exchangesUsed).toBe(1);
});

test('a connection lost inside a transaction is reported and leaves the pool', async () => {
  const pool = server.database.$client;
  const transaction = runTransaction(server.database, (executor) =>
    executor.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
  );
  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
  expect(pool.idleCount).toBe(pool.totalCount);
  expect(await getStatusCode('/ready')).toBe(200);
});

describe('the request rate limit', () => {
  const PROXY_ADDRESS = '192.0.2.1';
  const limitedServer = setUpTestServer(() => ({
    settings: { requestsPerIpPerMinute: 1, trustedProxies: [PROXY_ADDRESS] },
  }));
  const sendRequest = (remoteAddress, forwardedFor, url = routes.getUser.path) =>
    limitedServer.app.inject({ url, remoteAddress, headers: { 'x-forwarded-for': forwardedFor } });

  test("ignores a client's own proxy header, and exempts probes", async () => {
    await sendRequest('192.0.2.2', '192.0.2.10');
    const response = await sendRequest('192.0.2.2', '192.0.2.11');
    expect(response.statusCode).toBe(429);
    expect(response.json().error).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: Number(response.headers['retry-after']),
    });
    expect((await sendRequest('192.0.2.2', '192.0.2.11', '/ready')).statusCode).toBe(200);
  });

  test('counts clients behind a trusted proxy separately', async () => {
    await sendRequest(PROXY_ADDRESS, '192.0.2.20');
    expect((await sendRequest(PROXY_ADDRESS, '192.0.2.21')).statusCode).toBe(401);
    expect((await sendRequest(PROXY_ADDRESS, '192.0.2.20')).statusCode).toBe(429);
  });
});
