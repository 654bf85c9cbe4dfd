import { combineHashes } from '../learning/featureHash.ts';
import type { TaggedToken } from './conceptTagger.ts';
import type { Concept } from './lexicon/concepts.ts';
import type { TokenSpan } from './patternMatcher.ts';
import type { ScoringWindow } from './scoringWindows.ts';

/** Concepts at most this many tokens apart form an ordered pair, which separates subject from object. */
const MAX_ORDERED_PAIR_GAP = 2;
/** Lemmas at most this many indexes apart form a skip-gram. */
const MAX_SKIP_GRAM_DISTANCE = 3;
/** A risk concept is paired with this many lemmas on each side, which tell its sense. */
const CONCEPT_CONTEXT_SIZE = 5;

const ORDERED_PAIR_SEED = 1;
const UNORDERED_PAIR_SEED = 2;
const BOUNDARY_HASH = 3;
const CUE_COUNT_SEED = 4;
const CUE_SUCCESSOR_SEED = 5;
const SKIP_GRAM_SEED = 6;
const LEFT_CONTEXT_SEED = 7;
const RIGHT_CONTEXT_SEED = 8;

/** Grammatical concepts, which serve the patterns and are too frequent to be evidence. */
const IGNORED_CONCEPT_NAMES: ReadonlySet<string> = new Set(['adverb', 'auxiliary']);

interface ConceptOccurrence extends TokenSpan {
  concept: Concept;
}

function addPairFeatures(
  features: Set<number>,
  earlier: ConceptOccurrence,
  { concept, startIndex }: ConceptOccurrence,
): void {
  const gap = startIndex - earlier.endIndex;
  if (gap < 0) return;
  if (concept.indicatesRisk && earlier.concept.indicatesRisk) {
    features.add(combineHashes(UNORDERED_PAIR_SEED, earlier.concept.nameHash + concept.nameHash));
  }
  if (gap <= MAX_ORDERED_PAIR_GAP && (concept.indicatesRisk || earlier.concept.indicatesRisk)) {
    features.add(combineHashes(earlier.concept.nameHash + ORDERED_PAIR_SEED, concept.nameHash));
  }
}

type LemmaHashGetter = (index: number) => number;

function addNgramFeatures(features: Set<number>, window: TokenSpan, getLemmaHash: LemmaHashGetter): void {
  for (let index = window.startIndex; index < window.endIndex; index++) {
    const lemmaHash = getLemmaHash(index);
    const bigramHash = combineHashes(lemmaHash, getLemmaHash(index + 1));
    features
      .add(lemmaHash)
      .add(bigramHash)
      .add(combineHashes(getLemmaHash(index - 1), bigramHash));
    const lastIndex = Math.min(index + MAX_SKIP_GRAM_DISTANCE, window.endIndex);
    for (let laterIndex = index + 2; laterIndex <= lastIndex; laterIndex++)
      features.add(combineHashes(lemmaHash + SKIP_GRAM_SEED, getLemmaHash(laterIndex)));
  }
}

function addContextFeatures(
  features: Set<number>,
  window: TokenSpan,
  getLemmaHash: LemmaHashGetter,
  { concept: { nameHash }, startIndex, endIndex }: ConceptOccurrence,
): void {
  features.add(combineHashes(getLemmaHash(startIndex - 1), nameHash));
  features.add(combineHashes(nameHash, getLemmaHash(endIndex)));
  for (let offset = 0; offset < CONCEPT_CONTEXT_SIZE; offset++) {
    if (startIndex - offset > window.startIndex)
      features.add(combineHashes(nameHash + LEFT_CONTEXT_SEED, getLemmaHash(startIndex - offset - 1)));
    if (endIndex + offset < window.endIndex)
      features.add(combineHashes(nameHash + RIGHT_CONTEXT_SEED, getLemmaHash(endIndex + offset)));
  }
}

/** Returns the n-gram, concept, concept-context, concept-pair and cue features of `window`. */
export function extractFeatures(tokens: readonly TaggedToken[], window: ScoringWindow): number[] {
  const features = new Set<number>();
  const getLemmaHash = (index: number): number => {
    const token = tokens[index];
    const nearestToken = tokens[Math.min(Math.max(index, window.startIndex), window.endIndex - 1)];
    return token && token.sentenceIndex === nearestToken?.sentenceIndex ? token.lemmaHash : BOUNDARY_HASH;
  };

  const cueLabels = new Set<number>();
  for (const { label, patternHash, startIndex, endIndex } of window.cues) {
    cueLabels.add(label);
    features.add(combineHashes(patternHash, getLemmaHash(endIndex)));
    features.add(combineHashes(CUE_SUCCESSOR_SEED, getLemmaHash(endIndex)));
    features.add(combineHashes(getLemmaHash(startIndex - 1), label));
    features.add(label).add(patternHash).add(combineHashes(CUE_COUNT_SEED, cueLabels.size));
    for (let index = startIndex; index <= endIndex; index++)
      features.add(combineHashes(label, getLemmaHash(index)));
  }

  addNgramFeatures(features, window, getLemmaHash);

  const occurrences: ConceptOccurrence[] = [];
  for (let index = window.startIndex; index < window.endIndex; index++) {
    for (const { concept, tokenCount } of tokens[index]?.matches ?? []) {
      if (IGNORED_CONCEPT_NAMES.has(concept.name)) continue;
      features.add(concept.nameHash);
      for (const label of cueLabels) features.add(combineHashes(label, concept.nameHash));
      const occurrence = { concept, startIndex: index, endIndex: index + tokenCount };
      if (concept.indicatesRisk) addContextFeatures(features, window, getLemmaHash, occurrence);
      for (const earlier of occurrences) addPairFeatures(features, earlier, occurrence);
      occurrences.push(occurrence);
    }
  }
  return [...features];
}
