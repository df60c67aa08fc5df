import type { Saved } from '../../contract/records/kinds';
import { dayOf, shiftDay } from '../local-time';
import { comingSteps, currentSchedule, doseTextOf, statusOf, type Regimen } from './regimen';
import { dosesBetween } from './schedule';
import type { Stock } from './stock';

const MAX_CARDS = 2;
/** Home's regimens hold the logs of this many days, today included. */
export const RECENT_DAYS = 7;
export const PREPARE_VISIT_DAYS = 3;
const STEP_NOTICE_DAYS = 2;

interface About {
  /** The medication or the visit. */
  id: string;
  personId: string | null;
  name: string;
  date: string;
}

export type Guidance = About &
  (
    | { kind: 'overdue' | 'stock' | 'visit' }
    | { kind: 'step'; doseText: string }
    | { kind: 'fewLeft'; left: number }
  );

interface Facts {
  regimens: Regimen[];
  stocks: Stock[];
  visits: Saved<'visit'>[];
}

function medicationCards(regimen: Regimen, stocks: Stock[], now: Date): Guidance[] {
  const today = dayOf(now);
  if (!['active', 'upcoming'].includes(statusOf(regimen, today))) return [];
  const { id, personId, name } = regimen.medication;
  const about = { id, personId, name };
  const schedule = currentSchedule(regimen, today);
  const cards: Guidance[] = [];

  // An infusion missed on Monday would otherwise leave Home on Tuesday without a word.
  if (schedule.rhythm.type === 'interval') {
    const last = dosesBetween([regimen], shiftDay(today, 1 - RECENT_DAYS), today, now).pop();
    if (last?.state === 'missed' && last.date < today)
      cards.push({ ...about, kind: 'overdue', date: last.date });
  }
  const stock = stocks.find(({ medicationId }) => medicationId === id);
  if (stock?.low && stock.runsOutOn) cards.push({ ...about, kind: 'stock', date: stock.runsOutOn });
  else if (stock?.low) cards.push({ ...about, kind: 'fewLeft', date: today, left: stock.left });
  const [step] = comingSteps(schedule);
  if (step && step.fromDate <= shiftDay(today, STEP_NOTICE_DAYS))
    cards.push({ ...about, kind: 'step', date: step.fromDate, doseText: doseTextOf(step) });
  return cards;
}

/** At most two things that need the member's attention, the most pressing first. */
export function guidanceOf({ regimens, stocks, visits }: Facts, now: Date): Guidance[] {
  const horizon = shiftDay(dayOf(now), PREPARE_VISIT_DAYS);
  const visitCards = visits
    .filter(({ at, done, questions }) => !done && questions.length === 0 && new Date(at) > now)
    .map(({ id, personId, hospitalName: name, at }): Guidance => {
      return { kind: 'visit', id, personId, name, date: dayOf(new Date(at)) };
    })
    .filter(({ date }) => date <= horizon);
  const order = ['overdue', 'stock', 'fewLeft', 'step', 'visit'];
  return [...regimens.flatMap((regimen) => medicationCards(regimen, stocks, now)), ...visitCards]
    .sort(
      (a, b) =>
        order.indexOf(a.kind) - order.indexOf(b.kind) || Date.parse(a.date) - Date.parse(b.date),
    )
    .slice(0, MAX_CARDS);
}
