import type { LocalDateTime } from '../../domain/local-date-time';
import type { BackupStore } from '../../platform/backup-store';
import { pruneBackupFiles, writeBackupFile } from './backup-files';

interface RecoveryOptions {
  backupStore: BackupStore;
  now: LocalDateTime;
  /** Returns the text of the backup, or null if there is no data to protect. */
  serializeData: () => string | null;
  /** Called if the backup cannot be written. Resolves true to make the change anyway. */
  confirmWithoutBackup: () => Promise<boolean>;
}

/** Writes a recovery backup and then calls `changeData`. Returns false if the owner declined. */
export async function runWithRecoveryBackup(
  { backupStore, now, serializeData, confirmWithoutBackup }: RecoveryOptions,
  changeData: () => void,
): Promise<boolean> {
  let fileName: string | undefined;
  try {
    const text = serializeData();
    if (text !== null) fileName = await writeBackupFile(backupStore, 'recovery', text, now);
  } catch {
    if (!(await confirmWithoutBackup())) return false;
  }

  changeData();

  // Only after the commit: the oldest recovery backup can be the one that is being restored.
  try {
    if (fileName) pruneBackupFiles(backupStore, 'recovery', fileName);
  } catch {
    // The change succeeded and must not be reported as failed. The next pruning deletes the rest.
  }
  return true;
}
