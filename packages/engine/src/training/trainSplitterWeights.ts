import { removeVocatives } from '../analysis/clauseParser.ts';
import { extractGapFeatures } from '../analysis/clauseSplitter.ts';
import { parseSamples } from '../analysis/samples.ts';
import { trainLinearClassifier, type ClassifierWeights } from '../learning/linearClassifier.ts';
import type { TrainingExample } from '../learning/trainingSet.ts';
import type { PersonaScript } from '../persona/personaSchema.ts';
import type { Token, Tokenizer } from '../text/tokenizer.ts';

const PASSAGE_LENGTH = 20;
/** Bounds the training time and the number of weights. */
const MAX_CLAUSE_COUNT_PER_SCENARIO = 4500;
const BOUNDARY_LABELS = [0];
const NO_LABELS: number[] = [];
const NON_BOUNDARY_SAMPLING_INTERVAL = 4;

/** Yields runs of consecutive sample clauses, each as if it were one message. */
function* generatePassages(scripts: readonly PersonaScript[], tokenize: Tokenizer): Generator<Token[][]> {
  for (const { samples, characterName } of scripts) {
    const clauses = parseSamples(samples);
    const stride = PASSAGE_LENGTH * Math.ceil(clauses.length / MAX_CLAUSE_COUNT_PER_SCENARIO);
    for (let index = 0; index < clauses.length; index += stride)
      yield clauses
        .slice(index, index + PASSAGE_LENGTH)
        .map(({ text }) => removeVocatives(tokenize(text), characterName));
  }
}

function* generateGapExamples(passages: Iterable<readonly Token[][]>): Generator<TrainingExample> {
  for (const clauses of passages) {
    const tokens = clauses.flat();
    const initialTokens = new Set(clauses.map((clause) => clause[0]));
    for (const [index, token] of tokens.entries()) {
      if (index === 0) continue;
      // Most gaps are no boundary, and a sample of them is enough.
      if (!initialTokens.has(token) && index % NON_BOUNDARY_SAMPLING_INTERVAL !== 0) continue;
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
  return trainLinearClassifier(generateGapExamples(generatePassages(scripts, tokenize)), {
    labelCount: 1,
    activation: 'sigmoid',
    epochCount: 2,
    learningRate: 2,
    dropoutRate: 0,
    minFeatureCount: 3,
  });
}
