import type { SQLiteDatabase } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';
import { openRecordsFile } from './open';

export type Sql = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>;

export interface RecordsDatabase {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** Runs in one transaction. */
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

async function inTransaction<T>(sql: Sql, work: (sql: Sql) => Promise<T>): Promise<T> {
  await sql.execAsync('begin immediate');
  try {
    const result = await work(sql);
    await sql.execAsync('commit');
    return result;
  } catch (error) {
    // A full disk has rolled back already.
    await sql.execAsync('rollback').catch(() => undefined);
    throw error;
  }
}

async function migrate(sql: Sql): Promise<Sql> {
  await sql.execAsync('pragma secure_delete = on');
  const found = await sql.getFirstAsync<{ user_version: number }>('pragma user_version');
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < (found?.user_version ?? 0)) continue;
    await inTransaction(sql, () => sql.execAsync(`${step}; pragma user_version = ${index + 1}`));
  }
  return sql;
}

/** All work goes through one queue, because expo-sqlite lets transactions overlap. */
export function createRecordsDatabase(open: () => Promise<Sql>): RecordsDatabase {
  let sql: Sql | undefined;
  let last: Promise<unknown> = Promise.resolve();
  const read: RecordsDatabase['read'] = (work) => {
    const result = last.then(async () => work((sql ??= await migrate(await open()))));
    last = result.catch(() => undefined);
    return result;
  };
  return { read, write: (work) => read((opened) => inTransaction(opened, work)) };
}

export const recordsDatabase = createRecordsDatabase(openRecordsFile);
