import { router } from 'expo-router';
import type { Backup } from '../domain/backup/backup';
import { formatDataSummary } from '../formatting/format-backup';
import {
  compareWithBackup,
  importBackup,
  type BackupSource,
} from '../services/backup/import-backup';
import { useBackupImportActions, type BackupImportActions } from './use-backup-import-actions';
import { useDatabase } from './use-database';
import { useDependencies } from './use-dependencies';
import { useLocale } from './use-locale';
import { useRecoveryBackup } from './use-recovery-backup';
import { useShowMessage } from './use-show-message';
import { useSetUndoAction } from './use-undo';

/** Returns the actions that replace all data, after a confirmation and a recovery backup. */
export function useBackupImport(): BackupImportActions {
  const database = useDatabase();
  const { clock, dialogs } = useDependencies();
  const locale = useLocale();
  const runWithRecoveryBackup = useRecoveryBackup();
  const setUndoAction = useSetUndoAction();
  const showMessage = useShowMessage();

  async function replaceData(backup: Backup, source: BackupSource): Promise<void> {
    const { current, incoming } = compareWithBackup(database, backup);
    const incomingText = formatDataSummary(incoming, locale);
    const action = await dialogs.showDialog({
      title: 'Replace all data?',
      message: `On this phone now: ${formatDataSummary(current, locale)}.\n\nIn the backup: ${incomingText}.`,
      cancelLabel: 'Cancel',
      actions: [{ label: 'Replace', isDestructive: current.projectCount > 0 }],
    });
    if (!action) return;

    const isReplaced = await runWithRecoveryBackup(() =>
      importBackup(database, backup, source, clock.getNow().local),
    );
    if (!isReplaced) return;

    // Undo and the open screens hold ids that now belong to other rows.
    setUndoAction(null);
    router.dismissTo('/');
    void showMessage('Your data is restored', `This phone now has ${incomingText}.`);
  }

  return useBackupImportActions(replaceData);
}
