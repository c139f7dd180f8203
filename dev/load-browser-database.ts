import { get, set } from 'idb-keyval';
import type { Database as SqlJsConnection } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Database } from '../src/database/database';
import type { Dependencies } from '../src/platform/dependencies';
import { createSqlJsDatabase } from './sql-js-database';

const STORAGE_KEY = 'database';
/** Saving copies the whole database, which a phone never does, so the screen updates first. */
const SAVE_DELAY_MS = 250;

/** Loads the preview's database from IndexedDB. */
export async function loadBrowserDatabase(): Promise<
  Pick<Dependencies, 'openDatabase' | 'replaceDatabase'>
> {
  const sqlJs = await initSqlJs();
  let connection = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));

  return {
    openDatabase: () => createPersistentDatabase(connection),
    replaceDatabase(fillDatabase) {
      const replacement = new sqlJs.Database();
      fillDatabase(createSqlJsDatabase(replacement));
      void set(`damaged-${crypto.randomUUID()}`, connection.export());
      void set(STORAGE_KEY, replacement.export());
      connection = replacement;
    },
  };
}

/** Saves to IndexedDB shortly after a commit, or before a reload. */
function createPersistentDatabase(connection: SqlJsConnection): Database {
  const database = createSqlJsDatabase(connection);

  function saveChanges(): void {
    if (database.getAll('SELECT 1 WHERE total_changes() > 0', []).length === 0) return;
    void set(STORAGE_KEY, connection.export());
    // export() reopens the connection, which resets total_changes() and this pragma.
    database.execute('PRAGMA foreign_keys = ON');
  }

  addEventListener('beforeunload', saveChanges);

  return {
    ...database,
    close: () => removeEventListener('beforeunload', saveChanges),
    execute(sql) {
      database.execute(sql);
      if (sql === 'COMMIT') setTimeout(saveChanges, SAVE_DELAY_MS);
    },
  };
}
