import type { Database as SqlJsConnection } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Database, SqlValue } from '../src/database/database';

/** Opens real SQLite, compiled to WebAssembly, in memory. `bytes` is a database file to load. */
export async function openSqlJsConnection(bytes?: Uint8Array): Promise<SqlJsConnection> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database(bytes);
}

/** Adapts sql.js for the preview, the tests and the scripts. */
export function createSqlJsDatabase(connection: SqlJsConnection): Database {
  return {
    execute(sql) {
      connection.exec(sql);
    },
    run(sql, parameters) {
      connection.run(sql, parameters);
      const [result] = connection.exec('SELECT last_insert_rowid()');
      return { lastInsertRowId: Number(result?.values[0]?.[0]) };
    },
    getAll<Row>(sql: string, parameters: SqlValue[]) {
      const statement = connection.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close() {
      // The connection holds the only copy of the data, so it stays open, as a file would remain.
    },
  };
}
