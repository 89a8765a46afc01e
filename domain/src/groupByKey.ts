/** Returns the items of each key, in the order of their first items. */
export function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string | null,
): Item[][] {
  const groups = new Map<string | null, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}
