import { dayOf, daysApart, shiftDay } from '../local-time';
import type { Regimen } from './regimen';
import { openDoses } from './schedule';

export const STOCK_HORIZON_DAYS = 365;

export interface Stock {
  medicationId: string;
  /** Units in stock now. */
  left: number;
  /** The day of the first dose that the stock does not cover. Null if none comes within a year. */
  runsOutOn: string | null;
  daysLeft: number | null;
  /** The day of the refill reminder, which may have passed. Null if it is off or not needed. */
  remindOn: string | null;
  /** It is time to get more. */
  low: boolean;
}

/** Halves and tenths of a unit add up without binary residue. */
const tidy = (units: number): number => Math.round(units * 1000) / 1000;

/** Runs the coming doses, planned steps included, against what was counted less what was taken. */
export function stockOf(regimen: Regimen, counted: number, takenSince: number, now: Date): Stock {
  const { id: medicationId, refillLeadDays } = regimen.medication;
  const today = dayOf(now);
  const left = Math.max(0, tidy(counted - takenSince));
  let remaining = left;
  for (const dose of openDoses(regimen, now, shiftDay(today, STOCK_HORIZON_DAYS))) {
    remaining = tidy(remaining - dose.units);
    if (remaining >= 0) continue;
    const runsOutOn = dose.date < today ? today : dose.date;
    const remindOn = refillLeadDays === null ? null : shiftDay(runsOutOn, -refillLeadDays);
    const low = remindOn !== null && remindOn <= today;
    return { medicationId, left, runsOutOn, daysLeft: daysApart(today, runsOutOn), remindOn, low };
  }
  return { medicationId, left, runsOutOn: null, daysLeft: null, remindOn: null, low: false };
}
