/** Pages break between rows, so a grid is laid out as rows of a fixed length. */
export function inRowsOf<Item>(length: number, items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / length) }, (_, row) =>
    items.slice(row * length, (row + 1) * length),
  );
}
