import type * as z from 'zod';
import type { EarlierDraft } from './drafts';

/** A field's label, and how its value reads where that is not plain from the value. */
type Described<Value> = string | [label: string, word: (value: Value) => string];
export type Descriptions<Values> = { [Name in keyof Values]?: Described<Values[Name]> };

/** A field that was changed both in the form and underneath it. */
export interface Clash {
  name: string;
  described?: Described<unknown>;
  mine: unknown;
  theirs: unknown;
  keepMine(): void;
  takeTheirs(): void;
}

export interface Sending<Values, Input> {
  /** For a new thing. It is the same on every try, also after a restart. */
  id: string;
  /** The server's version that the values were merged with; 0 for a new thing. */
  version: number;
  /** The fields of the input that differ from what is stored. All of them for a new thing. */
  changed: Partial<Input>;
  /** The same of the form's own values. */
  typed: Partial<Values>;
  /** The stored values that they were merged with. Missing for a new thing. */
  stored?: Values;
}

export interface Copy<Values> {
  /** The values as they are stored now. Fields that were not typed in follow them. */
  stored: Values;
  version?: number;
}

/** A form has either `stored` or `initialValues`. */
interface Subject<Values> extends Partial<Copy<Values>> {
  /** Where a new thing starts. Read once. */
  initialValues?: Values;
  /** Gets the server's copy after it has refused a save as stale. */
  refetch?(): Promise<Copy<Values>>;
}

export type FormOptions<Values, Schema extends z.ZodType> = Subject<Values> & {
  /** The contract's own schema, so that form and server agree. */
  schema: Schema;
  /** Turns what was typed into the schema's input, such as text into numbers. */
  toInput?(values: Values): unknown;
  /**
   * A thrown `ApiError` lands beside the fields that it names, and what was typed stays. So it
   * does on a result of `false`, which says that nothing was saved after all.
   */
  onSubmit(
    input: z.output<Schema>,
    values: Values,
    sending: Sending<Values, z.output<Schema>>,
  ): Promise<unknown>;
  /** Keeps unsent changes on the device, for this account. The name says whose and where. */
  draft?: string;
  earlierDraft?: NoInfer<EarlierDraft<Values>>;
  /** How fields are named when two versions are compared. */
  describe?: NoInfer<Descriptions<Values>>;
};

/**
 * The options of a form on a thing on the server, or on a new one where there is no `copy`.
 * `load` fetches the thing anew, into the query that `copy` comes from.
 */
export function editing<Thing extends { version: number }, Values>(
  copy: Thing | undefined,
  valuesOf: (thing: NoInfer<Thing>) => Values,
  load: (thing: Thing) => Promise<Thing>,
  blank?: Values,
): Subject<Values> {
  if (!copy) return { initialValues: blank };
  const copyOf = (thing: Thing): Copy<Values> => ({
    stored: valuesOf(thing),
    version: thing.version,
  });
  return { ...copyOf(copy), refetch: async () => copyOf(await load(copy)) };
}
