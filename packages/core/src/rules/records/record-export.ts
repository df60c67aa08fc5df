import { declarationOf, RECORD_FORMAT, RECORD_KINDS } from '../../contract/records/kinds';
import type { RecordKind, Saved } from '../../contract/records/kinds';
import type { Rhythm } from '../../contract/records/medications';
import type { StampedRecord } from '../../contract/records/sync';
import { dayOf, shiftDay, timeOf } from '../local-time';
import {
  currentSchedule,
  doseTextOf,
  latestSchedule,
  regimensOf,
  statusOf,
} from '../medications/regimen';
import { timesOf, type Regimen } from '../medications/regimen';
import { dosesBetween } from '../medications/schedule';
import { currentName, listSymptoms } from '../symptoms/symptom-list';

export const EXPORT_NAME = 'rare-community-records';
export const EXPORT_VERSION = 1;

/** Bounds the work of deriving missed doses: fifty medications for ten years. */
const MAX_MEDICATION_DAYS = 182_500;

type Owned<Row> = Row & { userId: string };

export type ExportedMedication = Owned<Saved<'medication'>> & {
  doseText: string;
  times: string[];
  rhythm: Rhythm;
  startDate: string;
  endDate: string | null;
  active: boolean;
};

export interface ExportedDose extends Pick<Saved<'dose'>, 'note' | 'lot' | 'site' | 'entryId'> {
  medicationId: string;
  /** A wall-clock time, with no offset: a dose is due wherever its member is. */
  scheduledAt: string;
  state: 'taken' | 'skipped' | 'missed';
  /** The amount really given. `plannedDoseText` is there where that was not the one due. */
  doseText: string | null;
  plannedDoseText?: string;
  actedAt: string | null;
  reason: string | null;
  asNeeded: boolean;
}

/** The named lists are for reading. An import uses `records` alone, which holds everything. */
export type RecordSections = {
  recordFormat: number;
  people: Saved<'person'>[];
  medications: ExportedMedication[];
  /** Missed doses are listed from this day on. */
  missedFrom: string;
  doseLogs: ExportedDose[];
  visits: Owned<Saved<'visit'>>[];
  symptomEntries: Owned<Saved<'symptomEntry'>>[];
  measurements: Saved<'measurement'>[];
  renewals: Saved<'renewal'>[];
  records: StampedRecord[];
};

function sortedBy<Row>(rows: Row[], keyOf: (row: Row) => string): Row[] {
  return rows.sort((a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)));
}

function medicationOf(regimen: Regimen, userId: string, today: string): ExportedMedication {
  const schedule = currentSchedule(regimen, today);
  const { rhythm, startDate, endDate } = schedule;
  const active = ['active', 'upcoming'].includes(statusOf(regimen, today));
  const doseText = doseTextOf(schedule);
  const times = timesOf(schedule);
  return { ...regimen.medication, userId, doseText, times, rhythm, startDate, endDate, active };
}

function loggedDose(log: Saved<'dose'>): ExportedDose {
  const { medicationId, date, time, state, doseText, at, reason, asNeeded } = log;
  const scheduledAt = `${date}T${time ?? timeOf(new Date(at))}:00`;
  const { planned, note, lot, site, entryId } = log;
  const details = { plannedDoseText: planned?.doseText, note, lot, site, entryId };
  return { medicationId, scheduledAt, state, doseText, actedAt: at, reason, asNeeded, ...details };
}

function missedDoses(regimen: Regimen, earliest: string, now: Date): ExportedDose[] {
  const { state, fromDate } = latestSchedule(regimen);
  const from = [regimen.medication.enteredOn, earliest].sort()[1] ?? earliest;
  const to = state !== 'active' && fromDate < dayOf(now) ? fromDate : dayOf(now);
  return dosesBetween([regimen], from, to, now)
    .filter((dose) => dose.state === 'missed')
    .map(({ medicationId, date, time, doseText }) => ({
      medicationId,
      scheduledAt: `${date}T${time}:00`,
      state: 'missed',
      doseText,
      actedAt: null,
      reason: null,
      asNeeded: false,
    }));
}

/** Deletions are left out, so that importing a file never removes anything. */
export function recordSections(all: StampedRecord[], userId: string, now: Date): RecordSections {
  const records = all.filter(({ body }) => body !== null);
  const saved = <Kind extends RecordKind>(wanted: Kind): Saved<Kind>[] =>
    records
      .filter(({ kind }) => kind === wanted)
      .map(({ id, body }) => ({ id, ...body }) as Saved<Kind>);

  const today = dayOf(now);
  const logs = saved('dose');
  const people = saved('person');
  const regimens = regimensOf(
    saved('medication'),
    saved('schedule'),
    saved('scheduleChange'),
    logs,
  );
  const reach = shiftDay(today, -Math.floor(MAX_MEDICATION_DAYS / (regimens.length || 1)));
  const [firstEntered = today] = regimens.map(({ medication }) => medication.enteredOn).sort();
  const missedFrom = firstEntered > reach ? firstEntered : reach;
  const missed = regimens.flatMap((regimen) => missedDoses(regimen, missedFrom, now));

  const items = saved('symptom');
  const symptomLists = new Map(
    [null, ...people.map(({ id }) => id)].map((whose) => [
      whose,
      listSymptoms(items.filter(({ personId }) => personId === whose)),
    ]),
  );
  const entries = saved('symptomEntry').map((entry) => ({
    ...entry,
    userId,
    symptomName: currentName(symptomLists.get(entry.personId) ?? [], entry),
  }));

  const worded = {
    medications: regimens.map((regimen) => medicationOf(regimen, userId, today)),
    missedFrom,
    doseLogs: sortedBy([...logs.map(loggedDose), ...missed], (dose) => dose.scheduledAt),
    visits: sortedBy(saved('visit'), ({ at }) => at).map((visit) => ({ ...visit, userId })),
    symptomEntries: sortedBy(entries, ({ occurredAt }) => occurredAt),
    measurements: sortedBy(saved('measurement'), ({ at }) => at),
    renewals: sortedBy(saved('renewal'), ({ endDate }) => endDate),
  };
  // A kind's list is its records as they are, unless it is put in plainer words above.
  const plain = RECORD_KINDS.flatMap((kind) => {
    const name = declarationOf(kind).exportAs;
    return name === null || name in worded ? [] : [[name, saved(kind)] as const];
  });
  return { recordFormat: RECORD_FORMAT, ...Object.fromEntries(plain), people, ...worded, records };
}

/** The export file: JSON with a line for each item, so that years of records stay legible. */
export function exportFile(sections: RecordSections, now: Date): string {
  const head = { format: EXPORT_NAME, version: EXPORT_VERSION, exportedAt: now.toISOString() };
  const print = (value: unknown): string =>
    Array.isArray(value) && value.length > 0
      ? `[\n${value.map((item) => `    ${JSON.stringify(item)}`).join(',\n')}\n  ]`
      : JSON.stringify(value);
  const members = Object.entries({ ...head, ...sections });
  return `{\n${members.map(([name, value]) => `  "${name}": ${print(value)}`).join(',\n')}\n}\n`;
}
