export type Random = {
  /** From 0 up to, but not including, 1. */
  float(): number;
  /** With both ends included. */
  int(min: number, max: number): number;
  pick<Item>(items: readonly Item[]): Item;
  /** True with this probability, from 0 to 1. */
  chance(probability: number): boolean;
  /** A string of this many digits, which may start with 0. */
  digits(count: number): string;
};

/** The same seed gives the same values on every machine (Mulberry32). Not for secrets or ids. */
export function createRandom(seed: number): Random {
  let state = seed;
  function float(): number {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  const int = (min: number, max: number) => min + Math.floor(float() * (max - min + 1));
  return {
    float,
    int,
    pick(items) {
      const item = items[int(0, items.length - 1)];
      if (item === undefined) throw new RangeError('There is nothing to pick from.');
      return item;
    },
    chance: probability => float() < probability,
    digits: count => Array.from({length: count}, () => int(0, 9)).join(''),
  };
}
