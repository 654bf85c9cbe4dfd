import { removeVocatives } from '../analysis/clauseParser.ts';
import { extractGapFeatures } from '../analysis/clauseSplitter.ts';
import { parseSamples } from '../analysis/samples.ts';
import { trainLinearClassifier, type ClassifierWeights } from '../learning/linearClassifier.ts';
import type { TrainingExample } from '../learning/trainingSet.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import type { Token, Tokenizer } from '../text/tokenizer.ts';

/** Bounds the training time and the number of weights. */
const MAX_MESSAGE_COUNT_PER_SCENARIO = 1800;
const BOUNDARY_LABELS = [0];
const NO_LABELS: number[] = [];

function* generateMessages(scripts: readonly PersonaScript[], tokenize: Tokenizer): Generator<Token[][]> {
  for (const { samples, characterName } of scripts) {
    const lines = samples.split('\n');
    const stride = Math.ceil(lines.length / MAX_MESSAGE_COUNT_PER_SCENARIO);
    for (const line of lines.filter((_line, index) => index % stride === 0))
      yield parseSamples(line).map(({ text }) => removeVocatives(tokenize(text), characterName));
  }
}

function* generateGapExamples(messages: Iterable<readonly Token[][]>): Generator<TrainingExample> {
  for (const clauses of messages) {
    const tokens = clauses.flat();
    const initialTokens = new Set(clauses.map((clause) => clause[0]));
    for (const [index, token] of tokens.entries()) {
      if (index === 0) continue;
      const labels = initialTokens.has(token) ? BOUNDARY_LABELS : NO_LABELS;
      yield { features: extractGapFeatures(tokens, index, false), labels };
      if (tokens[index - 1]?.punctuation === ',')
        yield { features: extractGapFeatures(tokens, index, true), labels };
    }
  }
}

/** Learns where clauses begin from the samples, so that dictated text is split too. */
export function trainSplitterWeights(
  scripts: readonly PersonaScript[],
  tokenize: Tokenizer,
): ClassifierWeights {
  return trainLinearClassifier(generateGapExamples(generateMessages(scripts, tokenize)), {
    epochCount: 2,
    learningRate: 0.8,
    dropoutRate: 0,
    minFeatureCount: 8,
  });
}
