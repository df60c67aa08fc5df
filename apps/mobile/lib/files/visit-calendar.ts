import type { Saved } from '@rare/core/contract/records/kinds';
import { dayOf } from '@rare/core/rules/local-time';
import { getRandomValues } from 'expo-crypto';
import { shareFile } from './share-file';

/** In hours, because the library writes a whole day as `P1DT`, which is not a valid duration. */
const LEAD_HOURS = { '1h': 1, '1d': 24 };

/** Hands over a visit as a calendar file. Questions and notes stay out: calendars get shared. */
export async function addToCalendar(visit: Saved<'visit'>, title: string): Promise<void> {
  // The library draws a random id even when it is given one, and Hermes has no `crypto`.
  globalThis.crypto ??= { getRandomValues } as unknown as Crypto;
  const { createEvent } = await import('ics');
  const { error, value } = createEvent({
    productId: 'rare-community',
    // With the same id, a calendar updates the event instead of adding a second.
    uid: visit.id,
    title,
    location: visit.hospitalName,
    start: Date.parse(visit.at),
    startInputType: 'utc',
    duration: { hours: 1 },
    classification: 'PRIVATE',
    alarms: visit.leadTimes.map((lead) => ({
      action: 'display',
      description: title,
      trigger: { hours: LEAD_HOURS[lead], before: true },
    })),
  });
  if (!value) throw error;
  await shareFile(`visit-${dayOf(new Date(visit.at))}.ics`, 'text/calendar', value);
}
