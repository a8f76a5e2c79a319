/**
 * Row access that is the same for every table. A list of rows or ids is bound as one JSON
 * parameter, so the number of SQL calls does not depend on its length.
 */

/** Ids are version 7 UUIDs, which makes id order the order of creation. */
export { v7 as createId } from 'uuid';

/** The tables that hold user data, each before the tables that refer to it. */
export const TABLE_NAMES = ['groups', 'stores', 'recipients', 'gifts', 'pastBudgets', 'settings'];

/** The SQL condition for an id list. Bind the list with `JSON.stringify`. */
export const ID_IN_LIST = 'id IN (SELECT value FROM json_each(?))';

const BOOLEAN_COLUMNS = {
  stores: ['isPreset', 'hidden'],
  settings: ['lockEnabled', 'biometricEnabled'],
};

/** Reads the rows with `ids`, or all rows, in id order. */
export async function selectRows(connection, tableName, ids) {
  const rows = await connection.selectAll(
    `SELECT * FROM ${tableName} ${ids ? `WHERE ${ID_IN_LIST}` : ''} ORDER BY id`,
    ids ? [JSON.stringify(ids)] : [],
  );
  for (const column of BOOLEAN_COLUMNS[tableName] ?? []) {
    for (const row of rows) row[column] = row[column] === 1;
  }
  return rows;
}

/** Reads every table into an object of row arrays. */
export async function selectTables(connection) {
  const tables = {};
  for (const tableName of TABLE_NAMES) tables[tableName] = await selectRows(connection, tableName);
  return tables;
}

/**
 * Inserts `rows`, or updates the ones whose id exists. The keys of the first row name the columns,
 * so they must come from code or a schema and never from a file. INSERT OR REPLACE is not an
 * alternative: it would cascade to child rows.
 */
export async function upsertRows(connection, tableName, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const updatedColumns = columns.filter((column) => column !== 'id');
  await connection.run(
    `INSERT INTO ${tableName} (${columns.join(', ')})
     SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')}
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE
     SET ${updatedColumns.map((column) => `${column} = excluded.${column}`).join(', ')}`,
    [JSON.stringify(rows)],
  );
}

/** Sets `fields`, whose keys are column names, on the rows with `ids` where any of them differs. */
export async function updateRows(connection, tableName, ids, fields) {
  const columns = Object.keys(fields).join(', ');
  const values = Object.values(fields);
  const placeholders = values.map(() => '?').join(', ');
  await connection.run(
    `UPDATE ${tableName} SET (${columns}) = (${placeholders})
     WHERE ${ID_IN_LIST} AND (${columns}) IS NOT (${placeholders})`,
    [...values, JSON.stringify(ids), ...values],
  );
}

export async function deleteRows(connection, tableName, ids) {
  if (ids.length === 0) return;
  await connection.run(`DELETE FROM ${tableName} WHERE ${ID_IN_LIST}`, [JSON.stringify(ids)]);
}
