/** Groups `items` under each of their keys. */
export function createMultimap<Item, Key>(
  items: Iterable<Item>,
  listKeys: (item: Item) => Key[],
): Map<Key, Item[]> {
  const itemsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of new Set(listKeys(item))) {
      const group = itemsByKey.get(key);
      if (group) group.push(item);
      else itemsByKey.set(key, [item]);
    }
  }
  return itemsByKey;
}
