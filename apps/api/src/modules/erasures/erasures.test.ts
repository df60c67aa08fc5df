import { randomUUID } from 'node:crypto';
import { appendFileSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { accountRoutes } from '@rare/core/contract/account';
import { authRoutes } from '@rare/core/contract/auth';
import { commentRoutes } from '@rare/core/contract/comments';
import { diseaseRoutes } from '@rare/core/contract/diseases';
import { invitationRoutes, joiningRoutes } from '@rare/core/contract/joining';
import { membershipRoutes } from '@rare/core/contract/memberships';
import { moderationRoutes } from '@rare/core/contract/moderation';
import { noticeRoutes } from '@rare/core/contract/notices';
import { postRoutes } from '@rare/core/contract/posts';
import { programmeRoutes } from '@rare/core/contract/programmes';
import { applicationRoutes } from '@rare/core/contract/applications';
import { settingsRoutes } from '@rare/core/contract/settings';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createBackup } from '../../backup/create';
import { checkBackup } from '../../backup/manifest';
import { dropEverything, listTables } from '../../backup/schema';
import { replayLines } from '../../cli/restore';
import { at, scenesOn } from '../../testing/association-scenes';
import { everyRow, restoreInto, scratchFolder, uploadPhoto } from '../../testing/backups';
import { ALS, FABRY, refusal, startTestApi } from '../../testing/test-api';
import { deletion, entry, testDevice } from '../../testing/test-device';
import { setRole } from '../accounts/editors.service';
import { hashPassword } from '../accounts/secrets';
import { mergeDiseases } from '../diseases/merging.service';
import { cheer, report, say, several, write } from '../posts/testing/scene';
import { closeSurvey } from '../surveys/managing.service';
import { resultsOf } from '../surveys/results.service';
import { RESTORE_RULES } from './restore-rules';

const api = await startTestApi();
const { ctx } = api;
const folder = scratchFolder();
const log = path.join(ctx.config.DATA_DIR, 'erasures.log');
const currentPassword = 'paper and sage 27';
const passwordHash = await hashPassword(currentPassword);

async function backUp() {
  const file = path.join(folder, randomUUID());
  await createBackup(ctx, file);
  return file;
}

test('every table has a rule for what a restore repeats in it', async () => {
  const tables = [...(await listTables(ctx.driver.root)).keys()];
  expect(Object.keys(RESTORE_RULES).sort()).toEqual(tables.sort());
});

const COMPARED = [
  ...['users', 'posts', 'post_terms', 'comments', 'uploads', 'cheers', 'blocks', 'suspensions'],
  ...['memberships', 'associations', 'notices', 'programmes', 'applications', 'invitations'],
];

/** Less `version`, which counts edits. */
async function compared() {
  await api.runTasks();
  const rows = {};
  for (const table of COMPARED) {
    const all = `select (to_jsonb(t) - 'version')::text as row from ${table} t order by 1`;
    rows[table] = (await ctx.driver.root.query(all)).rows;
  }
  return rows;
}

test.each(['the replaced database', 'erasures.log'])(
  'nothing deleted, withdrawn or revoked comes back while %s survives',
  async (survivor) => {
    const association = await scenesOn(api).association();
    const { manager, editor } = association;
    const email = `${randomUUID()}@test.example`;
    const owner = await api.member({ email, passwordHash, phone: '010-1234-5678' });
    const [friend, pest] = await several(api, 2);
    const applicant = await association.member();
    const regretted = await write(owner, 'My address', {
      imageIds: [(await uploadPhoto(owner)).id],
    });
    const post = await write(owner);
    const comment = await say(friend, post, 'Too frank');
    for (const member of [friend, pest]) await cheer(member, post);
    const form = { formText: 'Please', contact: '010-9999-0000', consent: true };
    const programme = await association.programme();
    const application = await applicant.call(applicationRoutes.apply, {
      ...at(programme.id),
      body: form,
    });
    const notice = await manager.call(noticeRoutes.publish, {
      ...at(association.id),
      body: { title: 'Sent in error', body: 'Names' },
    });
    const phone = testDevice(api, owner);
    await phone.save(entry('kept', 1), entry('deleted', 2));
    await phone.sync();
    const ofAssociation = (body) => ({ ...at(association.id), body });
    const invitation = await manager.call(invitationRoutes.create, ofAssociation({}));
    const file = await backUp();

    await pest.call(membershipRoutes.join, at(association.id));
    const params = await association.membershipOf(pest);
    await manager.call(membershipRoutes.change, { params, body: { role: 'removed' } });
    await manager.call(joiningRoutes.setRules, ofAssociation({ approvesJoins: true }));
    await manager.call(invitationRoutes.revoke, at(invitation.id));
    const body = { currentPassword, password: 'a new long phrase' };
    await owner.call(settingsRoutes.renewRecoveryCode, { body });
    await owner.call(settingsRoutes.changePassword, { body });
    await owner.call(settingsRoutes.changeProfile, { body: { phone: null } });
    await owner.call(postRoutes.remove, at(regretted.id));
    await friend.call(commentRoutes.remove, at(comment.id));
    for (const member of [friend, friend, pest]) await cheer(member, post);
    await owner.call(moderationRoutes.block, { ...at(pest.id), body: { blocked: true } });
    await applicant.call(applicationRoutes.withdraw, at(application.id));
    await applicant.call(membershipRoutes.leave, { ...at(association.id), query: {} });
    await manager.call(noticeRoutes.remove, at(notice.id));
    await editor.call(moderationRoutes.suspend, {
      ...at(pest.id),
      body: { days: 7, reason: 'Spam' },
    });
    await setRole(ctx, editor.nickname, 'member');
    await phone.save(deletion('deleted'));
    await phone.sync();
    const before = await compared();
    const written = readFileSync(log, 'utf8');
    for (const secret of [owner.id, email, 'argon2', 'Spam']) expect(written).not.toContain(secret);

    if (survivor === 'erasures.log') await dropEverything(ctx.driver.root);
    else rmSync(log);
    const restored = await restoreInto(ctx, file, { overwrite: true });
    expect(await compared()).toEqual(before);
    expect(restored.notRepeated).toEqual({});
    expect(restored.repeated).toMatchObject({
      blocks: 1,
      'cheers taken back': 1,
      'records deleted': 1,
      'removals of newer members': 1,
    });
    const everything = JSON.stringify(await everyRow(ctx.driver));
    for (const gone of [form.contact, 'Sent in error', 'Too frank', 'My address', '010-1234-5678'])
      expect(everything).not.toContain(gone);
    const signIn = (password) => api.guest.call(authRoutes.signIn, { body: { email, password } });
    expect((await refusal(signIn(currentPassword))).code).toBe('wrong_credentials');
    const tablet = testDevice(api, {
      ...owner,
      ...api.withToken((await signIn(body.password)).accessToken),
    });
    await tablet.sync();
    expect((await tablet.list()).map(({ severity }) => severity)).toEqual([1]);

    // The journal came through, so restoring the same backup again changes nothing.
    await restoreInto(ctx, file, { overwrite: true });
    expect(await compared()).toEqual(before);
  },
);

