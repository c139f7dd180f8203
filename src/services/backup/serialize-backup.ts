import { readBackupTables } from '../../database/backup-tables';
import type { Database } from '../../database/database';
import { SCHEMA_VERSION } from '../../database/initialize-database';
import { listProjects } from '../../database/projects';
import type { Backup } from '../../domain/backup/backup';
import type { Timestamp } from '../../domain/local-date-time';

/** Returns all data as the text of a backup file. */
export function serializeBackup(database: Database, now: Timestamp): string {
  const backup: Backup = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.utc,
    ...readBackupTables(database),
  };
  return JSON.stringify(backup);
}

/** A backup of an empty database would only displace a useful one. */
export function hasDataToBackUp(database: Database): boolean {
  return listProjects(database).length > 0;
}
