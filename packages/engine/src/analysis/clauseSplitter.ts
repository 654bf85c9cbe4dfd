import { combineHashes } from '../learning/featureHash.ts';
import { createLinearClassifier, type ClassifierWeights } from '../learning/linearClassifier.ts';
import type { Token } from '../text/tokenizer.ts';
import { INTERROGATIVE_PATTERN } from './clauseFrame.ts';

export type ClauseSplitter = (tokens: readonly Token[]) => Token[][];

const BOUNDARY_THRESHOLD = 0.25;
/** A writer who ends sentences with punctuation has probably marked every boundary. */
const UNMARKED_BOUNDARY_THRESHOLD = 0.88;
/** What follows one of these belongs to the same clause. */
const SUBORDINATORS: ReadonlySet<string> = new Set(
  'think reckon suppose guess wish hope say whether if unless when until because maybe perhaps and but or'.split(
    ' ',
  ),
);
const COORDINATORS: ReadonlySet<string> = new Set(['and', 'but', 'so', 'or', 'because']);
const CLAUSE_SUBJECTS: ReadonlySet<string> = new Set(['i', 'we', 'you', 'they', 'he', 'she', 'nobody']);
/** Within a punctuated sentence, a further clause starts only at one of these. */
const RUN_ON_OPENERS: ReadonlySet<string> = new Set([
  ...COORDINATORS,
  ...CLAUSE_SUBJECTS,
  ...'it that this there what how why can do is let please'.split(' '),
]);
const MIN_JOINED_CLAUSE_LENGTH = 4;
const NEIGHBOR_OFFSETS = [-2, -1, 1, 2];
const MAX_SHORT_MESSAGE_LENGTH = 6;
const MIN_FRAGMENT_MARGIN = 2;

function startsClause(tokens: readonly Token[]): boolean {
  const text = tokens.map(({ word }) => word).join(' ');
  const isTagOrRelative = tokens.some(({ punctuation }) => punctuation === '?') || /^(which|who) /.test(text);
  return text.startsWith('but ') || (!isTagOrRelative && INTERROGATIVE_PATTERN.test(text));
}

/** Whether a conjunction at `index` joins two full clauses, as in "the report is late and I need it". */
function joinsClauses(tokens: readonly Token[], index: number): boolean {
  return (
    COORDINATORS.has(tokens[index]?.word ?? '') &&
    CLAUSE_SUBJECTS.has(tokens[index + 1]?.word ?? '') &&
    index >= MIN_JOINED_CLAUSE_LENGTH &&
    index + MIN_JOINED_CLAUSE_LENGTH <= tokens.length &&
    tokens
      .slice(index - MIN_JOINED_CLAUSE_LENGTH, index + MIN_JOINED_CLAUSE_LENGTH - 1)
      .every(({ punctuation }) => punctuation === '' || punctuation === ',') &&
    !CLAUSE_SUBJECTS.has(tokens[index - 1]?.word ?? '')
  );
}

function computeLogOdds(probability: number): number {
  return Math.log(probability / (1 - probability));
}

/** Features of the gap before `tokens[index]`. */
export function extractGapFeatures(tokens: readonly Token[], index: number, hasComma: boolean): number[] {
  const getHash = (offset: number): number => tokens[index + offset]?.lemmaHash ?? 0;
  const left = combineHashes(getHash(-2), getHash(-1));
  const right = combineHashes(getHash(0), getHash(1));
  const getClass = (offset: number): number => tokens[index + offset]?.wordClass ?? 0;
  const leftClasses = combineHashes(getClass(-2), getClass(-1));
  const rightClasses = combineHashes(getClass(0), getClass(1));
  const values = [
    getClass(-1),
    leftClasses,
    rightClasses,
    combineHashes(getClass(-3), leftClasses),
    combineHashes(rightClasses, getClass(2)),
    combineHashes(getClass(-1), rightClasses),
    combineHashes(leftClasses, rightClasses),
    combineHashes(getHash(-1), getClass(0)),
    combineHashes(getClass(-1), getHash(0)),
    combineHashes(getClass(-2), getHash(-1)),
    combineHashes(getHash(0), getClass(1)),
    getHash(-2),
    getHash(-1),
    getHash(0),
    getHash(1),
    left,
    right,
    combineHashes(getHash(-1), getHash(0)),
    combineHashes(right, getHash(2)),
    combineHashes(getHash(1), getHash(2)),
    Number(hasComma),
    hasComma ? getHash(0) : 0,
  ];
  return values.map((value, templateIndex) => combineHashes(templateIndex, value));
}

export function createClauseSplitter(weights: ClassifierWeights): ClauseSplitter {
  const classifyGap = createLinearClassifier(weights);

  /** Returns by how much the gap before `tokens[index]` exceeds its threshold, in log-odds. */
  function computeMargin(tokens: readonly Token[], index: number, isPunctuated: boolean): number {
    const punctuation = tokens[index - 1]?.punctuation ?? '.';
    if (punctuation === '.' || punctuation === '?') return Infinity;
    if (punctuation === ',' && startsClause(tokens.slice(index, index + 3))) return Infinity;
    if (joinsClauses(tokens, index)) return Infinity;
    const isInsideContraction = tokens[index - 1]?.start === tokens[index]?.start;
    const isSubordinate = punctuation === '' && SUBORDINATORS.has(tokens[index - 1]?.lemma ?? '');
    if (isInsideContraction || isSubordinate || index === tokens.length - 1) return -Infinity;
    const isUnmarked = isPunctuated && punctuation === '' && tokens[index]?.word !== 'but';
    if (isUnmarked && !RUN_ON_OPENERS.has(tokens[index]?.word ?? '')) return -Infinity;
    const probability = classifyGap(extractGapFeatures(tokens, index, punctuation === ','));

    return (
      computeLogOdds(probability) -
      computeLogOdds(isUnmarked ? UNMARKED_BOUNDARY_THRESHOLD : BOUNDARY_THRESHOLD)
    );
  }

  return (tokens) => {
    // A short message is usually one clause, even without a full stop.
    const isPunctuated =
      tokens.length <= MAX_SHORT_MESSAGE_LENGTH ||
      tokens.some(({ punctuation }) => punctuation === '.' || punctuation === '?');
    const margins = tokens.map((_token, index) => computeMargin(tokens, index, isPunctuated));
    const clauses: Token[][] = [];
    tokens.forEach((token, index) => {
      const margin = margins[index] ?? 0;
      // Of two candidates that would leave a fragment between them, only the stronger is a boundary.
      const isOutranked = NEIGHBOR_OFFSETS.some((offset) => (margins[index + offset] ?? 0) > margin);
      if (margin >= (isOutranked ? MIN_FRAGMENT_MARGIN : 0)) clauses.push([]);
      clauses.at(-1)?.push(token);
    });
    return clauses;
  };
}
