const CLOSED_CLASSES = [
  'i we he she they',
  'you',
  'it',
  'that this',
  'me us him them myself yourself',
  'a an the my your our their his every each another',
  'is are am was were',
  'be been being',
  'do does did',
  'have has had',
  'will would can could should shall might may must',
  'not never',
  'to',
  'of for with from at by into than about as',
  'in on up out off down over back through',
  'and or',
  'but so',
  'if when because until unless before after while',
  'what how why who where which',
  'just really still also even only always very',
  'now then today tomorrow tonight yesterday again here there though too anyway yet already',
  'yes no okay well oh look right sorry thanks please hi hello hey',
  'something anything nothing everything someone anyone nobody everyone',
  'think know say said mean feel guess hope wish see tell told ask understand realise believe sure afraid sounds seems',
];
const OPEN_CLASS_PATTERNS = [/^\d/, /ed$/, /ing$/, /ly$/, /[^s]s$/, /(tion|ment|ness|ity|er|ce)$/];

const classIndexesByWord: ReadonlyMap<string, number> = new Map(
  CLOSED_CLASSES.flatMap((words, index) => words.split(' ').map((word) => [word, index] as const)),
);

/** Returns a positive number for a coarse part of speech, judged from `word` alone. */
export function getWordClass(word: string): number {
  return (
    1 +
    (classIndexesByWord.get(word) ??
      CLOSED_CLASSES.length + 1 + OPEN_CLASS_PATTERNS.findIndex((pattern) => pattern.test(word)))
  );
}
