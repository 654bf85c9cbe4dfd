import { expect, test, vi } from 'vitest';
import { getOutcome } from './support/apiClient.ts';
import { setUpTestServer } from './support/testServer.ts';

const MARKER = 'confidential';
const MESSAGE = `This is ${MARKER}\n    at ${MARKER} (in the form of a stack frame)`;

const server = setUpTestServer();

test('logs hold no message, address or token, even when a query or the model fails', async () => {
  const user = await server.signIn({ email: `${MARKER}@example.com` });
  const { link, linkToken } = await server.inbox.waitForEmail(user.email);
  await fetch(link);
  await fetch(`${server.apiUrl}/${MARKER}?token=${linkToken}`);
  await fetch(`${server.apiUrl}/v1/sessions/%${MARKER}`);
  await fetch(`${server.apiUrl}/v1/auth/challenges`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: MESSAGE,
  });
  const session = await user.startSession();
  await session.send(MESSAGE);

  for (const tableName of ['turns', 'reports', 'sign_in_challenges']) {
    await server.queryRows(`alter table ${tableName} add constraint reject_all check (false) not valid`);
  }
  expect(await getOutcome(session.send(MESSAGE))).toBe('internal_error');
  expect((await session.getState()).session.exchangesUsed).toBe(1);
  expect(await getOutcome(session.report({ note: MESSAGE }))).toBe('internal_error');
  expect(await getOutcome(server.api.requestSignIn({ body: { email: user.email } }))).toBe('internal_error');
  vi.spyOn(server.model, 'classifySafety').mockImplementation((text) => Promise.reject(new Error(text)));
  expect(await getOutcome(session.send(MESSAGE))).toBe('model_unavailable');

  const log = server.logLines.join();
  for (const secret of [MARKER, linkToken, user.tokens.accessToken, user.tokens.refreshToken]) {
    expect(log).not.toContain(secret);
  }
  const entries = server.logLines.map((line) => JSON.parse(line));
  const queryFailure = { err: { cause: { code: '23514', constraint: 'reject_all' } } };
  expect(entries.filter((entry) => entry.errorCode === 'internal_error')).toMatchObject([
    queryFailure,
    queryFailure,
    queryFailure,
  ]);
  expect(entries).toContainEqual(
    expect.objectContaining({ route: '/v1/sessions/:sessionId/messages', statusCode: 200 }),
  );
});
