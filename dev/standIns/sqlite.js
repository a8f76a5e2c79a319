/** sql.js behind the interface of device/sqlite.js. Like a phone, it opens with foreign keys off. */

const CONNECTION_SETUP_PATTERN = /^(PRAGMA foreign_keys|CREATE TEMP)/;

/**
 * @param {object} SQL The initialized sql.js module.
 * @param {Uint8Array} [initialBytes] The database file to start from.
 */
export function createSqliteStandIn(SQL, initialBytes) {
  let database = new SQL.Database(initialBytes);
  let setupScripts = [];

  function selectAll(sql, parameters = []) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      const columnNames = statement.getColumnNames();
      while (statement.step()) {
        const row = {};
        statement.get().forEach((value, index) => (row[columnNames[index]] = value));
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  function execute(script) {
    database.exec(script);
    if (CONNECTION_SETUP_PATTERN.test(script)) setupScripts.push(script);
  }

  const standIn = {
    /** Called with the SQL before and after each call. Throwing from `beforeCall` fails the call. */
    beforeCall: () => {},
    afterCall: () => {},

    /** Returns the database file. sql.js reopens the connection for this, so its setup is replayed. */
    exportBytes() {
      const bytes = database.export();
      for (const script of setupScripts) database.exec(script);
      return bytes;
    },

    /** Opens a new connection. As when a process ends, an open transaction is rolled back. */
    async openDatabase() {
      // A savepoint starts a transaction if there is none, so that ROLLBACK is always valid.
      database.exec('SAVEPOINT closing; ROLLBACK');
      const bytes = database.export();
      database.close();
      database = new SQL.Database(bytes);
      setupScripts = [];
      const toAsync = (call) => async (sql, parameters) => {
        await standIn.beforeCall(sql);
        const result = call(sql, parameters);
        await standIn.afterCall(sql);
        return result;
      };
      return { execute: toAsync(execute), run: toAsync(selectAll), selectAll: toAsync(selectAll) };
    },
  };
  return standIn;
}
