import { dayOf, daysBetween, DAY_MS, momentOf, shiftDay } from '@rare/core/rules/local-time';
import { PLAN_DAYS } from '@rare/core/rules/reminders/reminder-plan';
import { doseReminderId } from '@rare/core/rules/reminders/reminders';
import { dayRungFor, weekdayOf } from '@rare/core/rules/reminders/repeats';
import * as z from 'zod';

export const CHANNELS = ['doses', 'visits', 'updates'] as const;
export type Channel = (typeof CHANNELS)[number];

/** The system stores it, so it can come back days later, to another version of the app. */
const message = z.object({
  id: z.string(),
  accountId: z.string(),
  /** Messages of the `plan` are the only ones that planning adds, changes and removes. */
  source: z.enum(['plan', 'server', 'app']),
  channel: z.enum(CHANNELS),
  at: z.number(),
  expiresAt: z.number(),
  title: z.string(),
  body: z.string(),
  link: z.string(),
  /** Taken, Skip and Snooze for one dose or for all named, or Snooze alone. `Given` is for injections. */
  buttons: z.enum(['oneDose', 'allDoses', 'oneGiven', 'allGiven', 'snoozeOnly']).optional(),
  doses: z
    .array(z.object({ medicationId: z.string(), date: z.string(), slot: z.string() }))
    .optional(),
  /** The medicines and amounts that its text names, which may stop being true while it is shown. */
  says: z.array(z.string()).optional(),
  /** It rings every day or week. The time, link and doses above are those of its first ring. */
  repeat: z
    .object({ personId: z.string().nullable(), time: z.string(), weekday: z.number().nullable() })
    .optional(),
});

/** A worded notification, with all that a press on it needs. */
export type DeviceMessage = z.infer<typeof message>;

export type PressAction = 'open' | 'taken' | 'skipped' | 'snooze';

/** One ring of a message. */
export interface Ring extends DeviceMessage {
  /** What the plan calls this ring. Only a repeating message has another id in the system. */
  reminderId: string;
  rangAt: number;
}

export interface Press {
  message: Ring;
  action: PressAction;
  /** The press has brought the app to the front. */
  opensApp: boolean;
}

/** What the system holds, by id. Undefined is one that this version cannot read. */
export type MessagesById<Message = DeviceMessage> = Map<string, Message | undefined>;

export const dosesLink = (day: string): string => `/doses?date=${day}`;

/** The message as it applies to the time when it rang: a repeating one is about that day's doses. */
export function ringOf(rung: DeviceMessage, rangAt: number): Ring {
  const { repeat, doses = [], at, expiresAt } = rung;
  const firstDay = doses[0]?.date;
  if (!repeat || !firstDay) return { ...rung, reminderId: rung.id, rangAt };
  const date = dayRungFor(repeat.time, firstDay, at, rangAt);
  const dueAt = momentOf(date, repeat.time);
  return {
    ...rung,
    reminderId: doseReminderId(repeat.personId, dueAt),
    rangAt,
    at: dueAt.getTime(),
    expiresAt: dueAt.getTime() + expiresAt - at,
    link: dosesLink(date),
    doses: doses.map((dose) => ({ ...dose, date })),
  };
}

/** A message's rings from now on: its only one, or those of the next seven days. */
export function comingRings(held: DeviceMessage, now: Date): Ring[] {
  const { repeat } = held;
  if (!repeat) return [ringOf(held, held.at)];
  const today = dayOf(now);
  return daysBetween(today, shiftDay(today, PLAN_DAYS))
    .filter((day) => repeat.weekday === null || repeat.weekday === weekdayOf(day))
    .map((day) => momentOf(day, repeat.time).getTime())
    .filter((at) => at > now.getTime() && at <= now.getTime() + PLAN_DAYS * DAY_MS)
    .map((at) => ringOf(held, at));
}

/** Equal messages give equal text. */
export function messageToText(value: DeviceMessage): string {
  return JSON.stringify(message.parse(value));
}

export function messageFromText(text: unknown): DeviceMessage | undefined {
  try {
    return message.parse(JSON.parse(String(text)));
  } catch {
    return undefined;
  }
}
