import { findFeatureIndex, type FeatureTable } from './featureTable.ts';

/** Every feature has a vector. Their scaled sum is the input of several softmax heads, which thereby share what they learn. */
export interface EmbeddingWeights {
  featureTable: FeatureTable;
  /** `DIMENSION_COUNT` fixed-point values per feature. */
  embeddings: Int8Array;
  /** The value of one fixed-point step. */
  stepSize: number;
}

/** `DIMENSION_COUNT` values per label. */
export type HeadWeights = Float32Array;

/** A multiple of 4, for the unrolled loops. */
export const DIMENSION_COUNT = 64;

const sums = new Int32Array(DIMENSION_COUNT);

/** Writes the embedding of `features` to `vector`. Unknown features count towards its scale, which lowers the confidence. */
export function embedFeatures(
  { featureTable, embeddings, stepSize }: EmbeddingWeights,
  features: readonly number[],
  vector: Float64Array,
): void {
  sums.fill(0);
  for (const feature of features) {
    const offset = findFeatureIndex(featureTable, feature) * DIMENSION_COUNT;
    if (offset === 0) continue;
    for (let index = 0; index < DIMENSION_COUNT; index += 4) {
      sums[index] = (sums[index] ?? 0) + (embeddings[offset + index] ?? 0);
      sums[index + 1] = (sums[index + 1] ?? 0) + (embeddings[offset + index + 1] ?? 0);
      sums[index + 2] = (sums[index + 2] ?? 0) + (embeddings[offset + index + 2] ?? 0);
      sums[index + 3] = (sums[index + 3] ?? 0) + (embeddings[offset + index + 3] ?? 0);
    }
  }
  const scale = stepSize / Math.sqrt(features.length + 1);
  for (let index = 0; index < DIMENSION_COUNT; index++) vector[index] = (sums[index] ?? 0) * scale;
}

/** Returns one probability per label of `head`. `labelWeights` multiply the labels' odds. */
export function classifyEmbedding(
  head: HeadWeights,
  vector: Float64Array,
  labelWeights: readonly number[] = [],
): number[] {
  const probabilities: number[] = [];
  let total = 0;
  for (let offset = 0; offset < head.length; offset += DIMENSION_COUNT) {
    let logit = 0;
    for (let index = 0; index < DIMENSION_COUNT; index += 4) {
      logit +=
        (head[offset + index] ?? 0) * (vector[index] ?? 0) +
        (head[offset + index + 1] ?? 0) * (vector[index + 1] ?? 0) +
        (head[offset + index + 2] ?? 0) * (vector[index + 2] ?? 0) +
        (head[offset + index + 3] ?? 0) * (vector[index + 3] ?? 0);
    }
    const odds = Math.exp(logit) * (labelWeights[probabilities.length] ?? 1);
    probabilities.push(odds);
    total += odds;
  }
  for (let label = 0; label < probabilities.length; label++)
    probabilities[label] = (probabilities[label] ?? 0) / total;
  return probabilities;
}
