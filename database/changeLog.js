/**
 * Finds the rows that a transaction changed, cascades included, through temporary triggers. The
 * repository uses them to refresh only those rows, and to undo any write in the same way.
 */
import { groupBy, indexById, listIds, sortBy } from '@/domain/collections';
import { deleteRows, selectRows, TABLE_NAMES, upsertRows } from './tables';

const TRIGGER_ROWS = { INSERT: 'NEW', UPDATE: 'NEW', DELETE: 'OLD' };

/** Creates the log and its triggers. They exist on this connection only. */
export async function createChangeLog(connection) {
  const triggers = TABLE_NAMES.flatMap((tableName) =>
    Object.entries(TRIGGER_ROWS).map(
      ([event, row]) =>
        `CREATE TEMP TRIGGER IF NOT EXISTS log_${tableName}_${event} AFTER ${event} ON ${tableName}
         BEGIN INSERT INTO changeLog VALUES ('${tableName}', ${row}.id); END;`,
    ),
  );
  await connection.execute(
    `CREATE TEMP TABLE IF NOT EXISTS changeLog (tableName TEXT, id TEXT); ${triggers.join('\n')}`,
  );
}

/**
 * Empties the log and returns `{ tableName, previousRows, currentRows }` for each changed table.
 * An inserted row is only in `currentRows`, and a deleted row is only in `previousRows`.
 * @param {object} previousTables The rows of each table before the transaction.
 */
export async function drainChangeLog(connection, previousTables) {
  const entries = await connection.selectAll('SELECT DISTINCT tableName, id FROM changeLog');
  await connection.execute('DELETE FROM changeLog');
  const entriesByTable = groupBy(entries, (entry) => entry.tableName);

  const changes = [];
  for (const tableName of TABLE_NAMES.filter((name) => entriesByTable.has(name))) {
    const ids = new Set(listIds(entriesByTable.get(tableName)));
    changes.push({
      tableName,
      previousRows: previousTables[tableName].filter((row) => ids.has(row.id)),
      currentRows: await selectRows(connection, tableName, [...ids]),
    });
  }
  return changes;
}

function listInsertedRows({ previousRows, currentRows }) {
  const previousIds = new Set(listIds(previousRows));
  return currentRows.filter((row) => !previousIds.has(row.id));
}

/** Returns `tables` with `changes` applied. Unchanged rows and tables keep their identity. */
export function applyChanges(tables, changes) {
  const nextTables = { ...tables };
  for (const change of changes) {
    const changedRows = new Set(change.previousRows);
    const currentRowsById = indexById(change.currentRows);
    const keptRows = tables[change.tableName]
      .map((row) => (changedRows.has(row) ? currentRowsById.get(row.id) : row))
      .filter(Boolean);
    const insertedRows = listInsertedRows(change);
    nextTables[change.tableName] =
      insertedRows.length > 0 ? sortBy([...keptRows, ...insertedRows], (row) => row.id) : keptRows;
  }
  return nextTables;
}

/** The write operation that restores the rows from before `changes`. */
export async function revertChanges(transaction, changes) {
  for (const { tableName, previousRows } of changes) {
    await upsertRows(transaction, tableName, previousRows);
  }
  for (const change of changes.toReversed()) {
    await deleteRows(transaction, change.tableName, listIds(listInsertedRows(change)));
  }
}
