import { summarizeBackup, type Backup } from '../../domain/backup/backup';
import { formatDataSummary } from '../../formatting/format-backup';
import {
  useBackupImportActions,
  type BackupImportActions,
} from '../../hooks/use-backup-import-actions';
import { useDependencies } from '../../hooks/use-dependencies';
import { useLocale } from '../../hooks/use-locale';
import { confirmWithoutBackup } from '../../hooks/use-recovery-backup';
import type { BackupSource } from '../../services/backup/import-backup';
import { readUnmigratedDatabase, rebuildDatabase } from '../../services/backup/recover-database';
import { runWithRecoveryBackup } from '../../services/backup/run-with-recovery-backup';
import { serializeBackup } from '../../services/backup/serialize-backup';

/** Returns the actions that put a new database, filled from a backup, in place of a damaged one. */
export function useDatabaseRebuild(onRebuilt: () => void): BackupImportActions {
  const { backupStore, clock, dialogs, openDatabase, replaceDatabase } = useDependencies();
  const locale = useLocale();

  async function replaceData(backup: Backup, source: BackupSource): Promise<void> {
    const action = await dialogs.showDialog({
      title: 'Continue from this backup?',
      message: `It has ${formatDataSummary(summarizeBackup(backup), locale)}.\n\nThe data that could not be opened is set aside, not deleted.`,
      cancelLabel: 'Cancel',
      actions: [{ label: 'Restore', isDestructive: true }],
    });
    if (!action) return;

    const now = clock.getNow();
    const isRebuilt = await runWithRecoveryBackup(
      {
        backupStore,
        now: now.local,
        serializeData: () =>
          readUnmigratedDatabase(openDatabase, (database) => serializeBackup(database, now)),
        confirmWithoutBackup: () => confirmWithoutBackup(dialogs),
      },
      () => rebuildDatabase(replaceDatabase, backup, source, now.local),
    );
    if (isRebuilt) onRebuilt();
  }

  return useBackupImportActions(replaceData);
}
