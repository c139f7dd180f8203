import type { Database, SqlValue } from './database';

const CHUNK_ROW_COUNT = 5_000;

/** SQLite stores a boolean as 0 or 1, and an array as its JSON text. */
export type RowValue = SqlValue | boolean | number[];

/**
 * Inserts `rows`, each in the order of `columns`. expo-sqlite prepares a statement per call, so a
 * chunk is bound as one JSON array. `table` and `columns` are identifiers, never user input.
 */
export function insertRows(
  database: Database,
  table: string,
  columns: string[],
  rows: RowValue[][],
): void {
  const values = columns.map((_, index) => `value ->> ${index}`);
  const sql = `INSERT INTO ${table} (${columns.join()}) SELECT ${values.join()} FROM jsonb_each(?)`;
  for (let offset = 0; offset < rows.length; offset += CHUNK_ROW_COUNT) {
    database.run(sql, [JSON.stringify(rows.slice(offset, offset + CHUNK_ROW_COUNT))]);
  }
}
