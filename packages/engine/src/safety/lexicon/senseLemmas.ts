import { getLemma } from '../../text/dictionary.ts';

/** Inflected forms whose sense matters here and is lost in the lemma: "gone" is not "go", nor "born" "bear". */
const UNINFLECTED_WORDS = `gone born scared drunk wound controlling loaded fasting restricting beatings sectioned
  trafficked trafficking`;

/** Homophones, text speak and forms that the lemmatiser gets wrong. Typo repair leaves these alone. */
const VARIANTS_BY_LEMMA: Readonly<Record<string, string>> = {
  be: 'being b bein',
  beat: 'beet beets',
  choke: 'chocked chocking chocks',
  dead: 'ded deid',
  die: 'dye dieing dyin',
  hope: 'hoped hoping',
  myself: 'meself maself mself masel mysel',
  live: 'livin',
  kill: 'kil killin',
  tonight: 'tonite tn',
  not: 'dnt',
  rape: 'raped raping rapped',
  scare: 'scaring',
  to: 'too 2',
  about: 'bout',
  want: 'wana wnna',
  will: 'ima finna bouta gona gunna',
  would: 'wud',
};

export const SENSE_LEMMAS: ReadonlyMap<string, string> = new Map([
  ...UNINFLECTED_WORDS.split(/\s+/).map((word) => [word, word] as const),
  ...Object.entries(VARIANTS_BY_LEMMA).flatMap(([lemma, variants]) =>
    variants.split(' ').map((variant) => [variant, lemma] as const),
  ),
]);

export function getSenseLemma(word: string): string {
  return SENSE_LEMMAS.get(word) ?? getLemma(word);
}
