import { SCHEMA_VERSION } from '../../database/initialize-database';
import {
  InvalidBackupError,
  MAX_BACKUP_SIZE_BYTES,
  MAX_BACKUP_SIZE_MB,
  type Backup,
} from '../../domain/backup/backup';
import { parseBackup } from '../../domain/backup/parse-backup';
import { decodeUtf8 } from '../../domain/decode-utf8';
import type { LocalDateTime } from '../../domain/local-date-time';
import type { BackupStore } from '../../platform/backup-store';
import type { FilePicker } from '../../platform/file-picker';
import { pickTextFile } from '../pick-text-file';

export interface ReadOptions {
  /** For projects that name no currency. */
  currencyCode: string;
  now: LocalDateTime;
}

/** Lets the owner pick a backup. Returns null on cancel, and throws a `RefusalError` if invalid. */
export async function pickBackup(
  filePicker: FilePicker,
  options: ReadOptions,
): Promise<Backup | null> {
  const result = await pickTextFile(filePicker, MAX_BACKUP_SIZE_BYTES);
  switch (result.status) {
    case 'cancelled':
      return null;
    case 'too-large':
      throw new InvalidBackupError(`It is larger than the limit of ${MAX_BACKUP_SIZE_MB} MB.`);
    case 'not-utf-8':
      throw new InvalidBackupError('It is another kind of file, or was not saved as UTF-8 text.');
    case 'read':
      return parseBackup(result.text, { ...options, maxSchemaVersion: SCHEMA_VERSION });
  }
}

/** The size limit does not apply: the app has already read the file back after writing it. */
export async function readStoredBackup(
  backupStore: BackupStore,
  fileName: string,
  options: ReadOptions,
): Promise<Backup> {
  const text = await readStoredText(backupStore, fileName);
  return parseBackup(text, { ...options, maxSchemaVersion: SCHEMA_VERSION });
}

export async function readStoredText(backupStore: BackupStore, fileName: string): Promise<string> {
  const text = decodeUtf8(await backupStore.readFile(fileName));
  if (text === null) throw new InvalidBackupError('It is damaged. Try another backup.');
  return text;
}
