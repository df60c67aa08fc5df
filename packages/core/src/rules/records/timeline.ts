// One person's records of every kind, by day.
import type { Saved } from '../../contract/records/kinds';
import { groupBy } from '../groups';
import { dayOf, momentOf } from '../local-time';
import { offeredAs } from '../measurements/offered';
import type { DoseChange } from '../medications/dose-changes';
import type { Dose } from '../medications/schedule';
import { searchKey } from '../search/keys';

export const TIMELINE_PARTS = ['doses', 'symptoms', 'measurements', 'visits', 'changes'] as const;
export type TimelinePart = (typeof TIMELINE_PARTS)[number];

/** `Marks` is what a device knows of a record beside its body. */
export interface TimelineRecords<Marks = unknown> {
  doses: Dose[];
  /** Under today's names. */
  entries: (Saved<'symptomEntry'> & Marks)[];
  measurements: (Saved<'measurement'> & Marks)[];
  visits: (Saved<'visit'> & Marks)[];
  changes: DoseChange[];
}

interface Place {
  id: string;
  day: string;
  at: number;
}

export type TimelineEvent<Marks = unknown> = Place &
  (
    | { type: 'dose'; dose: Dose }
    | { type: 'routine'; doses: Dose[] }
    | { type: 'entry'; record: Saved<'symptomEntry'> & Marks }
    | { type: 'measurement'; record: Saved<'measurement'> & Marks }
    | { type: 'visit'; record: Saved<'visit'> & Marks }
    | { type: 'change'; change: DoseChange }
  );

export interface TimelineDay<Marks = unknown> {
  /** The day. */
  id: string;
  /** The latest first, then what has no time of its own. */
  events: TimelineEvent<Marks>[];
}

const notesOn = ({ log }: Dose): string[] =>
  [log?.note, log?.reason, log?.lot, log?.site].filter((text) => typeof text === 'string');

/** A dose with nothing to tell but its state. A day's are one line, or they would bury the rest. */
const isRoutine = (dose: Dose): boolean =>
  !dose.asNeeded &&
  dose.otherLogs.length === 0 &&
  !dose.log?.planned &&
  !dose.log?.entryId &&
  notesOn(dose).length === 0;

function doseEvents<Marks>(doses: Dose[]): TimelineEvent<Marks>[] {
  const settled = doses.filter(({ state }) => state !== 'open');
  const alone = (dose: Dose): TimelineEvent<Marks> => {
    const at = dose.log?.state === 'taken' ? Date.parse(dose.log.at) : dose.dueAt.getTime();
    return { type: 'dose', id: dose.id, day: dose.date, at, dose };
  };
  const routine = [...groupBy(settled.filter(isRoutine), ({ date }) => date)].map(
    ([day, ofDay]): TimelineEvent<Marks> =>
      ofDay.length === 1 ? alone(ofDay[0]) : { type: 'routine', id: day, day, at: 0, doses: ofDay },
  );
  return [...routine, ...settled.filter((dose) => !isRoutine(dose)).map(alone)];
}

function textsOf(event: TimelineEvent): (string | null | undefined)[] {
  switch (event.type) {
    case 'dose':
      return notesOn(event.dose);
    case 'routine':
      return [];
    case 'entry': {
      const { symptomName, note, triggers, sites } = event.record;
      return [symptomName, note, ...triggers, ...(sites ?? [])];
    }
    case 'measurement': {
      const { name, note } = event.record;
      return [name, offeredAs(name)?.en, offeredAs(name)?.ko, note];
    }
    case 'visit': {
      const { hospitalName, department, notes, questions } = event.record;
      return [hospitalName, department, notes, ...questions.map(({ text }) => text)];
    }
    case 'change':
      return [event.change.name];
  }
}

/** Every word must be found, as a part of any of the event's texts. */
function matcherOf(search: string): (event: TimelineEvent) => boolean {
  const words = search.split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  const keys = words.map((word) => ({ word, key: searchKey(word) }));
  return (event) => {
    const texts = textsOf(event).filter((text) => typeof text === 'string');
    const found = texts.map(searchKey).join(' ');
    // A sign or an emoji has no key, and is looked for as it is.
    return keys.every(({ word, key }) => (key ? found.includes(key) : texts.join().includes(word)));
  };
}

function placed(id: string, moment: Date | string): Place {
  const date = new Date(moment);
  return { id, day: dayOf(date), at: date.getTime() };
}

/** The days that hold something, the latest first. */
export function timelineOf<Marks>(
  { doses, entries, measurements, visits, changes }: TimelineRecords<Marks>,
  search = '',
): TimelineDay<Marks>[] {
  const events = doseEvents<Marks>(doses);
  for (const record of entries)
    events.push({ type: 'entry', record, ...placed(record.id, record.occurredAt) });
  for (const record of measurements)
    events.push({ type: 'measurement', record, ...placed(record.id, record.at) });
  for (const record of visits)
    events.push({ type: 'visit', record, ...placed(record.id, record.at) });
  for (const [place, change] of changes.entries())
    events.push({ type: 'change', change, ...placed(`change:${place}`, momentOf(change.date)) });
  const found = events.filter(matcherOf(search)).sort((a, b) => b.at - a.at);
  return [...groupBy(found, ({ day }) => day)]
    .map(([id, ofDay]) => ({ id, events: ofDay }))
    .sort((a, b) => (a.id < b.id ? 1 : -1));
}
