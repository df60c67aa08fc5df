import type { StockInput } from '../../contract/records/medication-forms';
import { DEFAULT_REFILL_LEAD_DAYS, doseId } from '../../contract/records/medications';
import type { DoseLog, Refill, Slot } from '../../contract/records/medications';
import { dayOf, daysApart, shiftDay } from '../local-time';
import { withChange } from './medication-edits';
import { idOfStep } from './plan-diff';
import { comingSteps, currentSchedule, slotsInOrder, statusOf } from './regimen';
import type { Plan, Regimen } from './regimen';
import { lastTaken, openDoses, type Dose } from './schedule';

export const STOCK_HORIZON_DAYS = 365;
const AS_NEEDED_WARNING_DOSES = 2;

export interface Stock {
  medicationId: string;
  /** Units in stock now. */
  left: number;
  /** The day of the first dose that the stock does not cover. Null if none comes within a year. */
  runsOutOn: string | null;
  /** The whole days of doses that it covers. */
  daysLeft: number | null;
  /** The day of the refill reminder, which may have passed. Null if it is off or not needed. */
  remindOn: string | null;
  /** It is time to get more. */
  low: boolean;
}

/** Halves and tenths of a unit add up without binary residue. */
const tidy = (units: number): number => Math.round(units * 1000) / 1000;

/** The start of a moment's minute, as text that compares with moments. */
export const minuteOf = (instant: string): string => `${instant.slice(0, 16)}:00.000Z`;

/** A count made now. `regimen` holds the recent logs. */
export function countOf(regimen: Regimen, units: number, added: number, now: Date): Refill {
  const at = now.toISOString();
  const follows = regimen.logs.filter((log) => log.state === 'taken' && log.at >= minuteOf(at));
  return { medicationId: regimen.medication.id, at, units, added, follows: follows.map(doseId) };
}

export type TakenDose = Pick<DoseLog, 'date' | 'slot' | 'at' | 'units'>;

/** What these doses have used of a count. */
export function usedSince(count: Refill, taken: TakenDose[]): number {
  const { medicationId, at, follows } = count;
  const isLater = (log: TakenDose): boolean =>
    follows
      ? log.at >= minuteOf(at) &&
        !(log.at <= at && follows.includes(doseId({ medicationId, ...log })))
      : log.at > at;
  return taken.filter(isLater).reduce((sum, { units }) => sum + units, 0);
}

/** How much of an as-needed medicine is left when it warns. Null if it does not. */
export function warningLevel(regimen: Regimen, today: string): number | null {
  const { warnAtUnits, refillLeadDays } = regimen.medication;
  const { unitsPerDose } = currentSchedule(regimen, today);
  if (refillLeadDays === null) return null;
  return warnAtUnits ?? tidy(AS_NEEDED_WARNING_DOSES * unitsPerDose);
}

/** A medication's refill reminder after the stock form, which asks for days or else for a level. */
export function refillChoice(
  regimen: Regimen,
  { refillLeadDays, warnAtUnits }: StockInput,
  today: string,
): Partial<Regimen['medication']> {
  if (warnAtUnits === undefined || warnAtUnits === warningLevel(regimen, today))
    return { refillLeadDays };
  if (warnAtUnits === null) return { refillLeadDays: null };
  return { warnAtUnits, refillLeadDays: refillLeadDays ?? DEFAULT_REFILL_LEAD_DAYS };
}

/** Nothing says when it will run out, so it warns by what is left, the morning after a dose. */
function asNeededWarning(
  regimen: Regimen,
  left: number,
  today: string,
): Pick<Stock, 'low' | 'remindOn'> {
  const low = statusOf(regimen, today) === 'active' && left <= (warningLevel(regimen, today) ?? -1);
  const last = low && lastTaken(regimen);
  return { low, remindOn: last ? shiftDay(last.date, 1) : null };
}

