import { ApiError } from '@rare/core/contract/errors';
import { declarationOf, RECORD_KINDS } from '@rare/core/contract/records/kinds';
import type { SQLiteDatabase } from 'expo-sqlite';
import { create } from 'zustand';
import { oneAtATime } from '../turns';
import { MIGRATIONS } from './migrations';
import { openRecordsFile } from './open';
import { storageErrors } from './storage-errors';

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

/** Files the records that arrived before this version of the app knew their kind. */
const FILE_NEW_KINDS = RECORD_KINDS.flatMap((kind) => {
  const { time, parent } = declarationOf(kind);
  return Object.entries({ at: time, subject: parent?.field }).flatMap(([column, field]) =>
    field
      ? `update records set ${column} = body ->> '${field}'
         where account in (select account from sync_state) and kind = '${kind}'
           and body is not null and ${column} is null`
      : [],
  );
}).join(';');

/** Each step commits with its version or not at all, so a failed one leaves the data as it was. */
async function migrate(sql: Sql): Promise<Sql> {
  await sql.execAsync('pragma secure_delete = on');
  const found = await sql.getFirstAsync<{ user_version: number }>('pragma user_version');
  const version = found?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw storageErrors.records_too_new();
  for (const [index, step] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(sql, () => sql.execAsync(`${step}; pragma user_version = ${index + 1}`));
  }
  await sql.execAsync(FILE_NEW_KINDS);
  return sql;
}

/** Why the database could not be opened. Every later use tries again; nothing is ever reset. */
export const useStorageProblem = create<{ problem?: ApiError }>(() => ({}));

/** All work goes through one queue, because expo-sqlite lets transactions overlap. */
export function createRecordsDatabase(open: () => Promise<Sql>): RecordsDatabase {
  let file: Sql | undefined;
  let sql: Sql | undefined;
  const inTurn = oneAtATime();
  const prepare = async (): Promise<Sql> => {
    try {
      const ready = await migrate((file ??= await open()));
      useStorageProblem.setState({ problem: undefined });
      return ready;
    } catch (error) {
      const problem = error instanceof ApiError ? error : storageErrors.records_unavailable();
      useStorageProblem.setState({ problem });
      throw problem;
    }
  };
  const read: RecordsDatabase['read'] = (work) =>
    inTurn(async () => work((sql ??= await prepare())));
  return { read, write: (work) => read((opened) => inTransaction(opened, work)) };
}

export const recordsDatabase = createRecordsDatabase(openRecordsFile);
