// Two devices of one account, each changing records through the functions that screens call.
import { emergencyCard } from '@rare/core/contract/records/emergency';
import { syncRoutes } from '@rare/core/contract/records/sync';
import { clashOf } from '@rare/core/rules/medications/clashes';
import { latestSchedule, timesOf } from '@rare/core/rules/medications/regimen';
import { exportFile } from '@rare/core/rules/records/record-export';
import { beforeEach, expect, test } from 'vitest';
import { refusal, startTestApi } from '../../testing/test-api';
import { entry, stamped, testDevice } from '../../testing/test-device';
import { app, medicationInput, onDevice, visitInput } from '../../testing/test-screens';

const api = await startTestApi();
let member;
let a;
let b;

beforeEach(async () => {
  api.clock.set('2027-01-06T03:00:00Z');
  member = await api.member();
  [a, b] = [testDevice(api, member), testDevice(api, member)];
});

function on(device, work) {
  api.clock.advance(60_000);
  return onDevice(device, work);
}
async function syncAll() {
  for (const device of [a, b, a, b]) await device.sync();
}
async function onBoth(work) {
  await syncAll();
  const found = await on(a, work);
  expect(await on(b, work)).toEqual(found);
  return found;
}
const only = async (kind) => (await app.listRecords(kind))[0];
const regimen = async () => (await app.loadCurrentRegimens(new Date()))[0];
async function saveCard(change, personId = null) {
  const card = (await app.loadEmergencyCard(personId)) ?? emergencyCard.parse({ personId });
  await app.saveEmergencyCard(card, { ...card, ...change });
}
async function logSymptom(personId, symptomName, id = crypto.randomUUID()) {
  const occurredAt = new Date().toISOString();
  await app.saveEntry(id, { personId, symptomName, severity: 4, occurredAt });
}

test('a new dose survives another device’s count of stock and its move of the time', async () => {
  await on(a, () => app.addMedications([medicationInput()]));
  await syncAll();
  await on(a, async () =>
    app.editMedication(await regimen(), medicationInput({ doseText: '2 mg' })),
  );
  const stock = { left: 20, added: 0, unitsPerDose: 1, refillLeadDays: 3 };
  await on(b, async () => app.saveStock(await regimen(), stock));
  await on(b, async () =>
    app.editMedication(await regimen(), medicationInput({ times: ['09:00'] })),
  );
  const merged = await onBoth(regimen);
  expect([latestSchedule(merged).doseText, timesOf(latestSchedule(merged))]).toEqual([
    '2 mg',
    ['09:00'],
  ]);
  expect(clashOf(merged)).toHaveLength(2);
});

test('an allergy, a visit’s notes and a symptom’s name survive edits of other fields', async () => {
  await on(a, async () => {
    await saveCard({ contactPhone: '010-1111-1111' });
    await app.addVisit('v', visitInput());
    await logSymptom(null, 'Pain');
  });
  await syncAll();
  const changeSymptom = async (to) => app.saveRecords(app.changeItems([await only('symptom')], to));
  await on(a, async () => {
    await saveCard({ allergies: 'Penicillin' });
    await app.editVisit(await only('visit'), { notes: 'Bring the scan' });
    await changeSymptom({ name: 'Hand pain' });
  });
  await on(b, async () => {
    await saveCard({ contactPhone: '010-2222-2222' });
    await app.editVisit(await only('visit'), { department: 'Nephrology' });
    await changeSymptom({ hidden: true });
  });
  const kinds = ['emergencyCard', 'visit', 'symptom'];
  expect(await onBoth(() => Promise.all(kinds.map(only)))).toMatchObject([
    { allergies: 'Penicillin', contactPhone: '010-2222-2222', pending: false },
    { notes: 'Bring the scan', department: 'Nephrology' },
    { name: 'Hand pain', hidden: true },
  ]);
  expect(await onBoth(app.loadReviews)).toEqual([]);
});

