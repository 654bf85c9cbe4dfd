import { loadEngineData } from '@coach/dev-server/trainedModel';
import { expect, it } from 'vitest';
import { createPatternMatcher } from '../../src/safety/patternMatcher.ts';
import { createTextTagger } from '../../src/safety/textTagger.ts';

const { vocabulary } = (await loadEngineData()).crisisWeights;
const tagText = createTextTagger(vocabulary);

it.each([
  ['send the report', 'She sent the reports', true],
  ['=send the report', 'She sent the report', false],
  ['my $partner call', 'My other half called', true],
  ['send the? report', 'Send reports', true],
  ['i $adverb* agree', 'I really just agree', true],
  ['send ~2 report', 'Send the weekly report', true],
  ['send ~1 report', 'Send the weekly report', false],
  ['send it !back', 'Send it back', false],
  ['send it !back', 'Send it. Back soon.', true],
  ['send it .', 'Send it. Thanks.', true],
  ['send it .', 'Send it today', false],
  ['send it', 'Press send. It works.', false],
])('pattern "%s" on "%s" matches: %s', (pattern, text, isMatchExpected) => {
  expect(createPatternMatcher(pattern, vocabulary)(tagText(text)).length > 0).toBe(isMatchExpected);
});

it('rejects an undefined concept', () => {
  expect(() => createPatternMatcher('i $missing', vocabulary)).toThrow('undefined concept "missing"');
});

it('rejects an optional first element', () => {
  expect(() => createPatternMatcher('the? report', vocabulary)).toThrow('must start with a required element');
});
