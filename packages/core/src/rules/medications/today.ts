import { groupBy, type Group } from '../groups';
import { dayOf, HOUR_MS, shiftDay } from '../local-time';
import type { Regimen } from './regimen';
import { dosesBetween, MISSED_AFTER_MS, nextDose, type Dose } from './schedule';

/** Today's doses, after any of last night's that are still within their two hours. */
export function todaysDoses(regimens: Regimen[], now: Date): Dose[] {
  const today = dayOf(now);
  return dosesBetween(regimens, shiftDay(today, -1), today, now).filter(
    ({ date, dueAt, asNeeded }) =>
      date === today || (!asNeeded && now.getTime() - dueAt.getTime() < MISSED_AFTER_MS),
  );
}

/** How long after its time last night's dose can still be recorded from Home. */
const LAST_NIGHT_MS = 12 * HOUR_MS;

/** Today's doses, after those of last night that are unrecorded or were recorded today. */
export function dosesInView(regimens: Regimen[], now: Date): Dose[] {
  const today = dayOf(now);
  return dosesBetween(regimens, shiftDay(today, -1), today, now).filter(
    ({ date, dueAt, asNeeded, log }) => {
      if (date === today) return true;
      const age = now.getTime() - dueAt.getTime();
      const isUnsettled = !log || dayOf(new Date(log.at)) === today;
      return !asNeeded && age < (isUnsettled ? LAST_NIGHT_MS : MISSED_AFTER_MS);
    },
  );
}

/** One person's doses of the same minute, which can be taken in one tap. */
export type Round = Group<Dose>;

export function roundsOf(doses: Dose[]): Round[] {
  return [...groupBy(doses, ({ date, time, personId }) => `${date} ${time} ${personId}`).values()];
}

/** The round to deal with next: the earliest that is still open. */
export function nextRound(doses: Dose[]): Round | undefined {
  return roundsOf(doses.filter(({ state }) => state === 'open'))[0];
}

/** Every dose of the next minute that has any, however far away, for each person. */
export function comingRounds(regimens: Regimen[], now: Date): Round[] {
  const coming = regimens.flatMap((regimen) => nextDose(regimen, now) ?? []);
  const soonest = Math.min(...coming.map(({ dueAt }) => dueAt.getTime()));
  return roundsOf(coming.filter(({ dueAt }) => dueAt.getTime() === soonest));
}

/** Due or missed, and so worth Home's room before anything else. */
export const isPressing = ([{ state, dueAt }]: Round, now: Date): boolean =>
  state === 'missed' || (state === 'open' && dueAt <= now);

/** Rounds, split where their doses' states differ, so that one line can speak for each. */
export function linesOf(doses: Dose[]): Round[] {
  return roundsOf(doses).flatMap((round) => [...groupBy(round, ({ state }) => state).values()]);
}

/** The few lines most worth showing, in order of time: due, then missed, coming and last logged. */
export function notableLines(lines: Round[], count: number, now: Date): Round[] {
  const rank = ([{ state, dueAt }]: Round): number => {
    if (state === 'open') return dueAt <= now ? 0 : 2;
    return state === 'missed' ? 1 : 3;
  };
  const distance = ([{ dueAt }]: Round): number => Math.abs(dueAt.getTime() - now.getTime());
  const chosen = [...lines]
    .sort((a, b) => rank(a) - rank(b) || distance(a) - distance(b))
    .slice(0, count);
  return lines.filter((line) => chosen.includes(line));
}
