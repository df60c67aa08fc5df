import { doseId, type DoseKey } from '@rare/core/contract/records/medications';
import { DAY_MS, MINUTE_MS } from '@rare/core/rules/local-time';
import { SNOOZE_MINUTES, type Snooze } from '@rare/core/rules/reminders/reminders';
import { accountValue } from '../storage/account-value';

export const snoozed = accountValue('reminder-snoozes', { snoozes: [] as Snooze[] });

/** It takes the place of any earlier snooze of the same doses. */
export function snooze(doses: DoseKey[], now: number): void {
  const doseIds = doses.map(doseId);
  const others = snoozed
    .get()
    .snoozes.map((one) => ({ ...one, doseIds: one.doseIds.filter((id) => !doseIds.includes(id)) }))
    .filter((one) => one.doseIds.length > 0 && one.until > now - DAY_MS);
  snoozed.set({ snoozes: [...others, { doseIds, until: now + SNOOZE_MINUTES * MINUTE_MS }] });
}
