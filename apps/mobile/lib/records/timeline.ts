import type { RecordKind } from '@rare/core/contract/records/kinds';
import { dayOf, shiftDay } from '@rare/core/rules/local-time';
import { doseChanges } from '@rare/core/rules/medications/dose-changes';
import { regimensOf } from '@rare/core/rules/medications/regimen';
import { dosesBetween, type Dose } from '@rare/core/rules/medications/schedule';
import { timelineOf, type TimelineDay, type TimelinePart } from '@rare/core/rules/records/timeline';
import { lastDays, momentsOf, type DayRange } from '@rare/core/rules/symptoms/pattern';
import { currentName } from '@rare/core/rules/symptoms/symptom-list';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { loadRegimens, MEDICATION_KINDS } from './regimens';
import type { Local } from './rows';
import { listRecords } from './store';
import { loadSymptoms } from './symptoms';
import { useRecordsQuery } from './use-records';

export type SyncState = Pick<Local<RecordKind>, 'pending' | 'refused'>;

export interface TimelineRequest {
  personId: string | null;
  /** Null is every part. */
  part: TimelinePart | null;
  search: string;
  today: string;
  /** Before this day the logs have yet to arrive, so no dose is called missed. */
  missedFrom: string;
}

interface Page {
  days: TimelineDay<SyncState>[];
  /** The last day of the next page. */
  next?: string;
}

const KINDS: RecordKind[] = [
  ...MEDICATION_KINDS,
  'symptom',
  'symptomEntry',
  'measurement',
  'visit',
];
const FIRST_SPAN_DAYS = 7;
const LONGEST_SPAN_DAYS = 366;
/** A page reaches back until it has this many, which fill a screen. */
const LEAST_EVENTS = 12;

/** A day before which the person has no record. */
async function firstRecordDay(personId: string | null, today: string): Promise<string> {
  const oldest = { personId, limit: 1 };
  const [[dose], [entry], [measurement], [visit]] = await Promise.all([
    listRecords('dose', { limit: 1 }),
    listRecords('symptomEntry', oldest),
    listRecords('measurement', oldest),
    listRecords('visit', oldest),
  ]);
  const days = [entry?.occurredAt, measurement?.at, visit?.at].map(
    (at) => at && dayOf(new Date(at)),
  );
  return [dose?.date, ...days].reduce<string>((a, b) => (b && b < a ? b : a), today);
}

async function loadPage(request: TimelineRequest, lastDay: string): Promise<Page> {
  const { personId, part, search, today, missedFrom } = request;
  const [medications, schedules, revisions, symptoms, firstRecorded] = await Promise.all([
    listRecords('medication', { personId }),
    listRecords('schedule'),
    listRecords('scheduleChange'),
    loadSymptoms(personId),
    firstRecordDay(personId, today),
  ]);
  const allChanges = doseChanges(regimensOf(medications, schedules, revisions, []));
  const [firstDay = today] = [firstRecorded, allChanges[0]?.date ?? today].sort();

  const loadDoses = async ({ from, to }: DayRange): Promise<Dose[]> => {
    if (search) {
      // A search can only find a dose that has a note, and reading the others is what takes time.
      const noted = await listRecords('dose', { from, before: shiftDay(to, 1), noted: true });
      const regimens = regimensOf(medications, schedules, revisions, noted);
      return dosesBetween(
        regimens.filter(({ logs }) => logs.length > 0),
        from,
        to,
        new Date(),
      );
    }
    const doses = dosesBetween(await loadRegimens({ personId, from, to }), from, to, new Date());
    return doses.filter(({ log, date }) => log || date >= missedFrom);
  };
  const only = async <Item>(wanted: TimelinePart, load: () => Item[] | Promise<Item[]>) =>
    part === null || part === wanted ? load() : [];
  const loadDays = async (range: DayRange): Promise<Page['days']> => {
    const filter = { personId, ...momentsOf(range) };
    const [doses, logged, measurements, visits, changes] = await Promise.all([
      only('doses', () => loadDoses(range)),
      only('symptoms', () => listRecords('symptomEntry', filter)),
      only('measurements', () => listRecords('measurement', filter)),
      only('visits', () => listRecords('visit', filter)),
      only('changes', () =>
        allChanges.filter(({ date }) => date >= range.from && date <= range.to),
      ),
    ]);
    const entries = logged.map((entry) => ({
      ...entry,
      symptomName: currentName(symptoms, entry),
    }));
    return timelineOf<SyncState>({ doses, entries, measurements, visits, changes }, search);
  };

  // The spans double, so that a quiet year or a rare word takes few trips.
  const days: Page['days'] = [];
  let to = lastDay;
  for (let span = FIRST_SPAN_DAYS; to >= firstDay; span = Math.min(2 * span, LONGEST_SPAN_DAYS)) {
    if (days.flatMap(({ events }) => events).length >= LEAST_EVENTS) return { days, next: to };
    const range = lastDays(span, to);
    days.push(...(await loadDays(range)));
    to = shiftDay(range.from, -1);
  }
  return { days };
}

/** One person's days up to today, the latest first and a page at a time, for `ListScreen`. */
export function useTimeline(request: TimelineRequest): UseInfiniteQueryResult<Page['days']> {
  return useInfiniteQuery({
    ...useRecordsQuery(KINDS, ['timeline', request]),
    initialPageParam: request.today,
    queryFn: ({ pageParam }) => loadPage(request, pageParam),
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.days),
  });
}
