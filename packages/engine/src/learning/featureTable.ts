/**
 * Maps feature hashes to positive indexes, as (hash, index) pairs with linear probing. Unlike a Map, it is
 * compact and the garbage collector does not traverse it.
 */
export type FeatureTable = Int32Array;

function findSlot(table: FeatureTable, feature: number): number {
  const mask = table.length - 1;
  let slot = (feature << 1) & mask;
  while (table[slot + 1] !== 0 && table[slot] !== feature) slot = (slot + 2) & mask;
  return slot;
}

/** Gives `features[n]` the index n + 1. */
export function createFeatureTable(features: readonly number[]): FeatureTable {
  const table = new Int32Array(2 ** Math.ceil(Math.log2(3 * (features.length + 1))));
  features.forEach((feature, index) => table.set([feature, index + 1], findSlot(table, feature)));
  return table;
}

/** Returns 0 for an unknown feature. */
export function findFeatureIndex(table: FeatureTable, feature: number): number {
  return table[findSlot(table, feature) + 1] ?? 0;
}