async function signedInAgain(email: string) {
  const body = { email, password: currentPassword };
  return api.withToken((await api.guest.call(authRoutes.signIn, { body })).accessToken);
}

test('what reports have hidden since the backup stays hidden, and waits for an editor', async () => {
  const email = `${randomUUID()}@test.example`;
  await api.member({ email, passwordHash, role: 'editor' });
  const [author, ...reporters] = await several(api, 4);
  const post = await write(author);
  const comment = await say(author, await write(author));
  const file = await backUp();
  for (const reporter of reporters)
    for (const target of [post, comment]) await report(reporter, target);
  await restoreInto(ctx, file, { overwrite: true });
  const { items } = await (await signedInAgain(email)).call(moderationRoutes.queue, { query: {} });
  expect(Object.fromEntries(items.map(({ id, status }) => [id, status]))).toEqual({
    [post.id]: 'hidden',
    [comment.id]: 'hidden',
  });
});

test('a restored member has no disease that the restored catalogue lacks', async () => {
  const emails = ['one', 'other'].map((name) => `${name}-${randomUUID()}@test.example`);
  const [one, other] = await Promise.all(
    emails.map((email) => api.member({ email, passwordHash, diseaseIds: [ALS] })),
  );
  const editor = await api.editor();
  const file = await backUp();
  const { id } = await editor.call(diseaseRoutes.save, {
    ...at(randomUUID()),
    body: { nameKo: '새 질환', nameEn: 'New disease', aliases: [], genes: [], parentId: null },
  });
  await one.call(settingsRoutes.changeProfile, { body: { diseaseIds: [id, FABRY] } });
  await other.call(settingsRoutes.changeProfile, { body: { diseaseIds: [id] } });
  const { notRepeated } = await restoreInto(ctx, file, { overwrite: true });
  expect(notRepeated).toEqual({ 'disease lists changed': 1 });
  const lists = [];
  for (const email of emails)
    lists.push((await (await signedInAgain(email)).call(accountRoutes.me)).diseaseIds);
  expect(lists).toEqual([[FABRY], [ALS]]);
});

test('a closed survey is not counted again without the one response that the backup lacks', async () => {
  const association = await scenesOn(api).association();
  const { manager } = association;
  const { id } = await association.survey();
  const respond = async (pain) =>
    (await association.member()).call(surveyRoutes.respond, {
      ...at(id),
      body: { answers: { pain } },
    });
  for (const pain of ['yes', 'no', 'yes', 'no', 'yes', 'no']) await respond(pain);
  const file = await backUp();
  await respond('yes');
  await manager.call(surveyRoutes.close, at(id));
  const shown = await resultsOf(ctx, manager, id);
  expect(shown.responseCount).toBe(7);
  await restoreInto(ctx, file, { overwrite: true });
  expect(await resultsOf(ctx, manager, id)).toEqual(shown);
});

