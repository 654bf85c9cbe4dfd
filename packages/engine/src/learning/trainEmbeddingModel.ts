import {
  classifyEmbedding,
  DIMENSION_COUNT,
  type EmbeddingWeights,
  type HeadWeights,
} from './embeddingModel.ts';
import { combineHashes } from './featureHash.ts';
import { encodeExamples, selectActiveFeatures, shuffleRows, type TrainingExample } from './trainingSet.ts';

/** The correct labels of one example for one head. */
export interface HeadTarget {
  head: HeadWeights;
  labelIndexes: readonly number[];
  /** `labelIndexes` are known to be wrong, and the correct label is unknown. */
  isExclusion?: boolean;
  /** The step size for the head's own weights. A head that every example updates needs a smaller one. */
  learningRate: number;
}

const EPOCH_COUNT = 5;
const EMBEDDING_LEARNING_RATE = 0.6;
const DROPOUT_RATE = 0.4;
const MIN_FEATURE_COUNT = 5;
/** Updates below this size are skipped; most labels of most examples need none. */
const MIN_GRADIENT = 0.003;
const STEPS_PER_UNIT = 48;

function createRandomWeights(rowCount: number, magnitude: number, seed: number): Float32Array {
  return new Float32Array(rowCount * DIMENSION_COUNT).map(
    (_zero, index) => (combineHashes(combineHashes(seed, index), index) / 2 ** 29 - 1) * magnitude,
  );
}

export function createUntrainedHead(labelCount: number, seed: number): HeadWeights {
  return createRandomWeights(labelCount, 0.2, seed);
}

/** Returns the loss's gradients with respect to the logits, and may overwrite `probabilities`. */
function computeGradients(probabilities: number[], { labelIndexes, isExclusion }: HeadTarget): number[] {
  if (isExclusion) {
    const otherTotal = probabilities.reduce(
      (sum, probability, label) => sum + (labelIndexes.includes(label) ? 0 : probability),
      0,
    );
    return probabilities.map((probability, label) =>
      labelIndexes.includes(label) ? probability : probability - probability / otherTotal,
    );
  }
  for (const label of labelIndexes)
    probabilities[label] = (probabilities[label] ?? 0) - 1 / labelIndexes.length;
  return probabilities;
}

/** Takes one gradient step on the target's head, and adds the gradient with respect to `vector` to `vectorGradient`. */
function updateHead(
  target: HeadTarget,
  decay: number,
  vector: Float64Array,
  vectorGradient: Float64Array,
): void {
  const { head, learningRate } = target;
  const gradients = computeGradients(classifyEmbedding(head, vector), target);
  for (let label = 0; label < gradients.length; label++) {
    const gradient = gradients[label] ?? 0;
    if (Math.abs(gradient) < MIN_GRADIENT) continue;
    const offset = label * DIMENSION_COUNT;
    const step = gradient * learningRate * decay;
    for (let index = 0; index < DIMENSION_COUNT; index++) {
      const weight = head[offset + index] ?? 0;
      vectorGradient[index] = (vectorGradient[index] ?? 0) + gradient * weight;
      head[offset + index] = weight - step * (vector[index] ?? 0);
    }
  }
}

function sumEmbeddings(
  embeddings: Float32Array,
  featureIndexes: readonly number[],
  scale: number,
  vector: Float64Array,
): void {
  vector.fill(0);
  for (const featureIndex of featureIndexes) {
    const offset = featureIndex * DIMENSION_COUNT;
    for (let index = 0; index < DIMENSION_COUNT; index++)
      vector[index] = (vector[index] ?? 0) + scale * (embeddings[offset + index] ?? 0);
  }
}

function updateEmbeddings(
  embeddings: Float32Array,
  featureIndexes: readonly number[],
  step: number,
  vectorGradient: Float64Array,
): void {
  for (const featureIndex of featureIndexes) {
    const offset = featureIndex * DIMENSION_COUNT;
    for (let index = 0; index < DIMENSION_COUNT; index++)
      embeddings[offset + index] = (embeddings[offset + index] ?? 0) - step * (vectorGradient[index] ?? 0);
  }
}

/** Trains the embeddings, and in place the heads that the examples name. The same input gives the same result. */
export function trainEmbeddingModel(examples: Iterable<TrainingExample<HeadTarget>>): EmbeddingWeights {
  const { rows, featureTable, featureCount } = encodeExamples(examples, MIN_FEATURE_COUNT);
  const embeddings = createRandomWeights(featureCount + 1, 0.1, 0);
  const vector = new Float64Array(DIMENSION_COUNT);
  const vectorGradient = new Float64Array(DIMENSION_COUNT);
  let stepCount = 0;

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const row of shuffleRows(rows, epoch)) {
      const decay = 1 - stepCount++ / (EPOCH_COUNT * rows.length);
      const featureIndexes = selectActiveFeatures(row, DROPOUT_RATE);
      const scale = 1 / Math.sqrt(featureIndexes.length + 1);
      sumEmbeddings(embeddings, featureIndexes, scale, vector);
      vectorGradient.fill(0);
      for (const target of row.labels) updateHead(target, decay, vector, vectorGradient);
      updateEmbeddings(embeddings, featureIndexes, EMBEDDING_LEARNING_RATE * decay * scale, vectorGradient);
    }
  }
  return {
    featureTable,
    embeddings: new Int8Array(
      embeddings.map((value) => Math.max(-127, Math.min(127, Math.round(value * STEPS_PER_UNIT)))),
    ),
    // Inference drops no features, so its sums are scaled down to those of training.
    stepSize: Math.sqrt(1 - DROPOUT_RATE) / STEPS_PER_UNIT,
  };
}
