import { Database } from 'node-sqlite3-wasm';

/** expo-sqlite's async calls on a real SQLite: in memory, or the given file. */
export function openTestSqlite(file = ':memory:') {
  const database = new Database(file);
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, values = []) => database.run(source, values),
    getAllAsync: async (source, values = []) =>
      database.all(source, values).map((row) => ({ ...row })),
    getFirstAsync: async (source, values = []) => database.get(source, values),
    closeAsync: async () => database.close(),
  };
}
