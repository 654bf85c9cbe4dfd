import type { Vocabulary } from '../text/tokenizer.ts';
import { hashText } from '../learning/featureHash.ts';
import type { TaggedToken } from './conceptTagger.ts';
import { CUES } from './lexicon/cues.ts';
import { createLabelledPatternMatcher, type LabelledSpan } from './patternMatcher.ts';

/** A construction that suggests a crisis. Its label is the hash of the cue's name. */
export type Cue = LabelledSpan<number>;

export function createCueFinder(vocabulary: Vocabulary): (tokens: readonly TaggedToken[]) => Cue[] {
  return createLabelledPatternMatcher(
    Object.entries(CUES).map(([name, patternSource]) => [hashText(`#${name}`), patternSource]),
    vocabulary,
  );
}
