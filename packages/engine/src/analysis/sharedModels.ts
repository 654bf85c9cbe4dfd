import { combineHashes, hashText } from '../learning/featureHash.ts';
import { createLinearClassifier, type ClassifierWeights } from '../learning/linearClassifier.ts';
import { createTokenizer, type Token, type Tokenizer, type WordCounts } from '../text/tokenizer.ts';
import { extractConceptFeatures, extractLexicalFeatures } from './clauseFeatures.ts';
import { buildClauseFrame, type ClauseFrame } from './clauseFrame.ts';
import { createClauseSplitter, type ClauseSplitter } from './clauseSplitter.ts';
import { createConceptMatcher, type ConceptMatch } from './conceptMatcher.ts';
import { SHARED_CONCEPTS } from './sharedConcepts.ts';

export interface ParsedClause {
  tokens: readonly Token[];
  frame: ClauseFrame;
  sharedConcepts: ConceptMatch[];
  features: number[];
}

export interface SharedWeights {
  wordCounts: WordCounts;
  splitter: ClassifierWeights;
  acts: ClassifierWeights;
}

/** The parts of the analysis that learn from the samples of all scenarios together. */
export interface SharedModels {
  tokenize: Tokenizer;
  splitClauses: ClauseSplitter;
  parseClause: (tokens: readonly Token[]) => ParsedClause;
  /** Returns one probability per entry of `DIALOGUE_ACTS`. */
  classifyActs: (clause: ParsedClause, scenarioId: string) => number[];
}

/** Removes the character's name, which users insert anywhere and which carries no meaning. */
export function removeVocatives(tokens: readonly Token[], characterName: string): Token[] {
  const name = characterName.toLowerCase();
  const remainingTokens: Token[] = [];
  for (const token of tokens) {
    const previous = remainingTokens.at(-1);
    if (token.word !== name) remainingTokens.push(token);
    else if (previous?.punctuation === '' || previous?.punctuation === ',')
      previous.punctuation = token.punctuation;
  }
  return remainingTokens.length > 0 ? remainingTokens : [...tokens];
}

/** Adds per-scenario copies of the lemmas, since an offer in one scenario is a concession in another. */
export function extractActFeatures({ features, tokens }: ParsedClause, scenarioId: string): number[] {
  const scenarioHash = hashText(scenarioId);
  return features.concat(tokens.map((token) => combineHashes(scenarioHash, token.lemmaHash)));
}

export function createClauseParser(tokenize: Tokenizer): SharedModels['parseClause'] {
  const matchSharedConcepts = createConceptMatcher(SHARED_CONCEPTS, tokenize);
  return (tokens) => {
    const frame = buildClauseFrame(tokens);
    const sharedConcepts = matchSharedConcepts(tokens);
    const features = extractLexicalFeatures(tokens, frame).concat(
      extractConceptFeatures(sharedConcepts, frame),
    );
    return { tokens, frame, sharedConcepts, features };
  };
}

export function createSharedModels(weights: SharedWeights): SharedModels {
  const tokenize = createTokenizer(weights.wordCounts);
  const actClassifier = createLinearClassifier(weights.acts);
  return {
    tokenize,
    parseClause: createClauseParser(tokenize),
    splitClauses: createClauseSplitter(weights.splitter),
    classifyActs: (clause, scenarioId) => actClassifier(extractActFeatures(clause, scenarioId)),
  };
}
