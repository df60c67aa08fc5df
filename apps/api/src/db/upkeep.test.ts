import { afterAll, expect, test } from 'vitest';
import { openScratchDriver } from '../testing/test-database';
import { vacuumTables } from './upkeep';

const { root, close } = await openScratchDriver();
afterAll(close);

const row = async (statement: string) => (await root.query(statement)).rows[0];
const probe = () =>
  row(`select reltuples as rows, relpages as pages, vacuum_count::int as vacuums
       from pg_stat_user_tables join pg_class on oid = relid where relid = 'probe'::regclass`);
const lastCheckpoint = () => row('select redo_lsn from pg_control_checkpoint()');

test('tables that changed are analysed and vacuumed, and the log is checkpointed', async () => {
  await root.query('create table probe as select generate_series(1, 20000) as n');
  const before = await lastCheckpoint();
  await vacuumTables(root);
  expect(await probe()).toMatchObject({ rows: 20_000, vacuums: 1 });
  expect(await lastCheckpoint()).not.toEqual(before);

  await vacuumTables(root);
  expect(await probe()).toMatchObject({ vacuums: 1 });

  await root.query('delete from probe');
  await vacuumTables(root);
  expect(await probe()).toEqual({ rows: 0, pages: 0, vacuums: 2 });
});

test('a table that grew is found after a crash has lost the counters', async () => {
  await root.query('insert into probe select generate_series(1, 50000)');
  await root.query('select pg_stat_force_next_flush()');
  await root.query('select pg_stat_reset()');
  await vacuumTables(root);
  expect(await probe()).toMatchObject({ rows: 50_000 });
});
