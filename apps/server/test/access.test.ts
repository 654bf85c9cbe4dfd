import { expect, test } from 'vitest';
import { countOutcomes, getOutcome } from './support/apiClient.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

const getQuota = async (user) => (await user.api.getPracticeAccess()).quota;

test('a free user can create sessions for exactly the two scenarios of the week', async () => {
  const user = await server.signIn();
  const { rotation, nextFreeWeeks } = await user.api.getPracticeAccess();
  const freeIds = [rotation.originalScenarioId, rotation.managerScenarioId];
  expect(Object.keys(nextFreeWeeks)).toHaveLength(13);
  for (const scenarioId of Object.keys(nextFreeWeeks)) {
    expect(await getOutcome(user.createSession({ scenarioId }))).toBe(
      freeIds.includes(scenarioId) ? 'ok' : 'scenario_locked',
    );
  }
  expect(await getOutcome(user.createSession({ scenarioId: 'unknown' }))).toBe('not_found');
  expect((await getQuota(user)).sessionsRemaining).toBe(3);
});

test.each([
  [{ difficulty: 'hard' }, 'difficulty_locked'],
  [{ mode: 'voice' }, 'mode_locked'],
])('%j needs Pro at creation and at activation', async (setup, expectedCode) => {
  const user = await server.signIn({ tier: 'pro' });
  const session = await user.createSession(setup);
  await user.setPro(false);
  expect(await getOutcome(user.createSession(setup))).toBe(expectedCode);
  expect(await getOutcome(session.activate())).toBe(expectedCode);
});

test('a new week locks the scenario for activation, but not for an active session', async () => {
  server.clock.setTime('2027-01-03T23:59:59.999Z');
  const user = await server.signIn();
  const active = await user.startSession();
  const briefing = await user.createSession();
  server.clock.advanceTime(1);
  expect(await getOutcome(briefing.activate())).toBe('scenario_locked');
  expect(await getOutcome(active.send())).toBe('ok');
  expect((await getQuota(user)).sessionsStarted).toBe(1);
});

test('a fourth session is refused until the next UTC month, and abandoned sessions count', async () => {
  server.clock.setTime('2026-12-31T23:59:59.999Z');
  const user = await server.signIn();
  for (let index = 0; index < 3; index += 1) await (await user.startSession()).wrapUp();
  expect(await getOutcome(user.createSession())).toBe('quota_exhausted');
  const { quota, rotation } = await user.api.getPracticeAccess();
  expect(quota).toEqual({
    month: '2026-12',
    sessionsStarted: 3,
    sessionsRemaining: 0,
    resetsAt: '2027-01-01T00:00:00.000Z',
  });

  server.clock.advanceTime(1);
  await user.startSession();
  expect(await user.api.getPracticeAccess()).toMatchObject({
    quota: { month: '2027-01', sessionsRemaining: 2 },
    rotation: { ...rotation, isoWeek: '2026-W53' },
  });
});

test('20 concurrent starts at 2 of 3 admit one', async () => {
  const user = await server.signIn();
  await user.startSession();
  await user.startSession();
  const sessions = await Promise.all(Array.from({ length: 20 }, () => user.createSession()));
  expect(await countOutcomes(20, (index) => sessions[index].activate())).toEqual({
    ok: 1,
    quota_exhausted: 19,
  });
  expect(await user.api.getPracticeAccess()).toMatchObject({
    quota: { sessionsStarted: 3 },
    resumableSession: { status: 'active' },
  });
});

test('concurrent Pro starts leave one active session and use no quota', async () => {
  const user = await server.signIn({ tier: 'pro' });
  expect(await countOutcomes(8, () => user.startSession())).toEqual({ ok: 8 });
  expect(
    await server.queryRows("select from sessions where user_id = $1 and status = 'active'", [user.id]),
  ).toHaveLength(1);
  expect((await getQuota(user)).sessionsStarted).toBe(0);
});

test.each([
  ['free', 'free', false],
  ['pro', 'free', true],
  ['free', 'pro', true],
])('%s at activation and %s at scoring: isSaved is %s', async (tier, tierAtScoring, isSaved) => {
  const user = await server.signIn({ tier });
  const session = await user.startSession(tier === 'pro' ? { difficulty: 'hard', mode: 'voice' } : {});
  await user.setPro(tierAtScoring === 'pro');
  await session.send();
  await session.wrapUp();
  expect((await session.score()).session).toMatchObject({ tier, isSaved });
  expect((await user.api.getHistoryChanges({ query: { cursor: 0 } })).savedSessions).toHaveLength(
    isSaved ? 1 : 0,
  );
});
