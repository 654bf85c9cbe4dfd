import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a number in [0, 1), like `Math.random`. */
export type Random = () => number;

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Both bounds are inclusive. */
export function pickInteger(random: Random, minimum: number, maximum: number): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

/** `index` wraps around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty');
  return item;
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return getCyclicItem(items, pickInteger(random, 0, items.length - 1));
}
