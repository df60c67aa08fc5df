// What was typed into a form, apart from the values under it, so that those may change meanwhile.
import { tidyText } from '@rare/core/rules/text/text';

export interface Edits<Values> {
  typed: Partial<Values>;
  /** What each typed field held before. Missing where a draft did not keep it. */
  over: Partial<Values>;
  /** The name of a new thing, from the first try to send it. */
  id?: string;
}

export const NO_EDITS = { typed: {}, over: {} };

function asSaved(_key: string, value: unknown): unknown {
  if (typeof value === 'string') return tidyText(value);
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Equal once saved, which tidies text and keeps no order of keys. */
export function isSameOnceSaved(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a, asSaved) === JSON.stringify(b, asSaved);
}

export const namesOf = <Values extends object>(values: Values): (keyof Values & string)[] =>
  Object.keys(values) as (keyof Values & string)[];

export function pick<Values>(values: Partial<Values>, names: (keyof Values)[]): Partial<Values> {
  return Object.fromEntries(names.map((name) => [name, values[name]])) as Partial<Values>;
}

export interface Merged<Values> {
  values: Values;
  /** The fields that a save would change. */
  changed: (keyof Values & string)[];
  /** Those of them that were also changed underneath. */
  clashing: (keyof Values & string)[];
}

export function merge<Values extends object>(
  stored: Values,
  { typed, over }: Edits<Values>,
): Merged<Values> {
  const moved = (name: keyof Values): boolean => !isSameOnceSaved(stored[name], over[name]);
  // A field that was typed back to what it held follows the stored value again.
  const standing = namesOf(typed).filter(
    (name) => !moved(name) || !isSameOnceSaved(typed[name], over[name]),
  );
  const changed = standing.filter((name) => !isSameOnceSaved(typed[name], stored[name]));
  const values = { ...stored, ...pick(typed, standing) };
  return { values, changed, clashing: changed.filter(moved) };
}

export function withTyped<Values extends object>(
  stored: Values,
  edits: Edits<Values>,
  change: Partial<Values>,
): Edits<Values> {
  const { changed } = merge(stored, edits);
  const begun = namesOf(change).filter((name) => !changed.includes(name));
  return {
    ...edits,
    typed: { ...edits.typed, ...change },
    over: { ...edits.over, ...pick(stored, begun) },
  };
}

/** From now on these fields count as typed over the given values. */
export function rebased<Values>(edits: Edits<Values>, over: Partial<Values>): Edits<Values> {
  return { ...edits, over: { ...edits.over, ...over } };
}
