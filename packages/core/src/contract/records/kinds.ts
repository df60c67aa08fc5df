import type * as z from 'zod';
import type { KindDeclaration } from './define-kind';
import { emergencyCardKind } from './emergency';
import { measurementKind } from './measurements';
import { medicationKinds } from './medication-kinds';
import { personKind } from './people';
import { photoKind } from './photos';
import { renewalKind } from './renewals';
import { symptomEntryKind, symptomKind } from './symptoms';
import { visitKind } from './visits';

/** Sent with every sync. Raise it with each new kind or field, which an older server would drop. */
export const RECORD_FORMAT = 2;
/** Whole records under one stamp. */
export const OLDEST_RECORD_FORMAT = 1;

const KINDS = {
  person: personKind,
  ...medicationKinds,
  visit: visitKind,
  symptom: symptomKind,
  symptomEntry: symptomEntryKind,
  emergencyCard: emergencyCardKind,
  photo: photoKind,
  measurement: measurementKind,
  renewal: renewalKind,
};

export type RecordKind = keyof typeof KINDS;
export type RecordBody<Kind extends RecordKind> = z.output<(typeof KINDS)[Kind]['body']>;
export type RecordInput<Kind extends RecordKind> = z.input<(typeof KINDS)[Kind]['body']>;

export const RECORD_KINDS = Object.keys(KINDS) as RecordKind[];

/** False for a kind that a newer app wrote, which this one keeps and passes on. */
export function isKnownKind(kind: string): kind is RecordKind {
  return RECORD_KINDS.includes(kind as RecordKind);
}

export function declarationOf(kind: RecordKind): KindDeclaration;
export function declarationOf(kind: string): KindDeclaration | undefined;
export function declarationOf(kind: string): KindDeclaration | undefined {
  return isKnownKind(kind) ? KINDS[kind] : undefined;
}

export interface Filing {
  time: string | null;
  parentId: string | null;
  personId: string | null;
}

/** Where a record belongs. A kind that is not known here still names its person the usual way. */
export function filingOf(record: { kind: string; body: Record<string, unknown> | null }): Filing {
  const { time, parent } = declarationOf(record.kind) ?? {};
  const read = (field?: string | null): string | null => {
    const value = field && record.body?.[field];
    return typeof value === 'string' ? value : null;
  };
  return { time: read(time), parentId: read(parent?.field), personId: read('personId') };
}

/** A record as rules and screens see it: its body with its id. */
export type Saved<Kind extends RecordKind> = RecordBody<Kind> & { id: string };

/** A new record, or null to delete one with all that is under it. */
export type RecordWrite =
  | { [Kind in RecordKind]: { kind: Kind; id: string; body: RecordInput<Kind> | null } }[RecordKind]
  | { kind: RecordKind; id: string; body: null };

/** `from` is what the person saw and `to` what they made of it. Only the difference is written. */
export type RecordEdit = {
  [Kind in RecordKind]: {
    kind: Kind;
    id: string;
    from: Partial<RecordBody<Kind>>;
    to: Partial<RecordInput<Kind>>;
  };
}[RecordKind];
