import { regimenOf, writesOf } from '@rare/core/testing/regimens';
import { openTestSqlite } from '../../testing/sqlite';
import { countUnsent, markAnswered, nextBatch, selectRefused } from '../sync/ledger';
import { createRecordsDatabase, useStorageProblem } from './database';
import { selectUnsettled } from './family';
import { MIGRATIONS } from './migrations';
import { selectRows } from './rows';
import { applyWrites, writeWith } from './writes';

const writes = writesOf(regimenOf('2027-01-05'));
const names = (database) =>
  database.read(async (sql) => (await selectRows(sql, 'a', 'medication', {})).map((m) => m.name));

const save = (sql) => writeWith(sql, 'a', 0, (writer) => applyWrites(writer, writes));

async function fileWithRecords() {
  const file = openTestSqlite();
  await createRecordsDatabase(async () => file).write((sql) => save(sql));
  return file;
}

test('a failed migration keeps the data, says so, and is tried again', async () => {
  const file = await fileWithRecords();
  const database = createRecordsDatabase(async () => file);
  MIGRATIONS.push('delete from records; select * from nowhere');
  await expect(names(database)).rejects.toMatchObject({ code: 'records_unavailable' });
  MIGRATIONS.pop();
  expect(useStorageProblem.getState().problem.code).toBe('records_unavailable');
  expect(await names(database)).toEqual(['Ramipril']);
  expect(useStorageProblem.getState().problem).toBeUndefined();
});

test('a database from a newer app is left alone', async () => {
  const file = await fileWithRecords();
  await file.execAsync(`pragma user_version = ${MIGRATIONS.length + 1}`);
  const database = createRecordsDatabase(async () => file);
  await expect(names(database)).rejects.toMatchObject({ code: 'records_too_new' });
});

const batch = [{ id: 'x', writeId: 'y' }];

test.each([
  ['a record', 'account=? AND id=?', (sql) => selectRows(sql, 'a', 'dose', { id: 'x' })],
  [
    'a range of days',
    'kind=? AND at>? AND at<?',
    (sql) => selectRows(sql, 'a', 'dose', { from: '1', before: '2' }),
  ],
  [
    'a person’s latest',
    'records_by_person',
    (sql) => selectRows(sql, 'a', 'visit', { personId: 'x' }),
  ],
  [
    'the latest of one subject',
    'subject=? AND at>? AND at<?',
    (sql) => selectRows(sql, 'a', 'dose', { subject: 'x', from: '1', before: '2', limit: 1 }),
  ],
  ['a save', 'account=? AND id=?', (sql) => save(sql)],
  ['what is unsettled', 'records_unsettled', (sql) => selectUnsettled(sql, 'a')],
  ['the next push', 'records_pending', (sql) => nextBatch(sql, 'a')],
  ['its answer', 'account=? AND id=?', (sql) => markAnswered(sql, 'a', batch, [])],
  ['the unsent count', 'records_pending', (sql) => countUnsent(sql, 'a')],
  ['the refused', 'records_pending', (sql) => selectRefused(sql, 'a', 1)],
])('%s is found by %s, with no scan or sort of the history', async (_, key, work) => {
  const file = await fileWithRecords();
  const steps = [];
  const explaining = (method) => async (query, values) => {
    const plan = await file.getAllAsync(`explain query plan ${query}`, values);
    steps.push(...plan.map(({ detail }) => detail));
    return file[method](query, values);
  };
  const methods = ['runAsync', 'getAllAsync', 'getFirstAsync'];
  await work(Object.fromEntries(methods.map((method) => [method, explaining(method)])));
  expect(steps.join('\n')).toContain(key);
  expect(steps.join('\n')).not.toMatch(/SCAN (records|sent)|TEMP B-TREE|records_1 \(account=\?\)/);
});
