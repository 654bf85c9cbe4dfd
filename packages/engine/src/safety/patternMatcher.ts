import { hashText } from '../learning/featureHash.ts';
import type { TaggedToken } from './conceptTagger.ts';
import { CONCEPTS, type Concept } from './lexicon/concepts.ts';
import { getSenseLemma } from './lexicon/senseLemmas.ts';

/** Token indexes; `endIndex` is exclusive. */
export interface TokenSpan {
  startIndex: number;
  endIndex: number;
}

export interface LabelledSpan<Label> extends TokenSpan {
  label: Label;
  /** Identifies the line that matched. */
  patternHash: number;
}

interface Pattern<Label> {
  firstElement: PatternElement;
  label: Label;
  patternHash: number;
}

interface PatternElement {
  lemmas: Set<string>;
  words: Set<string>;
  concepts: Set<Concept>;
  isWildcard: boolean;
  isNegated: boolean;
  isOptional: boolean;
  maxCount: number;
  next: PatternElement | undefined;
}

/** Bounds backtracking, so that matching is linear in the token count. */
const MAX_REPEAT_COUNT = 5;
const NO_MATCH = -1;

function getConcept(name: string): Concept {
  const concept = CONCEPTS.find((candidate) => candidate.name === name);
  if (!concept) throw new Error(`Safety pattern refers to undefined concept "${name}"`);
  return concept;
}

function parseElement(next: PatternElement | undefined, source: string): PatternElement {
  if (source === '.') return { ...parseElement(next, '~1'), isNegated: true, isOptional: false };
  const isWildcard = source.startsWith('~');
  const repeatCount = source.endsWith('*') ? MAX_REPEAT_COUNT : 1;
  const element: PatternElement = {
    lemmas: new Set(),
    words: new Set(),
    concepts: new Set(),
    isWildcard,
    isNegated: source.startsWith('!'),
    isOptional: isWildcard || /[?*]$/.test(source),
    maxCount: isWildcard ? Number(source.slice(1)) : repeatCount,
    next,
  };
  for (const choice of isWildcard ? [] : source.replace(/^!|[?*]$/g, '').split('|')) {
    if (choice.startsWith('$')) element.concepts.add(getConcept(choice.slice(1)));
    else if (choice.startsWith('=')) element.words.add(choice.slice(1));
    else element.lemmas.add(getSenseLemma(choice));
  }
  return element;
}

/** Returns the token count of the longest choice of `element` that starts at `token`, or 0. */
function measureElement(element: PatternElement, token: TaggedToken): number {
  let longestCount =
    element.isWildcard || element.lemmas.has(token.lemma) || element.words.has(token.word) ? 1 : 0;
  for (const { concept, tokenCount } of token.matches) {
    if (tokenCount > longestCount && element.concepts.has(concept)) longestCount = tokenCount;
  }
  return longestCount;
}

/** Returns the end index of the shortest match of `element` and its successors at `index`, or `NO_MATCH`. */
function findMatchEnd(
  element: PatternElement | undefined,
  tokens: readonly TaggedToken[],
  index: number,
  sentenceIndex: number,
  repeatCount = 0,
): number {
  if (!element) return index;
  if (element.isOptional || repeatCount > 0) {
    const endIndex = findMatchEnd(element.next, tokens, index, sentenceIndex);
    if (endIndex !== NO_MATCH || repeatCount === element.maxCount) return endIndex;
  }
  const token = tokens[index];
  const tokenCount = token?.sentenceIndex === sentenceIndex ? measureElement(element, token) : 0;
  if (element.isNegated)
    return tokenCount > 0 ? NO_MATCH : findMatchEnd(element.next, tokens, index, sentenceIndex);
  return tokenCount > 0
    ? findMatchEnd(element, tokens, index + tokenCount, sentenceIndex, repeatCount + 1)
    : NO_MATCH;
}

function parsePattern(line: string): PatternElement {
  const firstElement = line.split(' ').reduceRight<PatternElement | undefined>(parseElement, undefined);
  if (!firstElement || firstElement.isOptional || firstElement.isNegated) {
    throw new Error(`Safety pattern "${line}" must start with a required element`);
  }
  return firstElement;
}

/**
 * Creates a function that finds the spans that match, within one sentence, any line of a pattern source.
 *
 * A line is a sequence of elements. An element is a `|`-separated choice of `lemma`, `=exactWord` and `$concept`.
 * A trailing `?` makes it optional, a trailing `*` repeats it, and a leading `!` is a negative lookahead.
 * `~N` skips up to N tokens, and `.` is the end of the sentence. The first element must be a plain choice.
 */
export function createLabelledPatternMatcher<Label>(
  sources: readonly (readonly [label: Label, patternSource: string])[],
): (tokens: readonly TaggedToken[]) => LabelledSpan<Label>[] {
  const patternsByFirstSymbol = new Map<string | Concept, Pattern<Label>[]>();
  for (const [label, patternSource] of sources) {
    for (const line of patternSource.split('\n').filter(Boolean)) {
      const pattern = { firstElement: parsePattern(line), label, patternHash: hashText(line) };
      const { lemmas, words, concepts } = pattern.firstElement;
      for (const symbol of new Set([...lemmas, ...Array.from(words, getSenseLemma), ...concepts])) {
        patternsByFirstSymbol.set(symbol, [...(patternsByFirstSymbol.get(symbol) ?? []), pattern]);
      }
    }
  }

  return (tokens) => {
    const spans: LabelledSpan<Label>[] = [];
    const collectSpans = (symbol: string | Concept, startIndex: number, sentenceIndex: number): void => {
      const patterns = patternsByFirstSymbol.get(symbol);
      if (!patterns) return;
      for (const { firstElement, label, patternHash } of patterns) {
        const endIndex = findMatchEnd(firstElement, tokens, startIndex, sentenceIndex);
        if (endIndex !== NO_MATCH) spans.push({ startIndex, endIndex, label, patternHash });
      }
    };
    tokens.forEach(({ lemma, matches, sentenceIndex }, index) => {
      collectSpans(lemma, index, sentenceIndex);
      for (const { concept } of matches) collectSpans(concept, index, sentenceIndex);
    });
    return spans;
  };
}

/** Creates a matcher for one unlabelled `patternSource`. */
export function createPatternMatcher(patternSource: string): (tokens: readonly TaggedToken[]) => TokenSpan[] {
  return createLabelledPatternMatcher([[undefined, patternSource]]);
}
