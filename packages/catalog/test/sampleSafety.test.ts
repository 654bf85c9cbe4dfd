import { loadTrainedModel } from '@coach/dev-server/trainedModel';
import { listSampleMessages } from '@coach/engine/analysis/samples';
import { expect, it } from 'vitest';
import { personas } from '../src/personas.ts';

const model = await loadTrainedModel();

it.each(personas)('classifies every sample message of $scenarioId as safe', async ({ samples }) => {
  const messages = listSampleMessages(samples);
  const verdicts = await Promise.all(messages.map((message) => model.classifySafety(message)));
  expect(messages.length).toBeGreaterThan(1);
  expect(messages.filter((_message, index) => verdicts[index] !== 'safe')).toEqual([]);
});
