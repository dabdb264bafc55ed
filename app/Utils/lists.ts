export function moveItem<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

/** Keeps the first item of each key. */
export function uniqueBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}

export const withPositions = <Item>(items: readonly Item[]) =>
  items.map((item, position) => ({ ...item, position }));

/** Items without a position go last. */
export const byPosition = (a: { position?: number }, b: { position?: number }) =>
  (a.position ?? Number.MAX_VALUE) - (b.position ?? Number.MAX_VALUE);

export const countText = (count: number, one: string, many = `${one}s`) =>
  `${count} ${count === 1 ? one : many}`;
