const MIN_REPAIR_LENGTH = 3;
const MAX_REPAIR_LENGTH = 16;

/** Dropped and swapped letters are more common slips than a wrong letter. */
const EDIT_WEIGHTS = { transposition: 4, insertion: 3, deletion: 2, substitution: 1 };

/** Returns the weight of the single edit that turns `word` into `candidate`, or 0 where there is none. */
function getEditWeight(word: string, candidate: string): number {
  let start = 0;
  while (start < word.length && word.charCodeAt(start) === candidate.charCodeAt(start)) start++;
  let removedCount = word.length - start;
  let addedCount = candidate.length - start;
  while (
    removedCount > 0 &&
    addedCount > 0 &&
    word.charCodeAt(start + removedCount - 1) === candidate.charCodeAt(start + addedCount - 1)
  ) {
    removedCount--;
    addedCount--;
  }
  if (removedCount === 0 && addedCount === 1) return EDIT_WEIGHTS.insertion;
  if (
    removedCount === 2 &&
    addedCount === 2 &&
    word[start] === candidate[start + 1] &&
    word[start + 1] === candidate[start]
  )
    return EDIT_WEIGHTS.transposition;
  // Deleting or replacing one of three letters turns most strings into some word.
  if (removedCount !== 1 || word.length === MIN_REPAIR_LENGTH) return 0;
  if (addedCount === 0) return EDIT_WEIGHTS.deletion;
  return addedCount === 1 && start > 0 ? EDIT_WEIGHTS.substitution : 0;
}

/** One edit leaves the first or the last letter unchanged, so similar words share one of these keys. */
function listIndexKeys(word: string, length: number): number[] {
  return [word.charCodeAt(0) * 64 + length, -word.charCodeAt(word.length - 1) * 64 - length];
}

/** Creates a function that returns the most probable word of `wordCounts` at one edit from a word, if there is one. */
export function createTypoRepair(
  wordCounts: ReadonlyMap<string, number>,
): (word: string) => string | undefined {
  const wordsByKey = new Map<number, string[]>();
  for (const word of wordCounts.keys()) {
    for (const key of listIndexKeys(word, word.length)) {
      const words = wordsByKey.get(key) ?? [];
      words.push(word);
      wordsByKey.set(key, words);
    }
  }

  return (word) => {
    if (word.length < MIN_REPAIR_LENGTH || word.length > MAX_REPAIR_LENGTH) return undefined;
    let bestWord: string | undefined;
    let bestScore = 0;
    const scoreCandidate = (candidate: string, editWeight: number): void => {
      const score = editWeight === 0 ? 0 : Math.sqrt(wordCounts.get(candidate) ?? 0) * editWeight;
      if (score > bestScore) [bestWord, bestScore] = [candidate, score];
    };

    for (const replacement of ['$1', '$1$1'])
      scoreCandidate(word.replace(/(.)\1{2,}/g, replacement), EDIT_WEIGHTS.deletion);
    for (const key of [-1, 0, 1].flatMap((difference) => listIndexKeys(word, word.length + difference))) {
      for (const candidate of wordsByKey.get(key) ?? [])
        scoreCandidate(candidate, getEditWeight(word, candidate));
    }
    return bestWord;
  };
}
