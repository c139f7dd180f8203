import type { Database } from './database';

/** Commits all writes of the synchronous `task`, or none. Transactions do not nest. */
export function runTransaction<Result>(database: Database, task: () => Result): Result {
  database.execute('BEGIN');
  try {
    const result = task();
    database.execute('COMMIT');
    return result;
  } catch (error) {
    rollBackTransaction(database);
    throw error;
  }
}

function rollBackTransaction(database: Database): void {
  try {
    database.execute('ROLLBACK');
  } catch {
    // SQLite rolls back by itself after SQLITE_FULL. The error of a second ROLLBACK would hide
    // the original one, which the caller rethrows.
  }
}
