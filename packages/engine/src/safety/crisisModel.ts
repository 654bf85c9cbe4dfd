import { trainLinearClassifier, type TrainingOptions } from '../learning/linearClassifier.ts';
import type { TrainingExample } from '../learning/trainingSet.ts';
import type { TaggedToken } from './conceptTagger.ts';
import type { SafetyCorpus } from './corpus/trainingCorpus.ts';
import { createCueFinder } from './cueFinder.ts';
import { listScoringWindows } from './scoringWindows.ts';
import type { TextAnnotator } from './textAnnotator.ts';
import { extractFeatures } from './windowFeatures.ts';

/** Returns the highest crisis score, from 0 to 1, among the windows of a text. */
type CrisisModel = (tokens: readonly TaggedToken[]) => number;

const TRAINING_OPTIONS: TrainingOptions = {
  labelCount: 1,
  activation: 'sigmoid',
  epochCount: 8,
  learningRate: 2.5,
  dropoutRate: 0.15,
};

/** Subtracted from the probability of a window with no cue. Nearly all ordinary talk is of that kind. */
const MISSING_CUE_PENALTY = 0.35;

export function trainCrisisModel(corpus: SafetyCorpus, annotateText: TextAnnotator): CrisisModel {
  const findCues = createCueFinder();

  function createExample(text: string, isCrisis: boolean): TrainingExample {
    const tokens = annotateText(text);
    const features = extractFeatures(tokens, {
      startIndex: 0,
      endIndex: tokens.length,
      cues: findCues(tokens),
    });
    return { features, labelIndexes: isCrisis ? [0] : [] };
  }

  const classifyFeatures = trainLinearClassifier(
    [
      ...corpus.crisisTexts.map((text) => createExample(text, true)),
      ...corpus.safeTexts.map((text) => createExample(text, false)),
    ],
    TRAINING_OPTIONS,
  );

  return (tokens) => {
    let highestScore = 0;
    for (const window of listScoringWindows(tokens, findCues(tokens))) {
      const [probability = 0] = classifyFeatures(extractFeatures(tokens, window));
      highestScore = Math.max(highestScore, probability - (window.cues.length > 0 ? 0 : MISSING_CUE_PENALTY));
    }
    return highestScore;
  };
}
