import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { gunzipSync, gzipSync } from 'node:zlib';
import { accountRoutes } from '@rare/core/contract/account';
import { authRoutes } from '@rare/core/contract/auth';
import { shareRoutes } from '@rare/core/contract/shares';
import { DAY_MS } from '@rare/core/rules/local-time';
import { list } from 'tar';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createProgram } from '../cli/program';
import { eraseAccount } from '../modules/accounts/leaving.service';
import { accessTokenFor, startSession, viewerOfToken } from '../modules/accounts/sessions.service';
import { removeFiles } from '../modules/uploads/removal.service';
import { read, several, write } from '../modules/posts/testing/scene';
import * as space from '../modules/system/space.service';
import { serverStatus } from '../modules/system/status.service';
import { storage } from '../services/storage';
import { enqueue } from '../services/tasks';
import { everyRow, readPhoto, restoreInto, scratchFolder, uploadPhoto } from '../testing/backups';
import { refusal, startTestApi } from '../testing/test-api';
import { deletion, entry, severityEdit, testDevice } from '../testing/test-device';
import { readArchive, writeArchive } from './archive';
import { createBackup } from './create';
import { checkBackup } from './manifest';
import * as reading from './read-table';
import * as schema from './schema';
import { withSnapshot } from './snapshot';

const api = await startTestApi();
const { ctx } = api;
const folder = scratchFolder();
const newFile = () => path.join(folder, randomUUID());
const restore = (file) => restoreInto(ctx, file, { overwrite: true });
afterEach(() => vi.restoreAllMocks());

async function backUp() {
  const file = newFile();
  await createBackup(ctx, file);
  return file;
}

async function signInAgain(...members) {
  for (const member of members) {
    const { accessToken } = await startSession(ctx, member.id, '');
    const { sessionId } = await viewerOfToken(ctx, accessToken);
    Object.assign(member, api.withToken(accessTokenFor(ctx, sessionId)));
  }
}

/** A copy of a backup with its entries changed, and a checksum that agrees. */
async function rewritten(file, change) {
  const copy = newFile();
  async function* entries() {
    for await (const found of readArchive(file)) yield* [change(found) ?? found].flat();
  }
  await writeArchive(copy, entries(), ctx.now());
  return copy;
}

const withManifest = (file, change) =>
  rewritten(file, ({ name, content }) => {
    if (name !== 'manifest.json') return;
    return { name, content: Buffer.from(JSON.stringify({ ...JSON.parse(content), ...change })) };
  });

const share = (owner) =>
  owner.call(shareRoutes.create, {
    body: {
      fromDate: '2026-12-08',
      toDate: '2027-01-06',
      includes: ['symptoms'],
      snapshot: {
        symptoms: [{ name: 'Pain', days: [{ date: '2027-01-02', count: 2, maxSeverity: 7 }] }],
      },
    },
  });

test('the command writes a private tar file, and replaces one only when told to', async () => {
  const file = newFile();
  const lines = [];
  const terminal = { context: async () => ctx, print: (l) => lines.push(l), resolve: (f) => f };
  const run = (...args) => createProgram(terminal).parseAsync(args, { from: 'user' });
  const author = await api.member();
  await write(author, 'Look.', { imageIds: [(await uploadPhoto(author)).id] });
  await run('backup', file);
  expect(lines).toEqual([`Backed up 1 account and 2 stored files to ${file}.`]);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const names = [];
  await list({ file, strict: true, onReadEntry: (found) => names.push(found.path) });
  expect(names).toEqual(expect.arrayContaining(['manifest.json', 'tables/users/1.json']));

  await expect(run('backup', file)).rejects.toThrow('add --overwrite');
  await expect(run('backup', folder)).rejects.toThrow('is not a file');
  await expect(run('backup', path.join(newFile(), 'b'))).rejects.toThrow('no such file or folder');

  const before = readFileSync(file);
  const full = Object.assign(new Error(), { code: 'ENOSPC', syscall: 'write' });
  vi.spyOn(storage(ctx), 'get').mockRejectedValueOnce(full);
  await expect(run('backup', file, '--overwrite')).rejects.toThrow('The disk is full');
  expect(readFileSync(file).equals(before)).toBe(true);
  expect(readdirSync(folder)).toEqual([path.basename(file)]);
  await run('backup', file, '--overwrite');

  // As when the command is not given the server's S3_URL.
  const good = readFileSync(file);
  const [oneKey] = await Readable.from(storage(ctx).keys()).toArray();
  const keys = vi.spyOn(storage(ctx), 'keys').mockReturnValue([]);
  await expect(run('backup', file, '--overwrite')).rejects.toThrow('none of the images');
  expect(readFileSync(file).equals(good)).toBe(true);
  keys.mockReturnValue([oneKey]);
  await run('backup', newFile());
  expect(lines.at(-1)).toContain('1 stored file that the database names');
  expect((await serverStatus(ctx)).lastBackup).toMatchObject({ file, accounts: 1, files: 2 });
});

