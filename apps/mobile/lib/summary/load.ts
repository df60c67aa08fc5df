import type { EmergencyCard } from '@rare/core/contract/records/emergency';
import { declarationOf, RECORD_KINDS } from '@rare/core/contract/records/kinds';
import type { Saved } from '@rare/core/contract/records/kinds';
import { adherenceOf, type Adherence } from '@rare/core/rules/medications/adherence';
import { groupBy, tally, type Tally } from '@rare/core/rules/groups';
import { dayOf, momentOf, shiftDay } from '@rare/core/rules/local-time';
import { MAX_SUMMARY_DAYS } from '@rare/core/contract/records/summary';
import { extremesOf, type Reading } from '@rare/core/rules/measurements/chart';
import { storedRange, type ReferenceRange } from '@rare/core/rules/measurements/values';
import type { DoseChange } from '@rare/core/rules/medications/dose-changes';
import { episodesIn, episodesOf, type Episodes } from '@rare/core/rules/symptoms/episodes';
import { momentsOf, patternOf, rangeBefore } from '@rare/core/rules/symptoms/pattern';
import type { DayRange, Pattern } from '@rare/core/rules/symptoms/pattern';
import { symptomNamed } from '@rare/core/rules/symptoms/symptom-list';
import { isArchived, type Regimen } from '@rare/core/rules/medications/regimen';
import { dosesBetween, type Dose } from '@rare/core/rules/medications/schedule';
import { loadEmergencyCard } from '../records/emergency';
import { loadReadings, loadSeries } from '../records/measurements';
import { loadCareEvents, type CareEvents } from '../records/pattern';
import { loadRegimens } from '../records/regimens';
import { getRecord, listRecords } from '../records/store';
import { loadEntriesBySymptom, loadSymptoms } from '../records/symptoms';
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

/** An entry under today's name, with the doses that were given for it. */
export type SummaryEntry = Saved<'symptomEntry'> & { treatedWith: Dose[] };

export interface SummarySymptom {
  name: string;
  isTimed: boolean;
  pattern: Pattern;
  episodes: Episodes;
  /** How often it was logged in as many days before. Null if those days have yet to arrive. */
  totalBefore: number | null;
  rescueDoses: number;
}

/** One name in one unit, as it stood at the end of the range. */
export interface SummarySeries {
  name: string;
  unit: string | null;
  /** All of them until then, oldest first. */
  readings: Reading[];
  inRange: Reading[];
  last: Reading;
  previous?: Reading;
  /** Of the range, if it has several. */
  extremes: ReturnType<typeof extremesOf>;
  range: ReferenceRange | null;
}

export interface SummaryRequest {
  personId: string | null;
  range: DayRange;
  visit: LocalVisit | null;
  /** Notes are often private, so they are printed only when asked for. */
  withNotes: boolean;
  /** Older doses and entries are still on their way to this device. */
  behind: boolean;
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
  /** Timed ones first, then the most logged. */
  symptoms: SummarySymptom[];
  /** Oldest first. */
  entries: SummaryEntry[];
  doses: Dose[];
  /** The latest measured first. */
  series: SummarySeries[];
  /** Those from before the range too, since a measurement is charted over years. */
  allChanges: DoseChange[];
  measurements: Saved<'measurement'>[];
  withNotes: boolean;
  /** The visit that the summary is for, whose questions it carries. */
  visit: LocalVisit | null;
}

export interface VisitsAround {
  /** From today on: someone in the waiting room is past the booked time. */
  next: LocalVisit | null;
  /** The latest earlier one that was marked done, at the next one's clinic or else at any. */
  last: LocalVisit | null;
}

