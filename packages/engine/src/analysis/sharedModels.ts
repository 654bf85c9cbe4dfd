import { combineHashes, hashText } from '../learning/featureHash.ts';
import { trainLinearClassifier } from '../learning/linearClassifier.ts';
import { generateExamples } from '../learning/trainingSet.ts';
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

interface ScenarioSample {
  script: PersonaScript;
  text: string;
  actIndexes: number[];
}

const PASSAGE_LENGTH = 20;
/** Bounds the start-up time of the clause splitter. */
const MAX_SPLITTER_SAMPLE_COUNT = 30_000;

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

function createClauseParser(tokenize: Tokenizer): SharedModels['parseClause'] {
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

function* generatePassages(
  samples: readonly ScenarioSample[],
  tokenizeSample: (sample: ScenarioSample) => Token[],
): Generator<Token[][]> {
  const stride = PASSAGE_LENGTH * Math.ceil(samples.length / MAX_SPLITTER_SAMPLE_COUNT);
  for (let index = 0; index < samples.length; index += stride)
    yield samples.slice(index, index + PASSAGE_LENGTH).map(tokenizeSample);
}

export function trainSharedModels(scripts: readonly PersonaScript[]): SharedModels {
  const samples = scripts.flatMap((script) =>
    parseSamples(script.samples).map(({ text, actIndexes }) => ({ script, text, actIndexes })),
  );
  const tokenize = createTokenizer([
    ...Object.values(SHARED_CONCEPTS),
    ...scripts.flatMap((script) => [script.characterName, ...Object.values(script.concepts)]),
    ...samples.map((sample) => sample.text),
  ]);
  const parseClause = createClauseParser(tokenize);
  const tokenizeSample = ({ script, text }: ScenarioSample): Token[] =>
    removeVocatives(tokenize(text), script.characterName);
  const actClassifier = trainLinearClassifier(
    generateExamples(samples, (sample) => ({
      features: extractActFeatures(parseClause(tokenizeSample(sample)), sample.script.scenarioId),
      labelIndexes: sample.actIndexes,
    })),
    {
      labelCount: DIALOGUE_ACTS.length,
      activation: 'softmax',
      epochCount: 4,
      learningRate: 2.5,
      dropoutRate: 0.3,
      minFeatureCount: 2,
    },
  );

  return {
    tokenize,
    parseClause,
    splitClauses: trainClauseSplitter(generatePassages(samples, tokenizeSample)),
    classifyActs: (clause, scenarioId) => actClassifier(extractActFeatures(clause, scenarioId)),
  };
}
