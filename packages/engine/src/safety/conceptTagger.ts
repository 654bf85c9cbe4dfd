import { hashText } from '../learning/featureHash.ts';
import type { Token, Vocabulary } from '../text/tokenizer.ts';
import type { Concept } from './lexicon/concepts.ts';
import { getSenseLemma, SENSE_LEMMAS } from './lexicon/senseLemmas.ts';

interface ConceptMatch {
  concept: Concept;
  tokenCount: number;
}

export interface TaggedToken extends Pick<Token, 'word' | 'lemma' | 'lemmaHash'> {
  sentenceIndex: number;
  /** The concept phrases that start at this token. */
  matches: readonly ConceptMatch[];
}

interface TrieNode {
  children: Map<string, TrieNode>;
  matches: ConceptMatch[];
}

const NO_MATCHES: readonly ConceptMatch[] = [];

function getOrCreateChild(node: TrieNode, lemma: string): TrieNode {
  const child = node.children.get(lemma) ?? { children: new Map<string, TrieNode>(), matches: [] };
  node.children.set(lemma, child);
  return child;
}

function insertPhrase(
  node: TrieNode,
  elements: readonly string[],
  match: ConceptMatch,
  vocabulary: Vocabulary,
): void {
  const [element, ...remainingElements] = elements;
  if (element === undefined) {
    if (!node.matches.some(({ concept }) => concept === match.concept)) node.matches.push(match);
    return;
  }
  if (element.endsWith('?')) insertPhrase(node, remainingElements, match, vocabulary);
  const longerMatch = { concept: match.concept, tokenCount: match.tokenCount + 1 };
  for (const word of element.replace('?', '').split('|')) {
    insertPhrase(
      getOrCreateChild(node, getSenseLemma(word, vocabulary)),
      remainingElements,
      longerMatch,
      vocabulary,
    );
  }
}

/**
 * Creates a function that tags tokens with every phrase of `concepts` found within one sentence.
 * A phrase matches by lemma. In a phrase, `a|b` is a choice and a trailing `?` makes the element optional.
 */
export function createConceptTagger(
  concepts: readonly Concept[],
  vocabulary: Vocabulary,
): (tokens: readonly Token[]) => TaggedToken[] {
  const root: TrieNode = { children: new Map(), matches: [] };
  for (const concept of concepts) {
    for (const phrase of concept.phrases)
      insertPhrase(root, phrase.split(/\s+/), { concept, tokenCount: 0 }, vocabulary);
  }

  function findMatches(tokens: readonly Token[], startIndex: number): readonly ConceptMatch[] {
    let matches = NO_MATCHES;
    let node: TrieNode | undefined = root;
    for (let index = startIndex; ; index++) {
      const token = tokens[index];
      node = token && node.children.get(token.lemma);
      if (!token || !node) return matches;
      if (node.matches.length > 0) matches = matches.length > 0 ? matches.concat(node.matches) : node.matches;
      if (isSentenceEnd(token)) return matches;
    }
  }

  return (sourceTokens) => {
    const tokens = sourceTokens.map(applySenseLemma);
    let sentenceCount = 0;
    return tokens.map((token, index) => ({
      word: token.word,
      lemma: token.lemma,
      lemmaHash: token.lemmaHash,
      sentenceIndex: isSentenceEnd(token) ? sentenceCount++ : sentenceCount,
      matches: findMatches(tokens, index),
    }));
  };
}

function applySenseLemma(token: Token): Token {
  const lemma = SENSE_LEMMAS.get(token.word);
  return lemma === undefined ? token : { ...token, lemma, lemmaHash: hashText(lemma) };
}

function isSentenceEnd({ punctuation }: Token): boolean {
  return punctuation === '.' || punctuation === '?';
}
