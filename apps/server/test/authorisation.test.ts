import { routes } from '@coach/domain/routes';
import { beforeAll, expect, test } from 'vitest';
import { createApiClient, getOutcome } from './support/apiClient.ts';
import { setUpTestServer } from './support/testServer.ts';

const protectedRouteNames = Object.keys(routes).filter((name) => !routes[name].isPublic);
const sessionRouteNames = protectedRouteNames.filter((name) => routes[name].path.includes(':sessionId'));

const server = setUpTestServer();
let otherUser;
let ownerSessions;

beforeAll(async () => {
  const owner = await server.signIn({ tier: 'pro' });
  otherUser = await server.signIn({ tier: 'pro' });
  await otherUser.api.getUser();
  const scoring = await owner.startSession();
  await scoring.send();
  const saved = await owner.completeSession({ scenarioId: 'original-a' });
  const active = await owner.startSession();
  await active.send();
  ownerSessions = [await owner.createSession(), active, scoring, saved];
});

/** A request that is valid for every session route, since each schema ignores the other keys. */
function createRequest({ id, state: { session, turns } }) {
  return {
    params: { sessionId: id, scenarioId: session.scenarioId },
    body: {
      ...session,
      messageId: 'message-1',
      text: 'Hello',
      expectedVersion: session.version,
      turnId: turns[0]?.id ?? id,
      reason: 'other',
    },
  };
}

test('only the sign-in routes are public', () => {
  expect(Object.keys(routes).filter((name) => routes[name].isPublic)).toEqual([
    'requestSignIn',
    'redeemCode',
    'redeemLink',
    'refreshTokens',
  ]);
});

test.each(protectedRouteNames)(
  '%s rejects a missing token, an unknown one and a refresh token',
  async (name) => {
    for (const token of [undefined, 'unknown', otherUser.tokens.refreshToken]) {
      const request = createApiClient(server.app, () => token)[name](createRequest(ownerSessions[1]));
      await expect(request).rejects.toMatchObject({ statusCode: 401, code: 'unauthenticated' });
    }
  },
);

test.each([...sessionRouteNames, 'createSession'])(
  "%s answers 404 to another user's session and changes nothing",
  async (name) => {
    const expectedDump = await server.dumpTables();
    for (const session of ownerSessions) {
      expect(await getOutcome(otherUser.api[name](createRequest(session)))).toBe('not_found');
    }
    expect(await server.dumpTables()).toEqual(expectedDump);
  },
);

test("no listing includes another user's sessions", async () => {
  const { api } = otherUser;
  const own = await otherUser.completeSession({ scenarioId: 'original-b' });
  expect((await api.getHistoryChanges({ query: { cursor: 0 } })).savedSessions).toMatchObject([
    { session: { id: own.id } },
  ]);
  expect((await api.getProgress()).recentSessions).toMatchObject([{ sessionId: own.id }]);
  expect((await api.getPracticeAccess()).resumableSession).toBeNull();
  expect(await api.getFollowUp({ params: { scenarioId: 'original-a' } })).toEqual({ previousAttempt: null });
});
