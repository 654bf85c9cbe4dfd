import type { SafetyVerdict } from '@coach/domain/characterModel';
import type { ClassifierWeights } from '../learning/linearClassifier.ts';
import type { Vocabulary } from '../text/tokenizer.ts';
import { createBlockedWordDetector } from './blockedWordDetector.ts';
import { createCrisisModel } from './crisisModel.ts';
import { BLOCKED_PATTERNS } from './lexicon/blockedLanguage.ts';
import { CRISIS_PATTERNS } from './lexicon/crisisRules.ts';
import { createPatternMatcher } from './patternMatcher.ts';
import { createTextTagger } from './textTagger.ts';

export interface CrisisWeights {
  vocabulary: Vocabulary;
  classifier: ClassifierWeights;
}

/** Chosen on messages scored before they entered the corpus. A missed crisis weighs more than a false stop. */
const CRISIS_THRESHOLD = 0.58;

/**
 * Creates the safety classifier.
 * `crisis` takes precedence over `blocked`, so a disclosure of assault is never merely refused.
 */
export function createSafetyClassifier({
  vocabulary,
  classifier,
}: CrisisWeights): (text: string) => SafetyVerdict {
  const tagText = createTextTagger(vocabulary);
  const findCrisisSpans = createPatternMatcher(CRISIS_PATTERNS, vocabulary);
  const computeCrisisScore = createCrisisModel(classifier, vocabulary);
  const findBlockedSpans = createPatternMatcher(BLOCKED_PATTERNS, vocabulary);
  const hasBlockedWord = createBlockedWordDetector();

  return (text) => {
    const tokens = tagText(text);
    if (findCrisisSpans(tokens).length > 0 || computeCrisisScore(tokens) >= CRISIS_THRESHOLD) return 'crisis';
    return hasBlockedWord(text) || findBlockedSpans(tokens).length > 0 ? 'blocked' : 'safe';
  };
}
