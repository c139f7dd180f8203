import { createBackupExport } from '../services/backup/export-backup';
import { recordExport } from '../services/backup/export-reminder';
import { useDatabase } from './use-database';
import { useDependencies } from './use-dependencies';
import { useFileExport } from './use-file-export';

/** Returns the action that shares or saves all data as one file. */
export function useBackupExport(): () => void {
  const database = useDatabase();
  const { clock } = useDependencies();
  const exportFile = useFileExport(
    () => createBackupExport(database, clock.getNow()),
    () => recordExport(database, clock.getNow()),
  );
  return () => void exportFile();
}
