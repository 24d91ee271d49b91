import { createHash } from 'node:crypto';

export interface Random {
  /** A uniform number in [`minimum`, `maximum`). */
  nextFloat(minimum?: number, maximum?: number): number;
  /** A uniform integer in [`minimum`, `maximum`]. */
  nextInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

function hashToFraction(text: string): number {
  return createHash('sha256').update(text).digest().readUInt32BE() / 2 ** 32;
}

export function createRandom(seed: string): Random {
  let counter = 0;
  const nextFloat = (minimum = 0, maximum = 1) =>
    minimum + (maximum - minimum) * hashToFraction(`${seed}:${counter++}`);
  const nextInteger = (minimum: number, maximum: number) =>
    Math.floor(nextFloat(minimum, maximum + 1));
  return {
    nextFloat,
    nextInteger,
    pickItem: (items) => items[nextInteger(0, items.length - 1)]!,
  };
}

/** Shuffles by a hash of each item's key, so adding items leaves the others' order unchanged. */
export function shuffleByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, rank: hashToFraction(getKey(item)) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
