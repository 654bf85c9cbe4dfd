import { personas } from '@coach/catalog/personas';
import { loadTrainedModel } from '@coach/dev-server/trainedModel';
import { AXES } from '@coach/domain/axis';
import { DIFFICULTIES } from '@coach/domain/difficulty';
import { parseScorecard } from '@coach/domain/scorecard';
import { messageTextSchema } from '@coach/domain/text';
import { listSampleMessages } from '@coach/engine/analysis/samples';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { playMessages } from '../src/catalog/playConversation.ts';
import { MAX_EXCHANGE_COUNT } from '../src/simulate/simulateConversation.ts';

const model = await loadTrainedModel();

const UNUSUAL_FRAGMENTS = [
  '(a+)+$',
  '\\',
  '$&',
  '{date}',
  '[',
  '\n',
  '...',
  '🙂',
  'нет',
  '不',
  'İ',
  '__proto__',
  'constructor',
  'no ',
  'well ',
  "'",
  '1,',
];
const unusualText = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 120 }),
  fc.array(fc.constantFrom(...UNUSUAL_FRAGMENTS), { maxLength: 40 }).map((fragments) => fragments.join('')),
  fc.constantFrom(...UNUSUAL_FRAGMENTS).map((fragment) => fragment.repeat(Math.floor(500 / fragment.length))),
);

const conversation = fc.oneof(
  ...personas.map(({ scenarioId, samples }) => {
    const sampleMessages = listSampleMessages(samples);
    const sampleText = fc.nat(sampleMessages.length - 1).map((index) => sampleMessages[index]);
    const message = fc
      .oneof(unusualText, sampleText, sampleText)
      .map((text) => messageTextSchema.safeParse(text).data)
      .filter(Boolean);
    return fc.record({
      settings: fc.record({
        scenarioId: fc.constant(scenarioId),
        difficulty: fc.constantFrom(...DIFFICULTIES),
        seed: fc.nat(),
      }),
      messages: fc.array(message, { minLength: 1, maxLength: MAX_EXCHANGE_COUNT, size: 'max' }),
    });
  }),
);

function assertForConversations(seed, numRuns, checkConversation) {
  const property = fc.asyncProperty(conversation, async ({ settings, messages }) => {
    await checkConversation(await playMessages(model, settings, messages));
  });
  return fc.assert(property, { seed, numRuns });
}

it('gives any messages distinct replies with no blank and no unfilled slot', () =>
  assertForConversations(1, 600, ({ replies }) => {
    const texts = replies.map(({ text }) => text);
    expect(texts.filter((text) => text.trim() === '' || /[{}]/.test(text))).toEqual([]);
    expect(new Set(texts).size).toBe(texts.length);
  }));

it('gives any transcript a valid scorecard whose quotes are verbatim', () =>
  assertForConversations(2, 200, async ({ context, messages }) => {
    const scorecard = parseScorecard(await model.scoreTranscript(context), messages);
    for (const axis of AXES) {
      const { criteria, cap } = scorecard.axisDetails[axis];
      const metCriteria = criteria.filter(({ isMet }) => isMet);
      expect(scorecard[axis]).toBe(cap?.maximumMark ?? 1 + metCriteria.length);
      for (const { quote } of metCriteria) expect(messages).toContainEqual(expect.stringContaining(quote));
    }
    expect(messages).toContainEqual(expect.stringContaining(scorecard.tipDetail.userLine));
  }));

it('gives the same reply whether the annotations are current or outdated', () =>
  assertForConversations(3, 100, async ({ context, replies }) => {
    const transcript = context.transcript.slice(0, -1).map((turn) => ({ ...turn, annotations: '0:0:{}' }));
    expect(await model.generateReply({ ...context, transcript })).toEqual(replies.at(-1));
  }));
