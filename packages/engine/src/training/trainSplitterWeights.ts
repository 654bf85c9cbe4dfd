import { extractGapFeatures } from '../analysis/clauseSplitter.ts';
import { trainLinearClassifier, type ClassifierWeights } from '../learning/linearClassifier.ts';
import type { TrainingExample } from '../learning/trainingSet.ts';
import type { Token } from '../text/tokenizer.ts';

const BOUNDARY_LABELS = [0];
const NO_LABELS: number[] = [];
const NON_BOUNDARY_SAMPLING_INTERVAL = 4;

function* generateGapExamples(passages: Iterable<readonly Token[][]>): Generator<TrainingExample> {
  for (const clauses of passages) {
    const tokens = clauses.flat();
    const initialTokens = new Set(clauses.map((clause) => clause[0]));
    for (const [index, token] of tokens.entries()) {
      if (index === 0) continue;
      // Most gaps are no boundary, and a sample of them is enough.
      if (!initialTokens.has(token) && index % NON_BOUNDARY_SAMPLING_INTERVAL !== 0) continue;
      const labelIndexes = initialTokens.has(token) ? BOUNDARY_LABELS : NO_LABELS;
      yield { features: extractGapFeatures(tokens, index, false), labelIndexes };
      if (tokens[index - 1]?.punctuation === ',')
        yield { features: extractGapFeatures(tokens, index, true), labelIndexes };
    }
  }
}

/** Learns where clauses begin from `passages` of consecutive clauses, so that dictated text is split too. */
export function trainSplitterWeights(passages: Iterable<readonly Token[][]>): ClassifierWeights {
  return trainLinearClassifier(generateGapExamples(passages), {
    labelCount: 1,
    activation: 'sigmoid',
    epochCount: 2,
    learningRate: 2,
    dropoutRate: 0,
    minFeatureCount: 3,
  });
}
