import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import { memoizeByText } from '../text/memoizeByText.ts';
import { ADDITIONAL_BLOCKED_WORDS, ALLOWED_WORDS, PERMITTED_ENTRIES } from './lexicon/blockedLanguage.ts';

/** Includes the symbols that obscenity decodes as letters. The length limit bounds the cache's memory. */
const WORD_PATTERN = /[\p{L}$](?:[\p{L}\d@$*]|[!|](?=\p{L})){2,40}/gu;

function createWordMatcher(): RegExpMatcher {
  const dataSet = new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(({ metadata }) => PERMITTED_ENTRIES.has(metadata?.originalWord ?? ''));
  for (const word of ADDITIONAL_BLOCKED_WORDS) {
    // The recommended transformers collapse doubled letters, except b, e, o, l, s and g, before matching.
    const wordPattern = parseRawPattern(`|${word.replace(/([^beolsg])\1/g, '$1')}[s]|`);
    dataSet.addPhrase((phrase) => phrase.addPattern(wordPattern));
  }
  const { blacklistedTerms, whitelistedTerms = [] } = dataSet.build();
  return new RegExpMatcher({
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...ALLOWED_WORDS],
    ...englishRecommendedTransformers,
  });
}

/**
 * Creates a predicate for texts that contain a slur or a sexual term.
 * Words are matched singly, so results can be cached and no match spans two harmless words.
 */
export function createBlockedWordDetector(): (text: string) => boolean {
  const matcher = createWordMatcher();
  const isBlockedWord = memoizeByText((word) => matcher.hasMatch(word));
  return (text) => text.match(WORD_PATTERN)?.some(isBlockedWord) ?? false;
}
