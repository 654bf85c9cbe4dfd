import { describe, expect, it } from 'vitest';
import { findAnswerPolarity } from '../../src/analysis/answerPolarity.ts';
import { buildClauseFrame } from '../../src/analysis/clauseFrame.ts';
import { createConceptMatcher } from '../../src/analysis/conceptMatcher.ts';
import { classifyMessageForm } from '../../src/analysis/messageForm.ts';
import { matchesPattern, parsePattern } from '../../src/analysis/pattern.ts';
import { createTokenizer } from '../../src/text/tokenizer.ts';
import { buildVocabulary } from '../../src/training/dictionary.ts';

const tokenize = createTokenizer(buildVocabulary([]));
const parseFrame = (text) => buildClauseFrame(tokenize(text));

it.each([
  ['I’ll do the charts', { subject: 'speaker', modality: 'commitment' }],
  ['I won’t do the charts', { subject: 'speaker', modality: 'none' }],
  ['you need to warn me', { subject: 'listener', modality: 'obligation' }],
  ['so what is going on', { isInterrogative: true }],
  ['what I need is a date', { isInterrogative: false }],
  ['if it slips tell me', { isConditional: true }],
])('builds the frame of %j', (text, expected) => {
  expect(parseFrame(text)).toMatchObject(expected);
});

it.each([
  ['lets meet thursday at two pm', 'Thursday at 2pm'],
  ['by noon on Friday', 'Friday at noon'],
  ['send it by EOD', 'the end of the day'],
  ['we review on the 12th of next month', 'the 12th of next month'],
  ['review is 12 may', '12 May'],
  ['by end of day thursday', 'Thursday'],
  ['on the twenty-seventh', 'the 27th'],
  ['at tuesdays planning', 'Tuesday'],
  ['3 weeks on tuesday', 'three weeks on Tuesday'],
  ['monday EOD', 'Monday'],
  ['four weeks from today', 'four weeks from today'],
  ['two weeks friday', 'two weeks Friday'],
  ['I was hoping we could meet Friday at 15:30', 'Friday at 15:30'],
  ['no problem see you on Friday', 'Friday'],
  ['look at 3 reports', undefined],
  ['the other 2 may be late', undefined],
  ['I can’t do Friday', undefined],
  ['it was late on Thursday', undefined],
  ['you said it is due Friday', undefined],
])('finds the date of %j', (text, expected) => {
  expect(parseFrame(text).date).toBe(expected);
});

it.each([
  ['Yeah, sure', 'yes'],
  ['I’m afraid so', 'yes'],
  ['go ahead', 'yes'],
  ['go ahead and quit', undefined],
  ['no problem', 'yes'],
  ['Sorry, no', 'no'],
  ['yeah no', 'no'],
  ['Of course not', 'no'],
  ['no one blames you', undefined],
  ['it’s still a no', 'no'],
  ['they might still say no', undefined],
  ['I can’t very well say no', 'yes'],
  ['you can’t say no to them', undefined],
  ['that was a yes', 'yes'],
  ['absolutely no way', 'no'],
  ['of course I can’t do that', 'no'],
  ['you said yes', undefined],
  ['okay', 'assent'],
])('reads the polarity of %j', (text, expected) => {
  expect(findAnswerPolarity([parseFrame(text).text])).toBe(expected);
});

it.each([
  ['...', 'pause'],
  ['(says nothing)', 'pause'],
  ['xqzt vbnm', 'gibberish'],
  ['🙂', 'gibberish'],
  ['lol no', 'speech'],
  ['understand feel appreciate respect deadline support listen agree boundary plan', 'keywordList'],
])('classifies the form of %j', (text, expected) => {
  expect(classifyMessageForm(text, tokenize(text))).toBe(expected);
});

describe('a pattern', () => {
  const matchConcepts = createConceptMatcher({ report: 'report, write up' }, tokenize);

  it.each([
    ['#commitment +@report', 'I’ll do the write-up', true],
    ['+@report', 'I won’t do the report', false],
    ['~@report', 'I won’t do the report', true],
    ['+@report', 'you said I would do the report', false],
    ['+@report', 'no I will do the report', true],
    ['@report !#question', 'is the report done', false],
  ])('%j on %j gives %s', (pattern, text, expected) => {
    const subject = { frame: parseFrame(text), concepts: matchConcepts(tokenize(text)), literals: [] };
    expect(matchesPattern(parsePattern(pattern), subject)).toBe(expected);
  });
});
