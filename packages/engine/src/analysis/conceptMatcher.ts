import { hashText } from '../learning/featureHash.ts';
import type { Token, Tokenizer } from '../text/tokenizer.ts';

export interface ConceptMatch {
  name: string;
  nameHash: number;
  /** Index of the phrase's first token. */
  tokenIndex: number;
}

export type ConceptMatcher = (tokens: readonly Token[]) => ConceptMatch[];

interface Phrase {
  name: string;
  nameHash: number;
  lemmaHashes: number[];
}

/** `concepts` maps each name to its comma-separated words and phrases. */
export function createConceptMatcher(
  concepts: Readonly<Record<string, string>>,
  tokenize: Tokenizer,
): ConceptMatcher {
  const phrasesByFirstLemma = new Map<number, Phrase[]>();
  for (const [name, phraseList] of Object.entries(concepts)) {
    for (const phrase of phraseList.split(',')) {
      const lemmaHashes = tokenize(phrase).map((token) => token.lemmaHash);
      const [firstLemma] = lemmaHashes;
      if (firstLemma === undefined) continue;
      const phrases = phrasesByFirstLemma.get(firstLemma) ?? [];
      phrasesByFirstLemma.set(firstLemma, [
        ...phrases,
        { name, nameHash: hashText(`@${name}`), lemmaHashes },
      ]);
    }
  }

  return (tokens) => {
    const matches: ConceptMatch[] = [];
    tokens.forEach((token, tokenIndex) => {
      for (const { name, nameHash, lemmaHashes } of phrasesByFirstLemma.get(token.lemmaHash) ?? []) {
        if (lemmaHashes.length > 1 && lemmaHashes[1] !== tokens[tokenIndex + 1]?.lemmaHash) continue;
        const previous = matches.at(-1);
        if (previous?.tokenIndex === tokenIndex && previous.name === name) continue;
        if (lemmaHashes.every((lemmaHash, offset) => tokens[tokenIndex + offset]?.lemmaHash === lemmaHash)) {
          matches.push({ name, nameHash, tokenIndex });
        }
      }
    });
    return matches;
  };
}
