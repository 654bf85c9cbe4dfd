/** Formats the share of `items` that satisfy `predicate`, as "95.0% (19/20)". */
export function formatShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): string {
  const matchCount = items.filter(predicate).length;
  return `${((100 * matchCount) / Math.max(1, items.length)).toFixed(1)}% (${matchCount}/${items.length})`;
}
