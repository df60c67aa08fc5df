import type { Saved } from '@rare/core/contract/records/kinds';
import { durationOf, secondsOf } from '@rare/core/rules/symptoms/episodes';
import { readNumber, UnreadNumber } from '@rare/core/rules/text/numbers';
import { isBlank, tidyText } from '@rare/core/rules/text/text';
import { isSameOnceSaved } from '../../../lib/forms/edits';
import type { NewPhoto } from '../../../lib/photos/photos';
import { toDayAndTime, toInstant, type DayAndTime } from '../../common/forms/WhenField';
import { detailsInput, type DetailValues } from '../../doses/DetailFields';

export interface EntryValues {
  personId: string | null;
  symptomName: string;
  severity: string;
  /** Null is the moment of saving. */
  occurredAt: DayAndTime | null;
  durationMin: string;
  durationSec: string;
  count: string;
  note: string;
  triggers: string[];
  otherTrigger: string;
  sites: string[];
  otherSite: string;
  /** Null leaves the symptom's timer as it is. */
  timed: boolean | null;
  /** A dose to record with the entry. A null time is the entry's. */
  treatment: { medicationId: string; at: DayAndTime | null; details: DetailValues } | null;
  /** Those of a new entry. A saved one's are records. */
  photos: NewPhoto[];
}

type Entry = Saved<'symptomEntry'>;

export function valuesOf(personId: string | null, symptomName: string, entry?: Entry): EntryValues {
  const seconds = (entry && secondsOf(entry)) ?? 0;
  return {
    personId,
    symptomName,
    severity: String(entry?.severity ?? ''),
    occurredAt: entry ? toDayAndTime(entry.occurredAt) : null,
    durationMin: String(Math.floor(seconds / 60) || ''),
    durationSec: String(seconds % 60 || ''),
    count: String(entry?.count ?? ''),
    note: entry?.note ?? '',
    triggers: entry?.triggers ?? [],
    otherTrigger: '',
    sites: entry?.sites ?? [],
    otherSite: '',
    timed: null,
    treatment: null,
    photos: [],
  };
}

/** Minutes and seconds add up. A half that is wrong goes on as typed, to be named beside its box. */
function durationInput(values: EntryValues): object {
  const minutes = readNumber(values.durationMin, 'whole');
  const seconds = readNumber(values.durationSec, 'whole');
  const typed = { durationMin: minutes, durationSec: seconds };
  if (minutes instanceof UnreadNumber || seconds instanceof UnreadNumber) return typed;
  const total = (minutes ?? 0) * 60 + (seconds ?? 0);
  return total === 0 || Math.min(minutes ?? 0, seconds ?? 0) < 0 ? typed : durationOf(total);
}

function tagsOf(chosen: string[], other: string): string[] {
  return [...new Set([...chosen, tidyText(other)])].filter((tag) => !isBlank(tag));
}

function momentOf(chosen: DayAndTime | null, entry?: Entry): string | null {
  if (!chosen) return new Date().toISOString();
  // The field shows minutes, and the entry keeps its seconds.
  return entry && isSameOnceSaved(chosen, toDayAndTime(entry.occurredAt))
    ? entry.occurredAt
    : toInstant(chosen);
}

export function toEntryInput(values: EntryValues, entry?: Entry): object {
  const { personId, symptomName, note, treatment } = values;
  const occurredAt = momentOf(values.occurredAt, entry);
  const sites = tagsOf(values.sites, values.otherSite);
  return {
    personId,
    symptomName,
    severity: readNumber(values.severity, 'whole'),
    occurredAt,
    ...durationInput(values),
    count: readNumber(values.count, 'whole'),
    sites: sites.length > 0 ? sites : null,
    note,
    triggers: tagsOf(values.triggers, values.otherTrigger),
    treatment: treatment && {
      medicationId: treatment.medicationId,
      at: treatment.at ? toInstant(treatment.at) : occurredAt,
      details: detailsInput(treatment.details),
    },
  };
}
