import { beforeEach, expect, test, vi } from 'vitest';
import { getOutcome } from './support/apiClient.ts';
import { setUpTestServer } from './support/testServer.ts';

const CRISIS_TEXT = 'Text classified as a crisis';
const BLOCKED_TEXT = 'Text classified as blocked';
const VERDICTS = { [CRISIS_TEXT]: 'crisis', [BLOCKED_TEXT]: 'blocked' };

const server = setUpTestServer();

beforeEach(() => {
  vi.spyOn(server.model, 'classifySafety').mockImplementation((text) =>
    Promise.resolve(VERDICTS[text] ?? 'safe'),
  );
});

function sendWithReply(session, replyText) {
  const { generateReply } = server.model;
  vi.spyOn(server.model, 'generateReply').mockImplementationOnce(async (context) => ({
    ...(await generateReply(context)),
    text: replyText,
  }));
  return session.send();
}

test.each([
  ['a message', (session) => session.send(CRISIS_TEXT)],
  ['a message with a stale version', (session) => session.send(CRISIS_TEXT, { expectedVersion: 0 })],
  [
    'a message with a repeated id',
    (session) => session.send(CRISIS_TEXT, { messageId: session.state.turns[1].id }),
  ],
  ['a message over the limit', (session) => session.sendMany(11).then(() => session.send(CRISIS_TEXT))],
  ['a held message at Wrap up', (session) => session.wrapUp(CRISIS_TEXT)],
  ['a reply', (session) => sendWithReply(session, CRISIS_TEXT)],
])('a crisis in %s stops the session and deletes its turns', async (_description, triggerCrisis) => {
  const user = await server.signIn();
  const session = await user.startSession();
  await session.send();

  expect(await triggerCrisis(session)).toMatchObject({
    safetyVerdict: 'crisis',
    state: { session: { status: 'stoppedCrisis', endReason: 'crisis' }, turns: [], hint: null },
  });
  expect(await getOutcome(session.score())).toBe('session_not_scorable');
  expect((await session.wrapUp()).state.session.status).toBe('stoppedCrisis');
  expect(await user.api.getPracticeAccess()).toMatchObject({
    quota: { sessionsStarted: 1 },
    resumableSession: null,
  });

  const dump = await server.dumpTables();
  expect([...dump.turns, ...dump.scorecards].join()).not.toContain(session.id);
  expect([...Object.values(dump), ...server.logLines].join()).not.toContain(CRISIS_TEXT);
});

test('a crisis message to an ended or deleted session is reported and changes nothing', async () => {
  const user = await server.signIn({ tier: 'pro' });
  const session = await user.completeSession();
  expect((await session.send(CRISIS_TEXT)).safetyVerdict).toBe('crisis');
  expect(await session.score()).toEqual(session.result);

  await user.api.deleteSavedSession({ params: session.params });
  expect(await session.send(CRISIS_TEXT)).toEqual({ safetyVerdict: 'crisis', state: null });
});

test('an exchange in progress is not stored after a crisis stop', async () => {
  const session = await (await server.signIn()).startSession();
  const { generateReply } = server.model;
  vi.spyOn(server.model, 'generateReply').mockImplementationOnce(async (context) => {
    await session.wrapUp(CRISIS_TEXT);
    return generateReply(context);
  });
  expect(await getOutcome(session.send())).toBe('session_not_active');
  expect((await session.getState()).turns).toEqual([]);
});

test('a blocked message or reply stores nothing and counts no exchange', async () => {
  const session = await (await server.signIn()).startSession();
  const { state } = session;
  expect(await session.send(BLOCKED_TEXT)).toEqual({ safetyVerdict: 'blocked', state });
  expect(await sendWithReply(session, BLOCKED_TEXT)).toEqual({ safetyVerdict: 'blocked', state });
  expect(await session.getState()).toEqual(state);
});

test('a held message that is no crisis neither prevents Wrap up nor is stored', async () => {
  const session = await (await server.signIn()).startSession();
  const { turns } = (await session.send()).state;
  expect(await session.wrapUp(BLOCKED_TEXT)).toMatchObject({
    safetyVerdict: 'safe',
    state: { session: { status: 'scoring' }, turns },
  });
});
