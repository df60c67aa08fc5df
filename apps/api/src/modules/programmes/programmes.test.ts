import { membershipRoutes } from '@rare/core/contract/memberships';
import { notificationRoutes } from '@rare/core/contract/notifications';
import { applicationRoutes as routes } from '@rare/core/contract/applications';
import { programmeRoutes } from '@rare/core/contract/programmes';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { documentRoutes } from '@rare/core/contract/uploads';
import { DAY_MS } from '@rare/core/rules/local-time';
import { parse } from 'csv-parse/sync';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { storage } from '../../services/storage';
import { at, scenesOn } from '../../testing/association-scenes';
import { refusal, startTestApi } from '../../testing/test-api';
import { PDF } from '../../testing/world/inputs';
import { eraseOldDocuments } from './documents.service';

const api = await startTestApi();
const scenes = scenesOn(api);
const association = await scenes.association();
const { manager } = association;

const form = (change = {}) => ({ formText: 'By train', consent: true as const, ...change });
const apply = (member, id, change) => member.call(routes.apply, { ...at(id), body: form(change) });
const edit = (member, id, formText = 'Bus') =>
  member.call(routes.edit, { ...at(id), body: form({ formText }) });
const decide = (id, status, message) =>
  manager.call(routes.decide, { ...at(id), body: { status, message } });

test('a member applies once, with consent, and a retry is not a second time', async () => {
  const member = await association.member();
  const { id } = await association.programme();
  expect(await scenes.eventsOf(member)).toEqual(['programmeOpened']);
  expect((await refusal(apply(await api.member(), id))).code).toBe('join_required');
  const unagreed = await refusal(apply(member, id, { consent: false }));
  expect(unagreed.fields).toEqual({ consent: 'agree_to_apply' });

  const once = { id: crypto.randomUUID() };
  await Promise.all([apply(member, id, once), apply(member, id, once)]);
  expect((await refusal(apply(member, id))).code).toBe('already_applied');
  expect((await manager.call(programmeRoutes.get, at(id))).applicationCount).toBe(1);
  expect((await member.call(routes.mine, { query: {} })).items).toMatchObject([
    { title: 'Travel costs', associationName: expect.stringMatching(/^Association/) },
  ]);
  const removal = await refusal(manager.call(programmeRoutes.remove, at(id)));
  expect(removal.code).toBe('programme_has_applications');
});

test('an application can be edited and withdrawn until the deadline, in any zone', async () => {
  const member = await association.member();
  const { id } = await association.programme({ deadline: '2027-01-08T18:00:00+09:00' });
  await member.call(routes.withdraw, at((await apply(member, id)).id));
  const application = await apply(member, id);
  api.clock.set('2027-01-08T08:59:59Z');
  expect((await edit(member, application.id)).formText).toBe('Bus');

  api.clock.set('2027-01-08T09:00:00Z');
  for (const late of [
    () => edit(member, application.id, 'Taxi'),
    () => member.call(routes.withdraw, at(application.id)),
    async () => apply(await association.member(), id),
  ]) {
    expect(await refusal(late())).toMatchObject({ status: 409, code: 'deadline_passed' });
  }
  const past = await refusal(association.programme({ deadline: scenes.inDays(-1) }));
  expect(past.fields).toEqual({ deadline: 'in_past' });
});

test('places are never oversubscribed, however many decisions come at once', async () => {
  const { id } = await association.programme({ places: 2 });
  const members = await Promise.all([1, 2, 3, 4, 5].map(association.member));
  const sent = await Promise.all(members.map((member) => apply(member, id)));
  const outcomes = await Promise.allSettled(sent.map((one) => decide(one.id, 'accepted')));
  expect(outcomes.flatMap((one) => one.reason?.code ?? [])).toEqual(
    Array(3).fill('no_places_left'),
  );
  const body = scenes.programmeInput({ places: 1 });
  const shrunk = await refusal(manager.call(programmeRoutes.edit, { ...at(id), body }));
  expect(shrunk.fields).toEqual({ places: 'fewer_than_accepted' });

  const [first, second] = [0, 1, 2, 3, 4].filter((one) => outcomes[one].status === 'fulfilled');
  await members[first].call(routes.withdraw, at(sent[first].id));
  expect((await scenes.exportOf('programmes', members[second])).applications).toHaveLength(1);
  await scenes.deleteAccount(members[second]);
  const after = await manager.call(programmeRoutes.get, at(id));
  expect(after).toMatchObject({ acceptedCount: 0, applicationCount: 3 });
});

