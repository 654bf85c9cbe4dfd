import { createLinearClassifier, type ClassifierWeights } from '../learning/linearClassifier.ts';
import type { Vocabulary } from '../text/tokenizer.ts';
import type { TaggedToken } from './conceptTagger.ts';
import { createCueFinder } from './cueFinder.ts';
import { listScoringWindows } from './scoringWindows.ts';
import { extractFeatures } from './windowFeatures.ts';

/** Returns the highest crisis score, from 0 to 1, among the windows of a text. */
type CrisisModel = (tokens: readonly TaggedToken[]) => number;

/** Subtracted from the probability of a window with no cue. Nearly all ordinary talk is of that kind. */
const MISSING_CUE_PENALTY = 0.12;

export function createCrisisModel(weights: ClassifierWeights, vocabulary: Vocabulary): CrisisModel {
  const classifyFeatures = createLinearClassifier(weights);
  const findCues = createCueFinder(vocabulary);

  return (tokens) => {
    let highestScore = 0;
    for (const window of listScoringWindows(tokens, findCues(tokens))) {
      const probability = classifyFeatures(extractFeatures(tokens, window));
      highestScore = Math.max(highestScore, probability - (window.cues.length > 0 ? 0 : MISSING_CUE_PENALTY));
    }
    return highestScore;
  };
}
