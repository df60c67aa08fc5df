import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { medicationInput, stockInput } from '../../contract/records/medication-forms';
import { DoseModel, momentAt, wallClock } from '../../testing/dose-model';
import { stored } from '../../testing/regimens';
import { dayOf, MINUTE_MS, shiftDay, timeOf } from '../local-time';
import { clashOf } from './clashes';
import { editedRegimen, newRegimen, withChange, withState } from './medication-edits';
import { currentSchedule } from './regimen';
import { dosesBetween, logOf } from './schedule';
import { stepIssues, stepsWith } from './steps';
import { countOf, plannedUses, stockOf, usedSince, withUnits } from './stock';

afterEach(() => vi.unstubAllEnvs());

const LAST_DAY = 16;
const UNITS = { 'half a tablet': 0.5, '1 tablet': 1, '2 tablets': 2, '4 tablets': 4 };
const dateOf = (day) => shiftDay('2027-05-01', day);
const clock = (minutes) => timeOf(momentAt(0, minutes));

const text = fc.constantFrom(...Object.keys(UNITS));
const hours = (min, max) => fc.integer({ min, max }).map((hour) => hour * 60);
const dosing = fc.record({ text, morning: hours(6, 10), evening: fc.option(hours(19, 23)) });
const action = (type, parts = {}) => fc.record({ type: fc.constant(type), ...parts });
const log = action('log', { back: fc.nat(2), state: fc.constantFrom('taken', 'taken', 'skipped') });
const event = fc.record({
  // No wait puts a dose and a count in the same minute.
  wait: fc.oneof(fc.constant(0), fc.nat(16 * 60)),
  which: fc.nat(2),
  action: fc.oneof(
    action('add', { dosing }),
    action('edit', { dosing }),
    action('plan', { text, ahead: fc.integer({ min: 1, max: 4 }) }),
    action('state', { state: fc.constantFrom('active', 'active', 'paused', 'stopped') }),
    action('count', { left: fc.nat(40) }),
    action('travel', { zone: fc.constantFrom('Asia/Seoul', 'Pacific/Honolulu', 'Europe/London') }),
    log,
    log,
  ),
});

function formOf({ text, morning, evening }, startDate, unitsPerDose) {
  const times = [morning, evening].filter((time) => time !== null).map(clock);
  const fixed = { name: 'Prednisolone', rhythm: { type: 'daily' }, stock: null };
  const dates = { startDate, endDate: dateOf(LAST_DAY) };
  return medicationInput.parse({ ...fixed, ...dates, doseText: text, unitsPerDose, times });
}

function add(dosing, now) {
  const regimen = newRegimen(crypto.randomUUID(), formOf(dosing, dayOf(now), 1), now);
  return { regimen, model: new DoseModel({ ...dosing, lastDay: LAST_DAY }, now) };
}

const dosesOf = (regimen, now) => dosesBetween([regimen], dateOf(-1), dateOf(LAST_DAY + 1), now);

/** Each does to the model what it does to the medicine, and returns the regimen. */
const ACTIONS = {
  edit({ regimen, model, count }, { dosing }, now) {
    const { startDate } = currentSchedule(regimen, dayOf(now));
    const units = count ? UNITS[dosing.text] : 1;
    model.change({ ...dosing, units }, now);
    return editedRegimen(regimen, formOf(dosing, startDate, units), now);
  },
  plan({ regimen, model, count }, { text, ahead }, now) {
    const today = wallClock(now).day;
    const step = { day: today + ahead, text, units: count ? UNITS[text] : null };
    const { steps } = model.planOn(today);
    const isFree = !steps.some(({ day }) => day === step.day);
    if (isFree && step.day > model.firstDay && step.day <= LAST_DAY)
      model.change({ steps: [...steps, step].sort((a, b) => a.day - b.day) }, now);

    const plan = currentSchedule(regimen, dayOf(now));
    const input = {
      fromDate: dateOf(step.day),
      doseText: text,
      unitsPerDose: step.units,
      times: null,
    };
    if (stepIssues(plan, input, dayOf(now))) return regimen;
    return withChange(regimen, { steps: stepsWith(plan, input) }, now);
  },
  state({ regimen, model }, { state }, now) {
    model.change({ state }, now);
    return withState(regimen, state, now);
  },
  count(medicine, { left }, now) {
    const { regimen, model } = medicine;
    model.count(left, (text) => UNITS[text], now);
    const plan = currentSchedule(regimen, dayOf(now));
    const uses = plannedUses(plan).map(({ key, doseText }) => [key, UNITS[doseText]]);
    const units = { unitsPerDose: UNITS[plan.doseText], unitsByStep: Object.fromEntries(uses) };
    medicine.count = countOf(regimen, left, 0, now);
    return withUnits(regimen, stockInput.parse({ left, added: 0, ...units }), now);
  },
  log({ regimen, model, count }, { back, state }, now) {
    const doses = model.doses(now);
    const near = doses.filter(({ log, day }) => !log && day <= wallClock(now).day);
    const dose = near.at(-1 - back);
    // Nobody was asked what an amount uses if it was given up before the first count.
    if (!dose || (count && !dose.isCounted)) return regimen;
    model.log(dose, state);
    const typedTime = new Date(now.getTime() - (now.getTime() % MINUTE_MS));
    const made = logOf(dosesOf(regimen, now)[doses.indexOf(dose)], { state, at: typedTime });
    return { ...regimen, logs: [...regimen.logs, made] };
  },
};

function expectAgreement({ regimen, model, count }, now) {
  expect(dosesOf(regimen, now).map((d) => `${d.date} ${d.time} ${d.doseText} ${d.state}`)).toEqual(
    model.doses(now).map((d) => `${dateOf(d.day)} ${clock(d.time)} ${d.text} ${d.state}`),
  );
  expect(clashOf(regimen)).toEqual([]);
  if (!count) return;
  const taken = regimen.logs.filter(({ state }) => state === 'taken');
  const { left, runsOutOn } = model.stock(now);
  expect(stockOf(regimen, count.units, usedSince(count, taken), now)).toMatchObject({
    left,
    runsOutOn: runsOutOn === null ? null : dateOf(runsOutOn),
  });
}

it('agrees with a plain model of doses and stock, whatever is done in whatever order', () => {
  const events = fc.array(event, { minLength: 8, maxLength: 20 });
  const property = fc.property(dosing, events, (first, story) => {
    vi.stubEnv('TZ', 'Asia/Seoul');
    let now = momentAt(0, 7 * 60);
    const medicines = [add(first, now)];
    for (const { wait, which, action } of story) {
      now = new Date(now.getTime() + wait * MINUTE_MS + 1000);
      if (action.type === 'travel') vi.stubEnv('TZ', action.zone);
      if (action.type === 'add' && medicines.length < 2) medicines.push(add(action.dosing, now));
      const medicine = medicines[which] ?? medicines[0];
      medicine.regimen = stored(ACTIONS[action.type]?.(medicine, action, now) ?? medicine.regimen);
      for (const one of medicines) expectAgreement(one, now);
    }
  });
  fc.assert(property, { seed: 20270106, numRuns: 150 });
});
