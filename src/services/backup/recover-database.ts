// What the error screen can do while the app has no working connection.
import type { Database } from '../../database/database';
import { initializeDatabase, NewerSchemaError } from '../../database/initialize-database';
import type { Backup } from '../../domain/backup/backup';
import { compareNewestFirst, type BackupFile } from '../../domain/backup/backup-file';
import type { LocalDateTime } from '../../domain/local-date-time';
import type { BackupStore } from '../../platform/backup-store';
import type { Dependencies } from '../../platform/dependencies';
import type { ExportFile } from '../../platform/share-sheet';
import { listBackupFiles } from './backup-files';
import { importBackup, type BackupSource } from './import-backup';
import { readStoredText } from './read-backup';

export function isNewerSchemaError(error: unknown): boolean {
  return error instanceof NewerSchemaError;
}

/** Calls `read` on a connection that is not migrated, since migration may be what failed. */
export function readUnmigratedDatabase<Result>(
  openDatabase: () => Database,
  read: (database: Database) => Result,
): Result {
  const database = openDatabase();
  try {
    return read(database);
  } finally {
    database.close();
  }
}

/** Replaces the database file with a new one that holds `backup`. */
export function rebuildDatabase(
  replaceDatabase: Dependencies['replaceDatabase'],
  backup: Backup,
  source: BackupSource,
  now: LocalDateTime,
): void {
  replaceDatabase((database) => {
    initializeDatabase(database);
    importBackup(database, backup, source, now);
  });
}

/** Returns the backups of both kinds, newest first, or null if their directory is unreadable. */
export function listAllBackupFiles(backupStore: BackupStore): BackupFile[] | null {
  try {
    return [
      ...listBackupFiles(backupStore, 'automatic'),
      ...listBackupFiles(backupStore, 'recovery'),
    ].sort(compareNewestFirst);
  } catch {
    // No error boundary is above the error screen.
    return null;
  }
}

export async function createStoredBackupExport(
  backupStore: BackupStore,
  fileName: string,
): Promise<ExportFile> {
  const text = await readStoredText(backupStore, fileName);
  return { baseName: fileName.replace(/\.json$/, ''), extension: 'json', text };
}
