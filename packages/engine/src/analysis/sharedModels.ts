import { combineHashes, hashText } from '../learning/featureHash.ts';
import { trainLinearClassifier } from '../learning/linearClassifier.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import { createTokenizer, type Token, type Tokenizer } from '../text/tokenizer.ts';
import { extractConceptFeatures, extractLexicalFeatures } from './clauseFeatures.ts';
import { buildClauseFrame, type ClauseFrame } from './clauseFrame.ts';
import { trainClauseSplitter, type ClauseSplitter } from './clauseSplitter.ts';
import { createConceptMatcher, type ConceptMatch } from './conceptMatcher.ts';
import { DIALOGUE_ACTS } from './dialogueAct.ts';
import { parseSamples } from './samples.ts';
import { SHARED_CONCEPTS } from './sharedConcepts.ts';

export interface ParsedClause {
  tokens: readonly Token[];
  frame: ClauseFrame;
  sharedConcepts: ConceptMatch[];
  features: number[];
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
function extractActFeatures({ features, tokens }: ParsedClause, scenarioId: string): number[] {
  const scenarioHash = hashText(scenarioId);
  return features.concat(tokens.map((token) => combineHashes(scenarioHash, token.lemmaHash)));
}

export function trainSharedModels(scripts: readonly PersonaScript[]): SharedModels {
  const sampleSets = scripts.map((script) => ({ script, clauses: parseSamples(script.samples) }));
  const tokenize = createTokenizer([
    ...Object.values(SHARED_CONCEPTS),
    ...sampleSets.flatMap(({ script, clauses }) => [
      script.characterName,
      ...Object.values(script.concepts),
      ...clauses.map((clause) => clause.text),
    ]),
  ]);
  const matchSharedConcepts = createConceptMatcher(SHARED_CONCEPTS, tokenize);

  function parseClause(tokens: readonly Token[]): ParsedClause {
    const frame = buildClauseFrame(tokens);
    const sharedConcepts = matchSharedConcepts(tokens);
    const features = extractLexicalFeatures(tokens, frame).concat(
      extractConceptFeatures(sharedConcepts, frame),
    );
    return { tokens, frame, sharedConcepts, features };
  }

  const sampleClauses = sampleSets.flatMap(({ script, clauses }) =>
    clauses.map(({ text, acts }) => ({
      script,
      acts,
      tokens: removeVocatives(tokenize(text), script.characterName),
    })),
  );
  const actClassifier = trainLinearClassifier(
    sampleClauses.map(({ script, acts, tokens }) => ({
      features: extractActFeatures(parseClause(tokens), script.scenarioId),
      labelIndexes: DIALOGUE_ACTS.flatMap((act, index) => (acts.includes(act) ? [index] : [])),
    })),
    {
      labelCount: DIALOGUE_ACTS.length,
      activation: 'softmax',
      epochCount: 6,
      learningRate: 2,
      dropoutRate: 0.3,
    },
  );

  return {
    tokenize,
    parseClause,
    splitClauses: trainClauseSplitter(sampleClauses.map((clause) => clause.tokens)),
    classifyActs: (clause, scenarioId) => actClassifier(extractActFeatures(clause, scenarioId)),
  };
}
