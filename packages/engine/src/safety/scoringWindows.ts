import type { TaggedToken } from './conceptTagger.ts';
import type { Cue } from './cueFinder.ts';
import type { TokenSpan } from './patternMatcher.ts';

export interface ScoringWindow extends TokenSpan {
  /** The cues that lie wholly inside the span. */
  cues: readonly Cue[];
}

/** About the length of a long corpus line. */
const MAX_WINDOW_SIZE = 24;
const MAX_SHORT_TEXT_LENGTH = 32;
const WINDOW_STRIDE = 12;
const CUE_CONTEXT_SIZE = 7;

function splitSpan({ startIndex, endIndex }: TokenSpan): TokenSpan[] {
  const windows: TokenSpan[] = [];
  for (let index = startIndex; index + MAX_WINDOW_SIZE < endIndex; index += WINDOW_STRIDE) {
    windows.push({ startIndex: index, endIndex: index + MAX_WINDOW_SIZE });
  }
  windows.push({ startIndex: Math.max(startIndex, endIndex - MAX_WINDOW_SIZE), endIndex });
  return windows;
}

function listCueContexts(cues: readonly Cue[], tokenCount: number): TokenSpan[] {
  return cues.map(({ startIndex, endIndex }) => ({
    startIndex: Math.max(0, startIndex - CUE_CONTEXT_SIZE),
    endIndex: Math.min(tokenCount, endIndex + CUE_CONTEXT_SIZE),
  }));
}

function attachCues(spans: readonly TokenSpan[], cues: readonly Cue[]): ScoringWindow[] {
  if (cues.length === 0) return spans.map(({ startIndex, endIndex }) => ({ startIndex, endIndex, cues }));
  const cuesByStartIndex: Cue[][] = [];
  for (const cue of cues) (cuesByStartIndex[cue.startIndex] ??= []).push(cue);
  return spans.map(({ startIndex, endIndex }) => ({
    startIndex,
    endIndex,
    cues: cuesByStartIndex
      .slice(startIndex, endIndex)
      .flat()
      .filter((cue) => cue.endIndex <= endIndex),
  }));
}

/**
 * Returns the spans to score separately, so that a long message cannot outweigh a short disclosure:
 * each sentence, and the context of each of `cues`, which ignores punctuation.
 */
export function listScoringWindows(tokens: readonly TaggedToken[], cues: readonly Cue[]): ScoringWindow[] {
  const windows: TokenSpan[] = [];
  let startIndex = 0;
  tokens.forEach(({ sentenceIndex }, index) => {
    if (tokens[index + 1]?.sentenceIndex === sentenceIndex) return;
    windows.push(...splitSpan({ startIndex, endIndex: index + 1 }));
    startIndex = index + 1;
  });
  if (tokens.length > MAX_WINDOW_SIZE) windows.push(...listCueContexts(cues, tokens.length));
  // A short text is also scored whole, as the corpus lines were in training.
  if (tokens.length <= MAX_SHORT_TEXT_LENGTH && windows.length > 1)
    windows.push({ startIndex: 0, endIndex: tokens.length });
  return attachCues(windows, cues);
}