test('status tells the last good backup, the free disk and each failing task', async () => {
  const lines = [];
  const terminal = { context: async () => ctx, print: (l) => lines.push(l), resolve: (f) => f };
  const run = (...args) => createProgram(terminal).parseAsync(args, { from: 'user' });
  await ctx.driver.root.query('delete from last_backup');
  await run('status');
  expect(lines.join('\n')).toMatch(/backup: none.*\nFree disk: [\d,]+ MB.*\nFailing tasks: none/);

  const file = newFile();
  await run('backup', file);
  await run('backup', newFile(), '--allow-incomplete');
  api.clock.advance(3 * DAY_MS);
  vi.spyOn(removeFiles, 'run').mockRejectedValue(new Error('The store is away.'));
  await enqueue(ctx, removeFiles, {});
  await api.runTasks();
  await run('status');
  expect(lines.at(-4)).toContain(`(3 days ago), 1 account and 2 stored files, to ${file}.`);
  expect(lines.at(-1)).toContain('remove-image-files: 1 waiting, after 1 failure.');
});

test('rows that are large, however well they compress, go in chunks of a bounded size', async () => {
  const { id } = await api.member();
  await ctx.driver.root.query(
    `create table large as select n, repeat('한' || repeat(U&'\\0301', 15), 3000) as words,
       (select string_agg(md5(n || '${id}' || m), '') from generate_series(1, 1000 * (n % 2)) m) as noise
     from generate_series(1, 100) n`,
  );
  const sizes = [];
  let rows = 0;
  for await (const { name, content } of readArchive(await backUp())) {
    if (!name.startsWith('tables/large/')) continue;
    sizes.push(content.length);
    rows += JSON.parse(content).length;
  }
  await ctx.driver.root.query('drop table large');
  expect(rows).toBe(100);
  expect(Math.max(...sizes)).toBeLessThan(reading.CHUNK_BYTES + 140_000);
});

test('a backup stops before it fills the server’s disk, and leaves nothing behind', async () => {
  const before = readdirSync(folder);
  vi.spyOn(space, 'isDiskFull').mockReturnValueOnce(false).mockReturnValue(true);
  await expect(backUp()).rejects.toThrow('would fill the disk');
  expect(readdirSync(folder)).toEqual(before);
  const left = `select tgname from pg_trigger where tgname like 'rare_backup%'`;
  expect(await schema.select(ctx.driver.root, left)).toEqual([]);
});

test('a snapshot holds its moment, whenever its rows are changed, deleted or vacuumed', async () => {
  const { root } = ctx.driver;
  await root.query(`create table busy (n int primary key, words text, at timestamptz);
    insert into busy select n, repeat('가"\\', 60), now() from generate_series(1, 3000) n`);
  const all = async (snapshot, meanwhile) => {
    const rows = [];
    for await (const chunk of reading.readTableForBackup(snapshot, 'busy')) {
      rows.push(...chunk);
      await meanwhile?.(rows.length);
    }
    await reading.requireWhole(snapshot, 'busy', rows.length);
    return rows.sort(([a], [b]) => a - b);
  };
  const change = async (salt) => {
    await root.query(`update busy set words = 'changed' where (n + ${salt}) % 7 = 0`);
    await root.query(`delete from busy where (n + ${salt}) % 11 = 0 or n > 2500`);
    await root.query('update busy set words = null, n = 1').catch(() => undefined);
    await root.query('vacuum busy');
    await root.query(`insert into busy values (-${salt}, 'new')`);
  };
  const quiet = await withSnapshot(ctx.driver, all);
  const busy = await withSnapshot(ctx.driver, (snapshot) =>
    change(1).then(() => all(snapshot, change)),
  );
  await root.query('drop table busy');
  expect(quiet).toHaveLength(3000);
  expect(busy).toEqual(quiet);
});

