/** The SQLite connection. database/transaction.js replaces the library's transaction helpers. */
import { openDatabaseAsync } from 'expo-sqlite';

export async function openDatabase() {
  const database = await openDatabaseAsync('garland.db');
  return {
    execute: (script) => database.execAsync(script),
    run: (sql, parameters = []) => database.runAsync(sql, parameters),
    selectAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
