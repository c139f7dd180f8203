import type { Database } from '../database/database';
import { getMeta } from '../database/meta';
import type { BackupFile } from '../domain/backup/backup-file';
import type { LocalDateTime } from '../domain/local-date-time';
import { convertToTimeZone } from '../domain/time-zone';
import type { BackupStore } from '../platform/backup-store';
import { listBackupFiles } from './backup/backup-files';

interface Settings {
  lastExportAt: LocalDateTime | null;
  lastAutoBackupAt: LocalDateTime | null;
  automaticBackups: BackupFile[];
  recoveryBackups: BackupFile[];
}

export function loadSettings(
  database: Database,
  backupStore: BackupStore,
  timeZone: string,
): Settings {
  function toLocalTime(instant: string | null): LocalDateTime | null {
    return instant === null ? null : convertToTimeZone(new Date(instant), timeZone);
  }

  const meta = getMeta(database);
  return {
    lastExportAt: toLocalTime(meta.lastExportAt),
    lastAutoBackupAt: toLocalTime(meta.lastAutoBackupAt),
    automaticBackups: listBackupFiles(backupStore, 'automatic'),
    recoveryBackups: listBackupFiles(backupStore, 'recovery'),
  };
}
