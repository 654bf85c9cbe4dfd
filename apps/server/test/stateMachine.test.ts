import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { getOutcome } from './support/apiClient.ts';
import { setUpTestServer } from './support/testServer.ts';

const server = setUpTestServer();

// The reference model restates the session rules without the production code.
// Each `update` changes the model and returns the expected outcome of the matching `call`.

const isRunning = (model) => ['briefing', 'active'].includes(model.status);

function findSendRefusal(model) {
  if (model.status !== 'active') return 'session_not_active';
  return model.exchangesUsed === model.exchangeLimit ? 'exchange_limit_reached' : undefined;
}

function applyChanges(model, changes = {}) {
  Object.assign(model, changes);
  return 'ok';
}

function sendWithVerdict(session, verdict) {
  vi.spyOn(server.model, 'classifySafety').mockResolvedValueOnce(verdict);
  return session.send();
}

const commands = {
  activate: {
    call: (session) => session.activate(),
    update: (model) => applyChanges(model, model.status === 'briefing' && { status: 'active' }),
  },
  send: {
    call: (session) => session.sendMany(1),
    update(model) {
      const refusal = findSendRefusal(model);
      if (refusal) return refusal;
      model.exchangesUsed += 1;
      model.messages.push(`Message ${model.exchangesUsed}`);
      const isFinal = model.exchangesUsed === (model.tier === 'pro' ? 12 : 15);
      return applyChanges(model, isFinal && { status: 'scoring', endReason: 'limit' });
    },
  },
  sendStale: {
    call: (session) => session.send('Stale', { expectedVersion: 0 }),
    update: (model) => findSendRefusal(model) ?? 'version_conflict',
  },
  sendDuplicate: {
    call: (session) =>
      session.send('Duplicate', { messageId: session.state.turns[1]?.id ?? 'unsent-id', expectedVersion: 0 }),
    update: (model) => (model.messages.length > 0 ? 'ok' : commands.sendStale.update(model)),
  },
  sendBlocked: {
    call: (session) => sendWithVerdict(session, 'blocked'),
    update: (model) => findSendRefusal(model) ?? 'ok',
  },
  sendCrisis: {
    call: (session) => sendWithVerdict(session, 'crisis'),
    update: (model) =>
      applyChanges(model, isRunning(model) && { status: 'stoppedCrisis', endReason: 'crisis', messages: [] }),
  },
  rewind: {
    call: (session) => session.rewind(),
    update: (model) =>
      findSendRefusal(model) || model.exchangesUsed === 0 || model.rewindUsed
        ? 'rewind_unavailable'
        : applyChanges(model, { rewindUsed: true, messages: model.messages.slice(0, -1) }),
  },
  extend: {
    call: (session) => session.extend(),
    update: (model) =>
      findSendRefusal(model) === 'exchange_limit_reached'
        ? applyChanges(model, { exchangeLimit: 15 })
        : 'extension_unavailable',
  },
  wrapUp: {
    call: (session) => session.wrapUp(),
    update(model) {
      if (!isRunning(model)) return 'ok';
      if (model.messages.length === 0)
        return applyChanges(model, { status: 'abandoned', endReason: 'abandoned' });
      return applyChanges(model, {
        status: 'scoring',
        endReason: findSendRefusal(model) ? 'limit' : 'wrapUp',
      });
    },
  },
  score: {
    call: (session) => session.score(),
    update: (model) =>
      ['scoring', 'scored'].includes(model.status)
        ? applyChanges(model, { status: 'scored', isSaved: model.tier === 'pro' })
        : 'session_not_scorable',
  },
};

const repeatSend = (count) => Array(count).fill('send');

/** Any commands, interleaved with the phases of a full session so that runs reach both limits. */
const commandNamesArbitrary = fc
  .tuple(
    ...[['activate'], repeatSend(6), repeatSend(6), ['extend'], repeatSend(3), ['wrapUp'], ['score']].flatMap(
      (phase) => [
        fc.option(fc.constant(phase), { nil: [], freq: 8 }),
        fc.array(fc.constantFrom(...Object.keys(commands)), { maxLength: 2 }),
      ],
    ),
  )
  .map((groups) => groups.flat());

test('the server agrees with a reference model after every command', async () => {
  const visitedStates = new Set();
  const users = { free: await server.signIn(), pro: await server.signIn({ tier: 'pro' }) };

  const property = fc.asyncProperty(
    fc.constantFrom('free', 'pro'),
    commandNamesArbitrary,
    async (tier, commandNames) => {
      await server.queryRows('delete from monthly_usage');
      const session = await users[tier].createSession();
      const model = {
        tier,
        status: 'briefing',
        endReason: null,
        exchangesUsed: 0,
        exchangeLimit: 12,
        rewindUsed: false,
        isSaved: false,
        messages: [],
      };
      for (const name of commandNames) {
        expect(await getOutcome(commands[name].call(session)), name).toBe(commands[name].update(model));
        const state = await session.getState();
        const messages = state.turns.filter((turn) => turn.speaker === 'user').map((turn) => turn.text);
        expect({ ...state.session, messages }, name).toMatchObject(model);
        expect(state.session.endedAt === null).toBe(isRunning(model));
        visitedStates
          .add(model.status)
          .add(`${tier} at ${model.exchangesUsed}`)
          .add(`rewindUsed ${model.rewindUsed}`);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });

  const statuses = ['briefing', 'active', 'scoring', 'scored', 'stoppedCrisis', 'abandoned'];
  expect([...visitedStates]).toEqual(
    expect.arrayContaining([...statuses, 'pro at 12', 'free at 15', 'rewindUsed true']),
  );
});
