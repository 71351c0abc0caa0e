import { v4 as createUuidV4 } from 'uuid';

export type Random = ReturnType<typeof createRandom>;

/** A seeded mulberry32 generator. */
export function createRandom(seed: number) {
  let state = seed;

  function getUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), state | 1);
    value ^= value + Math.imul(value ^ (value >>> 7), value | 61);
    return (value ^ (value >>> 14)) >>> 0;
  }

  return {
    /** From 0 up to, and not including, `limit`. */
    getInteger: (limit: number): number => getUint32() % limit,
    sampleBoolean: (probability: number): boolean => getUint32() < probability * 2 ** 32,
    createUuid(): string {
      const words = Uint32Array.of(getUint32(), getUint32(), getUint32(), getUint32());
      return createUuidV4({ random: new Uint8Array(words.buffer) });
    },
  };
}

/** `items[index]`, wrapping around at the end. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`index ${index} selects none of ${items.length} items`);
  return item;
}

export function sampleItem<Item>(random: Random, items: readonly Item[]): Item {
  return getCyclicItem(items, random.getInteger(items.length));
}
