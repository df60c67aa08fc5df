import type { EmergencyCard } from '@rare/core/contract/records/emergency';
import { declarationOf, RECORD_KINDS } from '@rare/core/contract/records/kinds';
import { adherenceOf, type Adherence } from '@rare/core/rules/medications/adherence';
import { tally, type Tally } from '@rare/core/rules/groups';
import { dayOf, momentOf } from '@rare/core/rules/local-time';
import { patternOf, type DayRange, type Pattern } from '@rare/core/rules/symptoms/pattern';
import { isArchived, type Regimen } from '@rare/core/rules/medications/regimen';
import { dosesBetween, type Dose } from '@rare/core/rules/medications/schedule';
import { loadEmergencyCard } from '../records/emergency';
import { loadCareEvents, type CareEvents } from '../records/pattern';
import { loadRegimens } from '../records/regimens';
import { getRecord, listRecords } from '../records/store';
import { loadEntriesBySymptom } from '../records/symptoms';
import { isSameClinic, type LocalVisit } from '../records/visits';

export const SUMMARY_KINDS = RECORD_KINDS.filter((kind) => declarationOf(kind).summary !== null);

export interface SummaryMedicine {
  regimen: Regimen;
  adherence: Adherence;
  /** Doses taken as needed or on top of the schedule, which adherence leaves out. */
  extraDoses: number;
  /** The reasons given for skipping it, the commonest first. */
  skipReasons: Tally[];
}

/** One person's records over a range, as their doctor gets them. */
export interface Summary {
  range: DayRange;
  today: string;
  name: string | null;
  card: EmergencyCard | null;
  medicines: SummaryMedicine[];
  adherence: Adherence;
  events: CareEvents;
  symptoms: { name: string; pattern: Pattern }[];
  /** The visit that the summary is for, whose questions it carries. */
  visit: LocalVisit | null;
}

export interface VisitsAround {
  /** From today on: someone in the waiting room is past the booked time. */
  next: LocalVisit | null;
  /** The latest before today with the next one's hospital and department, or else with any. */
  last: LocalVisit | null;
}

export async function loadVisitsAround(
  personId: string | null,
  today: string,
  visitId?: string,
): Promise<VisitsAround> {
  const midnight = momentOf(today).toISOString();
  const [asked, coming, past] = await Promise.all([
    visitId ? getRecord('visit', visitId) : null,
    listRecords('visit', { personId, from: midnight, limit: 30 }),
    listRecords('visit', { personId, before: midnight, newestFirst: true, limit: 30 }),
  ]);
  const next = asked?.personId === personId ? asked : (coming.find(({ done }) => !done) ?? null);
  const alike = next && past.find((visit) => isSameClinic(visit, next));
  return { next, last: alike ?? past[0] ?? null };
}

function skipReasonsOf(doses: Dose[]): Tally[] {
  return tally(doses.flatMap(({ log }) => (log?.state === 'skipped' && log.reason) || []));
}

export async function loadSummary(
  request: { personId: string | null; range: DayRange; visit: LocalVisit | null },
  now: Date,
): Promise<Summary> {
  const { personId, range, visit } = request;
  const [person, card, regimens, events, symptoms] = await Promise.all([
    personId === null ? null : getRecord('person', personId),
    loadEmergencyCard(personId),
    loadRegimens({ personId, ...range }),
    loadCareEvents(personId, range),
    loadEntriesBySymptom(personId, range),
  ]);
  const today = dayOf(now);
  const doses = dosesBetween(regimens, range.from, range.to, now);
  const medicines = regimens.flatMap((regimen) => {
    const own = doses.filter(({ medicationId }) => medicationId === regimen.medication.id);
    const changed = events.changes.some(
      ({ medicationId }) => medicationId === regimen.medication.id,
    );
    if (isArchived(regimen, today) && own.length === 0 && !changed) return [];
    const extraDoses = own.filter(({ asNeeded, state }) => asNeeded && state === 'taken').length;
    return [{ regimen, adherence: adherenceOf(own), extraDoses, skipReasons: skipReasonsOf(own) }];
  });
  return {
    range,
    today,
    name: card?.fullName ?? person?.name ?? null,
    card,
    medicines,
    adherence: adherenceOf(doses),
    events,
    symptoms: symptoms.map(({ name, entries }) => ({ name, pattern: patternOf(entries, range) })),
    visit,
  };
}
