import type { Database } from '../../database/database';
import { MAX_BACKUP_SIZE_BYTES, MAX_BACKUP_SIZE_MB } from '../../domain/backup/backup';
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
