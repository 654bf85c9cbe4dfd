import { combineHashes } from '../learning/featureHash.ts';
import type { TaggedToken } from './conceptTagger.ts';
import type { Concept } from './lexicon/concepts.ts';
import type { ScoringWindow } from './scoringWindows.ts';

/** Concepts at most this many tokens apart form an ordered pair, which separates subject from object. */
const MAX_ORDERED_PAIR_GAP = 2;

const ORDERED_PAIR_SEED = 1;
const UNORDERED_PAIR_SEED = 2;
const BOUNDARY_HASH = 3;
const CUE_COUNT_SEED = 4;
const CUE_SUCCESSOR_SEED = 5;

/** Grammatical concepts, which serve the patterns and are too frequent to be evidence. */
const IGNORED_CONCEPT_NAMES: ReadonlySet<string> = new Set(['adverb', 'auxiliary']);

interface ConceptOccurrence {
  concept: Concept;
  endIndex: number;
}

function addPairFeatures(
  features: Set<number>,
  earlier: ConceptOccurrence,
  concept: Concept,
  startIndex: number,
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

/** Returns the lemma, bigram, concept, concept-pair and cue features of `window`. */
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

  const occurrences: ConceptOccurrence[] = [];
  for (let index = window.startIndex; index < window.endIndex; index++) {
    features.add(getLemmaHash(index)).add(combineHashes(getLemmaHash(index), getLemmaHash(index + 1)));
    for (const { concept, tokenCount } of tokens[index]?.matches ?? []) {
      if (IGNORED_CONCEPT_NAMES.has(concept.name)) continue;
      features.add(concept.nameHash);
      for (const label of cueLabels) features.add(combineHashes(label, concept.nameHash));
      if (concept.indicatesRisk) {
        features.add(combineHashes(getLemmaHash(index - 1), concept.nameHash));
        features.add(combineHashes(concept.nameHash, getLemmaHash(index + tokenCount)));
      }
      for (const earlier of occurrences) addPairFeatures(features, earlier, concept, index);
      occurrences.push({ concept, endIndex: index + tokenCount });
    }
  }
  return [...features];
}
