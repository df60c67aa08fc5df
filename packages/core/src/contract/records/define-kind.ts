import type * as z from 'zod';

/** The parts of the doctor's summary. */
export type SummaryPart = 'person' | 'medicines' | 'symptoms' | 'measurements' | 'visits';

/** How two devices' changes combine. A field that is not named here merges alone. */
export interface MergeRules<Field extends string = string> {
  /** Lists of objects, whose items merge one by one. */
  lists?: readonly Field[];
  /** Fields that only make sense together, and so win or lose as one value. */
  together?: readonly (readonly Field[])[] | 'all';
  /**
   * Every device gives the record the same id, so two of them can each begin it. Its first save is
   * an edit, and writes only what was filled in.
   */
  startsBlank?: boolean;
}

/** All that storage, sync, deletion, the export and the summary need to know of a kind. */
export interface KindDeclaration<Body = z.ZodType, Field extends string = string> {
  body: Body;
  /** The day or moment that orders and filters the records. */
  time: Field | null;
  /** `byAge` for a kind that piles up: a new device fetches its recent records first. */
  arrives: 'first' | 'byAge';
  /** The record that it is written under, and is deleted with. */
  parent: { kinds: readonly string[]; field: Field } | null;
  /** Whose it is: by its own `personId`, its parent's, or because it is the person. */
  person: 'own' | 'parent' | 'self';
  merge: MergeRules<Field>;
  /** Its readable list in the export. Null if another list tells of it. `records` holds them all. */
  exportAs: string | null;
  /** The part of the doctor's summary that reads it. */
  summary: SummaryPart | null;
}

type FieldOf<Body extends z.ZodType> = keyof z.output<Body> & string;

export function defineKind<Body extends z.ZodType>(
  declaration: KindDeclaration<Body, NoInfer<FieldOf<Body>>>,
): KindDeclaration<Body> {
  return declaration;
}