test('questions of a released visit merge one by one, and a released app can still write it', async () => {
  const questions = ['First', 'Second', 'Third'].map((text) => ({ text, asked: false }));
  const released = stamped({ kind: 'visit', id: 'v', body: visitInput({ questions }) });
  await member.call(syncRoutes.push, { body: { format: 1, records: [released] } });
  await syncAll();
  await on(a, async () => app.addQuestion(await only('visit'), 'New'));
  await on(a, async () => app.removeQuestion(await only('visit'), '00'));
  await on(b, async () => app.tickQuestion(await only('visit'), '01', true));
  expect((await onBoth(() => only('visit'))).questions).toMatchObject([
    { text: 'Second', asked: true },
    { text: 'Third', asked: false },
    { text: 'New', asked: false },
  ]);

  const [pulled] = (await member.call(syncRoutes.pull, { query: { format: 1 } })).items;
  const whole = stamped(
    { ...pulled, body: visitInput({ notes: 'Whole' }) },
    '2027-01-06T04:00:00Z',
  );
  await member.call(syncRoutes.push, { body: { format: 1, records: [whole] } });
  expect(await onBoth(() => only('visit'))).toMatchObject({ notes: 'Whole', questions: [] });
  expect(await onBoth(app.loadReviews)).toEqual([]);
});

test('neither a stale screen nor Undo takes back what arrived meanwhile', async () => {
  await on(a, () => app.addVisit('v', visitInput()));
  await syncAll();
  const stale = await on(b, () => only('visit'));
  const undo = await on(b, () => app.editVisit(stale, { done: true, department: 'B’s' }));
  await syncAll();
  await on(a, async () => app.editVisit(await only('visit'), { notes: 'A’s', department: 'A’s' }));
  await syncAll();
  await on(b, () => app.editVisit(stale, { ...stale, hospitalName: 'Hospital' }));
  await on(b, undo);
  const expected = { notes: 'A’s', department: 'A’s', hospitalName: 'Hospital', done: false };
  expect(await onBoth(() => only('visit'))).toMatchObject(expected);
  expect((await refusal(on(b, () => app.addVisit('v', visitInput())))).code).toBe('id_taken');
});

test('of two values for one field the later wins, and the other is shown until it is settled', async () => {
  await on(a, () => saveCard({ allergies: 'Penicillin', diagnosis: 'Fabry' }));
  await on(b, () => saveCard({ allergies: 'Latex' }));
  const [review] = await onBoth(app.loadReviews);
  const values = { current: { allergies: 'Latex' }, other: { allergies: 'Penicillin' } };
  expect(review.rival.values).toEqual(values);
  await on(b, () => saveCard({ allergies: 'Latex, nuts' }));
  const [still] = await onBoth(app.loadReviews);
  await on(a, () => app.settleDisagreement(still, 'take'));
  const card = { allergies: 'Penicillin', diagnosis: 'Fabry' };
  expect(await onBoth(() => only('emergencyCard'))).toMatchObject(card);
  expect(await onBoth(app.loadReviews)).toEqual([]);
});

test('an import merges the cards, and gives a re-entered person their records', async () => {
  const fill = (name, card) => async () => {
    await app.savePerson(name);
    const { id } = await only('person');
    await saveCard(card);
    await saveCard(card, id);
    await logSymptom(id, 'Pain');
  };
  const old = testDevice(api, await api.member());
  await on(old, fill('Ha Neul', { allergies: 'Penicillin', diagnosis: 'Fabry' }));
  const text = await on(old, async () =>
    exportFile(await app.loadRecordSections(new Date()), new Date()),
  );
  await on(a, fill('ha neul', { diagnosis: 'Fabry disease', contactName: 'Mum' }));
  await on(a, () => app.importRecords(new Blob([text])));
  expect(await on(a, () => app.importRecords(new Blob([text])))).toMatchObject({ restored: 0 });

  const [{ id }, ...others] = await onBoth(() => app.listRecords('person'));
  expect(others).toEqual([]);
  expect(await onBoth(() => app.listRecords('symptomEntry', { personId: id }))).toHaveLength(2);
  const card = { allergies: 'Penicillin', diagnosis: 'Fabry disease', contactName: 'Mum' };
  expect(await a.list('emergencyCard')).toMatchObject([card, card]);
  const lost = (await onBoth(app.loadReviews)).map(({ rival }) => rival.values.other);
  expect(lost).toEqual([{ diagnosis: 'Fabry' }, { diagnosis: 'Fabry' }]);
});

