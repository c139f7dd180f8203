import { readFileSync } from 'node:fs';
import { readEntryPages, readTablesWithoutEntries } from '../src/database/backup-tables';
import type { Database } from '../src/database/database';
import { SCHEMA_VERSION } from '../src/database/initialize-database';
import { parseBackup } from '../src/domain/backup/parse-backup';
import { importBackup } from '../src/services/backup/import-backup';

/** 2 projects, "Harbour Café" and "Night Bar", with 6 entries, exported on 5 January 2027. */
export const VERSION_1_EXPORT = readFileSync('test/fixtures/version-1.json', 'utf8');

export function parseBackupText(text: string, now = '2027-01-05T10:00:00') {
  return parseBackup(text, { maxSchemaVersion: SCHEMA_VERSION, currencyCode: 'USD', now });
}

export function importBackupText(database: Database, text: string, now = '2027-01-05T10:00:00') {
  importBackup(database, parseBackupText(text, now), 'export', now);
}

export function readBackupTables(database: Database) {
  return { ...readTablesWithoutEntries(database), entries: [...readEntryPages(database)].flat() };
}

/** Returns `text` after `editFile` has changed its parsed form in place. */
export function editExport(editFile: (file) => void, text = VERSION_1_EXPORT) {
  const file = JSON.parse(text);
  editFile(file);
  return JSON.stringify(file);
}

/** Returns `fileCount` valid backups dated 1, 2, 3 and so on December 2026, by file name. */
export function buildStoredBackups(prefix: 'backup' | 'recovery', fileCount: number) {
  return Object.fromEntries(
    Array.from({ length: fileCount }, (_, index) => [
      `${prefix}-2026120${index + 1}-0900.json`,
      VERSION_1_EXPORT,
    ]),
  );
}
