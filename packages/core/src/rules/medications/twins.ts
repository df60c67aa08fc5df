// One medicine entered twice, by an import or on a second device, has each of its doses offered twice.
import { groupBy } from '../groups';
import { dayOf, shiftDay } from '../local-time';
import { nameKey } from '../text/text';
import { latestSchedule, statusOf, type Regimen } from './regimen';
import { MISSED_AFTER_MS, openDoses } from './schedule';

const DAYS_COMPARED = 35;

/** The one that was entered first leads. */
export type Twins = [Regimen, Regimen];

/** A morning and an evening entry of one name, or two on different weekdays, double nothing. */
function doubleEachOther([first, second]: Twins, now: Date): boolean {
  const { type } = latestSchedule(first).rhythm;
  const hasNoFixedDays = type === 'asNeeded' || type === 'interval';
  if (hasNoFixedDays && latestSchedule(second).rhythm.type === type) return true;
  const until = shiftDay(dayOf(now), DAYS_COMPARED);
  const momentsOf = (regimen: Regimen): number[] =>
    [...openDoses(regimen, now, until)].map(({ dueAt }) => dueAt.getTime());
  const others = momentsOf(second);
  return momentsOf(first).some((at) => others.some((own) => Math.abs(own - at) <= MISSED_AFTER_MS));
}

/** The pairs of one person's medicines in use that share a name and fall due together. */
export function twinsAmong(regimens: Regimen[], now: Date): Twins[] {
  const enteredAt = ({ schedules }: Regimen): number => Date.parse(schedules[0].changedAt);
  const inUse = regimens
    .filter((regimen) => ['active', 'upcoming'].includes(statusOf(regimen, dayOf(now))))
    .sort((a, b) => enteredAt(a) - enteredAt(b));
  const named = groupBy(
    inUse,
    ({ medication }) => `${medication.personId} ${nameKey(medication.name)}`,
  );
  return (
    [...named.values()]
      .flatMap((same) =>
        same.flatMap((first, at) => same.slice(at + 1).map((second): Twins => [first, second])),
      )
      // Two strengths that make up one dose are added in one form, and so at the same moment.
      .filter(([first, second]) => enteredAt(first) !== enteredAt(second))
      .filter((twins) => doubleEachOther(twins, now))
  );
}
