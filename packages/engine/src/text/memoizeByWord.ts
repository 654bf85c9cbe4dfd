const MAX_ENTRY_COUNT = 20_000;

/** Caches `compute`, and empties the cache when it is full. On this hot path an LRU list costs more than it saves. */
export function memoizeByWord<Result extends object | boolean>(
  compute: (word: string) => Result,
): (word: string) => Result {
  const results = new Map<string, Result>();
  return (word) => {
    let result = results.get(word);
    if (result === undefined) {
      if (results.size >= MAX_ENTRY_COUNT) results.clear();
      result = compute(word);
      results.set(word, result);
    }
    return result;
  };
}
