// Which dose a tap or a typed time most likely means, and when that is worth a question.
import type { DoseLog } from '../../contract/records/medications';
import { DAY_MS, HOUR_MS } from '../local-time';
import type { Dose } from './schedule';
import { roundsOf, type Round } from './today';

/** People are late far more often than early, so an hour early weighs as much as three late. */
const EARLY_WEIGHT = 3;
/** An extra dose this near to an unrecorded one may really be that one. */
const EXTRA_REACH_MS = 3 * HOUR_MS;
/** A time further than this from its dose is questioned even where no other dose lies between. */
const FARTHEST_MS = 7 * DAY_MS;

const lateness = ({ dueAt }: Dose, at: Date): number => at.getTime() - dueAt.getTime();

export function isFarOff(dose: Dose, now: Date): boolean {
  return lateness(dose, now) < -HOUR_MS;
}

/** The smaller it is, the likelier that what was taken at this moment was this dose. */
function distance(dose: Dose, at: Date): number {
  return Math.abs(lateness(dose, at)) * (isFarOff(dose, at) ? EARLY_WEIGHT : 1);
}

/** The same medicine's other scheduled doses, in order of time. */
function seriesOf(dose: Dose, around: Dose[]): Dose[] {
  return around.filter(
    ({ id, medicationId, asNeeded }) =>
      medicationId === dose.medicationId && id !== dose.id && !asNeeded,
  );
}

export function previousDose(dose: Dose, around: Dose[]): Dose | undefined {
  return seriesOf(dose, around)
    .filter(({ dueAt }) => dueAt < dose.dueAt)
    .at(-1);
}

/** The unrecorded dose that fits the moment better. Within an hour of its own time, none does. */
function likelierDose(dose: Dose, around: Dose[], at: Date): Dose | undefined {
  const own = dose.asNeeded ? EXTRA_REACH_MS : distance(dose, at);
  if (own <= HOUR_MS) return undefined;
  return seriesOf(dose, around)
    .filter((other) => !other.log && distance(other, at) < own)
    .sort((a, b) => distance(a, at) - distance(b, at))[0];
}

/**
 * The doses that a tap on Taken or Skip may mean, the likelier first, or null if it is clear.
 * `around` holds each medicine's doses from its previous one until tomorrow, in order of time.
 */
export function dosesMeant(
  tapped: Round,
  state: DoseLog['state'],
  around: Dose[],
  now: Date,
): Round[] | null {
  const others = tapped.flatMap((dose) => {
    const previous = state === 'taken' ? previousDose(dose, around) : undefined;
    return [previous, likelierDose(dose, around, now)].flatMap((other) =>
      other && !other.log ? [other] : [],
    );
  });
  // Skipping a dose ahead of its time is usual, and taking it is not.
  const isEarly = state === 'taken' && isFarOff(tapped[0], now);
  if (others.length === 0 && !isEarly) return null;
  return [tapped, ...roundsOf([...new Set(others)])].sort(
    ([a], [b]) => distance(a, now) - distance(b, now),
  );
}

export interface TimeDoubt {
  /** How far the time is from the dose's own, if that is too far to be likely. Early is negative. */
  offMs?: number;
  /** An unrecorded dose that fits the time better. */
  likelier?: Dose;
}

/** What speaks against a dose having been taken at a typed time. */
export function timeDoubt(dose: Dose, around: Dose[], at: Date): TimeDoubt {
  const offMs = lateness(dose, at);
  const isPastNext = seriesOf(dose, around).some(({ dueAt }) => dueAt > dose.dueAt && dueAt <= at);
  const isOutOfTurn = !dose.asNeeded && (isFarOff(dose, at) || isPastNext);
  return {
    offMs: isOutOfTurn || Math.abs(offMs) > FARTHEST_MS ? offMs : undefined,
    likelier: likelierDose(dose, around, at),
  };
}