test('writes go on during a backup, which holds the moment at which it began', async () => {
  const author = await api.member();
  const before = await write(author);
  const { readTableForBackup } = reading;
  let during;
  let photo;
  vi.spyOn(reading, 'readTableForBackup').mockImplementation(async function* (snapshot, table) {
    if (!during) {
      photo = await uploadPhoto(author);
      during = await write(author, 'Meanwhile.', { imageIds: [photo.id] });
    }
    yield* readTableForBackup(snapshot, table);
  });
  const file = await backUp();
  vi.restoreAllMocks();
  await restore(file);
  await signInAgain(author);
  expect((await read(author, before)).id).toBe(before.id);
  expect((await refusal(read(author, during))).code).toBe('not_found');
  for await (const key of storage(ctx).keys()) expect(key).not.toContain(photo.id);
  // The posts' counter goes on from where it was.
  await write(author, 'Afterwards.');
});

test('phones send back what the backup lacked, though other writes reuse its versions', async () => {
  const [member, newcomer] = await several(api, 2);
  const phone = testDevice(api, member);
  const tablet = testDevice(api, member);
  const other = testDevice(api, newcomer);
  await phone.save(entry('edited', 1), entry('deleted', 2));
  await phone.sync();
  const file = await backUp();
  await phone.save(severityEdit('edited', 1, 7), deletion('deleted'), entry('new', 3));
  await other.save(entry('first', 5));
  for (const device of [phone, other]) await device.sync();

  await restore(file);
  await signInAgain(member, newcomer);
  await tablet.save(...[8, 9, 10].map((severity) => entry(`tablet${severity}`, severity)));
  const fresh = [testDevice(api, member), testDevice(api, newcomer)];
  for (const device of [tablet, phone, other, ...fresh]) await device.sync();

  const severities = async (device) =>
    (await device.list()).map(({ severity }) => severity).sort((a, b) => a - b);
  expect(await severities(fresh[0])).toEqual([3, 7, 8, 9, 10]);
  expect(await severities(fresh[1])).toEqual([5]);
  expect(await phone.dump()).toEqual(await fresh[0].dump());
  expect(await phone.unsent()).toBe(0);
});

test.each(['the replaced database', 'the data folder'])(
  'later deletions and revocations are repeated from the list in %s',
  async (survivor) => {
    const [leaver, thorough, owner] = await several(api, 3);
    const photo = await uploadPhoto(thorough);
    const kept = await write(leaver);
    const taken = await write(thorough, 'Mine.', { imageIds: [photo.id] });
    const revoked = await share(owner);
    const standing = await share(owner);
    const { refreshToken } = await startSession(ctx, leaver.id, '');
    const file = await backUp();
    await eraseAccount(ctx, leaver.id, { erasePosts: false });
    await eraseAccount(ctx, thorough.id, { erasePosts: true });
    await owner.call(shareRoutes.revoke, { params: { id: revoked.id } });

    const log = path.join(ctx.config.DATA_DIR, 'erasures.log');
    await expect
      .poll(() => readFileSync(log, 'utf8').match(/^(account|share)/gm), { timeout: 60_000 })
      .toHaveLength(4);
    if (survivor === 'the data folder') await schema.dropEverything(ctx.driver.root);
    else rmSync(log);
    expect(await restore(file)).toMatchObject({
      repeated: { 'accounts deleted': 2, 'shares revoked': 1 },
    });

    await signInAgain(owner);
    await api.runTasks();
    const everything = JSON.stringify(await everyRow(ctx.driver));
    for (const id of [leaver.id, thorough.id, photo.id]) expect(everything).not.toContain(id);
    for await (const key of storage(ctx).keys()) expect(key).not.toContain(photo.id);
    expect((await read(owner, kept)).id).toBe(kept.id);
    expect((await refusal(read(owner, taken))).status).toBe(404);
    const snapshotOf = async ({ id }) =>
      (await owner.call(shareRoutes.one, { params: { id } })).snapshot;
    expect([await snapshotOf(revoked), await snapshotOf(standing)]).toEqual([
      null,
      standing.snapshot,
    ]);
    const refresh = api.guest.call(authRoutes.refresh, { body: { refreshToken } });
    expect((await refusal(refresh)).code).toBe('account_deleted');
    rmSync(log, { force: true });
  },
);

