import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { folderStorage } from '../apps/api/src/services/storage-folder';
import { s3Storage } from '../apps/api/src/services/storage-s3';
import { clientOf, createAccount } from '../e2e/support/accounts';
import { freePort } from '../e2e/support/ports';
import { pictureWidth, pushBatch, uploadPicture } from './support/load';
import { startPostgres } from './support/postgres';
import { findWeed, startSeaweed } from './support/seaweed';
import { refusalToStart, scratchFolder, serve, statusOf } from './support/stage';

const skipped = Boolean(process.env.FAULTS_QUICK) && !findWeed();
const [s3, postgres] = skipped ? [] : await Promise.all([startSeaweed(), startPostgres()]);

const keysOf = (storage) => Readable.from(storage.keys()).toArray();

describe.skipIf(skipped).each([
  ['a folder', () => folderStorage(scratchFolder())],
  ['a bucket', () => s3Storage(s3.url)],
])('%s', (_, open) => {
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

  test('lists more keys than fit in one of S3’s pages', async () => {
    const storage = open();
    const keys = Array.from({ length: 1001 }, (_, at) => `key-${at}`).sort();
    const limit = pLimit(16);
    await Promise.all(keys.map((key) => limit(() => storage.put(key, Buffer.from(key)))));
    expect((await keysOf(storage)).sort()).toEqual(keys);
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

  test('a backup moves images from a folder to the bucket', async () => {
    const settings = {
      ...(await shared()),
      DATA_DIR: scratchFolder(),
      PORT: `${await freePort()}`,
    };
    const DATABASE_URL = await postgres.createDatabase();
    const before = await serve({ ...settings, DATABASE_URL, S3_URL: '' });
    const { call } = await createAccount(before);
    const id = await uploadPicture(call);
    const file = path.join(scratchFolder(), 'backup.tar.gz');
    await before.cli('backup', file);
    await before.stop();

    const target = await serve(settings);
    await target.stop();
    await target.cli('restore', file, '--keep-sessions');
    await serve(settings);
    expect(await pictureWidth(call, id)).toBe(64);
  });

  test('processes share images, and only images wait for a silent S3 server', async () => {
    const [settings, DATA_DIR] = [await shared(), scratchFolder()];
    const [one, other] = await Promise.all([serve({ ...settings, DATA_DIR }), serve(settings)]);
    const { call, accessToken } = await createAccount(one);
    const id = await uploadPicture(call);
    expect(await pictureWidth(clientOf(other, accessToken), id)).toBe(64);
    expect(readdirSync(DATA_DIR)).toEqual([]);

    s3.freeze();
    onTestFinished(() => void s3.thaw());
    const attempts = [uploadPicture(call), pictureWidth(call, id), pushBatch(call)];
    expect(await Promise.all(attempts.map(statusOf))).toEqual([503, 503, 'ok']);
    expect(one.output()).toContain('The S3 server is away');
    s3.thaw();
    await expect.poll(() => pictureWidth(call, id)).toBe(64);
  });
});
