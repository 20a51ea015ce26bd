export interface SeededRandom {
  /** From 0, inclusive, to 1, exclusive. */
  getFraction: () => number
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number
  pickItem: <Item>(items: readonly Item[]) => Item
}

/** A linear congruential generator: the same `seed` gives the same sequence. */
export function createSeededRandom(seed: number): SeededRandom {
  let state = seed

  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0
    return state / 2 ** 32
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1))
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[getInteger(0, items.length - 1)]
    if (item === undefined) throw new Error("items must not be empty")
    return item
  }

  return { getFraction, getInteger, pickItem }
}
