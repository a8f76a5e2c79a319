/** The SQLite connection. database/transaction.js replaces the library's transaction helpers. */
import { openDatabaseAsync } from 'expo-sqlite';

// One handle per process. On Android, handles share a native connection, and garbage collection of
// any one of them closes it. The app opens again whenever its activity is recreated.
let database = null;

export async function openDatabase() {
  database ??= await openDatabaseAsync('garland.db');
  return {
    execute: (script) => database.execAsync(script),
    run: (sql, parameters = []) => database.runAsync(sql, parameters),
    selectAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
