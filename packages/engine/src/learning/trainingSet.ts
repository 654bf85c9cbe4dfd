import { createFeatureTable, findFeatureIndex, type FeatureTable } from './featureTable.ts';
import { combineHashes } from './featureHash.ts';

export interface TrainingExample<Label = number> {
  /** Hashes of the binary features that are present. */
  features: readonly number[];
  labels: readonly Label[];
}

interface TrainingRow<Label> {
  featureIndexes: Int32Array;
  labels: readonly Label[];
  /** Orders the rows within an epoch, and seeds the row's dropout. */
  sortKey: number;
}

interface TrainingSet<Label> {
  rows: TrainingRow<Label>[];
  /** Indexes start at 1; 0 is left for the bias. */
  featureTable: FeatureTable;
  featureCount: number;
}

/** Replaces feature hashes by dense indexes, and drops features that occur fewer than `minFeatureCount` times. */
export function encodeExamples<Label>(
  examples: Iterable<TrainingExample<Label>>,
  minFeatureCount: number,
): TrainingSet<Label> {
  const featureCounts = new Map<number, number>();
  const frequentFeatures: number[] = [];
  const rows: TrainingRow<Label>[] = [];
  for (const { features, labels } of examples) {
    rows.push({ featureIndexes: new Int32Array(features), labels, sortKey: rows.length });
    for (const feature of features) {
      const count = (featureCounts.get(feature) ?? 0) + 1;
      if (count <= minFeatureCount) featureCounts.set(feature, count);
      if (count === minFeatureCount) frequentFeatures.push(feature);
    }
  }
  const featureTable = createFeatureTable(frequentFeatures);
  for (const row of rows) {
    let length = 0;
    for (const feature of row.featureIndexes) {
      const featureIndex = findFeatureIndex(featureTable, feature);
      if (featureIndex !== 0) row.featureIndexes[length++] = featureIndex;
    }
    row.featureIndexes = row.featureIndexes.subarray(0, length);
  }
  return { rows, featureTable, featureCount: frequentFeatures.length };
}

/** Reorders `rows` in place, and gives each a new dropout seed. */
export function shuffleRows<Label>(rows: TrainingRow<Label>[], epoch: number): TrainingRow<Label>[] {
  for (const row of rows) row.sortKey = combineHashes(row.sortKey, epoch);
  return rows.sort((first, second) => first.sortKey - second.sortKey);
}

/** Hides a share of the row's features, which spreads weight beyond the most obvious word. */
export function selectActiveFeatures(
  { featureIndexes, sortKey }: TrainingRow<unknown>,
  dropoutRate: number,
): number[] {
  const activeIndexes: number[] = [];
  for (const index of featureIndexes)
    if ((combineHashes(sortKey, index) & 255) >= Math.round(dropoutRate * 256)) activeIndexes.push(index);
  return activeIndexes;
}
