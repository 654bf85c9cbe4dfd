import { computeProgress, createProgressRecord } from '@coach/domain/progress';
import { expect, test, vi } from 'vitest';
import { createScenarios } from '../../../packages/domain/test/support/scenarios.ts';
import { countOutcomes, getOutcome } from './support/apiClient.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

/** A device's offline copy of the history. */
function createReplica(api) {
  const replica = {
    sessions: new Map(),
    cursor: 0,
    /** Returns the pages that it applied. */
    async applyChanges() {
      const pages = [];
      do {
        const page = await api.getHistoryChanges({ query: { cursor: replica.cursor } });
        for (const saved of page.savedSessions) replica.sessions.set(saved.session.id, saved);
        for (const sessionId of page.deletedSessionIds) replica.sessions.delete(sessionId);
        replica.cursor = page.cursor;
        pages.push(page);
      } while (pages.at(-1).hasMore);
      return pages;
    },
  };
  return replica;
}

test('saves and deletions sync incrementally, also for a lapsed user', async () => {
  const user = await server.signIn({ tier: 'pro' });
  const replica = createReplica(user.api);
  const first = await user.completeSession();
  await replica.applyChanges();
  const { session, turns, scorecard } = first.result;
  expect([...replica.sessions.values()]).toEqual([{ session, turns, scorecard }]);

  const second = await user.completeSession();
  await user.setPro(false);
  expect(await countOutcomes(3, () => user.api.deleteSavedSession({ params: first.params }))).toEqual({
    ok: 3,
  });
  expect(await replica.applyChanges()).toMatchObject([
    { savedSessions: [{ session: { id: second.id } }], deletedSessionIds: [first.id] },
  ]);
  expect(await replica.applyChanges()).toEqual([
    { savedSessions: [], deletedSessionIds: [], cursor: 3, hasMore: false },
  ]);

  const dump = await server.dumpTables();
  expect([...dump.sessions, ...dump.turns, ...dump.scorecards].join()).not.toContain(first.id);
  expect(await getOutcome(user.api.getProgress())).toBe('pro_required');
});

test('a running session cannot be deleted as history', async () => {
  const user = await server.signIn({ tier: 'pro' });
  const { params } = await user.startSession();
  expect(await getOutcome(user.api.deleteSavedSession({ params }))).toBe('not_found');
});

test('the leadership score appears with the third session', async () => {
  const user = await server.signIn({ tier: 'pro' });
  expect(await user.api.getProgress()).toMatchObject({ sessionCount: 0, axisSummary: null });
  await user.completeSession();
  await user.completeSession();
  expect((await user.api.getProgress()).leadershipScore).toBeNull();
  await user.completeSession();
  expect(await user.api.getProgress()).toMatchObject({ leadershipScore: 75, sessionCount: 3, minutes: 3 });
});

test("a long history arrives in pages, and its progress equals the server's", async () => {
  const user = await server.signIn({ tier: 'pro' });
  const { scoreTranscript } = server.model;
  const sessions = [];
  vi.spyOn(server.model, 'scoreTranscript').mockImplementation(async (context) => ({
    ...(await scoreTranscript(context)),
    clarity: 1 + (sessions.length % 3),
  }));
  for (let index = 0; index < 20; index += 1) {
    sessions.push(await user.completeSession({ scenarioId: index === 0 ? 'original-a' : 'manager-b' }));
  }
  await user.api.deleteSavedSession({ params: sessions[17].params });

  const replica = createReplica(user.api);
  expect(await replica.applyChanges()).toHaveLength(2);
  const records = [...replica.sessions.values()].map(createProgressRecord);
  const progress = await user.api.getProgress();
  expect(progress).toEqual(computeProgress(records, createScenarios(), server.clock.getNow()));
  expect(progress).toMatchObject({
    sessionCount: 19,
    axisSummary: { weakestAxis: 'clarity', suggestedScenarioId: 'original-e' },
  });
});

test('the follow-up is the previous saved attempt at the same scenario', async () => {
  const user = await server.signIn({ tier: 'pro' });
  const params = { scenarioId: 'original-a' };
  const getFollowUpId = async () => (await user.api.getFollowUp({ params })).previousAttempt?.sessionId;
  expect(await getFollowUpId()).toBeUndefined();

  const first = await user.completeSession(params);
  await user.completeSession({ scenarioId: 'original-b' });
  expect(await getFollowUpId()).toBe(first.id);
  const second = await user.completeSession(params);
  expect(second.result.previousAttempt).toMatchObject({
    sessionId: first.id,
    scorecard: first.result.scorecard,
  });
  expect((await first.score()).previousAttempt).toBeNull();
  expect(await getFollowUpId()).toBe(second.id);

  await user.setPro(false);
  expect(await getFollowUpId()).toBeUndefined();
});
