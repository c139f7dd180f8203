import { get, set } from 'idb-keyval';
import type { Database } from '../src/database/database';
import { createSqlJsDatabase, openSqlJsConnection } from './sql-js-database';

const STORAGE_KEY = 'database';

/** Opens the preview's database from IndexedDB and saves it there after each commit that changed it. */
export async function loadBrowserDatabase(): Promise<Database> {
  const connection = await openSqlJsConnection(await get<Uint8Array>(STORAGE_KEY));
  const database = createSqlJsDatabase(connection);

  function saveChanges(): void {
    if (database.getAll('SELECT 1 WHERE total_changes() > 0', []).length === 0) return;
    void set(STORAGE_KEY, connection.export());
    // export() reopens the connection, which resets total_changes() and this pragma.
    database.execute('PRAGMA foreign_keys = ON');
  }

  return {
    ...database,
    execute(sql) {
      database.execute(sql);
      if (sql === 'COMMIT') saveChanges();
    },
  };
}
