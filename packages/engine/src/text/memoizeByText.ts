const MAX_ENTRY_COUNT = 20_000;

/** Caches `compute`, and empties the cache when it is full. On this hot path an LRU list costs more than it saves. */
export function memoizeByText<Result extends object | boolean>(
  compute: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= MAX_ENTRY_COUNT) results.clear();
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}
