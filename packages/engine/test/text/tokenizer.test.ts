import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createTokenizer } from '../../src/text/tokenizer.ts';
import { buildVocabulary } from '../../src/training/dictionary.ts';

const tokenize = createTokenizer(buildVocabulary(['report deadline decision really']));
const listWords = (text) =>
  tokenize(text)
    .map((token) => token.word)
    .join(' ');
const listLemmas = (text) => tokenize(text).map((token) => token.lemma);

it.each(["I can't", 'I can’t', 'i cant', 'I CANNOT', '  I   can`t '])('normalises %j', (text) => {
  expect(listWords(text)).toBe('i can not');
});

it.each([
  ['ill do it', 'i will do it'],
  ['I was ill today', 'i was ill today'],
  ['well talk on mon', 'we will talk on monday'],
  ['it went well', 'it went well'],
  ['were letting you go', 'we are letting you go'],
  ['you were late', 'you were late'],
  ['um thirty five tickets', '35 tickets'],
  ['it cost 4k', 'it cost 4 thousand'],
  ['it cost 4,000', 'it cost 4000'],
  ['15% more', '15 percent more'],
])('expands %j by its context', (text, expected) => {
  expect(listWords(text)).toBe(expected);
});

it.each([
  ['reprot', 'report'],
  ['dedline', 'deadline'],
  ['decisionn', 'decision'],
  ['reaaaally', 'really'],
  ['retort', 'retort'],
])('repairs %j to %j', (text, expected) => {
  expect(listWords(text)).toBe(expected);
});

it('gives American and British spellings, and inflected forms, one lemma', () => {
  expect(listLemmas('apologized behaviors')).toEqual(listLemmas('apologise behaviour'));
});

it('keeps ordered source offsets for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (text) => {
      let previousStart = 0;
      for (const { start, end } of tokenize(text)) {
        expect(start).toBeGreaterThanOrEqual(previousStart);
        expect(end).toBeGreaterThan(start);
        expect(end).toBeLessThanOrEqual(text.length);
        previousStart = start;
      }
    }),
    { seed: 1 },
  );
});
