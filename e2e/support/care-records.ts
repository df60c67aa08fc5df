import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { shiftDay } from '@rare/core/rules/local-time';
import { regimenOf, writesOf } from '@rare/core/testing/regimens';
import type { Account } from './accounts';
import { pushWrites } from './records';
import { button, expect, field, shown } from './test';

const TODAY = new Date().toLocaleDateString('sv', { timeZone: 'Asia/Seoul' });

/** A day counted from the one on which the run began in Seoul, where the browser is. */
export function seoulDay(days = 0) {
  return shiftDay(TODAY, days);
}

export const seoulTime = (days: number, time = '09:00') => `${seoulDay(days)}T${time}:00+09:00`;

/** Starts the page's clock on that day, so that a run across midnight counts the same days. */
export const startToday = (page: Page, time = '12:00') =>
  page.clock.install({ time: new Date(seoulTime(0, time)) });

/** Builds a member's history, as another of their phones would have sent it. */
export function history(account: Account, personId: string | null = null) {
  const records: object[] = [];
  const add = (kind: string, body: object, id: string = randomUUID()) => {
    records.push({ id, kind, body });
    return id;
  };
  return {
    add,
    /** An entry is `[days from today, time, severity, more?]`. */
    symptom(name: string, entries: [number, string, number, object?][], item: object = {}) {
      const symptomId = add('symptom', { personId, name, ...item });
      return entries.map(([days, time, severity, more]) => {
        const entry = { personId, symptomId, symptomName: name, severity, ...more };
        return add('symptomEntry', { ...entry, occurredAt: seoulTime(days, time) });
      });
    },
    measured(name: string, unit: string, values: [days: number, value: string][]) {
      for (const [days, value] of values)
        add('measurement', { personId, name, unit, value, at: seoulTime(days) });
    },
    /** Gives the way to log a dose of it. */
    asNeeded(name: string, doseText: string, more: object = {}) {
      const startDate = seoulDay(-60);
      const regimen = regimenOf(startDate, {
        personId,
        name,
        doseText,
        rhythm: { type: 'asNeeded' },
        times: [],
        ...more,
      });
      records.push(...writesOf(regimen));
      return (days: number, time: string, given: object) => {
        const dose = {
          medicationId: regimen.medication.id,
          date: seoulDay(days),
          slot: time,
          time,
        };
        const log = {
          ...dose,
          state: 'taken',
          at: seoulTime(days, time),
          asNeeded: true,
          ...given,
        };
        add('dose', log, `${dose.medicationId}:${dose.date}:${time}`);
      };
    },
    visit: (days: number, more: object = {}) =>
      add('visit', {
        personId,
        hospitalName: 'Sample Hospital',
        at: seoulTime(days, '10:00'),
        leadTimes: ['1d'],
        done: days < 0,
        ...more,
      }),
    /** Daily at 08:00, with a version for each `[days from today, dose]`. */
    medicine(name: string, versions: [number, string][], takenOn: number[] = []) {
      const startDate = seoulDay(versions[0]![0]);
      const medicationId = add('medication', { personId, name, enteredOn: startDate });
      const slot = '08:00';
      for (const [days, doseText] of versions) {
        add('schedule', {
          ...{ medicationId, doseText, startDate, endDate: null, state: 'active' },
          ...{ changedAt: seoulTime(days, '00:00'), fromDate: seoulDay(days), fromTime: '00:00' },
          ...{ rhythm: { type: 'daily' }, slots: [{ slot, time: slot }] },
        });
      }
      for (const days of takenOn) {
        const log = {
          medicationId,
          date: seoulDay(days),
          slot,
          state: 'taken',
          at: seoulTime(days),
        };
        add('dose', log, `${medicationId}:${log.date}:${slot}`);
      }
    },
    send: () => pushWrites(account, records),
  };
}

/** Logs a symptom through the form, starting from Records › Symptoms. */
export async function logSymptom(
  page: Page,
  name: string,
  severity: number,
  when?: { day: string; time: string },
) {
  await button(page, 'Log a symptom').click();
  const known = page.getByRole('radio', { name, exact: true });
  await expect(field(page, 'Severity')).toBeVisible();
  if (await known.isVisible()) await known.click();
  else await field(page, 'Symptom name').fill(name);
  await page.getByRole('radio', { name: String(severity), exact: true }).click();
  if (when) {
    await button(page, /^When: Now/).click();
    await field(page, 'When: date').fill(when.day);
    await field(page, 'When: time').fill(when.time);
  }
  await button(page, 'Save').click();
  await expect(shown(page, `Severity ${severity} ·`).first()).toBeVisible();
}
