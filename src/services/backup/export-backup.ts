import type { Database } from '../../database/database';
import { getMeta, updateLastExportAt, updateReminderDeferredAt } from '../../database/meta';
import { runTransaction } from '../../database/run-transaction';
import { MAX_BACKUP_SIZE_BYTES, MAX_BACKUP_SIZE_MB } from '../../domain/backup/backup';
import { isExportReminderDue } from '../../domain/backup/backup-schedule';
import { formatFileTime } from '../../domain/file-name';
import type { Timestamp } from '../../domain/local-date-time';
import { RefusalError } from '../../domain/refusal-error';
import type { ExportFile } from '../../platform/share-sheet';
import { serializeBackup } from './serialize-backup';

/** Refuses to create a file that import would refuse. */
export function createBackupExport(database: Database, now: Timestamp): ExportFile {
  const text = serializeBackup(database, now);
  if (new TextEncoder().encode(text).length > MAX_BACKUP_SIZE_BYTES) {
    throw new RefusalError(
      'There is too much data for one file',
      `The limit is ${MAX_BACKUP_SIZE_MB} MB. Delete a project that you no longer need, then try again.`,
    );
  }
  return { baseName: `weekly-stats-${formatFileTime(now.local)}`, extension: 'json', text };
}

export function recordExport(database: Database, now: Timestamp): void {
  runTransaction(database, () => updateLastExportAt(database, now.utc));
}

export function loadExportReminder(database: Database, now: Timestamp): { isDue: boolean } {
  const { unexportedSince, reminderDeferredAt } = getMeta(database);
  return { isDue: isExportReminderDue(unexportedSince, reminderDeferredAt, now.utc) };
}

export function deferExportReminder(database: Database, now: Timestamp): void {
  runTransaction(database, () => updateReminderDeferredAt(database, now.utc));
}
