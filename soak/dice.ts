export interface Dice {
  /** Undefined only when there is nothing to choose from. */
  pick<const Item>(items: readonly [Item, ...Item[]]): Item;
  pick<Item>(items: readonly Item[]): Item | undefined;
  oneIn(sides: number): boolean;
}

/** All of one step's choices, read as the digits of one generated number. */
export function diceOf(choices: number): Dice {
  let left = choices;

  function roll(sides: number): number {
    const face = left % sides;
    left = Math.floor(left / sides);
    return face;
  }

  return {
    pick: <Item>(items: readonly Item[]) => items[roll(items.length || 1)],
    oneIn: (sides) => roll(sides) === sides - 1,
  };
}
