export type Group<Item> = [Item, ...Item[]];

/** `Map.groupBy`, which Hermes lacks. Groups and their items keep the order they came in. */
export function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Map<string, Group<Item>> {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export interface Tally {
  name: string;
  count: number;
}

/** How often each name occurs, the commonest first. */
export function tally(names: string[]): Tally[] {
  return [...groupBy(names, (name) => name)]
    .map(([name, { length }]) => ({ name, count: length }))
    .sort((a, b) => b.count - a.count);
}