export async function loadVisitsAround(
  personId: string | null,
  today: string,
  visitId?: string,
): Promise<VisitsAround> {
  const midnight = momentOf(today).toISOString();
  const from = momentOf(shiftDay(today, -MAX_SUMMARY_DAYS)).toISOString();
  const [asked, coming, earlier] = await Promise.all([
    visitId ? getRecord('visit', visitId) : null,
    listRecords('visit', { personId, from: midnight, limit: 30 }),
    listRecords('visit', { personId, from, before: midnight, newestFirst: true }),
  ]);
  const next = asked?.personId === personId ? asked : (coming.find(({ done }) => !done) ?? null);
  const past = earlier.filter(({ done, at }) => done && (!next || at < next.at));
  const alike = next && past.find((visit) => isSameClinic(visit, next));
  return { next, last: alike ?? past[0] ?? null };
}

function skipReasonsOf(doses: Dose[]): Tally[] {
  return tally(doses.flatMap(({ log }) => (log?.state === 'skipped' && log.reason) || []));
}

/** A value from before the range counts for a year, since many tests are taken only at visits. */
async function loadSeriesUntil(personId: string | null, range: DayRange): Promise<SummarySeries[]> {
  const { from, before } = momentsOf(range);
  const oldest = momentOf(shiftDay(range.to, -MAX_SUMMARY_DAYS)).toISOString();
  const found: SummarySeries[] = [];
  for (const series of await loadSeries(personId)) {
    const { name, unit, at, referenceRange } = series.latest;
    const readings = (await loadReadings(series)).filter((reading) => reading.at < before);
    const last = readings.at(-1);
    if (!last || last.at < oldest) continue;
    const inRange = readings.filter((reading) => reading.at >= from);
    found.push({
      ...{ name, unit, readings, inRange, last },
      previous: readings.at(-2),
      extremes: inRange.length > 1 ? extremesOf(inRange) : null,
      range: last.at === at ? storedRange(referenceRange) : null,
    });
  }
  return found.sort((a, b) => Date.parse(b.last.at) - Date.parse(a.last.at));
}

async function loadSymptomParts(
  { personId, range, behind }: SummaryRequest,
  doses: Dose[],
): Promise<Pick<Summary, 'symptoms' | 'entries'>> {
  const [list, logged, earlier] = await Promise.all([
    loadSymptoms(personId),
    loadEntriesBySymptom(personId, range),
    loadEntriesBySymptom(personId, rangeBefore(range)),
  ]);
  const given = groupBy(
    doses.filter(({ state }) => state === 'taken'),
    ({ log }) => log?.entryId ?? '',
  );
  const treatmentOf = ({ id }: { id: string }): Dose[] => given.get(id) ?? [];
  const symptoms = logged.map(({ name, entries }) => ({
    name,
    isTimed: symptomNamed(list, name)?.own.some(({ timed }) => timed) ?? false,
    pattern: patternOf(entries, range),
    episodes: episodesOf(entries, range),
    totalBefore: behind
      ? null
      : episodesIn(earlier.find((one) => one.name === name)?.entries ?? []),
    rescueDoses: entries.flatMap(treatmentOf).length,
  }));
  const entries = logged.flatMap(({ name, entries: own }) =>
    own.map((entry) => ({ ...entry, symptomName: name, treatedWith: treatmentOf(entry) })),
  );
  return {
    symptoms: symptoms.sort((a, b) => Number(b.isTimed) - Number(a.isTimed)),
    entries: entries.sort((a, b) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt)),
  };
}

export async function loadSummary(request: SummaryRequest, now: Date): Promise<Summary> {
  const { personId, range, visit, withNotes } = request;
  const [person, card, regimens, events, allEvents, series, measurements] = await Promise.all([
    personId === null ? null : getRecord('person', personId),
    loadEmergencyCard(personId),
    loadRegimens({ personId, ...range }),
    loadCareEvents(personId, range),
    loadCareEvents(personId, { from: '1900-01-01', to: range.to }),
    loadSeriesUntil(personId, range),
    listRecords('measurement', { personId, ...momentsOf(range) }),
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
    ...(await loadSymptomParts(request, doses)),
    doses,
    series,
    allChanges: allEvents.changes,
    measurements,
    withNotes,
    visit,
  };
}
