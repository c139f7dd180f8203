import type { Database } from '../../database/database';
import { getMeta, updateLastAutoBackupAt } from '../../database/meta';
import { runTransaction } from '../../database/run-transaction';
import { isAutomaticBackupDue } from '../../domain/backup/backup-schedule';
import { isInRange, SUPPORTED_RANGE, type Timestamp } from '../../domain/local-date-time';
import type { BackupStore } from '../../platform/backup-store';
import { pruneBackupFiles, writeBackupFile } from './backup-files';
import { hasDataToBackUp, serializeBackup } from './serialize-backup';

export function shouldRunAutomaticBackup(database: Database, now: Timestamp): boolean {
  return (
    isInRange(now.local, SUPPORTED_RANGE) &&
    hasDataToBackUp(database) &&
    isAutomaticBackupDue(getMeta(database).lastAutoBackupAt, now.utc)
  );
}

/** Does nothing unless a backup is due. No backup is deleted before the new one is complete. */
export async function runAutomaticBackup(
  database: Database,
  backupStore: BackupStore,
  now: Timestamp,
): Promise<void> {
  if (!shouldRunAutomaticBackup(database, now)) return;

  const text = serializeBackup(database, now);
  const fileName = await writeBackupFile(backupStore, 'automatic', text, now.local);
  runTransaction(database, () => updateLastAutoBackupAt(database, now.utc));
  pruneBackupFiles(backupStore, 'automatic', fileName);
}
