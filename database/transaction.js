/** Transactions on the single connection, and the queue that keeps them from overlapping. */

/** Runs `task` in a transaction and returns its result. Any error rolls the transaction back. */
export async function runTransaction(connection, task) {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on some errors, such as a full disk, and then ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => {});
    throw error;
  }
}

/** Returns `enqueue(task)`, which starts `task` after all earlier tasks have settled. */
export function createQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
