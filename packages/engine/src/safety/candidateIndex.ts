import type { TaggedToken } from './conceptTagger.ts';

interface IndexEntry<Pattern> {
  pattern: Pattern;
  /** One bit for each required element. */
  requiredBits: number;
  /** The required elements seen during lookup number `lookupNumber`. */
  foundBits: number;
  lookupNumber: number;
}

interface Posting<Pattern> {
  entry: IndexEntry<Pattern>;
  elementBit: number;
}

/**
 * Creates an inverted index that returns the `patterns` whose required elements all occur in a text, in order.
 * Only these few need matching. `listRequiredSymbols` gives the lemma and concept hashes of each required element.
 */
export function createCandidateIndex<Pattern>(
  patterns: readonly Pattern[],
  listRequiredSymbols: (pattern: Pattern) => readonly ReadonlySet<number>[],
): (tokens: readonly TaggedToken[]) => Pattern[] {
  const postingsBySymbol = new Map<number, Posting<Pattern>[]>();
  for (const pattern of patterns) {
    const elements = listRequiredSymbols(pattern);
    const entry = { pattern, requiredBits: (1 << elements.length) - 1, foundBits: 0, lookupNumber: 0 };
    elements.forEach((symbols, elementIndex) => {
      for (const symbol of symbols) {
        const postings = postingsBySymbol.get(symbol) ?? [];
        postings.push({ entry, elementBit: 1 << elementIndex });
        postingsBySymbol.set(symbol, postings);
      }
    });
  }

  let lookupCount = 0;

  function collectCandidates(symbol: number, candidates: Pattern[]): void {
    const postings = postingsBySymbol.get(symbol);
    if (!postings) return;
    for (const { entry, elementBit } of postings) {
      const previousBits = entry.lookupNumber === lookupCount ? entry.foundBits : 0;
      const isNextElement = previousBits === elementBit - 1;
      if (!isNextElement) continue;
      entry.lookupNumber = lookupCount;
      entry.foundBits = previousBits | elementBit;
      if (entry.foundBits === entry.requiredBits) candidates.push(entry.pattern);
    }
  }

  return (tokens) => {
    lookupCount++;
    const candidates: Pattern[] = [];
    for (const { lemmaHash, matches } of tokens) {
      collectCandidates(lemmaHash, candidates);
      for (const { concept } of matches) collectCandidates(concept.nameHash, candidates);
    }
    return candidates;
  };
}
