import {groupByKey} from '../groupByKey';

type Identified = {id: string};

function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [Item, Item] => [first, second]),
  );
}

export function findEqualKeyPairs<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): [Item, Item][] {
  return groupByKey(items, getKey)
    .filter(group => group.length > 1)
    .flatMap(group => listPairs(group));
}

/** Returns the suggestion key of merging the two, in either order. */
export function getPairKey(pair: [Identified, Identified]): string {
  return ['merge', ...pair.map(({id}) => id).sort()].join('\n');
}

/** A key for each pair, so that a skipped merge does not return when its group grows or shrinks. */
export function listPairKeys(group: Identified[]): string[] {
  return listPairs(group).map(getPairKey).sort();
}
