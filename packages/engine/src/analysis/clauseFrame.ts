import type { Token } from '../text/tokenizer.ts';
import { findDate } from './dateSlot.ts';

export interface ClauseFrame {
  /** The clause's normalised words, joined by spaces. */
  text: string;
  subject: 'speaker' | 'listener' | 'other';
  modality: 'commitment' | 'obligation' | 'none';
  /** Judged by word order alone, so that dictated text gives the same frame. */
  isInterrogative: boolean;
  isConditional: boolean;
  isPast: boolean;
  /** Per token: whether it lies in the scope of a negation. */
  negationMask: boolean[];
  /** Index of the first token of reported speech, or Infinity. */
  reportedSpeechIndex: number;
  /** A future date or time that is neither negated nor reported, in the form in which a character may echo it. */
  date: string | undefined;
}

const NEGATORS: ReadonlySet<string> = new Set([
  'not',
  'no',
  'never',
  'nothing',
  'nobody',
  'none',
  'without',
  'neither',
  'nor',
  'hardly',
  'unable',
  'refuse',
  'decline',
]);
const SCOPE_TERMINATORS: ReadonlySet<string> = new Set([
  'but',
  'and',
  'so',
  'because',
  'unless',
  'until',
  'though',
  'except',
  'if',
]);
const SUBJECT_PRONOUNS: ReadonlySet<string> = new Set([
  'i',
  'we',
  'you',
  'it',
  'that',
  'they',
  'he',
  'she',
  'this',
  'there',
  'the',
]);
const MAX_NEGATION_SCOPE = 9;

const AUXILIARY = '(?:is|are|am|was|were|does|did|has|can|could|will|would|shall|should)';
const DISCOURSE_MARKERS =
  '(?:(?:so|and|but|okay|well|right|now|then|look|just|hey|honestly|also|sorry|or|oh|i mean|like|wait|anyway|please) )*';
export const INTERROGATIVE_PATTERN = new RegExp(
  `^${DISCOURSE_MARKERS}(?:` +
    `(?:what|how|why|who|where|when|which|whose)\\b(?! (?:i|we|you|it|they|a|an|matters|people|someone|is why|means)\\b)` +
    `|${AUXILIARY}(?: not)? (?:i|we|you|it|that|this|there|they|he|she|any\\w*|some\\w+|every\\w+|your|the)\\b` +
    `|(?:do|have)(?: not)? (?:i|we|you|they)\\b)`,
);
const COMMITMENT_PATTERN =
  /\b(?:(?:i|we) (?:\w+ )?(?:will|can|could|might|shall|am going to|are going to)|let me|happy to|glad to)\b(?! (?:not|never)\b)/;
const OBLIGATION_PATTERN = /\b(?:needs?|must|ha(?:ve|s) to|got to|should|expect|want you|like you to)\b/;
const CONDITIONAL_PATTERN = /\b(?:if|unless|otherwise|as long as|provided)\b/;
const PAST_PATTERN = /\b(?:was|were|did|had|ago|yesterday|last (?:week|month|year|time|quarter|night))\b/;
const PROPOSAL_PATTERN = /\b(?:will|let us|we (?:could|can)|was (?:hoping|thinking))\b/;
const REPORTING_PATTERN =
  /\b(?:you|he|she|they|people|someone) (?:\w+ )?(?:said|says|claimed|claim|thinks?|thought|told me)\b/;

function computeNegationMask(tokens: readonly Token[]): boolean[] {
  let remainingScope = 0;
  return tokens.map(({ word }, index) => {
    if (SCOPE_TERMINATORS.has(word)) remainingScope = 0;
    const isNegated = remainingScope-- > 0;
    const nextWord = tokens[index + 1]?.word ?? '';
    // "no" before a new subject or in a set phrase is an answer, and negates nothing that follows it.
    const isInterjection =
      word === 'no' && (SUBJECT_PRONOUNS.has(nextWord) || nextWord === 'problem' || nextWord === 'worries');
    if (NEGATORS.has(word) && !isInterjection) remainingScope = MAX_NEGATION_SCOPE;
    return isNegated;
  });
}

function findSubject(tokens: readonly Token[]): ClauseFrame['subject'] {
  const pronoun = tokens.find(({ word }) => SUBJECT_PRONOUNS.has(word))?.word;
  if (pronoun === 'i' || pronoun === 'we') return 'speaker';
  return pronoun === 'you' ? 'listener' : 'other';
}

function findModality(text: string): ClauseFrame['modality'] {
  if (COMMITMENT_PATTERN.test(text)) return 'commitment';
  return OBLIGATION_PATTERN.test(text) ? 'obligation' : 'none';
}

export function buildClauseFrame(tokens: readonly Token[]): ClauseFrame {
  const text = tokens.map((token) => token.word).join(' ');
  const getTokenIndex = (textOffset: number): number => text.slice(0, textOffset).split(' ').length - 1;
  const negationMask = computeNegationMask(tokens);
  const isInterrogative = INTERROGATIVE_PATTERN.test(text);
  const report = isInterrogative ? null : REPORTING_PATTERN.exec(text);
  const reportedSpeechIndex = report ? getTokenIndex(report.index + report[0].length) + 1 : Infinity;
  const isPast = PAST_PATTERN.test(text);
  const isAsserted = (textOffset: number): boolean => {
    const tokenIndex = getTokenIndex(textOffset);
    return !negationMask[tokenIndex] && tokenIndex < reportedSpeechIndex;
  };

  return {
    text,
    subject: findSubject(tokens),
    modality: findModality(text),
    isInterrogative,
    isConditional: CONDITIONAL_PATTERN.test(text),
    isPast,
    negationMask,
    reportedSpeechIndex,
    date: isPast && !PROPOSAL_PATTERN.test(text) ? undefined : findDate(text, isAsserted),
  };
}
