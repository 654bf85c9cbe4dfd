import { combineHashes } from './featureHash.ts';

export interface TrainingExample {
  /** Hashes of the binary features that are present. */
  features: readonly number[];
  labelIndexes: readonly number[];
}

export interface TrainingOptions {
  labelCount: number;
  /** `softmax` makes the labels compete; `sigmoid` scores each label independently. */
  activation: 'softmax' | 'sigmoid';
  epochCount: number;
  learningRate: number;
  /** The share of features hidden in each update, which spreads weight beyond the most obvious word. */
  dropoutRate: number;
}

/** Returns one probability per label. */
export type LinearClassifier = (features: readonly number[]) => number[];

/** Updates below this size are skipped; most labels of most examples need none. */
const MIN_GRADIENT = 0.005;
const BIAS_OFFSET = 0;

/** Trains logistic regression by stochastic gradient descent. The same input gives the same model. */
export function trainLinearClassifier(
  examples: readonly TrainingExample[],
  options: TrainingOptions,
): LinearClassifier {
  const { labelCount, activation, epochCount, learningRate, dropoutRate } = options;
  const offsetsByFeature = new Map<number, number>();
  const rows = examples.map(({ features, labelIndexes }, exampleIndex) => ({
    labelIndexes,
    sortKey: exampleIndex,
    offsets: features.map((feature) => {
      const offset = offsetsByFeature.get(feature) ?? (offsetsByFeature.size + 1) * labelCount;
      offsetsByFeature.set(feature, offset);
      return offset;
    }),
  }));
  const weights = new Float32Array((offsetsByFeature.size + 1) * labelCount);
  const scores = new Float64Array(labelCount);

  /** Writes the probabilities to `scores`. `scale` normalises the feature vector to unit length. */
  function computeProbabilities(offsets: readonly number[], scale: number): void {
    scores.fill(0);
    for (const offset of offsets) {
      for (let label = 0; label < labelCount; label++)
        scores[label] = (scores[label] ?? 0) + (weights[offset + label] ?? 0);
    }
    let total = 0;
    for (let label = 0; label < labelCount; label++)
      total += scores[label] = Math.exp((scores[label] ?? 0) * scale);
    for (let label = 0; label < labelCount; label++) {
      const odds = scores[label] ?? 0;
      scores[label] = odds / (activation === 'softmax' ? total : odds + 1);
    }
  }

  for (let epoch = 0; epoch < epochCount; epoch++) {
    for (const row of rows) row.sortKey = combineHashes(row.sortKey, epoch);
    rows.sort((first, second) => first.sortKey - second.sortKey);
    const stepSize = learningRate * (1 - epoch / epochCount);

    for (const { labelIndexes, offsets, sortKey } of rows) {
      const activeOffsets = offsets.filter(
        (offset) => combineHashes(sortKey, offset) % 100 >= dropoutRate * 100,
      );
      activeOffsets.push(BIAS_OFFSET);
      const scale = 1 / Math.sqrt(activeOffsets.length);
      computeProbabilities(activeOffsets, scale);
      const target = activation === 'softmax' ? 1 / labelIndexes.length : 1;
      for (const label of labelIndexes) scores[label] = (scores[label] ?? 0) - target;
      for (let label = 0; label < labelCount; label++) {
        const gradient = scores[label] ?? 0;
        if (Math.abs(gradient) < MIN_GRADIENT) continue;
        const step = gradient * stepSize * scale;
        for (const offset of activeOffsets) weights[offset + label] = (weights[offset + label] ?? 0) - step;
      }
    }
  }

  return (features) => {
    const offsets = [BIAS_OFFSET];
    for (const feature of features) {
      const offset = offsetsByFeature.get(feature);
      if (offset !== undefined) offsets.push(offset);
    }
    computeProbabilities(offsets, Math.sqrt((1 - dropoutRate) / (features.length + 1)));
    const probabilities: number[] = [];
    for (const score of scores) probabilities.push(score);
    return probabilities;
  };
}
