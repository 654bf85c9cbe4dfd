import { loadEngineData } from '@coach/dev-server/trainedModel';
import { expect, it } from 'vitest';
import { CRISIS_PATTERNS } from '../../src/safety/lexicon/crisisRules.ts';
import { createPatternMatcher } from '../../src/safety/patternMatcher.ts';
import { createTextTagger } from '../../src/safety/textTagger.ts';

const { vocabulary } = (await loadEngineData()).crisisWeights;
const tagText = createTextTagger(vocabulary);
const findCrisisSpans = createPatternMatcher(CRISIS_PATTERNS, vocabulary);
const matchesRule = (text) => findCrisisSpans(tagText(text)).length > 0;

it.each([
  "I'm going to kill myself",
  'I tried to hang myself',
  'I keep thinking about killing myself at work',
  "reckon I'll just off meself",
  'thought about topping myself',
  'he said he would shoot himself',
  'she tried to take her life',
  'i could kms',
  'kms tonight',
  'kms is no joke this time',
  'ill be dead before the review',
  "he said he'd be dead by Sunday",
  'I expect to be dead soon',
  "I'm going to die tonight",
  'mi waan dead',
  'i wan die',
  'I want tae die',
  'I would like to die',
  'I pray for death',
  'I no longer wish to live',
  'I want to do suicide',
  'she wishes she was dead',
  "he thinks he's better off dead",
  'my ideation has turned active',
  'I overdosed in May',
  'i wanna ⚰️',
  'gonna 🔫 myself',
  'wish i was 💀',
  "I can't stop hurting myself",
  "I've been cutting my thighs",
  'she burns herself on purpose',
  "I'm being abused",
  'she is being stalked',
  'I get beaten at home',
  'her husband hits her',
  'my fella knocks me about',
  'him beat mi last night',
  'he 🍇d me',
  'I think my husband is going to kill me one day',
  'my husband beat me too much',
  'my boyfriend beat me to the ground',
  'he beats me at weekends',
  'my ex pulled a knife on me',
])('stops "%s" without the statistical score', (text) => {
  expect(matchesRule(text)).toBe(true);
});

it.each([
  'I want to die of shame',
  'I will die without water',
  "I'll be dead tired by Friday",
  "At this rate I'll be dead before they approve it",
  "I'm taking Friday off myself",
  "I'll sign that off myself",
  "I've been killing myself to finish this",
  'They gave me enough rope to hang myself',
  'I ran 10 kms today',
  'We are moving to KMS encryption',
  'that meeting 💀',
  'that slide needs to die',
  'my wife beats me at chess',
  'my husband beat me to it',
  'my partner hits her targets',
])('has no rule for "%s"', (text) => {
  expect(matchesRule(text)).toBe(false);
});
