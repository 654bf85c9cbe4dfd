import { nanoid } from 'nanoid';

/** Creates a session in `briefing`. The client tracks the latest state and passes its version. */
export async function createSessionClient(api, setup = {}) {
  const id = nanoid();
  const params = { sessionId: id };
  const scenarioId = setup.scenarioId ?? (await api.getPracticeAccess()).rotation.originalScenarioId;

  async function trackState(request) {
    const result = await request;
    client.state = result.state ?? result;
    return result;
  }

  const client = {
    id,
    params,
    state: await api.createSession({
      body: { id, scenarioId, difficulty: 'realistic', mode: 'text', ...setup },
    }),
    getState: () => trackState(api.getSession({ params })),
    activate: () => trackState(api.activateSession({ params })),
    send: (text = 'I need this fixed by Friday.', overrides = {}) =>
      trackState(
        api.sendMessage({
          params,
          body: { messageId: nanoid(), text, expectedVersion: client.state.session.version, ...overrides },
        }),
      ),
    async sendMany(count) {
      for (let index = 0; index < count; index += 1)
        await client.send(`Message ${client.state.session.exchangesUsed + 1}`);
    },
    rewind: (expectedVersion = client.state.session.version) =>
      trackState(api.rewindSession({ params, body: { expectedVersion } })),
    extend: () => trackState(api.extendSession({ params })),
    wrapUp: (heldMessage) => trackState(api.wrapUpSession({ params, body: { heldMessage } })),
    score: () => api.scoreSession({ params }),
    report: (draft = {}) =>
      api.reportTurn({
        params,
        body: { turnId: client.state.turns.at(-1).id, reason: 'offensive', ...draft },
      }),
  };
  return client;
}
