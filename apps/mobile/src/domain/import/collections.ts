/** Returns the fraction of `items` that satisfy `predicate`, or 0 if there are no items. */
export function getRatio<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
