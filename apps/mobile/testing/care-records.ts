import { dayOf, momentOf, shiftDay } from '@rare/core/rules/local-time';
import { act } from '@testing-library/react-native';
import { newId } from '../lib/ids';
import { saveRecords } from '../lib/records/store';

/** Stops the clock at a local time. Timers keep running. */
export function setClock(day, time) {
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((name) => [
    `set${name}`,
    `clear${name}`,
  ]);
  const doNotFake = [
    ...timers,
    'nextTick',
    'queueMicrotask',
    'performance',
    'hrtime',
    'requestAnimationFrame',
    'cancelAnimationFrame',
  ];
  jest.useFakeTimers({ now: momentOf(day, time), doNotFake });
}

export const dayFromToday = (days) => shiftDay(dayOf(new Date()), days);
export const at = (days, time = '09:00') => momentOf(dayFromToday(days), time).toISOString();

export async function add(kind, body) {
  const id = newId();
  await act(() => saveRecords([{ kind, id, body }]));
  return id;
}

/** Adds a symptom with an entry for each `[moment, severity, more?]`. */
export async function addSymptom(name, entries = [], personId = null) {
  const symptomId = await add('symptom', { personId, name });
  const writes = entries.map(([occurredAt, severity, more]) => ({
    kind: 'symptomEntry',
    id: newId(),
    body: { personId, symptomId, symptomName: name, occurredAt, severity, ...more },
  }));
  if (writes.length > 0) await act(() => saveRecords(writes));
  return symptomId;
}

export const addVisit = (moment, more = {}) =>
  add('visit', {
    hospitalName: 'Sample Hospital',
    at: moment,
    leadTimes: ['1d'],
    done: false,
    ...more,
  });

/** Adds a medicine taken daily at 08:00, with a version for each `[days from today, dose]`. */
export async function addMedicine(name, versions, personId = null) {
  const startDate = dayFromToday(versions[0][0]);
  const medicationId = await add('medication', { personId, name, enteredOn: startDate });
  for (const [days, doseText, state = 'active'] of versions) {
    await add('schedule', {
      medicationId,
      changedAt: at(days, '00:00'),
      fromDate: dayFromToday(days),
      fromTime: '00:00',
      state,
      doseText,
      rhythm: { type: 'daily' },
      slots: [{ slot: '08:00', time: '08:00' }],
      startDate,
      endDate: null,
    });
  }
  return medicationId;
}
