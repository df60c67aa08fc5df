import fs from 'node:fs';
import path from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { scratchFolder } from '../testing/backups';
import { openScratchDriver } from '../testing/test-database';
import { unpackEmptyDatabase } from './data-folder';
import { FolderInUse, lockDataFolder } from './lock';
import { startPglite } from './pglite.js';

const folder = scratchFolder();
const { root, transaction, close } = await openScratchDriver();
afterAll(close);
await root.query('create table probe (n int primary key)');

const insert = (connection, n) =>
  connection.query({ name: 'insert', text: 'insert into probe values ($1)' }, [n]);
const value = async (statement) => Object.values((await root.query(statement)).rows[0])[0];
const unflushedBytes = () =>
  value('select (pg_current_wal_insert_lsn() - pg_current_wal_flush_lsn())::int');

async function fsyncsSoFar() {
  await root.query('select pg_stat_force_next_flush()');
  return value(`select sum(fsyncs)::int from pg_stat_io where object = 'wal'`);
}

test('a flush of the log, and a checkpoint, reach the disk', async () => {
  await unpackEmptyDatabase(path.join(folder, 'database'));
  const database = await startPglite(path.join(folder, 'database'));
  const fsync = vi.spyOn(fs, 'fsyncSync');
  const fdatasync = vi.spyOn(fs, 'fdatasyncSync');
  await database.query(`select pg_logical_emit_message(false, '', '', flush => true)`);
  expect(fdatasync).toHaveBeenCalled();
  await database.query('checkpoint');
  expect(fsync).toHaveBeenCalled();
  await database.close();
});

test('no write is answered before its log is flushed', async () => {
  await insert(root, 1);
  expect(await unflushedBytes()).toBe(0);
  await transaction((connection) => insert(connection, 2));
  expect(await unflushedBytes()).toBe(0);
});

test('writes that arrive together share an fsync, and one that fails does so alone', async () => {
  const before = await fsyncsSoFar();
  const results = await Promise.allSettled([10, 11, 10, 12, 'x', 13].map((n) => insert(root, n)));
  const codes = results.map(({ reason }) => reason?.code);
  expect(codes).toEqual([undefined, undefined, '23505', undefined, '22P02', undefined]);
  expect(await fsyncsSoFar()).toBe(before + 1);
  expect(await value('select array_agg(n order by n) from probe where n >= 10')).toEqual([
    10, 11, 12, 13,
  ]);
});

test('a transaction has the session alone, and only while it lasts', async () => {
  let outside;
  let kept;
  const undone = transaction(async (connection) => {
    kept = connection;
    await insert(connection, 20);
    outside = insert(root, 21);
    await connection.query('select 1');
    throw new Error('Undone.');
  });
  await expect(undone).rejects.toThrow('Undone.');
  await outside;
  await expect(insert(kept, 22)).rejects.toThrow('has ended');
  expect(await value('select array_agg(n) from probe where n >= 20')).toEqual([21]);
});

test('a long statement leaves this thread free', async () => {
  let turns = 0;
  const timer = setInterval(() => turns++);
  await root.query('select count(*) from generate_series(1, 500000)');
  clearInterval(timer);
  expect(turns).toBeGreaterThan(1);
});

test('the data folder has one holder at a time', () => {
  const unlock = lockDataFolder(folder);
  expect(() => lockDataFolder(folder)).toThrow(FolderInUse);
  unlock();
  expect(() => lockDataFolder(folder)()).not.toThrow();
});