/** Counted from the next dose, so that today is not counted once its doses are taken. */
function daysCovered(next: Dose, uncovered: Dose, today: string): number {
  if (next.date > shiftDay(today, 1)) return daysApart(today, uncovered.date);
  return daysApart(next.date, uncovered.date) - Number(uncovered.time < next.time);
}

/** Runs the coming doses, planned steps included, against what was counted less what was taken. */
export function stockOf(regimen: Regimen, counted: number, takenSince: number, now: Date): Stock {
  const { id: medicationId, refillLeadDays } = regimen.medication;
  const today = dayOf(now);
  const left = Math.max(0, tidy(counted - takenSince));
  const lasting = {
    medicationId,
    left,
    runsOutOn: null,
    daysLeft: null,
    remindOn: null,
    low: false,
  };
  if (currentSchedule(regimen, today).rhythm.type === 'asNeeded')
    return { ...lasting, ...asNeededWarning(regimen, left, today) };

  let remaining = Math.max(0, counted - takenSince);
  let next: Dose | undefined;
  for (const dose of openDoses(regimen, now, shiftDay(today, STOCK_HORIZON_DAYS))) {
    next ??= dose;
    remaining -= dose.units;
    if (tidy(remaining) >= 0) continue;
    const runsOutOn = dose.date < today ? today : dose.date;
    const remindOn = refillLeadDays === null ? null : shiftDay(runsOutOn, -refillLeadDays);
    const low = remindOn !== null && remindOn <= today;
    return { ...lasting, runsOutOn, daysLeft: daysCovered(next, dose, today), remindOn, low };
  }
  return lasting;
}

/** One amount of a planned step, which uses its own share of the stock. */
export interface PlannedUse {
  key: string;
  fromDate: string;
  /** Where it is one time's own amount. */
  time?: string;
  doseText: string;
  unitsPerDose: number;
  isGuessed: boolean;
}

const keyOfUse = (stepId: string, time?: string): string => (time ? `${stepId} ${time}` : stepId);

export function plannedUses(plan: Plan): PlannedUse[] {
  return comingSteps(plan).flatMap((step) => {
    const slots = slotsInOrder(step);
    const own = slots.flatMap(({ time, amount }) => (amount ? [{ ...amount, time }] : []));
    const usual =
      own.length > 0 && own.length === slots.length ? [] : [{ ...step, time: undefined }];
    return [...usual, ...own].map(({ time, doseText, unitsPerDose }) => ({
      key: keyOfUse(idOfStep(step), time),
      fromDate: step.fromDate,
      time,
      doseText,
      unitsPerDose,
      isGuessed: Boolean(step.unitsGuessed),
    }));
  });
}

function withOwnUnits(slots: Slot[], unitsAt: (time: string) => number | undefined): Slot[] {
  return slots.map((slot) => {
    const unitsPerDose = unitsAt(slot.time);
    return slot.amount && unitsPerDose
      ? { ...slot, amount: { ...slot.amount, unitsPerDose } }
      : slot;
  });
}

/** The regimen after the stock form has said how much each dose uses. */
export function withUnits(regimen: Regimen, input: StockInput, now: Date): Regimen {
  const { unitsPerDose, unitsByTime = {}, unitsByStep = {} } = input;
  const plan = currentSchedule(regimen, dayOf(now));
  const steps = plan.steps.map((step) => {
    const id = idOfStep(step);
    if (!Object.keys(unitsByStep).some((key) => key.split(' ')[0] === id)) return step;
    const slots = step.slots && withOwnUnits(step.slots, (time) => unitsByStep[keyOfUse(id, time)]);
    return {
      ...step,
      unitsPerDose: unitsByStep[id] ?? step.unitsPerDose,
      unitsGuessed: null,
      slots,
    };
  });
  const slots = withOwnUnits(plan.slots, (time) => unitsByTime[time]);
  // Counting tablets says nothing of whether a schedule is right, so it settles no clash.
  return withChange(regimen, { unitsPerDose, slots, steps }, now, { corrects: false });
}
