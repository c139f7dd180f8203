import type { Backup } from '../domain/backup/backup';
import type { BackupSource } from '../services/backup/import-backup';
import { pickBackup, readStoredBackup, type ReadOptions } from '../services/backup/read-backup';
import { useDependencies } from './use-dependencies';
import { useLocale } from './use-locale';
import { useLongJob } from './use-long-job';

export interface BackupImportActions {
  importFile: () => void;
  restoreBackup: (fileName: string) => void;
}

/** Each action reads and validates a backup and awaits `replaceData`, all as one long job. */
export function useBackupImportActions(
  replaceData: (backup: Backup, source: BackupSource) => Promise<void>,
): BackupImportActions {
  const { backupStore, clock, filePicker } = useDependencies();
  const { currencyCode } = useLocale();
  const getReadOptions = (): ReadOptions => ({ currencyCode, now: clock.getNow().local });

  const startImport = useLongJob({
    busyLabel: 'Importing…',
    errorTitle: 'Could not import',
    async run() {
      const backup = await pickBackup(filePicker, getReadOptions());
      if (backup) await replaceData(backup, 'export');
    },
  });
  const startRestore = useLongJob({
    busyLabel: 'Restoring…',
    errorTitle: 'Could not restore',
    async run(fileName: string) {
      await replaceData(await readStoredBackup(backupStore, fileName, getReadOptions()), 'stored');
    },
  });

  return {
    importFile: () => void startImport(),
    restoreBackup: (fileName) => void startRestore(fileName),
  };
}
