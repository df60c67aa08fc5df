import type { DoseLog, Interval, Schedule } from '../../contract/records/medications';
import { daysApart } from '../local-time';

/** A series from the 31st falls on the last day of a shorter month, then returns to the 31st. */
function isMonthsAfter(start: string, day: string, every: number): boolean {
  const from = new Date(start);
  const to = new Date(day);
  const months =
    (to.getUTCFullYear() - from.getUTCFullYear()) * 12 + to.getUTCMonth() - from.getUTCMonth();
  const monthEnd = new Date(Date.UTC(to.getUTCFullYear(), to.getUTCMonth() + 1, 0)).getUTCDate();
  return months % every === 0 && to.getUTCDate() === Math.min(from.getUTCDate(), monthEnd);
}

export function isInSeries({ every, unit }: Interval, start: string, day: string): boolean {
  if (day < start) return false;
  if (unit === 'month') return isMonthsAfter(start, day, every);
  return daysApart(start, day) % (unit === 'week' ? every * 7 : every) === 0;
}

/** Only the last dose taken before the day matters, so no longer history is ever needed. */
function isIntervalDay(rhythm: Interval, day: string, logs: DoseLog[]): boolean {
  let last: DoseLog | undefined;
  for (const log of rhythm.lateMovesNext ? logs : []) {
    const counts = log.state === 'taken' && !log.asNeeded && log.date >= rhythm.anchor;
    if (counts && log.date < day && (!last || log.date + log.at > last.date + last.at)) last = log;
  }
  if (!last) return isInSeries(rhythm, rhythm.anchor, day);
  const takenOn = last.lateOn ?? last.date;
  const start = isInSeries(rhythm, rhythm.anchor, takenOn) ? rhythm.anchor : takenOn;
  return day > takenOn && isInSeries(rhythm, start, day);
}

/** Whether a version schedules doses on a day. */
export function isDoseDay(version: Schedule, day: string, logs: DoseLog[]): boolean {
  const { state, startDate, endDate, rhythm } = version;
  if (state !== 'active' || day < startDate || (endDate !== null && day > endDate)) return false;
  switch (rhythm.type) {
    case 'daily':
      return true;
    case 'weekdays':
      return rhythm.days.includes(new Date(day).getUTCDay());
    case 'interval':
      return isIntervalDay(rhythm, day, logs);
    case 'cycle': {
      const length = rhythm.daysOn + rhythm.daysOff;
      return ((daysApart(rhythm.anchor, day) % length) + length) % length < rhythm.daysOn;
    }
    case 'asNeeded':
      return false;
  }
}
