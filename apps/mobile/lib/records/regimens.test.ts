import { daysBetween } from '@rare/core/rules/local-time';
import { nextDose } from '@rare/core/rules/medications/schedule';
import { at, changed, logged, regimenOf, writesOf } from '@rare/core/testing/regimens';
import { signIn } from '../../testing/app';
import { add, setClock } from '../../testing/care-records';
import { recordsDatabase } from './database';
import { loadDoses, logDoses, markDoses } from './doses';
import { saveStock } from './medications';
import { loadCurrentRegimens, loadStocks } from './regimens';
import { listRecords, saveRecords } from './store';

const NOW = at('2027-04-10 12:00');
const takenOn = (regimen, days) => days.reduce((all, day) => logged(all, `${day} 08:00`), regimen);

beforeEach(() => signIn());
afterEach(() => jest.useRealTimers());

it('places a moved infusion from one earlier log', async () => {
  const rhythm = {
    type: 'interval',
    every: 4,
    unit: 'week',
    anchor: '2027-01-04',
    lateMovesNext: true,
  };
  const onTime = takenOn(regimenOf('2027-01-01', { rhythm }), ['2027-01-04', '2027-02-01']);
  await saveRecords(writesOf(logged(onTime, '2027-03-01 08:00', { when: '2027-03-20 09:00' })));
  const [regimen] = await loadCurrentRegimens(NOW);
  expect(regimen.logs).toHaveLength(1);
  expect(nextDose(regimen, NOW).date).toBe('2027-04-17');
});

it('takes from the latest count only what was taken after it', async () => {
  const start = regimenOf('2027-03-01', { unitsPerDose: 2 });
  const taken = takenOn(start, daysBetween('2027-03-01', '2027-04-08'));
  await saveRecords(writesOf(logged(taken, '2027-04-09 08:00', { state: 'skipped' })));
  const count = async (when, units) => {
    await add('refill', { medicationId: start.medication.id, at: at(when).toISOString(), units });
    return (await loadStocks(await loadCurrentRegimens(NOW), NOW))[0].left;
  };
  expect(await count('2027-03-01 07:00', 9)).toBe(0);
  expect(await count('2027-04-05 09:00', 20)).toBe(14);
});

it('takes a dose that is recorded in the minute of a recount, but not one from before it', async () => {
  setClock('2027-04-10', '08:00');
  const regimen = logged(regimenOf('2027-04-09', { unitsPerDose: 0.5 }), '2027-04-10 08:00');
  await saveRecords(writesOf(regimen));
  await saveStock(regimen, { left: 10, added: 0, unitsPerDose: 0.5, refillLeadDays: 7 });
  await saveRecords(
    writesOf(logged(regimen, '2027-04-09 08:00', { when: '2027-04-10 08:00' })).slice(-1),
  );
  expect((await loadStocks(await loadCurrentRegimens(NOW), NOW))[0].left).toBe(9.5);
});

it('turns the warning of an as-needed medicine off, and on again', async () => {
  await saveRecords(writesOf(regimenOf('2027-04-01', { rhythm: { type: 'asNeeded' } })));
  const isLowAt = async (warnAtUnits) => {
    const [seen] = await loadCurrentRegimens(NOW);
    const { refillLeadDays } = seen.medication;
    await saveStock(seen, { left: 1, added: 0, unitsPerDose: 1, refillLeadDays, warnAtUnits });
    return (await loadStocks(await loadCurrentRegimens(NOW), NOW))[0].low;
  };
  expect([await isLowAt(2), await isLowAt(null), await isLowAt(3)]).toEqual([true, false, true]);
});

it('logs a dose by its key once, and leaves a logged or withdrawn one alone', async () => {
  const start = regimenOf('2027-04-01', { times: ['11:00', '20:00'] });
  await saveRecords(writesOf(changed(start, '2027-04-10 09:00', { times: ['11:00'] })));
  const keys = ['11:00', '20:00'].map((slot) => ({
    medicationId: start.medication.id,
    date: '2027-04-10',
    slot,
  }));
  const undo = await logDoses(keys, 'taken', NOW);
  await logDoses(keys, 'skipped', NOW);
  expect(await listRecords('dose')).toMatchObject([{ slot: '11:00', state: 'taken' }]);
  await undo();
  const doses = await loadDoses({ from: '2027-04-10', to: '2027-04-10' }, NOW);
  expect(doses).toMatchObject([{ state: 'open' }]);
});

describe('stock', () => {
  const left = async () => (await loadStocks(await loadCurrentRegimens(NOW), NOW))[0].left;
  const count = ({ medication }, when, units) =>
    add('refill', { medicationId: medication.id, at: at(when).toISOString(), units });
  const take = async (day, when, details) =>
    markDoses(await loadDoses({ from: day, to: day }, NOW), {
      state: 'taken',
      at: at(when),
      details,
    });

  it('takes a dose that was due months before the count and taken after it', async () => {
    const regimen = regimenOf('2027-01-01');
    await saveRecords(writesOf(regimen));
    await count(regimen, '2027-04-09 09:00', 10);
    await take('2027-01-05', '2027-04-10 09:00');
    expect(await left()).toBe(9);
  });

  it('takes an amount that was given up before the first count in proportion', async () => {
    const start = regimenOf('2027-04-01', { doseText: '10 mg' });
    await saveRecords(writesOf(changed(start, '2027-04-08 12:00', { doseText: '5 mg' })));
    await count(start, '2027-04-09 12:00', 10);
    await take('2027-04-08', '2027-04-10 09:00');
    expect(await left()).toBe(8);
  });

  it('takes what an amount was said to use, if it was in use at the first count', async () => {
    const start = regimenOf('2027-04-01', { doseText: '10 mg' });
    await saveRecords(writesOf(changed(start, '2027-04-08 12:00', { doseText: '5 mg' })));
    await count(start, '2027-04-08 11:00', 10);
    await take('2027-04-07', '2027-04-10 09:00');
    expect(await left()).toBe(9);
  });

  it('takes what was really given, however much smaller than the dose', async () => {
    const regimen = regimenOf('2027-04-01');
    await saveRecords(writesOf(regimen));
    await count(regimen, '2027-04-01 07:00', 2);
    for (const day of daysBetween('2027-04-01', '2027-04-08'))
      await take(day, `${day} 08:00`, { doseText: '1 mg', units: null });
    expect(await left()).toBe(0.4);
  });

  it('finds doses by their moment and by their entry without reading the history', async () => {
    const planOf = (where) =>
      recordsDatabase.read(async (sql) =>
        JSON.stringify(
          await sql.getAllAsync(
            `explain query plan select body from records
          where account = 'a' and kind = 'dose' and body is not null and ${where}`,
            [],
          ),
        ),
      );
    expect(
      await planOf(`subject = 'm' and body ->> 'at' >= '2027' order by body ->> 'at'`),
    ).toContain('doses_by_moment');
    expect(await planOf(`body ->> 'entryId' = 'e' order by at`)).toContain('records_by_entry');
  });
});
