const MIN_REPAIR_LENGTH = 3;
const MAX_REPAIR_LENGTH = 16;
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** Dropped and swapped letters are more common slips than a wrong letter. */
const EDIT_WEIGHTS = { transposition: 4, insertion: 3, deletion: 2, substitution: 1 };

/** Returns the most probable word of `wordCounts` at one edit from `word`, if there is one. */
export function repairTypo(word: string, wordCounts: ReadonlyMap<string, number>): string | undefined {
  if (word.length < MIN_REPAIR_LENGTH || word.length > MAX_REPAIR_LENGTH) return undefined;

  let bestWord: string | undefined;
  let bestScore = 0;
  const scoreCandidate = (candidate: string, editWeight: number): void => {
    const score = Math.sqrt(wordCounts.get(candidate) ?? 0) * editWeight;
    if (score > bestScore) [bestWord, bestScore] = [candidate, score];
  };

  scoreCandidate(word.replace(/(.)\1{2,}/g, '$1'), EDIT_WEIGHTS.deletion);
  scoreCandidate(word.replace(/(.)\1{2,}/g, '$1$1'), EDIT_WEIGHTS.deletion);
  for (let index = 0; index <= word.length; index++) {
    const prefix = word.slice(0, index);
    const suffix = word.slice(index);
    // Deleting or replacing one of three letters turns most strings into some word.
    const isReplaceable = word.length > MIN_REPAIR_LENGTH && suffix !== '';
    if (suffix.length > 1)
      scoreCandidate(
        prefix + suffix.charAt(1) + suffix.charAt(0) + suffix.slice(2),
        EDIT_WEIGHTS.transposition,
      );
    if (isReplaceable) scoreCandidate(prefix + suffix.slice(1), EDIT_WEIGHTS.deletion);
    for (const letter of ALPHABET) {
      scoreCandidate(prefix + letter + suffix, EDIT_WEIGHTS.insertion);
      if (isReplaceable && index > 0)
        scoreCandidate(prefix + letter + suffix.slice(1), EDIT_WEIGHTS.substitution);
    }
  }
  return bestWord;
}
