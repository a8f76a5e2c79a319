/**
 * The app's data: a snapshot in memory, and the one function that writes to SQLite.
 *
 * A write operation is `async (transaction, input) => result`. `transaction` has the connection's
 * methods, `data` (the snapshot before the write) and `timestamp` (the ISO time of the write).
 */
import { buildGiftData } from '@/domain/giftData';
import { collectPhotoNames } from '@/domain/photoNames';
import { applyChanges, createChangeLog, drainChangeLog, revertChanges } from './changeLog';
import { seedEmptyDatabase } from './dataset';
import { applyMigrations } from './migrations';
import { selectTables } from './tables';
import { createQueue, runTransaction } from './transaction';
import { selectUiState, upsertUiState } from './uiState';

// secure_delete overwrites deleted text, and temp_store keeps the change log off the disk.
const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA temp_store = MEMORY';

function listPreviousPhotoNames(changes) {
  return changes.flatMap(({ tableName, previousRows }) => [
    ...collectPhotoNames({ [tableName]: previousRows }),
  ]);
}

/** Opens, migrates and reads the database. A failure leaves the stored data as it was. */
export async function openRepository({ openDatabase, clock, locale, photos }) {
  const connection = await openDatabase();
  await connection.execute(PRAGMAS);
  await applyMigrations(connection);
  await runTransaction(connection, () =>
    seedEmptyDatabase(connection, { now: clock.now(), currencySymbol: locale.currencySymbol }),
  );
  await createChangeLog(connection);

  const enqueue = createQueue();
  const listeners = new Set();
  let data = buildGiftData(await selectTables(connection));
  let uiState = await selectUiState(connection);
  // The changes of the latest write, while it can be undone.
  let undoableChanges = null;

  /** Deletes the files among `photoNames` that neither a row nor the pending undo refers to. */
  function deleteUnusedPhotos(photoNames) {
    if (photoNames.length === 0) return;
    const usedNames = collectPhotoNames(data.tables);
    for (const name of listPreviousPhotoNames(undoableChanges ?? [])) usedNames.add(name);
    for (const name of photoNames) {
      try {
        if (!usedNames.has(name)) photos.deletePhoto(name);
      } catch {
        // The rows are already committed. The next launch deletes the file.
      }
    }
  }

  function replaceUndo(changes) {
    const expiredChanges = undoableChanges ?? [];
    undoableChanges = changes;
    deleteUnusedPhotos(listPreviousPhotoNames(expiredChanges));
  }

  async function commitWrite(operation, input, isUndoable) {
    const transaction = { ...connection, data, timestamp: clock.now().toISOString() };
    const { result, changes } = await runTransaction(connection, async () => ({
      result: await operation(transaction, input),
      changes: await drainChangeLog(connection, data.tables),
    }));
    if (changes.length === 0) return { result, undoToken: null };

    data = buildGiftData(applyChanges(data.tables, changes), data);
    replaceUndo(isUndoable ? changes : null);
    deleteUnusedPhotos(listPreviousPhotoNames(changes));
    for (const listener of listeners) listener();
    return { result, undoToken: undoableChanges };
  }

  return {
    getSnapshot: () => data,

    /** Calls `listener` after each write that changes a row. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * Runs `operation` in one transaction, after all earlier writes, and updates the snapshot.
     * @returns {Promise<{ result, undoToken }>} `undoToken` is null unless the write is undoable
     *   and changed a row. It is valid until the next change.
     */
    write: (operation, input, { isUndoable = false } = {}) =>
      enqueue(() => commitWrite(operation, input, isUndoable)),

    /** Restores the rows from before the write of `undoToken`. An expired token does nothing. */
    undo: (undoToken) =>
      enqueue(async () => {
        if (undoToken === undoableChanges) await commitWrite(revertChanges, undoToken, false);
      }),

    /** Expires `undoToken` and deletes the photos that were kept for it. */
    discardUndo: (undoToken) =>
      enqueue(() => {
        if (undoToken === undoableChanges) replaceUndo(null);
      }),

    deleteUnusedPhotos,

    /** Returns a value that is stored across launches but is not user data, such as the last tab. */
    getUiState: (key) => uiState[key] ?? null,

    saveUiState: (key, value) =>
      enqueue(async () => {
        await upsertUiState(connection, key, value);
        uiState = { ...uiState, [key]: value };
      }),

    /** Deletes the UI state and rebuilds the file, so that no deleted content remains in it. */
    purgeFile: () =>
      enqueue(async () => {
        await connection.execute('DELETE FROM uiState; VACUUM');
        uiState = {};
      }),
  };
}
