import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export async function openRecordsFile(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('records.db');
  await database.execAsync('pragma journal_mode = wal; pragma synchronous = full');
  return database;
}

/** Clears what kept the file from opening, where anything can. On a phone, only trying again. */
export async function reclaimRecordsFile(): Promise<void> {}
