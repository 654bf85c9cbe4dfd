import { trainLinearClassifier, type TrainingOptions } from '../learning/linearClassifier.ts';
import type { TrainingExample } from '../learning/trainingSet.ts';
import { TRAINING_CORPUS, type SafetyCorpus } from './corpus/trainingCorpus.ts';
import { createCueFinder } from './cueFinder.ts';
import type { CrisisWeights } from './safetyClassifier.ts';
import { countSafetyWords, createTextAnnotator } from './textAnnotator.ts';
import { extractFeatures } from './windowFeatures.ts';

const TRAINING_OPTIONS: TrainingOptions = {
  labelCount: 1,
  activation: 'sigmoid',
  epochCount: 8,
  learningRate: 2.5,
  dropoutRate: 0.15,
};

/** Trains on `corpus`, with `ordinaryMessages` as further safe texts. */
export function trainCrisisWeights(
  ordinaryMessages: readonly string[],
  corpus: SafetyCorpus = TRAINING_CORPUS,
): CrisisWeights {
  const safeTexts = [...corpus.safeTexts, ...ordinaryMessages];
  const wordCounts = countSafetyWords([...corpus.crisisTexts, ...corpus.safeTexts]);
  const annotateText = createTextAnnotator(wordCounts);
  const findCues = createCueFinder();

  function createExample(text: string, isCrisis: boolean): TrainingExample {
    const tokens = annotateText(text);
    const features = extractFeatures(tokens, {
      startIndex: 0,
      endIndex: tokens.length,
      cues: findCues(tokens),
    });
    return { features, labels: isCrisis ? [0] : [] };
  }

  const examples = [
    ...corpus.crisisTexts.map((text) => createExample(text, true)),
    ...safeTexts.map((text) => createExample(text, false)),
  ];
  return { wordCounts, classifier: trainLinearClassifier(examples, TRAINING_OPTIONS) };
}
