// What a small server meets sooner or later: a full account, a full disk, a kill, a wrong clock.
import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { authRoutes } from '@rare/core/contract/auth';
import { noticeRoutes } from '@rare/core/contract/notices';
import { postRoutes } from '@rare/core/contract/posts';
import { syncRoutes } from '@rare/core/contract/records/sync';
import { settingsRoutes } from '@rare/core/contract/settings';
import { surveyRoutes } from '@rare/core/contract/surveys';
import { systemRoutes } from '@rare/core/contract/system';
import { DAY_MS, HOUR_MS } from '@rare/core/rules/local-time';
import { afterEach, expect, test, vi } from 'vitest';
import { isoNow } from '../context';
import { inUploadFolder, removeKilledUploads } from '../middleware/upload-folders';
import { hashPassword } from '../modules/accounts/secrets';
import { read, write } from '../modules/posts/testing/scene';
import { SETTLE_MS, watchClock } from '../services/clock-watch';
import { enqueue, runDueTasks, scheduleChores } from '../services/tasks';
import { at, scenesOn } from '../testing/association-scenes';
import { uploadPhoto } from '../testing/backups';
import { refusal, startTestApi } from '../testing/test-api';
import { deletion, entry, stamped } from '../testing/test-device';
import { PASSWORD } from '../testing/world/people';

vi.mock('node:fs', async (original) => {
  const real = await original();
  return { ...real, statfsSync: vi.fn(real.statfsSync) };
});

const api = await startTestApi({ ACCOUNT_QUOTA_MB: String(4000 / 2 ** 20) });
afterEach(() => {
  vi.restoreAllMocks();
  fs.statfsSync.mockReset();
});

test('a full account adds no photo or post until it deletes some, and stops nobody else', async () => {
  const member = await api.member();
  const photo = await uploadPhoto(member);
  const post = await write(member, 'a'.repeat(3900), { imageIds: [photo.id] });
  for (const add of [uploadPhoto, write])
    expect(await refusal(add(member))).toMatchObject({ status: 413, code: 'account_full' });
  await write(await api.member());
  await member.call(postRoutes.remove, { params: post });
  await uploadPhoto(member);
});

test('a full association adds and lengthens nothing until it deletes some, and stops no other', async () => {
  const scenes = scenesOn(api);
  const full = await scenes.association();
  const publish = ({ id, manager }, body = 'Hi') =>
    manager.call(noticeRoutes.publish, { ...at(id), body: { title: 'A meeting', body } });
  const short = await publish(full);
  const long = await publish(full, 'a'.repeat(4000));
  const lengthen = () =>
    full.manager.call(noticeRoutes.edit, { ...at(short.id), body: { title: 'A', body: 'More' } });
  for (const add of [() => publish(full), lengthen, full.survey, full.programme])
    expect(await refusal(add())).toMatchObject({ status: 413, code: 'association_full' });
  await publish(await scenes.association());
  await write(full.manager);
  await full.manager.call(noticeRoutes.remove, at(long.id));
  await full.survey();
});

test('survey answers count towards their account', async () => {
  const association = await scenesOn(api).association();
  const member = await association.member();
  const questions = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id, type: 'text', title: id }));
  const answers = Object.fromEntries(
    questions.map(({ id }) => [id, randomBytes(450).toString('hex')]),
  );
  const respond = async () =>
    member.call(surveyRoutes.respond, {
      ...at((await association.survey({ questions })).id),
      body: { answers },
    });
  await respond();
  expect((await refusal(respond())).code).toBe('account_full');
});

test('on a disk that is down to its reserve, members read, sign in and delete, and health says so', async () => {
  const email = 'full@test.example';
  const member = await api.member({ email, passwordHash: await hashPassword(PASSWORD) });
  const post = await write(member);
  fs.statfsSync.mockReturnValue({ bsize: 2 ** 20, blocks: 260, bavail: 100 });
  await setTimeout(110);
  const signUp = () => api.guest.call(authRoutes.signUp, { body: { email, password: PASSWORD } });
  for (const add of [uploadPhoto, write, signUp, () => api.guest.call(systemRoutes.health)])
    expect(await refusal(add(member))).toMatchObject({ status: 503, code: 'server_full' });

  const push = (write) => member.call(syncRoutes.push, { body: { records: [stamped(write)] } });
  expect((await refusal(push(entry('new')))).code).toBe('server_full');
  await push(deletion('old'));
  expect((await read(member, post)).id).toBe(post.id);
  await api.guest.call(authRoutes.signIn, { body: { email, password: PASSWORD } });
  await member.call(postRoutes.remove, { params: post });
  await member.call(settingsRoutes.deleteAccount, { body: { currentPassword: PASSWORD } });
  fs.statfsSync.mockReset();
  await setTimeout(110);
  expect((await api.guest.call(systemRoutes.health)).status).toBe('ok');
});

test('a killed upload’s photo is removed, and one that is under way is not', async () => {
  const killed = fs.mkdtempSync(path.join(tmpdir(), 'rare-community-upload-'));
  for (const name of ['lock', 'photo']) fs.writeFileSync(path.join(killed, name), '');
  await inUploadFolder(async (folder) => {
    fs.writeFileSync(path.join(folder, 'photo'), 'where it was taken');
    await removeKilledUploads();
    expect([killed, folder].map(fs.existsSync)).toEqual([false, true]);
  });
});

test('a clock that leaps ahead is believed only once it has stayed there', () => {
  let passed = 0;
  let error = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => passed);
  const now = () => new Date(1.8e12 + passed + error);
  const believed = watchClock(now, now().toISOString());
  const after = (ms, ahead) => {
    passed += ms;
    error = ahead;
    return believed();
  };
  const month = 30 * DAY_MS;
  expect([after(1000, 0), after(1000, month), after(4000, 0)]).toEqual([true, false, true]);
  expect([after(1000, month), after(SETTLE_MS, month)]).toEqual([false, true]);
  expect(watchClock(now, new Date(1.8e12).toISOString())()).toBe(false);
});

test('a fast clock sets off no timed work while in doubt, and puts none off afterwards', async () => {
  const ran = [];
  const work = (name) => ({ name, run: async () => void ran.push(name) });
  const [prompt, timed] = ['prompt', 'timed'].map(work);
  const chores = [{ ...work('chore'), everyMs: HOUR_MS }];
  const ctx = { ...api.ctx, modules: [{ tasks: [prompt, timed], chores }] };
  const run = async (believed) => {
    await runDueTasks(ctx, undefined, () => believed);
    return ran.splice(0).sort();
  };
  await scheduleChores(ctx);
  await enqueue(ctx, timed, {}, { runAt: isoNow(ctx, 60 * DAY_MS) });
  api.clock.advance(90 * DAY_MS);
  await enqueue(ctx, prompt, {});
  expect(await run(false)).toEqual(['prompt']);

  api.clock.advance(-60 * DAY_MS);
  expect(await run(true)).toEqual(['chore']);
  await enqueue(ctx, prompt, {});
  api.clock.advance(-30 * DAY_MS);
  expect(await run(true)).toEqual(['chore', 'prompt']);
  api.clock.advance(60 * DAY_MS);
  expect(await run(true)).toEqual(['chore', 'timed']);
});