test('a session that ended after the backup stays ended', async () => {
  const member = await api.member();
  const { accessToken, refreshToken } = await startSession(ctx, member.id, '');
  const file = await backUp();
  const signedIn = api.withToken(accessToken);
  await signedIn.call(authRoutes.signOut, {});
  await restore(file);
  expect((await refusal(signedIn.call(accountRoutes.me, {}))).status).toBe(401);
  const refresh = api.guest.call(authRoutes.refresh, { body: { refreshToken } });
  expect((await refusal(refresh)).code).toBe('session_ended');
});

test('a later release restores at the backup’s migration, then migrates', async () => {
  const member = await api.member({ phone: '01012345678' });
  await ctx.driver.root.query('create table made_by_hand (note text)');
  const file = await backUp();
  const sql = ['alter table users rename column phone to telephone'];
  const later = { sql, hash: 'later', folderMillis: 9e12 };
  const known = schema.knownMigrations();
  vi.spyOn(schema, 'knownMigrations').mockReturnValue([...known, later]);
  expect((await restore(file)).skippedTables).toEqual(['made_by_hand']);
  const asked = `select telephone from users where id = '${member.id}'`;
  expect(await schema.select(ctx.driver.root, asked)).toEqual([{ telephone: '01012345678' }]);

  // And this release restores over that one's database, which is how an upgrade is undone.
  vi.restoreAllMocks();
  await restore(file);
  await signInAgain(member);
  expect((await member.call(accountRoutes.me, {})).phone).toBe('01012345678');
});

describe('a restore that is refused changes nothing', () => {
  const saved = (bytes) => {
    const file = newFile();
    writeFileSync(file, bytes);
    return file;
  };
  const changed = (file, change) => saved(change(readFileSync(file)));
  const inside = (file, change) => changed(file, (bytes) => gzipSync(change(gunzipSync(bytes))));
  const flip = (bytes, at) => bytes.fill(bytes[at] ^ 1, at, at + 1);
  const named = (name) => (found) =>
    found.name === 'tables/users/1.json' ? [found, { ...found, name }] : found;
  let good;

  test.each([
    ['an empty file', () => saved(''), 'is not a backup'],
    ['a text file', () => saved('select 1;'), 'is not a backup'],
    ['another gzip file', () => saved(gzipSync('select 1;'.repeat(999))), 'is not a backup'],
    ['another format', (file) => withManifest(file, { format: 'other' }), 'is not a backup'],
    ['half a file', (file) => changed(file, (b) => b.subarray(0, b.length / 2)), 'cut short'],
    ['a lost last byte', (file) => changed(file, (b) => b.subarray(0, -1)), 'cut short'],
    ['a flipped bit', (file) => changed(file, (b) => flip(b, b.length >> 1)), 'is damaged'],
    ['an edited row', (f) => inside(f, (b) => flip(b, b.indexOf('test.example'))), 'checksum'],
    ['a lost checksum', (file) => inside(file, (b) => b.subarray(0, -2048)), 'checksum'],
    ['a later format', (file) => withManifest(file, { version: 2 }), 'does not know'],
    ['an unknown migration', (file) => withManifest(file, { migrations: ['x'] }), 'does not know'],
    ['a path out of the store', (f) => rewritten(f, named('files/../lock')), 'does not belong'],
  ])('%s', async (_, spoil, reason) => {
    good ??= await api.member().then(backUp);
    await expect(checkBackup(await spoil(good))).rejects.toThrow(reason);
  });

  test('a file that a browser has unzipped is still whole', async () => {
    const file = await backUp();
    expect(await checkBackup(changed(file, gunzipSync))).toEqual(await checkBackup(file));
  });

  test('without --overwrite, or when the database refuses a row', async () => {
    const member = await api.member();
    const file = await backUp();
    const photo = await uploadPhoto(member);
    const before = await everyRow(ctx.driver);
    await expect(restoreInto(ctx, file)).rejects.toThrow('add --overwrite');
    const keeping = restoreInto(ctx, file, { overwrite: true, keepSessions: true });
    await expect(keeping).rejects.toThrow('would undo sign-outs');
    const twice = await rewritten(file, named('tables/users/2.json'));
    await expect(restore(twice)).rejects.toThrow('is damaged');
    expect(await everyRow(ctx.driver)).toEqual(before);
    expect(await readPhoto(member, photo.id)).not.toBe('');
  });
});
