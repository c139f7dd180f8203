import type { Database } from '../database/database';
import { initializeDatabase } from '../database/initialize-database';

/** Opens and migrates the database. On failure the connection is closed, so a retry starts clean. */
export function connectDatabase(openDatabase: () => Database): Database {
  const database = openDatabase();
  try {
    initializeDatabase(database);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}
