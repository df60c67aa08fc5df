export type Identified<Item> = Item & { id: string };

/** The id of an item that was saved without one. */
export const idOfPlace = (place: number): string => String(place).padStart(2, '0');

/** A list with every item's id. Edit this, so that an item stays itself when others are removed. */
export function listItems<Item extends { id?: string }>(list: Item[]): Identified<Item>[] {
  return list.map((item, place) => ({ ...item, id: item.id ?? idOfPlace(place) }));
}

/** Lists are in the order of their ids, so a new id begins with a time after every item's. */
export function newItemId(list: { id?: string }[], nowMs: number, randomId: string): string {
  const times = list.map(({ id = '' }) => parseInt(/^t(\w{9})/.exec(id)?.[1] ?? '0', 36) + 1);
  const time = Math.max(nowMs, ...times).toString(36);
  return `t${time.padStart(9, '0')}${randomId.slice(0, 6)}`;
}
