import { findFeatureIndex, type FeatureTable } from './featureTable.ts';
import { encodeExamples, selectActiveFeatures, shuffleRows, type TrainingExample } from './trainingSet.ts';

export interface TrainingOptions {
  labelCount: number;
  /** `softmax` makes the labels compete; `sigmoid` scores each label independently. */
  activation: 'softmax' | 'sigmoid';
  epochCount: number;
  learningRate: number;
  /** The share of features hidden in each update, which spreads weight beyond the most obvious word. */
  dropoutRate: number;
  /** Features that occur less often get no weights. Most occur once, so 2 saves over half of the memory. */
  minFeatureCount?: number;
}

export interface ClassifierWeights {
  options: TrainingOptions;
  featureTable: FeatureTable;
  weights: Int16Array;
}

/** Returns one probability per label. */
export type LinearClassifier = (features: readonly number[]) => number[];

/** Updates below this size are skipped; most labels of most examples need none. */
const MIN_GRADIENT = 0.01;
/** Weights are 16-bit fixed-point numbers with this many steps per unit. */
const WEIGHT_SCALE = 512;
const BIAS_INDEX = 0;

/** Writes each label's probability for `featureIndexes` to `scores`. */
function computeProbabilities(
  weights: Int16Array,
  featureIndexes: readonly number[],
  scale: number,
  isSoftmax: boolean,
  scores: Float64Array,
): void {
  const labelCount = scores.length;
  scores.fill(0);
  for (const featureIndex of featureIndexes) {
    const offset = featureIndex * labelCount;
    for (let label = 0; label < labelCount; label++)
      scores[label] = (scores[label] ?? 0) + (weights[offset + label] ?? 0);
  }
  let total = 0;
  for (let label = 0; label < labelCount; label++)
    total += scores[label] = Math.exp(((scores[label] ?? 0) * scale) / WEIGHT_SCALE);
  for (let label = 0; label < labelCount; label++) {
    const odds = scores[label] ?? 0;
    scores[label] = odds / (isSoftmax ? total : odds + 1);
  }
}

export function createLinearClassifier({
  options,
  featureTable,
  weights,
}: ClassifierWeights): LinearClassifier {
  const scores = new Float64Array(options.labelCount);
  return (features) => {
    const featureIndexes = [BIAS_INDEX];
    for (const feature of features) {
      const featureIndex = findFeatureIndex(featureTable, feature);
      if (featureIndex !== 0) featureIndexes.push(featureIndex);
    }
    const scale = Math.sqrt((1 - options.dropoutRate) / (features.length + 1));
    computeProbabilities(weights, featureIndexes, scale, options.activation === 'softmax', scores);
    const probabilities: number[] = [];
    for (const score of scores) probabilities.push(score);
    return probabilities;
  };
}

/** Trains logistic regression on unit-length feature vectors by gradient descent. The same input gives the same model. */
export function trainLinearClassifier(
  examples: Iterable<TrainingExample>,
  options: TrainingOptions,
): ClassifierWeights {
  const { labelCount, epochCount, learningRate, dropoutRate, minFeatureCount = 1 } = options;
  const isSoftmax = options.activation === 'softmax';
  const { rows, featureTable, featureCount } = encodeExamples(examples, minFeatureCount);
  const weights = new Int16Array((featureCount + 1) * labelCount);
  const scores = new Float64Array(labelCount);

  for (let epoch = 0; epoch < epochCount; epoch++) {
    const stepSize = learningRate * (1 - epoch / epochCount) * WEIGHT_SCALE;

    for (const row of shuffleRows(rows, epoch)) {
      const activeIndexes = [BIAS_INDEX, ...selectActiveFeatures(row, dropoutRate)];
      const scale = 1 / Math.sqrt(activeIndexes.length);
      computeProbabilities(weights, activeIndexes, scale, isSoftmax, scores);
      for (const label of row.labels)
        scores[label] = (scores[label] ?? 0) - (isSoftmax ? 1 / row.labels.length : 1);
      for (let label = 0; label < labelCount; label++) {
        const gradient = scores[label] ?? 0;
        if (Math.abs(gradient) < MIN_GRADIENT) continue;
        const step = Math.round(gradient * stepSize * scale);
        for (const index of activeIndexes)
          weights[index * labelCount + label] = (weights[index * labelCount + label] ?? 0) - step;
      }
    }
  }
  return { options, featureTable, weights };
}
