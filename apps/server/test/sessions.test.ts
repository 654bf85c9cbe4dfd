import { nanoid } from 'nanoid';
import { describe, expect, test, vi } from 'vitest';
import { countOutcomes, getOutcome } from './support/apiClient.ts';
import { setUpTestServer, START_TIME } from './support/testServer.ts';

const server = setUpTestServer();

async function startSession(tier = 'free') {
  return (await server.signIn({ tier })).startSession();
}

function getUserTexts({ turns }) {
  return turns.filter((turn) => turn.speaker === 'user').map((turn) => turn.text);
}

describe('starting', () => {
  test('the character speaks first, and the opening is no exchange', async () => {
    const session = await (await server.signIn()).createSession();
    expect(session.state).toMatchObject({ session: { status: 'briefing' }, turns: [], hint: null });
    expect(await getOutcome(session.send())).toBe('session_not_active');

    const state = await session.activate();
    expect(state).toMatchObject({
      session: { status: 'active', exchangesUsed: 0, exchangeLimit: 12, startedAt: START_TIME },
      turns: [{ index: 0, speaker: 'character', emotion: 'neutral' }],
      hint: { aim: 'Say what you need in message 1.' },
    });
    expect(await session.getState()).toEqual(state);
  });

  test('repeated create and activate calls charge one session', async () => {
    const user = await server.signIn();
    const session = await user.createSession();
    expect(await countOutcomes(6, () => session.activate())).toEqual({ ok: 6 });
    const state = await user.api.createSession({ body: session.state.session });
    expect(state.turns).toHaveLength(1);
    expect((await user.api.getPracticeAccess()).quota.sessionsStarted).toBe(1);
  });

  test('a new session ends the active one, whose scorecard stays available', async () => {
    const user = await server.signIn();
    const getResumableId = async () => (await user.api.getPracticeAccess()).resumableSession?.id;
    const first = await user.startSession();
    await first.send();
    expect(await getResumableId()).toBe(first.id);

    const second = await user.startSession();
    expect((await first.getState()).session).toMatchObject({ status: 'scoring', endReason: 'wrapUp' });
    expect(await getResumableId()).toBe(second.id);
    await second.wrapUp();
    expect(await getResumableId()).toBe(first.id);
    await first.score();
    expect(await getResumableId()).toBeUndefined();
  });
});

describe('sending', () => {
  test('stores the trimmed message and its reply', async () => {
    const session = await startSession();
    const text = `It’s "no" 🙂 \\ <b>'); drop table turns; --`;
    const { safetyVerdict, state } = await session.send(`  ${text}\n`, { messageId: 'message-1' });
    expect(safetyVerdict).toBe('safe');
    expect(state.session.exchangesUsed).toBe(1);
    expect(state.turns.slice(1)).toMatchObject([
      { id: 'message-1', index: 1, speaker: 'user', text, emotion: null },
      { index: 2, speaker: 'character', emotion: 'guarded' },
    ]);
    expect(await session.getState()).toEqual(state);
  });

  test('takes one prepared read and one prepared write, authentication included', async () => {
    const session = await startSession();
    const query = vi.spyOn(server.database.$client, 'query');
    await session.send();
    expect(query.mock.calls.map(([{ name }]) => name)).toEqual([
      'find_conversation_by_token',
      'save_exchange',
    ]);
  });

  test('accepts 500 code points, and refuses empty, longer and unstorable text', async () => {
    const session = await startSession();
    for (const text of ['', ' \n ', 'a'.repeat(501), 'a\0b', 'a\ud800']) {
      await expect(session.send(text)).rejects.toMatchObject({
        code: 'invalid_request',
        message: expect.stringContaining('text'),
      });
    }
    const { state } = await session.send('🙂'.repeat(500));
    expect(getUserTexts(state)).toEqual(['🙂'.repeat(500)]);
  });

  test('concurrent duplicates count once and all get the stored reply', async () => {
    const session = await startSession();
    const message = { messageId: nanoid(), expectedVersion: session.state.session.version };
    const results = await Promise.all(Array.from({ length: 10 }, () => session.send('Hello', message)));
    const state = await session.getState();
    expect(getUserTexts(state)).toEqual(['Hello']);
    for (const result of results) expect(result).toEqual({ safetyVerdict: 'safe', state });
  });

  test('a repeated id succeeds after a rewind and after the end, and stores nothing', async () => {
    const session = await startSession();
    const messageId = nanoid();
    await session.send('Hello', { messageId });
    await session.rewind();
    expect(getUserTexts((await session.send('Hello', { messageId })).state)).toEqual([]);
    await session.wrapUp();
    expect((await session.send('Hello', { messageId })).state.session.exchangesUsed).toBe(1);
  });

  test('of different concurrent messages one wins, and a loser gets the current state', async () => {
    const session = await startSession();
    const expectedVersion = session.state.session.version;
    expect(await countOutcomes(8, (index) => session.send(`Message ${index}`, { expectedVersion }))).toEqual({
      ok: 1,
      version_conflict: 7,
    });
    const state = await session.getState();
    await expect(session.send('Late', { expectedVersion })).rejects.toMatchObject({ statusCode: 409, state });
  });

  test('no lock is held during the model call: a rewind overtakes the send', async () => {
    const session = await startSession();
    await session.send('First');
    const { generateReply } = server.model;
    vi.spyOn(server.model, 'generateReply').mockImplementationOnce(async (context) => {
      await session.rewind();
      return generateReply(context);
    });
    expect(await getOutcome(session.send('Second'))).toBe('version_conflict');
    expect(getUserTexts(await session.getState())).toEqual([]);
  });

  test('a race of send against rewind has exactly one winner', async () => {
    const user = await server.signIn({ tier: 'pro' });
    for (let round = 0; round < 15; round += 1) {
      const session = await user.startSession();
      await session.send('First');
      const outcomes = await Promise.all([getOutcome(session.rewind()), getOutcome(session.send('Second'))]);
      expect(outcomes.toSorted()).toEqual(['ok', 'version_conflict']);
      expect(getUserTexts(await session.getState())).toEqual(outcomes[0] === 'ok' ? [] : ['First', 'Second']);
    }
  });

  test('a model that fails twice counts no exchange', async () => {
    const session = await startSession();
    const { state } = session;
    vi.spyOn(server.model, 'generateReply').mockRejectedValue(new Error('Model failure'));
    expect(await getOutcome(session.send())).toBe('model_unavailable');
    expect(await session.getState()).toEqual(state);
  });
});

