import { hashText } from '../learning/featureHash.ts';
import { createTokenizer, type Vocabulary } from '../text/tokenizer.ts';
import { createConceptTagger, type TaggedToken } from './conceptTagger.ts';
import { decodeEmoji } from './emojiDecoder.ts';
import { CONCEPTS } from './lexicon/concepts.ts';
import { EXEMPTION_PATTERNS } from './lexicon/exemptions.ts';
import { createPatternMatcher, type TokenSpan } from './patternMatcher.ts';

export type TextTagger = (text: string) => TaggedToken[];

const MASK = '<exempt>';
const MASK_HASH = hashText(MASK);
const LITERAL_MARKER_CONCEPT_NAMES: ReadonlySet<string> = new Set(['weapon', 'deliberateness']);
const LITERAL_MARKER_DISTANCE = 4;

/** Symbols that people type inside a word to pass content filters, as in "k1ll" and "r@pe". */
const OBFUSCATION_PATTERN =
  /(?<=[a-z])[0134@*\u200b-\u200d\u00ad](?=[a-z])|(?<=\b(?:k|d|su|suic))!(?=[a-z])/gi;
const LETTERS_BY_SYMBOL: Readonly<Record<string, string>> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  '@': 'a',
  '!': 'i',
};

/** The tokenizer drops apostrophes, which would turn this into "sad". */
const ASSAULT_ABBREVIATION_PATTERN = /\bsa['’]e?d\b/gi;

/** An ellipsis is a hesitation, not the end of a sentence. */
const ELLIPSIS_PATTERN = /\.{2,}|…/g;

/** After a number, "kms" is a distance and not the slang for suicide. "2" is also text speak for "to". */
const KILOMETRES_PATTERN = /kms\b(?<=\d ?kms)(?<!\b2 kms)/gi;

/** A symbol that stands for no particular letter is dropped, which leaves the word to typo repair. */
function decodeObfuscation(text: string): string {
  return text.replace(OBFUSCATION_PATTERN, (symbol) => LETTERS_BY_SYMBOL[symbol] ?? '');
}

function normalizeText(text: string): string {
  return decodeObfuscation(decodeEmoji(text))
    .replace(ASSAULT_ABBREVIATION_PATTERN, 'sexually assaulted')
    .replace(ELLIPSIS_PATTERN, ' ')
    .replace(KILOMETRES_PATTERN, 'km');
}

/** A weapon or a purpose shortly after an idiom shows the literal sense: "stabbed me in the back with a knife". */
function isMeantLiterally(tokens: readonly TaggedToken[], { endIndex }: TokenSpan): boolean {
  return tokens
    .slice(endIndex, endIndex + LITERAL_MARKER_DISTANCE)
    .some(({ matches }) => matches.some(({ concept }) => LITERAL_MARKER_CONCEPT_NAMES.has(concept.name)));
}

/** Replaces the tokens of `spans` with a placeholder and drops the concept matches that overlap them. */
function maskSpans(tokens: TaggedToken[], spans: readonly TokenSpan[]): TaggedToken[] {
  if (spans.length === 0) return tokens;
  const maskFlags = tokens.map(() => false);
  for (const { startIndex, endIndex } of spans) maskFlags.fill(true, startIndex, endIndex);
  return tokens.map((token, index) => {
    const matches = token.matches.filter(
      ({ tokenCount }) => !maskFlags.slice(index, index + tokenCount).includes(true),
    );
    return maskFlags[index]
      ? { ...token, word: MASK, lemma: MASK, lemmaHash: MASK_HASH, matches }
      : { ...token, matches };
  });
}

/**
 * Creates the input stage of both layers: it tokenizes, tags concepts and masks exempt idioms.
 * Typos are repaired towards the words of `vocabulary`.
 */
export function createTextTagger(vocabulary: Vocabulary): TextTagger {
  const tokenize = createTokenizer(vocabulary);
  const tagConcepts = createConceptTagger(CONCEPTS, vocabulary);
  const findExemptSpans = createPatternMatcher(EXEMPTION_PATTERNS, vocabulary);

  return (text) => {
    const tokens = tagConcepts(tokenize(normalizeText(text)));
    return maskSpans(
      tokens,
      findExemptSpans(tokens).filter((span) => !isMeantLiterally(tokens, span)),
    );
  };
}
