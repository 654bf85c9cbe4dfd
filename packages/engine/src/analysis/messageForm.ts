import type { Token } from '../text/tokenizer.ts';

export type MessageForm = 'speech' | 'pause' | 'gibberish' | 'keywordList';

const FUNCTION_WORDS: ReadonlySet<string> = new Set(
  `a an the i me my we us our you your yours he she it they them their this that these those there be do have will would can could should
  to of in on at by for with from about and or but so if as like just say well okay look again really please
  not no what how why who when where`.split(/\s+/),
);
/** Function words that change what a clause means. */
const SIGNIFICANT_WORDS: ReadonlySet<string> = new Set([
  'not',
  'no',
  'what',
  'how',
  'why',
  'who',
  'when',
  'where',
  'you',
]);

const PAUSE_PATTERN =
  /^[\s.…]+$|^[([*\s]*(silence|pauses?|waits|says? nothing|stays? (quiet|silent)|dot dot dot)[)\]*.\s]*$/i;
const MIN_KNOWN_WORD_RATIO = 0.5;
const MIN_KEYWORD_LIST_LENGTH = 10;
const MIN_FUNCTION_WORD_RATIO = 0.08;

function computeRatio(tokens: readonly Token[], predicate: (token: Token) => boolean): number {
  return tokens.filter(predicate).length / tokens.length;
}

export function classifyMessageForm(message: string, tokens: readonly Token[]): MessageForm {
  if (PAUSE_PATTERN.test(message)) return 'pause';
  if (tokens.length === 0 || computeRatio(tokens, (token) => token.isKnown) < MIN_KNOWN_WORD_RATIO)
    return 'gibberish';
  const isKeywordList =
    tokens.length >= MIN_KEYWORD_LIST_LENGTH &&
    !tokens.some(({ word }) => /^\d/.test(word)) &&
    computeRatio(tokens, (token) => FUNCTION_WORDS.has(token.lemma)) < MIN_FUNCTION_WORD_RATIO;
  return isKeywordList ? 'keywordList' : 'speech';
}

/** Returns an order-independent hash of the content words, or of all words where there are fewer than two. */
export function hashContentWords(tokens: readonly Token[]): number {
  const contentTokens = tokens.filter(
    ({ lemma }) => !FUNCTION_WORDS.has(lemma) || SIGNIFICANT_WORDS.has(lemma),
  );
  return (contentTokens.length > 1 ? contentTokens : tokens).reduce(
    (hash, token) => (hash + token.lemmaHash) % 2 ** 24,
    0,
  );
}
