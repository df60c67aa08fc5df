// The limits that a member has copied from an as-needed prescription.
import type { DoseLog } from '../../contract/records/medications';
import { DAY_MS, MINUTE_MS } from '../local-time';
import type { Regimen } from './regimen';

/** With no least gap set, doses closer than this may be one dose recorded twice. */
const REPEAT_MINUTES = 15;

export function leastGapMs({ medication }: Regimen): number {
  return (medication.leastGapMinutes ?? REPEAT_MINUTES) * MINUTE_MS;
}

const takenLogs = ({ logs }: Regimen): DoseLog[] => logs.filter(({ state }) => state === 'taken');

/** It has no upper end, so that a log from a device whose clock is ahead counts too. */
export function countIn24Hours(regimen: Regimen, now: Date): number {
  return takenLogs(regimen).filter(({ at }) => Date.parse(at) > now.getTime() - DAY_MS).length;
}

export interface PassedLimits {
  /** The nearest dose, if it is closer than the least gap. */
  near?: DoseLog;
  /** How many doses 24 hours would hold, if that is more than the most. */
  count?: number;
}

/** The limits that one more dose would pass. A back-dated one is held against later doses too. */
export function passedLimits(regimen: Regimen, at: Date): PassedLimits {
  const moment = at.getTime();
  const taken = takenLogs(regimen);
  const gapTo = (log: DoseLog): number => Math.abs(Date.parse(log.at) - moment);
  const [near] = taken
    .filter((log) => gapTo(log) < leastGapMs(regimen))
    .sort((a, b) => gapTo(a) - gapTo(b));

  const times = [moment, ...taken.map((log) => Date.parse(log.at))];
  const inDayUntil = (end: number): number =>
    times.filter((time) => time <= end && time > end - DAY_MS).length;
  const count = Math.max(
    ...times.filter((end) => end >= moment && end < moment + DAY_MS).map(inDayUntil),
  );
  const most = regimen.medication.mostIn24Hours ?? Infinity;
  return { near, count: count > most ? count : undefined };
}
