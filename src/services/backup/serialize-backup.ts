import { readEntryPages, readTablesWithoutEntries } from '../../database/backup-tables';
import type { Database } from '../../database/database';
import { SCHEMA_VERSION } from '../../database/initialize-database';
import { listProjects } from '../../database/projects';
import type { Backup } from '../../domain/backup/backup';
import type { Timestamp } from '../../domain/local-date-time';

/** Returns all data as the text of a backup file. */
export function serializeBackup(database: Database, now: Timestamp): string {
  const fields: Omit<Backup, 'entries'> = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.utc,
    ...readTablesWithoutEntries(database),
  };
  // Entries take several times more memory as objects than as text, so one page is held at a time.
  const pageTexts = Array.from(readEntryPages(database), stringifyMembers);
  return `{${stringifyMembers(fields)},"entries":[${pageTexts.join()}]}`;
}

/** A backup of an empty database would only displace a useful one. */
export function hasDataToBackUp(database: Database): boolean {
  return listProjects(database).length > 0;
}

/** Returns the JSON of an object or an array without its outer brackets. */
function stringifyMembers(value: object): string {
  return JSON.stringify(value).slice(1, -1);
}
