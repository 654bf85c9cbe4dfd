import { hashText } from '../learning/featureHash.ts';
import { expandWord } from './expandWord.ts';
import { memoizeByText } from './memoizeByText.ts';
import { createTypoRepair } from './typoRepair.ts';
import { getWordClass } from './wordClass.ts';

/** The strongest punctuation after a token: none, a pause, a sentence end or a question mark. */
export type Punctuation = '' | ',' | '.' | '?';

interface SourceWord {
  /** Lower case, with contractions expanded and number words as digits. */
  word: string;
  /** UTF-16 offsets in the source text. The words of one contraction share them. */
  start: number;
  end: number;
  punctuation: Punctuation;
}

interface Lexeme {
  word: string;
  lemma: string;
  lemmaHash: number;
  wordClass: number;
  /** False for a word that is neither in the dictionary nor one edit from the vocabulary. */
  isKnown: boolean;
}

export type Token = SourceWord & Lexeme;
export type Tokenizer = (text: string) => Token[];

export interface Vocabulary {
  /** The targets of typo repair. */
  wordCounts: ReadonlyMap<string, number>;
  /** Has every word of the dictionary. */
  lemmasByWord: ReadonlyMap<string, string>;
}

const WORD_PATTERN = /[\p{L}\p{M}]+(?:['’‘`´′][\p{L}\p{M}]+)*|\d+(?:,\d{3})*(?:[:.]\d+)?|[%&]/gu;
const APOSTROPHE_PATTERN = /[’‘`´′ʼ]/g;
const PLAIN_WORD_PATTERN = /^[a-z\d']+$/;

function normalizeSpelling(sourceText: string): string {
  const text = sourceText.toLowerCase();
  if (PLAIN_WORD_PATTERN.test(text)) return text;
  return text
    .replaceAll(',', '')
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase();
}

function classifyPunctuation(separator: string): Punctuation {
  if (separator === ' ') return '';
  if (separator.includes('?')) return '?';
  if (/[.!;\n…]/.test(separator)) return '.';
  return /[,:–—()]| - /.test(separator) ? ',' : '';
}

function splitWords(text: string): SourceWord[] {
  const words: SourceWord[] = [];
  let match = WORD_PATTERN.exec(text);
  let previousSpelling = '';
  let spelling = match ? normalizeSpelling(match[0]) : '';
  while (match) {
    const end = match.index + match[0].length;
    const nextMatch = WORD_PATTERN.exec(text);
    const nextSpelling = nextMatch ? normalizeSpelling(nextMatch[0]) : '';
    for (const word of expandWord(spelling, previousSpelling, nextSpelling)) {
      const previous = words.at(-1);
      if (word.length === 1 && previous?.punctuation === '' && /^[2-9]0[1-9]$/.test(previous.word + word)) {
        previous.word = previous.word.charAt(0) + word;
        previous.end = end;
      } else {
        words.push({ word, start: match.index, end, punctuation: '' });
      }
    }
    const last = words.at(-1);
    if (last) last.punctuation ||= classifyPunctuation(text.slice(end, nextMatch?.index));
    previousSpelling = spelling;
    spelling = nextSpelling;
    match = nextMatch;
  }
  return words;
}

export function countWords(texts: Iterable<string>): Vocabulary['wordCounts'] {
  const wordCounts = new Map<string, number>();
  for (const text of texts) {
    for (const { word } of splitWords(text)) wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
  }
  return wordCounts;
}

/** Creates a tokenizer that repairs typos towards the words of `wordCounts`. */
export function createTokenizer({ wordCounts, lemmasByWord }: Vocabulary): Tokenizer {
  const repairTypo = createTypoRepair(wordCounts);

  const getLexeme = memoizeByText((sourceWord): Lexeme => {
    const isListed = wordCounts.has(sourceWord) || lemmasByWord.has(sourceWord) || /^\d/.test(sourceWord);
    const knownWord = isListed ? sourceWord : repairTypo(sourceWord);
    const word = knownWord ?? sourceWord;
    // The dictionary lacks some plurals.
    const lemma = lemmasByWord.get(word) ?? lemmasByWord.get(word.replace(/s$/, '')) ?? word;
    return {
      word,
      lemma,
      lemmaHash: hashText(lemma),
      wordClass: getWordClass(word),
      isKnown: knownWord !== undefined,
    };
  });

  return (text) =>
    splitWords(text).map(({ word: sourceWord, start, end, punctuation }) => {
      const { word, lemma, lemmaHash, wordClass, isKnown } = getLexeme(sourceWord);
      return { word, lemma, lemmaHash, wordClass, isKnown, start, end, punctuation };
    });
}
