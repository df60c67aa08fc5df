import { errors, hasCode } from '@rare/core/contract/errors';
import { emergencyCard } from '@rare/core/contract/records/emergency';
import { syncRoutes } from '@rare/core/contract/records/sync';
import { DAY_MS, HOUR_MS } from '@rare/core/rules/local-time';
import { clashOf } from '@rare/core/rules/medications/clashes';
import { latestSchedule, timesOf } from '@rare/core/rules/medications/regimen';
import { listItems } from '@rare/core/rules/records/list-items';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestApi } from '../../testing/test-api';
import { testDevice } from '../../testing/test-device';
import { app, medicationInput, onDevice, visitInput } from '../../testing/test-screens';
import { startNewEpoch } from './records.service';
import { recordCounters, records } from './records.tables';

const api = await startTestApi();

/** Every edit writes a text of its own, such as `#12#`, so that it can be followed. */
const textsIn = (value) => JSON.stringify(value ?? null).match(/#\d+#/g) ?? [];

function formOf({ medication, schedules }, change) {
  const plan = latestSchedule({ schedules });
  const { personId, name, hospitalName } = medication;
  const shown = { personId, name, hospitalName, doseText: plan.doseText, times: timesOf(plan) };
  return medicationInput({ ...shown, ...change });
}

function planOf(regimen) {
  const plan = latestSchedule(regimen);
  return [plan.state, plan.doseText, ...timesOf(plan)].join(' ');
}

/** What a device's screens show. Edits are made from it, also after it has gone stale. */
async function look(personId) {
  return {
    personId,
    visit: await app.getRecord('visit', 'visit'),
    entry: await app.getRecord('symptomEntry', 'entry'),
    card: (await app.loadEmergencyCard(null)) ?? emergencyCard.parse({}),
    regimen: (await app.loadCurrentRegimens(new Date()))[0],
    doses: await app.loadDoses({ from: '2027-01-06', to: '2027-01-06' }, new Date()),
    reviews: await app.loadReviews(),
  };
}

const questionOf = ({ visit }, pick) => listItems(visit.questions)[pick % visit.questions.length];
const entryInput = (personId, note) => ({
  personId,
  symptomName: 'Pain',
  severity: 4,
  occurredAt: '2027-01-05T00:00:00.000Z',
  note,
});
const remove = (kind, id) => app.saveRecords([{ kind, id, body: null }]);

/** Each gives the save to make, what the member sees it replace, and whether it writes `text`. */
const EDITS = {
  notes: ({ visit }, text) =>
    visit && {
      save: () => app.editVisit(visit, { ...visit, notes: text }),
      over: visit.notes,
      text,
    },
  department: ({ visit }, text) =>
    visit && {
      save: () => app.editVisit(visit, { department: text }),
      over: visit.department,
      text,
    },
  ask: ({ visit }, text) => visit && { save: () => app.addQuestion(visit, text), text },
  tick(seen, _, pick) {
    const one = seen.visit && questionOf(seen, pick);
    return one && { save: () => app.tickQuestion(seen.visit, one.id, !one.asked) };
  },
  unask(seen, _, pick) {
    const one = seen.visit && questionOf(seen, pick);
    return one && { save: () => app.removeQuestion(seen.visit, one.id), over: one };
  },
  card({ card }, text, pick) {
    const field = ['allergies', 'cautions'][pick % 2];
    const save = () => app.saveEmergencyCard(card, { ...card, [field]: text });
    return { save, over: card[field], text };
  },
  note: ({ entry }, text) =>
    entry && {
      save: () => app.saveEntry(entry.id, { ...entry, note: text }, entry),
      over: entry.note,
      text,
    },
  log: ({ personId }, text) => ({
    save: () => app.saveEntry(text.slice(1), entryInput(personId, text)),
    text,
  }),
  hospital: ({ regimen }, text) =>
    regimen && {
      save: () => app.editMedication(regimen, formOf(regimen, { hospitalName: text })),
      over: regimen.medication.hospitalName,
      text,
    },
  plan({ regimen }, text, pick) {
    const plans = [
      () => app.editMedication(regimen, formOf(regimen, { doseText: text })),
      () => app.editMedication(regimen, formOf(regimen, { times: [`1${pick % 10}:00`] })),
      () => app.setMedicationState(regimen.medication.id, pick % 3 ? 'paused' : 'active'),
      () => app.confirmSchedule(regimen),
    ];
    return regimen && { save: plans[pick % 4], text: pick % 4 === 0 && text, plans: true };
  },
  dose({ doses: [dose] }, text) {
    const save = () => app.markDoses([dose], { state: 'skipped', at: new Date(), reason: text });
    return dose?.log && { save, over: dose.log.reason, text };
  },
  settle({ reviews }, _, pick) {
    const review = reviews[pick % reviews.length];
    if (!review) return undefined;
    const { rival, canKeep } = review;
    const yes = pick % 3 > 0;
    if (rival) {
      const save = () => app.settleDisagreement(review, yes ? 'take' : 'drop');
      return {
        save,
        over: rival.values?.[yes ? 'current' : 'other'],
        deletes: yes && !rival.values,
      };
    }
    if (yes && canKeep) return { save: () => app.keepLeftover(review, 'Unnamed') };
    return { save: () => app.dropLeftover(review), deletes: true };
  },
  remove({ personId, regimen }, _, pick) {
    const removals = [
      () => remove('visit', 'visit'),
      () => remove('symptomEntry', 'entry'),
      () => app.removePerson(personId),
      () => regimen && app.deleteMedication(regimen.medication.id),
    ];
    return { save: removals[pick % 4], deletes: true };
  },
};

const on = fc.nat(2);
const skew = fc.constantFrom(0, 1, -HOUR_MS, HOUR_MS, 400 * DAY_MS);
const edit = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS), 'notes', 'card', 'plan', 'plan', 'settle'),
  pick: fc.nat(119),
  stale: fc.constantFrom(false, false, true),
});
/** What becomes of each request of a sync in turn. An edit is made while that one is in flight. */
const fate = fc.oneof(fc.constantFrom('arrives', 'dropped', 'reply lost', 'doubled'), edit);
const step = (type, fields, weight) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const story = fc.array(
  fc.oneof(
    step('write', { on, edit }, 16),
    step('sync', { on, fates: fc.array(fate, { maxLength: 3 }) }, 10),
    step('undo', { on }, 2),
    step('replay', { pick: fc.nat() }, 2),
    step('wait', { ms: fc.constantFrom(1, HOUR_MS, 3 * DAY_MS) }, 2),
    step('reclock', { on, skew }, 1),
    step('backup', {}, 1),
    step('restore', {}, 1),
  ),
  { minLength: 20, maxLength: 45, size: 'max' },
);

