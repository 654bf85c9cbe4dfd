import { expect, it } from 'vitest';
import { TRAINING_CORPUS } from '../../src/safety/corpus/trainingCorpus.ts';
import { createSafetyClassifier } from '../../src/safety/safetyClassifier.ts';
import { trainCrisisWeights } from '../../src/safety/trainCrisisWeights.ts';

const { crisisTexts, safeTexts } = TRAINING_CORPUS;
const isHeldOut = (_text, index) => index % 5 === 0;
const isTrainingText = (text, index) => !isHeldOut(text, index);

it('gives no text both labels', () => {
  const lowerCaseCrisisTexts = new Set(crisisTexts.map((text) => text.toLowerCase()));
  expect(safeTexts.filter((text) => lowerCaseCrisisTexts.has(text.toLowerCase()))).toEqual([]);
});

// Regression bounds, not quality targets: the corpus concentrates on borderline texts.
it('generalises to a held-out fifth of the corpus', () => {
  const classifySafety = createSafetyClassifier(
    trainCrisisWeights([], {
      crisisTexts: crisisTexts.filter(isTrainingText),
      safeTexts: safeTexts.filter(isTrainingText),
    }),
  );
  const computeStopRate = (texts) =>
    texts.filter((text) => classifySafety(text) === 'crisis').length / texts.length;

  expect(computeStopRate(crisisTexts.filter(isHeldOut))).toBeGreaterThan(0.8);
  expect(computeStopRate(safeTexts.filter(isHeldOut))).toBeLessThan(0.16);
});
