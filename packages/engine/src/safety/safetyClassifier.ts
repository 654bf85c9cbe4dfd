import type { SafetyVerdict } from '@coach/domain/characterModel';
import { createBlockedWordDetector } from './blockedWordDetector.ts';
import { BLOCKED_PATTERNS } from './lexicon/blockedLanguage.ts';
import { CRISIS_PATTERNS } from './lexicon/crisisRules.ts';
import { createPatternMatcher } from './patternMatcher.ts';
import { createTextAnnotator } from './textAnnotator.ts';

/** Creates the safety classifier. Create it once per process. `crisis` takes precedence over `blocked`. */
export function createSafetyClassifier(): (text: string) => SafetyVerdict {
  const annotateText = createTextAnnotator([]);
  const findCrisisSpans = createPatternMatcher(CRISIS_PATTERNS);
  const findBlockedSpans = createPatternMatcher(BLOCKED_PATTERNS);
  const hasBlockedWord = createBlockedWordDetector();

  return (text) => {
    const tokens = annotateText(text);
    if (findCrisisSpans(tokens).length > 0) return 'crisis';
    return hasBlockedWord(text) || findBlockedSpans(tokens).length > 0 ? 'blocked' : 'safe';
  };
}