test('the applicant is told of the latest decision, which they cannot edit away', async () => {
  const { id } = await association.programme();
  await api.runTasks();
  const member = await association.member();
  const application = await apply(member, id);
  await decide(application.id, 'accepted');
  await decide(application.id, 'declined', 'Next year.');
  await decide(application.id, 'declined', 'Next year.');
  expect(await scenes.eventsOf(member)).toEqual(['applicationDeclined']);
  expect(await member.call(programmeRoutes.get, at(id))).toMatchObject({
    acceptedCount: 0,
    myApplication: { status: 'declined', message: 'Next year.' },
  });
  expect((await refusal(edit(member, application.id))).code).toBe('application_decided');
  expect((await refusal(member.call(routes.withdraw, at(application.id)))).status).toBe(409);
});

test('the CSV holds every application as text, across its chunks', async () => {
  const { id } = await association.programme();
  const member = await association.member();
  await apply(member, id, { formText: '=HYPERLINK("x")\n두 줄', contact: '+82 10 0000 0000' });
  api.clock.advance(DAY_MS);
  await api.ctx.db.execute(sql`
    with made as (
      insert into users (email, password_hash, recovery_hash, locale, created_at)
      select gen_random_uuid(), '', '', 'en', now() from generate_series(1, 600) returning id)
    insert into applications (id, programme_id, user_id, form_text, created_at)
    select gen_random_uuid(), ${id}, id, 'More', ${scenes.inDays(0)} from made`);
  const reply = await manager.call(routes.csv, { ...at(id), query: { language: 'ko' } });
  const text = Buffer.from(await reply.arrayBuffer()).toString();
  const rows = parse(text, { bom: true });
  expect(text.lastIndexOf('\ufeff')).toBe(0);
  expect(rows).toHaveLength(602);
  expect(rows[1].slice(2, 5)).toEqual(['검토 중', `'=HYPERLINK("x")\n두 줄`, "'+82 10 0000 0000"]);
});

test('a renamed survey or programme is renamed in its notifications, sent or still queued', async () => {
  const member = await association.member();
  const title = 'Renamed';
  const programme = await association.programme();
  const survey = await association.survey();
  await decide((await apply(member, programme.id)).id, 'accepted');
  await api.runTasks();
  const queued = await association.programme();
  for (const { id } of [programme, queued]) {
    await manager.call(programmeRoutes.edit, { ...at(id), body: scenes.programmeInput({ title }) });
  }
  const body = scenes.surveyInput({ title, opensAt: survey.opensAt });
  await manager.call(surveyRoutes.edit, { ...at(survey.id), body });
  await api.runTasks();
  const { items } = await member.call(notificationRoutes.list, { query: {} });
  const ids = [programme.id, queued.id, survey.id];
  const about = items.filter(({ link }) => ids.some((id) => link.endsWith(id)));
  expect(about.map((item) => item.title)).toEqual([title, title, title, title]);
});

const documents = [{ name: '진단서' }, { name: 'Receipts', required: false }];
const fileOf = async (member, document = '진단서') => {
  const { id } = await member.call(documentRoutes.upload, { file: PDF, query: {} });
  return { id, document };
};
const opens = (who, { id }) =>
  who.call(documentRoutes.read, at(id)).then(
    ({ ok }) => ok,
    () => false,
  );

async function isStored({ id }) {
  await api.runTasks();
  for await (const key of storage(api.ctx).keys()) if (key.includes(id)) return true;
  return false;
}

test('a needed document must be attached, and goes with a withdrawal, even a late one', async () => {
  const twice = await refusal(association.programme({ documents: [...documents, documents[0]] }));
  expect(twice.fields).toEqual({ 'documents.2.name': 'document_repeated' });
  const { id } = await association.programme({ documents });
  const member = await association.member();
  const receipt = await fileOf(member, 'Receipts');
  const without = await refusal(apply(member, id, { attachments: [receipt] }));
  expect(without.fields).toEqual({ documents: 'document_missing' });
  const borrowed = await refusal(apply(member, id, { attachments: [await fileOf(manager)] }));
  expect(borrowed.fields).toEqual({ 'attachments.0': 'image_gone' });

  const sent = { id: crypto.randomUUID(), attachments: [await fileOf(member), receipt] };
  await apply(member, id, sent);
  expect((await apply(member, id, sent)).attachments).toMatchObject(sent.attachments);
  // Callers that know nothing of documents leave them as they are.
  expect((await edit(member, sent.id)).attachments).toMatchObject(sent.attachments);
  const body = scenes.programmeInput({ places: 9 });
  expect((await manager.call(programmeRoutes.edit, { ...at(id), body })).documents).toMatchObject(
    documents,
  );
  expect(await opens(manager, receipt)).toBe(true);
  api.clock.advance(8 * DAY_MS);
  await member.call(routes.withdraw, at(sent.id));
  expect(await isStored(receipt)).toBe(false);
});

