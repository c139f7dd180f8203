export type SqlValue = string | number | null;

/**
 * One synchronous SQLite connection, so a transaction is isolated without a queue.
 * Parameters are positional: expo-sqlite silently binds NULL for a misspelled name.
 */
export interface Database {
  /** Runs one or more statements without parameters. */
  execute(sql: string): void;
  run(sql: string, parameters: SqlValue[]): { lastInsertRowId: number };
  getAll<Row>(sql: string, parameters: SqlValue[]): Row[];
  close(): void;
}
