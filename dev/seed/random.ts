export interface Random {
  /** From 0 to `limit`, exclusive. */
  getInteger(limit: number): number;
  isWithin(probability: number): boolean;
  pickItem<T>(items: readonly T[]): T;
}

/** The item at `index`, wrapping around. */
export function getCyclicItem<T>(items: readonly T[], index: number): T {
  return items[index % items.length] as T;
}

/** A Park–Miller generator, so that the demo is the same on every machine. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getFraction(): number {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }
  const getInteger = (limit: number): number => Math.floor(getFraction() * limit);
  return {
    getInteger,
    isWithin: (probability) => getFraction() < probability,
    pickItem: (items) => getCyclicItem(items, getInteger(items.length)),
  };
}
