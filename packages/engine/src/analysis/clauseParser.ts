import { combineHashes, hashText } from '../learning/featureHash.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import type { Token, Tokenizer } from '../text/tokenizer.ts';
import { extractConceptFeatures, extractNeighborFeatures, extractLexicalFeatures } from './clauseFeatures.ts';
import { buildClauseFrame, type ClauseFrame } from './clauseFrame.ts';
import { createConceptMatcher, type ConceptMatch } from './conceptMatcher.ts';
import { SHARED_CONCEPTS } from './sharedConcepts.ts';

export interface ParsedClause {
  tokens: readonly Token[];
  frame: ClauseFrame;
  concepts: ConceptMatch[];
  features: number[];
}

/** Parses the clauses of one message. `contextFlags` describe the conversation at that point. */
type ClauseParser = (clauses: readonly Token[][], contextFlags: readonly string[]) => ParsedClause[];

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

export function createClauseParser(script: PersonaScript, tokenize: Tokenizer): ClauseParser {
  const matchConcepts = createConceptMatcher({ ...SHARED_CONCEPTS, ...script.concepts }, tokenize);
  const scenarioFeature = hashText(`#${script.scenarioId}`);
  return (clauses, contextFlags) => {
    const stateFeatures = [scenarioFeature];
    for (const flagHash of contextFlags.map(hashText))
      stateFeatures.push(combineHashes(0, flagHash), combineHashes(scenarioFeature, flagHash));
    return clauses.map((tokens, index) => {
      const frame = buildClauseFrame(tokens);
      const concepts = matchConcepts(tokens);
      const features = extractLexicalFeatures(tokens, frame).concat(
        extractConceptFeatures(concepts, frame),
        extractNeighborFeatures(clauses[index - 1], clauses[index + 1]),
        stateFeatures,
      );
      return { tokens, frame, concepts, features };
    });
  };
}
