import { openDatabaseSync } from 'expo-sqlite';
import type { Database, SqlValue } from '../../database/database';

export const DATABASE_NAME = 'weekly-stats.db';

export function openPhoneDatabase(fileName = DATABASE_NAME): Database {
  const connection = openDatabaseSync(fileName);
  return {
    execute: (sql) => connection.execSync(sql),
    run: (sql, parameters) => connection.runSync(sql, parameters),
    getAll: <Row>(sql: string, parameters: SqlValue[]) =>
      connection.getAllSync<Row>(sql, parameters),
    close: () => connection.closeSync(),
  };
}
