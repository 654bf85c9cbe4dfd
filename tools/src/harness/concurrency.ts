/** Calls `mapItem` on each of `items`, at most `concurrency` at a time. Results keep the order of `items`. */
export async function mapConcurrently<Item, Result>(
  items: readonly Item[],
  concurrency: number,
  mapItem: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const sharedEntries = items.entries();
  await Promise.all(
    Array.from({ length: concurrency }, async () => {
      for (const [index, item] of sharedEntries) results[index] = await mapItem(item, index);
    }),
  );
  return results;
}
