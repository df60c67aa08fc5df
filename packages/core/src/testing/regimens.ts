import { doseId, doseLog, medication, schedule } from '../contract/records/medications';
import { scheduleChange } from '../contract/records/schedule-changes';
import { momentOf } from '../rules/local-time';
import {
  currentSchedule,
  firstSchedule,
  latestSchedule,
  regimensOf,
  revisedSchedule,
  slotsFor,
} from '../rules/medications/regimen';
import { dosesBetween, logOf } from '../rules/medications/schedule';

const newId = () => globalThis.crypto.randomUUID();

/** A wall-clock moment in the current zone: `at('2027-04-10 08:00')`. */
export const at = (when) => momentOf(when.slice(0, 10), when.slice(11) || '00:00');

/** A daily 08:00 medication, entered at `entered`. Any field of it or its schedule can be given. */
export function regimenOf(entered, { times = ['08:00'], ...given } = {}) {
  const id = given.id ?? newId();
  const enteredOn = entered.slice(0, 10);
  const plan = {
    state: 'active',
    doseText: '5 mg',
    rhythm: { type: 'daily' },
    slots: slotsFor(times),
    startDate: enteredOn,
    endDate: null,
    ...given,
  };
  return {
    medication: { id, ...medication.parse({ name: 'Ramipril', enteredOn, ...given }) },
    schedules: [{ ...schedule.parse(firstSchedule(id, plan, at(entered))), id: newId() }],
    logs: [],
  };
}

/** The regimen after a change made at `when`. */
export function changed(regimen, when, { times, ...change }) {
  const slots = times && { slots: slotsFor(times, latestSchedule(regimen).slots) };
  const plan = schedule.parse({
    ...currentSchedule(regimen, when.slice(0, 10)),
    ...change,
    ...slots,
  });
  const version = { ...revisedSchedule(regimen, plan, at(when)), id: newId() };
  return { ...regimen, schedules: [...regimen.schedules, version] };
}

/** The regimen after the dose due at `due` is logged, on time unless `when` says otherwise. */
export function logged(regimen, due, { state = 'taken', when = due } = {}) {
  const [day, time] = due.split(' ');
  const dose = dosesBetween([regimen], day, day, at(when)).find((one) => one.time === time);
  return { ...regimen, logs: [...regimen.logs, logOf(dose, { state, at: at(when) })] };
}

/** The regimen as record writes, for `saveRecords` or a push. */
export function writesOf({ medication: { id, ...body }, schedules, logs }) {
  return [
    { kind: 'medication', id, body },
    ...schedules.map(({ id = newId(), ...version }) =>
      version.changed
        ? { kind: 'scheduleChange', id, body: scheduleChange.parse(version) }
        : { kind: 'schedule', id, body: version },
    ),
    ...logs.map((log) => ({ kind: 'dose', id: doseId(log), body: log })),
  ];
}

/** What a device reads back once it holds the records of all these copies of one regimen. */
export function stored(...copies) {
  const writes = new Map(copies.flatMap(writesOf).map((write) => [write.id, write]));
  const saved = (wanted, schema) =>
    [...writes.values()]
      .filter(({ kind }) => kind === wanted)
      .map(({ id, body }) => ({ ...schema.parse(body), id }));
  const [regimen] = regimensOf(
    saved('medication', medication),
    saved('schedule', schedule),
    saved('scheduleChange', scheduleChange),
    saved('dose', doseLog),
  );
  return regimen;
}
