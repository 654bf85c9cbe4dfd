export interface TrainingExample {
  /** Hashes of the binary features that are present. */
  features: readonly number[];
  labelIndexes: readonly number[];
}

interface TrainingRow {
  featureIndexes: Int32Array;
  labelIndexes: readonly number[];
  /** Orders the rows within an epoch, and seeds the row's dropout. */
  sortKey: number;
}

interface TrainingSet {
  rows: TrainingRow[];
  /** Indexes start at 1; 0 is left for the bias. */
  indexesByFeature: Map<number, number>;
}

/** Replaces feature hashes by dense indexes, and drops features that occur fewer than `minFeatureCount` times. */
export function encodeExamples(examples: Iterable<TrainingExample>, minFeatureCount: number): TrainingSet {
  const featureCounts = new Map<number, number>();
  const indexesByFeature = new Map<number, number>();
  const rows: TrainingRow[] = [];
  for (const { features, labelIndexes } of examples) {
    rows.push({ featureIndexes: new Int32Array(features), labelIndexes, sortKey: rows.length });
    for (const feature of features) {
      const count = (featureCounts.get(feature) ?? 0) + 1;
      if (count <= minFeatureCount) featureCounts.set(feature, count);
      if (count === minFeatureCount) indexesByFeature.set(feature, indexesByFeature.size + 1);
    }
  }
  for (const row of rows) {
    let length = 0;
    for (const feature of row.featureIndexes) {
      const featureIndex = indexesByFeature.get(feature);
      if (featureIndex !== undefined) row.featureIndexes[length++] = featureIndex;
    }
    row.featureIndexes = row.featureIndexes.subarray(0, length);
  }
  return { rows, indexesByFeature };
}

/** Maps lazily, so that only one example's intermediate objects are alive at a time. */
export function* generateExamples<Sample>(
  samples: readonly Sample[],
  createExample: (sample: Sample) => TrainingExample,
): Generator<TrainingExample> {
  for (const sample of samples) yield createExample(sample);
}
