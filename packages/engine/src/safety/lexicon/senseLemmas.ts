import type { Vocabulary } from '../../text/tokenizer.ts';

/** Inflected forms whose sense matters here and is lost in the lemma: "gone" is not "go", nor "born" "bear". */
const UNINFLECTED_WORDS = `gone born scared drunk wound controlling loaded fasting restricting beatings sectioned
  trafficked trafficking`;

/** Homophones, text speak and forms that the lemmatiser gets wrong. Typo repair leaves these alone. */
const VARIANTS_BY_LEMMA: Readonly<Record<string, string>> = {
  be: 'being b bein dey',
  beat: 'beet beets',
  born: 'borned',
  choke: 'chocked chocking chocks',
  dead: 'ded deid',
  die: 'dye dieing dyin',
  hope: 'hoped hoping',
  myself: 'meself maself mself masel mysel miself mesen mysen meeself',
  himself: 'hisself himsel imself',
  herself: 'hersel',
  i: 'mi',
  live: 'livin',
  kill: 'kil killin',
  tonight: 'tonite tn',
  not: 'dnt dun doan nuh dinnae dinny disnae',
  rape: 'raped raping rapped',
  scare: 'scaring',
  they: 'dem',
  to: 'too 2 tae fi',
  about: 'bout',
  want: 'wana wnna waan wan wanny wantae wnt',
  will: 'shall ima finna bouta gona gunna',
  would: 'wud',
};

export const SENSE_LEMMAS: ReadonlyMap<string, string> = new Map([
  ...UNINFLECTED_WORDS.split(/\s+/).map((word) => [word, word] as const),
  ...Object.entries(VARIANTS_BY_LEMMA).flatMap(([lemma, variants]) =>
    variants.split(' ').map((variant) => [variant, lemma] as const),
  ),
]);

export function getSenseLemma(word: string, { lemmasByWord }: Vocabulary): string {
  return SENSE_LEMMAS.get(word) ?? lemmasByWord.get(word) ?? word;
}
