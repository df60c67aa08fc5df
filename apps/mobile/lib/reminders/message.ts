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
  /** Taken, Skip and Snooze for one dose or for all named, or Snooze alone. */
  buttons: z.enum(['oneDose', 'allDoses', 'snoozeOnly']).optional(),
  doses: z
    .array(z.object({ medicationId: z.string(), date: z.string(), slot: z.string() }))
    .optional(),
});

/** A worded notification, with all that a press on it needs. */
export type DeviceMessage = z.infer<typeof message>;

export type PressAction = 'open' | 'taken' | 'skipped' | 'snooze';

export interface Press {
  message: DeviceMessage;
  action: PressAction;
  /** The press has brought the app to the front. */
  opensApp: boolean;
}

/** What the system holds, by id. Undefined is one that this version cannot read. */
export type Held = Map<string, DeviceMessage | undefined>;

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