test('an entry for a removed person is shown, and keeping it brings back only what it needs', async () => {
  await on(a, () => app.savePerson('Ha Neul'));
  const { id } = await on(a, () => only('person'));
  await on(a, () => logSymptom(id, 'Pain'));
  await syncAll();
  await on(a, () => app.removePerson(id));
  await on(b, () => logSymptom(id, 'Pain', 'late'));
  const [review, ...others] = await onBoth(app.loadReviews);
  expect(others).toEqual([]);
  expect(review).toMatchObject({
    subject: { body: { name: 'Ha Neul' } },
    written: [{ id: 'late' }],
  });
  await on(a, () => app.keepLeftover(review, 'Unnamed'));
  expect(await onBoth(app.loadReviews)).toEqual([]);
  expect(await b.list('person')).toMatchObject([{ name: 'Ha Neul' }]);
  expect(await b.list('symptomEntry')).toMatchObject([{ id: 'late' }]);
});

test.each([{ name: 'Tritace' }, { times: ['09:00'] }])(
  'a deleted medicine that was given %o elsewhere stays deleted, and is kept with its true history',
  async (change) => {
    await on(a, () => app.addMedications([medicationInput()]));
    await on(a, async () =>
      app.editMedication(await regimen(), medicationInput({ doseText: '2 mg' })),
    );
    await syncAll();
    await on(a, async () => app.deleteMedication((await only('medication')).id));
    const input = medicationInput({ doseText: '2 mg', ...change });
    await on(b, async () => app.editMedication(await regimen(), input));
    const history = (await on(b, regimen)).schedules.map(({ doseText }) => doseText);
    expect(await onBoth(regimen)).toBeUndefined();
    const [review] = await onBoth(app.loadReviews);
    await on(a, () => app.keepLeftover(review, 'Unnamed'));
    const kept = await onBoth(regimen);
    expect(kept.medication.name).toBe(input.name);
    expect(kept.schedules.map(({ doseText }) => doseText)).toEqual(history);
    expect(await onBoth(app.loadReviews)).toEqual([]);
  },
);

test.each([false, true])(
  'a deletion leaves no text behind (finished after a review: %s)',
  async (edited) => {
    await on(a, () => app.addMedications([medicationInput()]));
    await syncAll();
    await on(a, async () => app.deleteMedication((await only('medication')).id));
    const input = medicationInput({ hospitalName: 'Clinic' });
    if (edited) await on(b, async () => app.editMedication(await regimen(), input));
    for (const review of await onBoth(app.loadReviews)) await on(a, () => app.dropLeftover(review));
    expect(await onBoth(app.loadReviews)).toEqual([]);
    const server = await member.call(syncRoutes.pull, { query: {} });
    const setAside = await b.file.getAllAsync('select * from set_aside');
    expect(JSON.stringify([server, await a.dump(), await b.dump(), setAside])).not.toMatch(
      /Ramipril|5 mg/,
    );
  },
);

test('a device keeps and passes on kinds and fields that it does not know', async () => {
  const known = stamped(entry('e', 4, { mood: 'low' }));
  const unknown = stamped({ kind: 'laterKind', id: 'x', body: { grams: 3 } });
  await a.sync(async (send) => ({ ...(await send()), version: 1, items: [known, unknown] }));
  await a.save({ kind: 'symptomEntry', id: 'e', from: { severity: 4 }, to: { severity: 6 } });
  const text = await on(a, async () =>
    exportFile(await app.loadRecordSections(new Date()), new Date()),
  );
  await on(b, () => app.importRecords(new Blob([text])));
  const sent = [];
  await b.sync((send, _route, { body }) => (sent.push(...(body?.records ?? [])), send()));
  expect(sent).toMatchObject([{ body: { grams: 3 } }, { body: { severity: 6, mood: 'low' } }]);
});
