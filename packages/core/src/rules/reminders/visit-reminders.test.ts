import { afterEach, expect, test, vi } from 'vitest';
import { visitReminders } from './visit-reminders';

const times = (at, now, more = {}) =>
  visitReminders({ at, leadTimes: ['1h', '1d'], done: false, ...more }, new Date(now)).map(
    (reminder) => [reminder.lead, reminder.at.toISOString()],
  );

afterEach(() => void vi.unstubAllEnvs());

test('case 15: a visit in 3 hours has lost its 1-day reminder and keeps the 1-hour one', () => {
  expect(times('2027-06-02T06:00Z', '2027-06-02T03:00Z')).toEqual([
    ['1h', '2027-06-02T05:00:00.000Z'],
  ]);
});

test('the 1-day reminder keeps the wall-clock time across a clock change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(times('2027-03-28T10:00+02:00', '2027-03-01')).toEqual([
    ['1d', '2027-03-27T09:00:00.000Z'],
    ['1h', '2027-03-28T07:00:00.000Z'],
  ]);
});

test('a visit marked done, or with no lead time, has no reminder', () => {
  expect(times('2027-06-09T06:00Z', '2027-06-01', { done: true })).toEqual([]);
  expect(times('2027-06-09T06:00Z', '2027-06-01', { leadTimes: [] })).toEqual([]);
});