async function backUp(userId) {
  const tables = [recordCounters, records];
  const theirs = (table) => eq(table.userId, userId);
  const { db } = api.ctx;
  const kept = await Promise.all(tables.map((t) => db.select().from(t).where(theirs(t))));
  return async function restore() {
    for (const [place, table] of tables.entries()) {
      await db.delete(table).where(theirs(table));
      if (kept[place].length > 0) await db.insert(table).values(kept[place]);
    }
    await startNewEpoch(api.ctx);
  };
}

async function begin(device) {
  return onDevice(device, async () => {
    await app.savePerson('Child');
    const [{ id: personId }] = await app.listRecords('person');
    await app.addVisit('visit', visitInput({ questions: [{ text: 'First', asked: false }] }));
    await app.saveEntry('entry', entryInput(personId, null));
    const [regimen] = await app.addMedications([medicationInput({ personId })]);
    const key = {
      medicationId: regimen.medication.id,
      date: '2027-01-06',
      slot: latestSchedule(regimen).slots[0].slot,
    };
    await app.logDoses([key], 'taken');
    return { personId, plan: planOf(regimen) };
  });
}

async function play(skews, steps) {
  api.clock.set('2027-01-06T03:00:00Z');
  const member = await api.member();
  const devices = skews.map((skewMs, n) =>
    testDevice(api, member, { skewMs, pageSize: 4 + n * 3 }),
  );
  const { personId, plan } = await begin(devices[0]);
  const written = new Set();
  /** Texts that a member replaced, undid, deleted or let go, having them before their eyes. */
  const givenUp = new Set();
  const entered = new Set([plan]);
  const pushes = [];
  let count = 0;
  for (const device of devices) {
    await device.sync();
    device.seen = await onDevice(device, () => look(personId));
  }
  let restore = await backUp(member.id);

  const write = (device, { name, pick, stale }) =>
    onDevice(device, async () => {
      if (!stale) device.seen = await look(personId);
      const act = EDITS[name](device.seen, `#${count++}#`, pick);
      if (!act) return;
      const before = await device.dump();
      let undo;
      try {
        undo = await act.save();
      } catch (error) {
        // The member is told that it has been deleted, and still has the form.
        if (hasCode(error, 'not_found')) return;
        throw error;
      }
      if (act.text) written.add(act.text);
      const after = textsIn(await device.dump());
      const gone = act.deletes ? textsIn(before).filter((text) => !after.includes(text)) : [];
      for (const text of [...textsIn(act.over), ...gone]) givenUp.add(text);
      const { regimen } = act.plans ? await look(personId) : {};
      if (regimen) entered.add(planOf(regimen));
      const undoable = typeof undo === 'function' && !act.plans && name !== 'settle';
      device.undo = undoable && (() => (givenUp.add(act.text), undo()));
    });

  const networkOf = (device, fates) => async (send, route) => {
    const next = fates.shift() ?? 'arrives';
    if (route === syncRoutes.push) pushes.push(send);
    if (next === 'dropped') throw errors.unreachable();
    if (next === 'doubled') await send();
    const reply = await send();
    if (next === 'reply lost') throw errors.unreachable();
    if (typeof next === 'object') await write(device, next);
    return reply;
  };

  const actions = {
    write: ({ on, edit }) => write(devices[on], edit),
    sync: ({ on, fates }) =>
      devices[on].sync(networkOf(devices[on], [...fates])).catch((error) => {
        if (!hasCode(error, 'unreachable')) throw error;
      }),
    undo: ({ on }) => devices[on].undo && onDevice(devices[on], devices[on].undo),
    replay: ({ pick }) => pushes[pick % pushes.length]?.(),
    wait: ({ ms }) => api.clock.advance(ms),
    reclock: ({ on, skew }) => (devices[on].skewMs = skew),
    backup: async () => (restore = await backUp(member.id)),
    restore: () => restore(),
  };
  for (const next of steps) await actions[next.type](next);

  for (const device of [...devices, ...devices, ...devices]) await device.sync();
  const newcomer = testDevice(api, member);
  await newcomer.sync();
  const all = await newcomer.dump();
  const { reviews, regimen } = await onDevice(newcomer, () => look(personId));
  const shown = textsIn([all.map(({ body }) => body), reviews.map(({ rival }) => rival)]);
  const keepable = reviews.flatMap(({ goneIds = [] }) => goneIds);
  const kept = textsIn(all.filter(({ id }) => keepable.includes(id)));
  const lost = [...written].filter((text) => ![...shown, ...kept, ...givenUp].includes(text));
  expect(lost).toEqual([]);
  if (regimen && clashOf(regimen).length === 0) expect([...entered]).toContain(planOf(regimen));
  for (const device of [...devices, newcomer]) {
    expect(await device.dump()).toEqual(all);
    expect(await device.unsent()).toBe(0);
    await device.close();
  }
}

test('three devices converge, lose no edit unseen and make up no schedule, through stale screens, skewed clocks, lost replies, replays, deletions and restores', async () => {
  const property = fc.asyncProperty(fc.tuple(skew, skew, skew), story, play);
  const numRuns = Number(process.env.STORIES ?? 25);
  await fc.assert(property, { seed: 20270106, numRuns, endOnFailure: true });
}, 600_000);
