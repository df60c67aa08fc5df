import type { Saved } from '../../contract/records/kinds';
import { groupBy } from '../groups';
import { nameKey } from '../text/text';

type Item = Saved<'symptom'>;

/** A symptom as its owner sees it. Several stored items may stand behind it. */
export interface ListedSymptom {
  id: string;
  name: string;
  hidden: boolean;
  timed: boolean;
  /** The items that bear its name: more than one if two phones added it apart. */
  own: Item[];
  /** The items that were merged into it. */
  merged: Item[];
  /** Every `symptomId` that its entries may carry. */
  ids: string[];
}

/** Follows merges to their end. Two phones can merge in a circle, and then the first name wins. */
function finalName(start: string, merges: Map<string, string>): string {
  const path: string[] = [];
  let name: string | undefined = start;
  while (name !== undefined && !path.includes(name)) {
    path.push(name);
    name = merges.get(name);
  }
  return (name === undefined ? path.pop() : path.slice(path.indexOf(name)).sort()[0]) ?? start;
}

/**
 * One person's stored items as their list, by name. Items with the same name, or merged, are one
 * symptom, and every phone works out the same list whatever order the items arrived in.
 */
export function listSymptoms(stored: Item[]): ListedSymptom[] {
  const items = [...stored].sort((a, b) => (a.id < b.id ? -1 : 1));
  const keys = new Map(items.map(({ id, name }) => [id, nameKey(name)]));
  const merges = new Map<string, string>();
  for (const { name, mergedInto } of items) {
    const target = mergedInto && keys.get(mergedInto);
    if (target && target !== nameKey(name)) merges.set(nameKey(name), target);
  }
  const groups = new Map<string, { own: Item[]; merged: Item[] }>();
  for (const item of items) {
    const key = finalName(nameKey(item.name), merges);
    const group = groups.get(key) ?? { own: [], merged: [] };
    groups.set(key, group);
    group[key === nameKey(item.name) ? 'own' : 'merged'].push(item);
  }
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, { own, merged }]) =>
      own.slice(0, 1).map(({ id, name }) => ({
        id,
        name,
        hidden: own.every(({ hidden }) => hidden),
        timed: own.some(({ timed }) => timed),
        own,
        merged,
        ids: [...own, ...merged].map((item) => item.id),
      })),
    );
}

export function symptomWithId(list: ListedSymptom[], id?: string): ListedSymptom | undefined {
  return list.find(({ ids }) => id !== undefined && ids.includes(id));
}

/** The symptom that has this name, or that one of this name was merged into. */
export function symptomNamed(list: ListedSymptom[], name: string): ListedSymptom | undefined {
  const key = nameKey(name);
  return list.find(({ own, merged }) =>
    [...own, ...merged].some((item) => nameKey(item.name) === key),
  );
}

type Named = Pick<Saved<'symptomEntry'>, 'symptomId' | 'symptomName'>;

/** An entry's name today. If its list item has not arrived yet, the name it was logged under. */
export function currentName(list: ListedSymptom[], entry: Named): string {
  return symptomWithId(list, entry.symptomId)?.name ?? entry.symptomName;
}

/** One person's entries under today's names, the most logged symptom first. */
export function groupBySymptom<Entry extends Named>(
  list: ListedSymptom[],
  entries: Entry[],
): { name: string; entries: Entry[] }[] {
  return [...groupBy(entries, (entry) => currentName(list, entry))]
    .map(([name, group]) => ({ name, entries: group }))
    .sort((a, b) => b.entries.length - a.entries.length);
}
