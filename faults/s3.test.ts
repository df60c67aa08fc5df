import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { folderStorage } from '../apps/api/src/services/storage-folder';
import { s3Storage } from '../apps/api/src/services/storage-s3';
import { clientOf, createAccount } from '../e2e/support/accounts';
import { freePort } from '../e2e/support/ports';
import { CLI } from '../scripts/lib/build.js';
import { pictureWidth, pushBatch, uploadPicture } from './support/load';
import { startPostgres } from './support/postgres';
import { findWeed, startSeaweed } from './support/seaweed';
import { refusalToStart, scratchFolder, serve, statusOf } from './support/stage';

const skipped = Boolean(process.env.FAULTS_QUICK) && !findWeed();
const [s3, postgres] = skipped ? [] : await Promise.all([startSeaweed(), startPostgres()]);

const execute = promisify(execFile);
const keysOf = (storage) => Readable.from(storage.keys()).toArray();

const STORES = [
  ['a folder', () => folderStorage(scratchFolder())],
  ['a bucket', () => s3Storage(s3.url)],
] as const;

describe.skipIf(skipped).each(STORES)('%s', (_, open) => {
  test('keeps, replaces and removes files, and never half of one', async () => {
    const storage = open();
    const content = randomBytes(3_000_000);
    await storage.identify();
    await storage.put('a.jpg', Buffer.from('earlier'));
    await storage.put('a.jpg', Readable.from([content]));
    async function* cutShort() {
      yield content.subarray(0, 100);
      throw new Error('cut short');
    }
    await expect(storage.put('a.jpg', Readable.from(cutShort()))).rejects.toThrow('cut short');
    expect((await buffer(await storage.get('a.jpg'))).equals(content)).toBe(true);
    expect(await keysOf(storage)).toEqual(['a.jpg']);

    await storage.remove('a.jpg');
    await storage.remove('a.jpg');
    expect(await storage.get('a.jpg')).toBeUndefined();
  });
});

describe.skipIf(skipped)('with S3_URL', () => {
  const shared = async () => ({
    DATABASE_URL: await postgres.createDatabase(),
    S3_URL: s3.url,
    TOKEN_SECRET: randomUUID(),
  });

  test('a wrong secret, bucket or address is named at start', async () => {
    const settings = await shared();
    const said = (change: object) =>
      refusalToStart({ ...settings, S3_URL: Object.assign(new URL(s3.url), change).href });
    expect(await said({ password: 'hunter2' })).toMatch(/\(SignatureDoesNotMatch\). Check S3_URL/);
    expect(await said({ pathname: 'typo' })).toContain('NoSuchBucket');
    expect(await said({ port: await freePort() })).toContain('ECONNREFUSED');
  });

  test('backups carry images from a folder to the bucket, over it, and back', async () => {
    const settings = {
      ...(await shared()),
      DATA_DIR: scratchFolder(),
      PORT: `${await freePort()}`,
    };
    const inFolder = async () => ({
      ...settings,
      DATABASE_URL: await postgres.createDatabase(),
      DATA_DIR: scratchFolder(),
      S3_URL: '',
    });
    const run = (env, ...args) => execute(process.execPath, [CLI, ...args], { env });
    const [first, second] = ['1', '2'].map((name) => path.join(scratchFolder(), name));
    const bucket = s3Storage(s3.url);

    const before = await serve(await inFolder());
    const { call } = await createAccount(before);
    const id = await uploadPicture(call);
    await before.cli('backup', first);
    await before.stop();
    const typo = { ...settings, S3_URL: `${s3.url}-typo` };
    await expect(run(typo, 'restore', first)).rejects.toThrow('NoSuchBucket');
    await run(settings, 'restore', first, '--keep-sessions');

    const moved = await serve(settings);
    expect(await pictureWidth(call, id)).toBe(64);
    await moved.cli('backup', second);
    const held = await keysOf(bucket);
    // One file is lost, and one image is newer than the backup.
    await bucket.remove(held[0]);
    await uploadPicture(call);
    await moved.stop();
    await run(settings, 'restore', second, '--overwrite');
    expect([held.length, await keysOf(bucket)]).toEqual([2, held]);

    const back = await inFolder();
    await run(back, 'restore', second, '--keep-sessions');
    await serve(back);
    expect(await pictureWidth(call, id)).toBe(64);
  });

  test('processes share images, and only images wait for a silent S3 server', async () => {
    const settings = await shared();
    const DATA_DIR = scratchFolder();
    const [one, other] = await Promise.all([serve({ ...settings, DATA_DIR }), serve(settings)]);
    const { call, accessToken } = await createAccount(one);
    const id = await uploadPicture(call);
    expect(await pictureWidth(clientOf(other, accessToken), id)).toBe(64);
    expect(readdirSync(DATA_DIR).sort()).toEqual([
      'database.location',
      'erasures-append.lock',
      'erasures.log',
    ]);

    s3.freeze();
    onTestFinished(() => void s3.thaw());
    const attempts = [uploadPicture(call), pictureWidth(call, id), pushBatch(call)];
    expect(await Promise.all(attempts.map(statusOf))).toEqual([503, 503, 'ok']);
    expect(one.output()).toContain('The S3 server is away');
    s3.thaw();
    await expect.poll(() => pictureWidth(call, id)).toBe(64);
  });
});

// Last, since these would fill every backup above.
test.skipIf(skipped).for(STORES)(
  '%s lists more keys than fit in one of S3’s pages',
  async ([, open]) => {
    const storage = open();
    const before = await keysOf(storage);
    const keys = Array.from({ length: 1001 }, (_, at) => `key-${at}`);
    const limit = pLimit(16);
    await Promise.all(keys.map((key) => limit(() => storage.put(key, Buffer.from(key)))));
    expect((await keysOf(storage)).sort()).toEqual([...before, ...keys].sort());
  },
);
