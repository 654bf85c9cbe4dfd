import { fastify } from 'fastify';
import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/clock.ts';
import { scheduleCleanup } from '../src/operations/cleanupSchedule.ts';
import { getOutcome } from './support/apiClient.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

/** Runs three cleanups at once, as three instances would. */
async function runCleanupAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await Promise.all([1, 2, 3].map(() => server.runCleanup()));
  expect(server.logLines.join()).not.toContain('Cleanup step failed');
}

const getStatus = async (session) => (await session.getState()).session.status;

test('a session idle for 24 hours ends as Wrap up would, and a Pro one is saved once', async () => {
  const proUser = await server.signIn({ tier: 'pro' });
  const proSession = await proUser.startSession();
  const freeSession = await (await server.signIn()).startSession();
  const emptySession = await (await server.signIn()).startSession();
  const getStatuses = () => Promise.all([proSession, freeSession, emptySession].map(getStatus));
  server.clock.advanceTime(MINUTE_MS);
  await proSession.send();
  await freeSession.send();

  await runCleanupAfter(DAY_MS - 1);
  expect(await getStatuses()).toEqual(['active', 'active', 'abandoned']);
  await runCleanupAfter(1);
  expect(await getStatuses()).toEqual(['scored', 'scoring', 'abandoned']);
  expect((await proUser.api.getProgress()).sessionCount).toBe(1);
});

test('unsaved sessions are purged 24 hours after they end; saved ones and the quota stay', async () => {
  const user = await server.signIn();
  const briefing = await user.createSession();
  const scored = await user.completeSession();
  const stopped = await user.startSession();
  vi.spyOn(server.model, 'classifySafety').mockResolvedValueOnce('crisis');
  await stopped.send();
  await user.setPro(true);
  const saved = await user.completeSession();
  const getOutcomes = () =>
    Promise.all([briefing, scored, stopped, saved].map((session) => getOutcome(session.getState())));

  await runCleanupAfter(DAY_MS - 3 * MINUTE_MS);
  expect(await getOutcomes()).toEqual(['ok', 'ok', 'ok', 'ok']);
  await runCleanupAfter(3 * MINUTE_MS);
  expect(await getOutcomes()).toEqual(['not_found', 'not_found', 'not_found', 'ok']);
  expect(Object.values(await server.dumpTables()).join()).not.toContain(scored.id);
  expect((await user.api.getPracticeAccess()).quota.sessionsStarted).toBe(2);
});

test('challenges, tokens and counters are deleted once they expire', async () => {
  await server.queryRows('truncate sign_in_challenges, token_pairs');
  // The sign-in limiter reads the system clock.
  server.clock.setTime(Date.now());
  await server.signIn();
  const countRows = async () => {
    const dump = await server.dumpTables();
    return [dump.sign_in_challenges.length, dump.token_pairs.length, Math.sign(dump.rate_limits.length)];
  };
  await runCleanupAfter(0);
  expect(await countRows()).toEqual([1, 1, 1]);
  await runCleanupAfter(2 * DAY_MS);
  expect(await countRows()).toEqual([0, 1, 0]);
  await runCleanupAfter(88 * DAY_MS);
  expect(await countRows()).toEqual([0, 0, 0]);
});

test('the schedule runs every minute, without overlap, until the server closes', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  let finishRun;
  const runCleanup = vi.fn(() => new Promise((resolve) => (finishRun = resolve)));
  const app = fastify();
  scheduleCleanup(app, { runCleanup });
  await app.listen({ host: '127.0.0.1', port: 0 });

  await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(runCleanup).toHaveBeenCalledTimes(1);
  finishRun();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  finishRun();
  await app.close();
  await vi.advanceTimersByTimeAsync(3 * MINUTE_MS);
  expect(runCleanup).toHaveBeenCalledTimes(2);
});