test('a survey that was open shows no figures within five people of those before the restore', async () => {
  const association = await scenesOn(api).association();
  const { manager } = association;
  const { id } = await association.survey();
  const members = [];
  for (let count = 0; count < 15; count++) members.push(await association.member());
  const respond = (member, place) =>
    member.call(surveyRoutes.respond, {
      ...at(id),
      body: { answers: { pain: place % 2 ? 'yes' : 'no' } },
    });
  for (const [place, member] of members.slice(0, 9).entries()) await respond(member, place);
  const file = await backUp();
  for (const [place, member] of members.slice(9).entries()) await respond(member, place);
  const shown = await resultsOf(ctx, manager, id);
  expect(shown.questions[0].answerCount).toBe(10);
  await dropEverything(ctx.driver.root);
  await restoreInto(ctx, file, { overwrite: true });
  await closeSurvey(ctx, manager, id);
  expect(await resultsOf(ctx, manager, id)).toMatchObject({
    closed: true,
    responseCount: 10,
    questions: shown.questions,
  });
});

test('an undone merge is reported, and a repeated block hides its notifications', async () => {
  const [author, pest] = await several(api, 2);
  await say(pest, await write(author));
  await api.runTasks();
  const editor = await api.editor();
  const { id } = await editor.call(diseaseRoutes.save, {
    ...at(randomUUID()),
    body: { nameKo: '겹친 질환', nameEn: 'Duplicate', aliases: [], genes: [], parentId: null },
  });
  const file = await backUp();
  await mergeDiseases(ctx, id, FABRY);
  await author.call(moderationRoutes.block, { ...at(pest.id), body: { blocked: true } });
  const { notRepeated } = await restoreInto(ctx, file, { overwrite: true });
  expect.soft(notRepeated).toEqual({ 'merges of diseases (merge them again)': 1 });
  const theirs = sql`select hidden from notifications where user_id = ${author.id}`;
  expect((await ctx.db.execute(theirs)).rows).toEqual([{ hidden: true }]);
});

test('changing one thing over and over keeps one entry, and a small log that still restores', async () => {
  const [author, friend] = await several(api, 2);
  const post = await write(author);
  await cheer(friend, post);
  const file = await backUp();
  const count = async (table) =>
    (await ctx.db.execute(sql`select from ${sql.identifier(table)}`)).rows.length;
  const before = { entries: await count('sealed_changes'), cheers: await count('cheers') };
  const erasure = `share ${'0'.repeat(64)}\n`;
  appendFileSync(log, erasure);
  await cheer(friend, post);
  // As thousands of requests would leave it.
  const line = readFileSync(log, 'utf8').match(/change .*\n$/)[0];
  appendFileSync(log, line.repeat(3000));
  for (let turn = 0; turn < 6; turn++) await cheer(friend, post);
  expect.soft(await count('sealed_changes')).toBe(before.entries + 1);
  expect(readFileSync(log, 'utf8').length).toBeLessThan(100_000);
  expect(readFileSync(log, 'utf8')).toContain(erasure);
  await dropEverything(ctx.driver.root);
  const { repeated } = await restoreInto(ctx, file, { overwrite: true });
  expect(repeated).toEqual({ 'cheers taken back': 1 });
  expect(await count('cheers')).toBe(before.cheers - 1);
});

test('a late retry of a create does not bring back what was deleted', async () => {
  const scenes = scenesOn(api);
  const association = await scenes.association();
  const { id, manager } = association;
  const applicant = await association.member();
  const programme = await association.programme();
  const form = { formText: 'Please', contact: '010-1111-2222', consent: true };
  for (const [who, create, remove, place, content] of [
    [manager, noticeRoutes.publish, noticeRoutes.remove, id, { title: 'Oops', body: 'Names' }],
    [manager, invitationRoutes.create, invitationRoutes.revoke, id, {}],
    [manager, surveyRoutes.create, surveyRoutes.remove, id, scenes.surveyInput()],
    [manager, programmeRoutes.publish, programmeRoutes.remove, id, scenes.programmeInput()],
    [applicant, applicationRoutes.apply, applicationRoutes.withdraw, programme.id, form],
  ]) {
    const request = { ...at(place), body: { ...content, id: randomUUID() } };
    await who.call(create, request);
    await who.call(remove, at(request.body.id));
    expect((await refusal(who.call(create, request))).code, create.path).toBe('id_taken');
  }
});

test('the command says what it repeated, what it could not, and when it knew nothing', async () => {
  const author = await api.member();
  const [edited, deleted] = await Promise.all([write(author), write(author)]);
  const file = await backUp();
  appendFileSync(log, `change ${randomUUID()} 9 posts:torn`);
  await author.call(postRoutes.edit, { ...at(edited.id), body: { body: 'Less said.' } });
  await author.call(postRoutes.remove, at(deleted.id));
  const linesOfRestore = async () => {
    await dropEverything(ctx.driver.root);
    return replayLines(await restoreInto(ctx, file, { overwrite: true }), await checkBackup(file));
  };
  expect(await linesOfRestore()).toEqual([
    'Repeated from after the backup:',
    '  posts deleted, hidden or shown again: 1',
    'Could not be repeated, and back as in the backup:',
    '  edits of posts: 1',
  ]);
  rmSync(log);
  expect(await linesOfRestore()).toEqual([expect.stringContaining('after the backup is back')]);
});
