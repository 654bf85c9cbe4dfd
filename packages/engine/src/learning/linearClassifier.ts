import { findFeatureIndex, type FeatureTable } from './featureTable.ts';
import { encodeExamples, selectActiveFeatures, shuffleRows, type TrainingExample } from './trainingSet.ts';

export interface TrainingOptions {
  epochCount: number;
  learningRate: number;
  /** The share of features hidden in each update. */
  dropoutRate: number;
  /** Features that occur less often get no weight. */
  minFeatureCount: number;
}

export interface ClassifierWeights {
  dropoutRate: number;
  featureTable: FeatureTable;
  weights: Int16Array;
}

/** Returns the probability of the positive class. */
type LinearClassifier = (features: readonly number[]) => number;

/** Updates below this size are skipped; most examples need none. */
const MIN_GRADIENT = 0.01;
/** Weights are 16-bit fixed-point numbers with this many steps per unit. */
const WEIGHT_SCALE = 512;
const BIAS_INDEX = 0;

function computeProbability(weightSum: number, scale: number): number {
  return 1 / (1 + Math.exp((-weightSum * scale) / WEIGHT_SCALE));
}

export function createLinearClassifier({
  dropoutRate,
  featureTable,
  weights,
}: ClassifierWeights): LinearClassifier {
  return (features) => {
    let weightSum = weights[BIAS_INDEX] ?? 0;
    for (const feature of features) {
      const featureIndex = findFeatureIndex(featureTable, feature);
      if (featureIndex !== 0) weightSum += weights[featureIndex] ?? 0;
    }
    return computeProbability(weightSum, Math.sqrt((1 - dropoutRate) / (features.length + 1)));
  };
}

/** Trains logistic regression on unit-length feature vectors. An example with any label is positive. The same input gives the same model. */
export function trainLinearClassifier(
  examples: Iterable<TrainingExample>,
  { epochCount, learningRate, dropoutRate, minFeatureCount }: TrainingOptions,
): ClassifierWeights {
  const { rows, featureTable, featureCount } = encodeExamples(examples, minFeatureCount);
  const weights = new Int16Array(featureCount + 1);
  for (let epoch = 0; epoch < epochCount; epoch++) {
    const stepSize = learningRate * (1 - epoch / epochCount) * WEIGHT_SCALE;
    for (const row of shuffleRows(rows, epoch)) {
      const activeIndexes = selectActiveFeatures(row, dropoutRate);
      activeIndexes.push(BIAS_INDEX);
      const scale = 1 / Math.sqrt(activeIndexes.length);
      let weightSum = 0;
      for (const index of activeIndexes) weightSum += weights[index] ?? 0;
      const gradient = computeProbability(weightSum, scale) - Number(row.labels.length > 0);
      if (Math.abs(gradient) < MIN_GRADIENT) continue;
      const step = Math.round(gradient * stepSize * scale);
      for (const index of activeIndexes) weights[index] = (weights[index] ?? 0) - step;
    }
  }
  return { dropoutRate, featureTable, weights };
}
