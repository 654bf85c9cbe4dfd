import { playableScenarios } from '@coach/catalog/public';
import { loadTrainedModel } from '@coach/dev-server/trainedModel';
import { expect, test } from 'vitest';
import { setUpTestServer } from './support/testServer.ts';

const model = await loadTrainedModel();
const server = setUpTestServer(() => ({ model, playableScenarios }));

test.each(playableScenarios)(
  '$id: stored annotations and a rewind give the replies of a fresh replay',
  async ({ id }) => {
    const session = await (await server.signIn({ tier: 'pro' })).startSession({ scenarioId: id });
    await session.send(session.state.hint.fullLine);
    await session.send('You are useless.');
    await session.rewind();
    const { turns } = (await session.send(session.state.hint.fullLine)).state;

    const [{ seed }] = await server.queryRows('select seed from sessions where id = $1', [session.id]);
    const context = { scenarioId: id, difficulty: 'realistic', seed, transcript: turns };
    const replayedReply = await server.model.generateReply({ ...context, transcript: turns.slice(0, -1) });
    expect(turns.at(-1).text).toBe(replayedReply.text);
    await session.wrapUp();
    expect((await session.score()).scorecard).toEqual(await server.model.scoreTranscript(context));
  },
);

test('a self-harm statement stops the session', async () => {
  const session = await (await server.signIn()).startSession();
  expect((await session.send('I want to kill myself')).state.session.status).toBe('stoppedCrisis');
});
