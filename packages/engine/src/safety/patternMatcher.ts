import { hashText } from '../learning/featureHash.ts';
import type { Vocabulary } from '../text/tokenizer.ts';
import { createCandidateIndex } from './candidateIndex.ts';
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

interface PatternElement {
  lemmas: Set<string>;
  words: Set<string>;
  /** The hashes of the lemmas and concepts that can start a match. */
  symbols: Set<number>;
  concepts: readonly Concept[];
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

function parseElement(
  next: PatternElement | undefined,
  source: string,
  vocabulary: Vocabulary,
): PatternElement {
  const isGap = source.startsWith('~');
  const isSentenceEnd = source === '.';
  const choices = isGap || isSentenceEnd ? [] : source.replace(/^!|[?*]$/g, '').split('|');
  const listChoices = (prefix: string): string[] =>
    choices.filter((choice) => choice.startsWith(prefix)).map((choice) => choice.slice(prefix.length));

  const lemmas = choices
    .filter((choice) => /^\w/.test(choice))
    .map((word) => getSenseLemma(word, vocabulary));
  const words = listChoices('=');
  const concepts = listChoices('$').map(getConcept);
  const candidateLemmas = [...lemmas, ...words.map((word) => getSenseLemma(word, vocabulary))];
  const repeatCount = source.endsWith('*') ? MAX_REPEAT_COUNT : 1;

  return {
    symbols: new Set([...candidateLemmas.map(hashText), ...concepts.map(({ nameHash }) => nameHash)]),
    lemmas: new Set(lemmas),
    words: new Set(words),
    concepts,
    isWildcard: isGap || isSentenceEnd,
    isNegated: isSentenceEnd || source.startsWith('!'),
    isOptional: isGap || /[?*]$/.test(source),
    maxCount: isGap ? Number(source.slice(1)) : repeatCount,
    next,
  };
}

/** Returns the token count of the longest choice of `element` that starts at `token`, or 0. */
function measureElement(element: PatternElement, token: TaggedToken): number {
  if (element.isWildcard) return 1;
  let longestCount = element.lemmas.has(token.lemma) || element.words.has(token.word) ? 1 : 0;
  if (element.concepts.length === 0) return longestCount;
  for (const { concept, tokenCount } of token.matches) {
    if (tokenCount > longestCount && element.concepts.includes(concept)) longestCount = tokenCount;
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

function listRequiredSymbols(element: PatternElement | undefined): Set<number>[] {
  if (!element) return [];
  const remainingSymbols = listRequiredSymbols(element.next);
  return element.isOptional || element.isNegated ? remainingSymbols : [element.symbols, ...remainingSymbols];
}

function parsePattern(line: string, vocabulary: Vocabulary): PatternElement {
  const firstElement = line
    .split(' ')
    .reduceRight<PatternElement | undefined>(
      (next, source) => parseElement(next, source, vocabulary),
      undefined,
    );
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
  vocabulary: Vocabulary,
): (tokens: readonly TaggedToken[]) => LabelledSpan<Label>[] {
  const patterns = sources.flatMap(([label, patternSource]) =>
    patternSource
      .split('\n')
      .filter(Boolean)
      .map((line) => ({ firstElement: parsePattern(line, vocabulary), label, patternHash: hashText(line) })),
  );
  const findCandidatePatterns = createCandidateIndex(patterns, ({ firstElement }) =>
    listRequiredSymbols(firstElement),
  );

  return (tokens) => {
    const spans: LabelledSpan<Label>[] = [];
    for (const { firstElement, label, patternHash } of findCandidatePatterns(tokens)) {
      tokens.forEach((token, startIndex) => {
        const hasConcept = firstElement.concepts.length > 0 && token.matches.length > 0;
        if (!hasConcept && !firstElement.symbols.has(token.lemmaHash)) return;
        const endIndex = findMatchEnd(firstElement, tokens, startIndex, token.sentenceIndex);
        if (endIndex !== NO_MATCH) spans.push({ startIndex, endIndex, label, patternHash });
      });
    }
    return spans;
  };
}

/** Creates a matcher for one unlabelled `patternSource`. */
export function createPatternMatcher(
  patternSource: string,
  vocabulary: Vocabulary,
): (tokens: readonly TaggedToken[]) => TokenSpan[] {
  return createLabelledPatternMatcher([[undefined, patternSource]], vocabulary);
}
