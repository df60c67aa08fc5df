import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export async function openRecordsFile(): Promise<SQLiteDatabase> {
  return openDatabaseAsync('records.db');
}
