// Calendar days are `YYYY-MM-DD` and wall-clock times `HH:mm`, both where the device is. Arithmetic
// on days runs in UTC, where no clock changes.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

const two = (value: number): string => String(value).padStart(2, '0');

export function dayOf(moment: Date): string {
  return `${moment.getFullYear()}-${two(moment.getMonth() + 1)}-${two(moment.getDate())}`;
}

export function timeOf(moment: Date): string {
  return `${two(moment.getHours())}:${two(moment.getMinutes())}`;
}

/** The moment of a wall-clock time. A skipped time moves forward; a repeated one is the first. */
export function momentOf(day: string, time = '00:00'): Date {
  const [year = NaN, month = NaN, date = NaN] = day.split('-').map(Number);
  const [hours = NaN, minutes = NaN] = time.split(':').map(Number);
  return new Date(year, month - 1, date, hours, minutes);
}

export function shiftDay(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysApart(from: string, to: string): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);
}

/** Every day from `from` to `to`, both included. */
export function daysBetween(from: string, to: string): string[] {
  return Array.from({ length: daysApart(from, to) + 1 }, (_, index) => shiftDay(from, index));
}
