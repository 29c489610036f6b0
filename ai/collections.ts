export function groupItems<Item, Key>(
  items: Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}

/** The last chunk may be shorter than `size`. */
export function splitIntoChunks<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Returns the multiples of `step` from `first` to `last`, both included. */
export function listSteps(first: number, last: number, step: number): number[] {
  const length = Math.round((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => Number((first + index * step).toFixed(6)));
}

export function findMinimizer(candidates: number[], getCost: (value: number) => number): number {
  const costs = candidates.map(getCost);
  return candidates[costs.indexOf(Math.min(...costs))] as number;
}
