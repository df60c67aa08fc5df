import * as z from 'zod';
import { day, id, instant, optionalText, text, timeOfDay } from '../fields';
import { personId } from './people';

export const MAX_TIMES_PER_DAY = 6;
export const MAX_STEPS = 52;
export const DEFAULT_REFILL_LEAD_DAYS = 7;
export const MAX_GAP_HOURS = 240;

/** The longest gap between two doses, in each unit. */
export const MAX_INTERVAL = { day: 365, week: 104, month: 24 } as const;

const isDistinct = (values: unknown[]): boolean => new Set(values).size === values.length;

export const stockUnits = z.number().min(0).max(100_000);

/** `other` is anything else that is not swallowed, such as a nasal spray. */
export const ROUTES = ['oral', 'injection', 'infusion', 'other'] as const;
export type DoseRoute = (typeof ROUTES)[number];

export const medication = z.object({
  personId,
  catalogueId: optionalText(60),
  name: text(200),
  hospitalName: optionalText(100),
  /** Days before this count only where a dose was logged. */
  enteredOn: day,
  /** How long before the stock runs out to remind. Null turns it off, as needed or not. */
  refillLeadDays: z.int().min(1).max(90).nullable().default(DEFAULT_REFILL_LEAD_DAYS),
  /** An as-needed medicine warns when this much is left. Unset, it warns at two doses. */
  warnAtUnits: stockUnits.nullish(),
  /** The limits of an as-needed medicine, which the member copies from the prescription. */
  leastGapMinutes: z
    .int()
    .min(1)
    .max(MAX_GAP_HOURS * 60)
    .nullish(),
  mostIn24Hours: z.int().min(1).max(99).nullish(),
  /** Its reminders are more insistent. */
  mustNotMiss: z.boolean().optional(),
  /** Unset, it is taken by mouth. */
  route: z.enum(ROUTES).nullish(),
  /** Copied from the prescription, and shown when a dose is due. */
  instructions: text(100).nullish(),
});

const dayCount = z.int().min(1).max(365);

export const rhythm = z.discriminatedUnion('type', [
  z.object({ type: z.literal('daily') }),
  /** Sunday is 0. */
  z.object({ type: z.literal('weekdays'), days: z.array(z.int().min(0).max(6)).min(1).max(7) }),
  z
    .object({
      type: z.literal('interval'),
      every: z.int().min(1),
      unit: z.enum(['day', 'week', 'month']),
      /** The day of the first dose of the series. */
      anchor: day,
      /** A dose taken on a later day restarts the count from that day. */
      lateMovesNext: z.boolean(),
    })
    .check(({ value, issues }) => {
      const max = MAX_INTERVAL[value.unit];
      if (value.every <= max) return;
      issues.push({ code: 'custom', message: `too_large:${max}`, path: ['every'], input: value });
    }),
  /** `anchor` is the first day of any one cycle. */
  z.object({ type: z.literal('cycle'), daysOn: dayCount, daysOff: dayCount, anchor: day }),
  z.object({ type: z.literal('asNeeded') }),
]);
export type Rhythm = z.infer<typeof rhythm>;
export type Interval = Extract<Rhythm, { type: 'interval' }>;

export const doseText = text(100);

/** Tablets, vials or millilitres: whatever the member counts their stock in. */
export const unitsPerDose = z.number().min(0.01).max(10_000);

export const times = z
  .array(timeOfDay)
  .max(MAX_TIMES_PER_DAY)
  .refine(isDistinct, { error: 'repeated_time' });

/** What one time of day takes in place of the medicine's usual dose. */
export const amount = z.object({ doseText, unitsPerDose: unitsPerDose.default(1) });
export type Amount = z.infer<typeof amount>;

/** A slot keeps its name when its time moves, so a logged dose is not offered again. */
export const slot = z.object({
  slot: text(40),
  time: timeOfDay,
  amount: amount.optional(),
  /** Where a time has moved across midnight, the first day that has a dose at the new one. */
  firstDay: day.optional(),
});

