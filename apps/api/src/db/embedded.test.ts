import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { openEmbedded } from './embedded';
import { FolderInUse, lockDataFolder } from './lock';

const folder = fs.mkdtempSync(path.join(tmpdir(), 'rare-embedded-'));
afterAll(() => fs.rmSync(folder, { recursive: true }));

test('every commit reaches the disk', async () => {
  const driver = await openEmbedded(folder);
  await driver.root.query('create table probe (n int)');
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 5; n++) await driver.root.query('insert into probe values ($1)', [n]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(5);
  await driver.close();
});

test('a folder from another major version is named, not opened', async () => {
  fs.writeFileSync(path.join(folder, 'database/PG_VERSION'), '16\n');
  await expect(openEmbedded(folder)).rejects.toThrow('PostgreSQL 16');
});

test('the data folder has one holder at a time', () => {
  const unlock = lockDataFolder(folder);
  expect(() => lockDataFolder(folder)).toThrow(FolderInUse);
  unlock();
  expect(() => lockDataFolder(folder)()).not.toThrow();
});
