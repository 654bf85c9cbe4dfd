import { expect, it } from 'vitest';
import { classifyEmbedding, DIMENSION_COUNT, embedFeatures } from '../../src/learning/embeddingModel.ts';
import { createUntrainedHead, trainEmbeddingModel } from '../../src/learning/trainEmbeddingModel.ts';

/** Features 1 and 2 are synonyms, as are 3 and 4. The second head sees only 1 and 3. */
function trainTwoHeads() {
  const heads = [createUntrainedHead(2, 1), createUntrainedHead(2, 2)];
  const examples = [1, 2, 3, 4].map((feature) => ({
    features: [feature, feature, feature],
    labels: heads
      .slice(0, 1 + (feature % 2))
      .map((head) => ({ head, labelIndexes: [feature <= 2 ? 0 : 1], learningRate: 0.1 })),
  }));
  const weights = trainEmbeddingModel(Array(30).fill(examples).flat());
  return (headIndex, features) => {
    const vector = new Float64Array(DIMENSION_COUNT);
    embedFeatures(weights, features, vector);
    return classifyEmbedding(heads[headIndex], vector);
  };
}

it('learns the labels of each head', () => {
  const classifyFeatures = trainTwoHeads();
  expect(classifyFeatures(0, [2, 2, 2])[0]).toBeGreaterThan(0.9);
  expect(classifyFeatures(1, [3, 3, 3])[1]).toBeGreaterThan(0.9);
});

it('transfers a synonym to a head that never saw it', () => {
  const classifyFeatures = trainTwoHeads();
  expect(classifyFeatures(1, [2, 2, 2])[0]).toBeGreaterThan(classifyFeatures(1, [4, 4, 4])[0]);
});

it('is less confident where most features are unknown', () => {
  const classifyFeatures = trainTwoHeads();
  expect(classifyFeatures(0, [1, 7, 8, 9])[0]).toBeLessThan(classifyFeatures(0, [1])[0]);
});

it('trains deterministically', () => {
  expect(trainTwoHeads()(1, [1, 4])).toEqual(trainTwoHeads()(1, [1, 4]));
});
