import type { SafetyVerdict } from '@coach/domain/characterModel';
import { createBlockedWordDetector } from './blockedWordDetector.ts';
import { TRAINING_CORPUS, type SafetyCorpus } from './corpus/trainingCorpus.ts';
import { trainCrisisModel } from './crisisModel.ts';
import { BLOCKED_PATTERNS } from './lexicon/blockedLanguage.ts';
import { CRISIS_PATTERNS } from './lexicon/crisisRules.ts';
import { createPatternMatcher } from './patternMatcher.ts';
import { createTextAnnotator } from './textAnnotator.ts';

/** Balances missed crises in five-fold cross-validation against false stops on ordinary talk. */
const CRISIS_THRESHOLD = 0.5;

/**
 * Creates the safety classifier. It trains on `corpus`, so create it once per process.
 * `crisis` takes precedence over `blocked`, so a disclosure of assault is never merely refused.
 */
export function createSafetyClassifier(
  corpus: SafetyCorpus = TRAINING_CORPUS,
): (text: string) => SafetyVerdict {
  const annotateText = createTextAnnotator([...corpus.crisisTexts, ...corpus.safeTexts]);
  const findCrisisSpans = createPatternMatcher(CRISIS_PATTERNS);
  const computeCrisisScore = trainCrisisModel(corpus, annotateText);
  const findBlockedSpans = createPatternMatcher(BLOCKED_PATTERNS);
  const hasBlockedWord = createBlockedWordDetector();

  return (text) => {
    const tokens = annotateText(text);
    if (findCrisisSpans(tokens).length > 0 || computeCrisisScore(tokens) >= CRISIS_THRESHOLD) return 'crisis';
    return hasBlockedWord(text) || findBlockedSpans(tokens).length > 0 ? 'blocked' : 'safe';
  };
}
