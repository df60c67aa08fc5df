import type * as z from 'zod';
import { emergencyCard } from './emergency';
import { doseLog, medication, refill, schedule } from './medications';
import { person } from './people';
import { scheduleChange } from './schedule-changes';
import { symptom, symptomEntry } from './symptoms';
import { visit } from './visits';

/** Sent with every sync. Raise it when an older app could misread or strip a body. */
export const RECORD_FORMAT = 1;

export const RECORD_BODIES = {
  person,
  medication,
  schedule,
  scheduleChange,
  dose: doseLog,
  refill,
  visit,
  symptom,
  symptomEntry,
  emergencyCard,
};

export type RecordKind = keyof typeof RECORD_BODIES;
export type RecordBody<Kind extends RecordKind> = z.output<(typeof RECORD_BODIES)[Kind]>;

/** A record as rules and screens see it: its body with its id. */
export type Saved<Kind extends RecordKind> = RecordBody<Kind> & { id: string };

/** A new body for a record, or null to delete it. */
export type RecordWrite = {
  [Kind in RecordKind]: {
    kind: Kind;
    id: string;
    body: z.input<(typeof RECORD_BODIES)[Kind]> | null;
  };
}[RecordKind];
