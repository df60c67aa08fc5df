import { minutesOf } from './regimen';

/** The times of a prescription that goes by meals and bedtime. */
export const MEAL_TIMES = {
  twice: ['08:00', '19:00'],
  meals: ['08:00', '13:00', '19:00'],
  mealsAndBed: ['08:00', '13:00', '19:00', '22:00'],
  bed: ['22:00'],
};

export const HOURLY_GAPS = [4, 6, 8, 12];

/** Times round the clock, beginning with `first`. */
export function timesEvery(hours: number, first: string): string[] {
  return Array.from({ length: 24 / hours }, (_, index) => {
    const hour = (Math.floor(minutesOf(first) / 60) + index * hours) % 24;
    return `${String(hour).padStart(2, '0')}${first.slice(2)}`;
  });
}