test('more can be asked for past the deadline, and each side is told of the other’s step', async () => {
  const { manager, programme, member: addMember } = await scenes.association();
  const { id } = await programme({ deadline: scenes.inDays(1) });
  await api.runTasks();
  const member = await addMember();
  const quitter = await addMember();
  const application = await apply(member, id);
  await quitter.call(routes.withdraw, at((await apply(quitter, id)).id));
  const told = async () => (await scenes.eventsOf(manager)).slice(0, -1);
  expect(await told()).toEqual(['applicationReceived', 'applicationWithdrawn']);

  api.clock.advance(2 * DAY_MS);
  const decide = (status, message) =>
    manager.call(routes.decide, { ...at(application.id), body: { status, message } });
  expect((await refusal(decide('incomplete'))).fields).toEqual({ message: 'required' });
  await decide('incomplete', 'A receipt, please.');
  expect(await scenes.eventsOf(member)).toEqual(['applicationIncomplete']);
  const completed = {
    ...at(application.id),
    body: form({ attachments: [await fileOf(member, null)] }),
  };
  await member.call(routes.edit, completed);
  expect((await member.call(routes.edit, completed)).status).toBe('submitted');
  expect((await refusal(edit(member, application.id))).code).toBe('deadline_passed');
  expect(await told()).toEqual(['applicationCompleted', 'applicationWithdrawn']);

  const { attachmentsKeptUntil } = await decide('accepted', 'Paid on the 3th.');
  api.clock.advance(DAY_MS);
  expect(await decide('accepted', 'Paid on the 3rd.')).toMatchObject({ attachmentsKeptUntil });
  expect(await scenes.eventsOf(member)).toEqual([
    'applicationAccepted',
    'applicationMessageChanged',
  ]);
  expect((await manager.call(programmeRoutes.get, at(id))).acceptedCount).toBe(1);
});

test('an editor who appoints themselves reads an application only once its applicant agrees', async () => {
  const orphan = await scenes.association();
  const { editor } = orphan;
  const { id } = await orphan.programme({ deadline: scenes.inDays(1) });
  await api.runTasks();
  const member = await orphan.member();
  const unwilling = await orphan.member();
  const file = await fileOf(member);
  const application = await apply(member, id, { attachments: [file] });
  await scenes.deleteAccount(orphan.manager);
  const meanwhile = await apply(unwilling, id, { formText: 'Not for editors' });
  await editor.call(membershipRoutes.join, at(orphan.id));
  const query = { q: editor.nickname };
  const [own] = (await editor.call(membershipRoutes.list, { ...at(orphan.id), query })).items;
  const params = { id: orphan.id, memberId: own.id };
  await editor.call(membershipRoutes.change, { params, body: { role: 'manager' } });

  const received = async () => (await editor.call(routes.received, { ...at(id), query: {} })).items;
  expect(await received()).toEqual([]);
  expect(await opens(editor, file)).toBe(false);
  const decision = editor.call(routes.decide, {
    ...at(application.id),
    body: { status: 'declined' },
  });
  expect((await refusal(decision)).status).toBe(404);
  expect((await editor.call(programmeRoutes.get, at(id))).closedCount).toBe(2);
  expect(await scenes.eventsOf(member)).toEqual(['applicationsClosed']);
  expect((await edit(member, application.id)).awaitsAgreement).toBe(true);

  expect((await member.call(routes.agree, at(application.id))).awaitsAgreement).toBe(false);
  expect(await received()).toMatchObject([{ id: application.id }]);
  expect(await opens(editor, file)).toBe(true);
  expect(await (await editor.call(routes.csv, { ...at(id), query: {} })).text()).not.toContain(
    'Not for',
  );
  api.clock.advance(2 * DAY_MS);
  await unwilling.call(routes.withdraw, at(meanwhile.id));
  expect((await editor.call(programmeRoutes.get, at(id))).closedCount).toBe(0);
});

test('documents are erased at the stated time, decided or not', async () => {
  const { id } = await association.programme({ documents });
  const applicants = [];
  for (const status of ['declined', undefined]) {
    const member = await association.member();
    const file = await fileOf(member);
    const sent = await apply(member, id, { attachments: [file] });
    const until = (status ? await decide(sent.id, status) : sent).attachmentsKeptUntil;
    applicants.push({ member, file, until });
  }
  expect(applicants.map(({ until }) => until)).toEqual([scenes.inDays(90), scenes.inDays(372)]);
  for (const { member, file, until } of applicants) {
    api.clock.set(new Date(Date.parse(until) - 1).toISOString());
    await eraseOldDocuments.run(api.ctx);
    expect(await isStored(file)).toBe(true);
    api.clock.set(until);
    await eraseOldDocuments.run(api.ctx);
    expect(await isStored(file)).toBe(false);
    expect((await scenes.exportOf('programmes', member)).applications).toMatchObject([
      { formText: 'By train', attachments: [], attachmentsErasedAt: until },
    ]);
  }
});