describe('rewinding', () => {
  test('removes the last exchange, keeps the count and restores the hint, once', async () => {
    const session = await startSession();
    expect(await getOutcome(session.rewind())).toBe('rewind_unavailable');
    await session.sendMany(2);
    const { turns, hint } = session.state;
    expect((await session.send()).state.isConcluded).toBe(true);

    expect(await session.rewind()).toMatchObject({
      session: { exchangesUsed: 3, rewindUsed: true },
      turns,
      hint,
      isConcluded: false,
    });
    expect(await getOutcome(session.rewind())).toBe('rewind_unavailable');
  });

  test('the model gets the live turns, with annotations on the last reply only', async () => {
    const session = await startSession();
    await session.sendMany(2);
    await session.rewind();
    const generateReply = vi.spyOn(server.model, 'generateReply');
    await session.send('Retake');
    const [[{ transcript }]] = generateReply.mock.calls;
    expect(getUserTexts({ turns: transcript })).toEqual(['Message 1', 'Retake']);
    expect(transcript.map((turn) => turn.annotations ?? null)).toEqual([null, null, 'canned:1', null]);

    await session.wrapUp();
    expect(getUserTexts(await session.score())).toEqual(['Message 1', 'Retake']);
  });
});

describe('the exchange limit', () => {
  test('a Pro session finishes at 12', async () => {
    const session = await startSession('pro');
    await session.sendMany(12);
    expect(session.state.session).toMatchObject({
      status: 'scoring',
      endReason: 'limit',
      endedAt: START_TIME,
    });
    expect(await getOutcome(session.extend())).toBe('extension_unavailable');
  });

  test('a free session waits at 12, extends once and finishes at 15', async () => {
    const session = await startSession();
    await session.sendMany(11);
    expect(await getOutcome(session.extend())).toBe('extension_unavailable');
    expect((await session.send()).state.session.status).toBe('active');
    expect(await getOutcome(session.send())).toBe('exchange_limit_reached');
    expect(await getOutcome(session.rewind())).toBe('rewind_unavailable');

    expect(await countOutcomes(4, () => session.extend())).toEqual({ ok: 1, extension_unavailable: 3 });
    await session.sendMany(3);
    expect(session.state.session).toMatchObject({ status: 'scoring', endReason: 'limit', exchangesUsed: 15 });
    expect(await getOutcome(session.extend())).toBe('extension_unavailable');
  });
});

describe('scoring', () => {
  async function createEndedSession() {
    const session = await startSession('pro');
    await session.sendMany(2);
    await session.wrapUp();
    return session;
  }

  test('a session without a live user turn is abandoned and has no scorecard', async () => {
    const session = await startSession();
    await session.send();
    await session.rewind();
    expect((await session.wrapUp()).state.session).toMatchObject({
      status: 'abandoned',
      endReason: 'abandoned',
    });
    expect(await getOutcome(session.score())).toBe('session_not_scorable');
  });

  test('concurrent and repeated calls return the one stored scorecard', async () => {
    const session = await createEndedSession();
    const results = await Promise.all([session.score(), session.score(), session.score()]);
    const expected = await session.score();
    expect(expected).toMatchObject({
      session: { status: 'scored' },
      scorecard: { firmness: 5, highlights: ['Message 1', 'Message 2'] },
    });
    expect(results).toEqual([expected, expected, expected]);
  });

  test.each([
    ['a mark out of range', { clarity: 6 }],
    ['an invented quote', { highlights: ['Message 1', 'Never said'] }],
  ])('%s is retried once and leaves the session in scoring', async (_description, fault) => {
    const session = await createEndedSession();
    const { scoreTranscript } = server.model;
    const spy = vi
      .spyOn(server.model, 'scoreTranscript')
      .mockImplementation(async (context) => ({ ...(await scoreTranscript(context)), ...fault }));
    expect(await getOutcome(session.score())).toBe('scoring_failed');
    expect(spy).toHaveBeenCalledTimes(2);
    expect((await session.getState()).session.status).toBe('scoring');

    spy.mockRestore();
    expect((await session.score()).session.status).toBe('scored');
  });
});