export const slots = z
  .array(slot)
  .max(MAX_TIMES_PER_DAY)
  .refine((all) => isDistinct(all.map(({ slot }) => slot)), { error: 'invalid' })
  .refine((all) => isDistinct(all.map(({ time }) => time)), { error: 'repeated_time' });
export type Slot = z.infer<typeof slot>;

export const stepId = text(40);

/** A change planned ahead, as in a taper. Without slots its dose is for every time before it. */
export const step = z.object({
  id: stepId.optional(),
  fromDate: day,
  doseText,
  unitsPerDose: unitsPerDose.default(1),
  /** It was planned while no stock was tracked, so nobody has said what it uses. */
  unitsGuessed: z.boolean().nullish(),
  slots: slots.min(1).nullable().default(null),
});
export type Step = z.infer<typeof step>;

export function endsAfterStart(dates: { startDate: string; endDate: string | null }): boolean {
  return dates.endDate === null || dates.endDate >= dates.startDate;
}

export const scheduleState = z.enum(['active', 'paused', 'stopped']);

/** The whole of how a medication is taken: as first entered, or with changes applied to it. */
export const schedule = z
  .object({
    medicationId: id,
    /** Orders the versions of one medication. */
    changedAt: instant,
    /** The wall clock at the change. It applies to every dose that was still open then. */
    fromDate: day,
    fromTime: timeOfDay,
    state: scheduleState,
    doseText,
    unitsPerDose: unitsPerDose.default(1),
    rhythm,
    slots,
    steps: z
      .array(step)
      .max(MAX_STEPS)
      .refine((all) => isDistinct(all.map(({ fromDate }) => fromDate)), { error: 'invalid' })
      .overwrite((all) => [...all].sort((a, b) => (a.fromDate < b.fromDate ? -1 : 1)))
      .default([]),
    startDate: day,
    endDate: day.nullable(),
  })
  .refine(endsAfterStart, { path: ['endDate'], error: 'end_before_start' })
  .refine((version) => version.rhythm.type === 'asNeeded' || version.slots.length > 0, {
    path: ['slots'],
    error: 'too_few:1',
  });
export type Schedule = z.infer<typeof schedule>;

/** What was done about one dose. "Missed" is computed and never stored. */
export const doseLog = z.object({
  medicationId: id,
  date: day,
  slot: text(40),
  state: z.enum(['taken', 'skipped']),
  /** When it was really taken or skipped. */
  at: instant,
  reason: optionalText(200),
  /** The dose as it stood when logged, which no later change alters. Null reads the schedule. */
  time: timeOfDay.nullable().default(null),
  doseText: optionalText(100),
  units: unitsPerDose.default(1),
  /** What was due, where `doseText` and `units` hold another amount that was really given. */
  planned: amount.nullish(),
  note: text(500).nullish(),
  lot: text(40).nullish(),
  /** Where it was injected. */
  site: text(40).nullish(),
  /** The symptom entry that it was given for. */
  entryId: id.nullish(),
  /** Taken as needed, or on top of the schedule. */
  asNeeded: z.boolean().default(false),
  /** The later day on which it was taken. Stored so that every time zone counts on alike. */
  lateOn: day.nullable().default(null),
  /** The device that recorded it, and what that device was called then. */
  deviceId: text(60).nullish(),
  deviceName: text(40).nullish(),
});
export type DoseLog = z.infer<typeof doseLog>;

export type DoseKey = Pick<DoseLog, 'medicationId' | 'date' | 'slot'>;

/** The id of a dose's log, which every phone in every time zone works out alike. */
export function doseId(dose: DoseKey): string {
  return `${dose.medicationId}:${dose.date}:${dose.slot}`;
}

/**
 * A count or a refill. Each states the whole stock, so that only the doses since the latest one are
 * read, and a refill that two caregivers both record is not added twice.
 */
export const refill = z.object({
  medicationId: id,
  at: instant,
  /** Everything in stock at that moment, `added` included. */
  units: stockUnits,
  added: stockUnits.default(0),
  /** The doses of its own minute that were already taken. A typed time has no seconds to tell by. */
  follows: z.array(z.string().max(200)).max(100).optional(),
});
export type Refill = z.infer<typeof refill>;
