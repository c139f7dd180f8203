import {
  createBackupFileName,
  RETAINED_BACKUP_COUNTS,
  selectBackupFiles,
  type BackupFile,
  type BackupKind,
} from '../../domain/backup/backup-file';
import { decodeUtf8 } from '../../domain/decode-utf8';
import { getUnusedFileName } from '../../domain/file-name';
import type { LocalDateTime } from '../../domain/local-date-time';
import type { BackupStore } from '../../platform/backup-store';
import type { ExportFile } from '../../platform/share-sheet';

/** One fixed name, so the next write replaces what an interrupted one left. */
const TEMPORARY_FILE_NAME = 'incomplete.tmp';

/** Returns the backups of `kind`, newest first. */
export function listBackupFiles(backupStore: BackupStore, kind: BackupKind): BackupFile[] {
  return selectBackupFiles(backupStore.listFiles(), kind);
}

/** Writes a new backup and returns its name. */
export async function writeBackupFile(
  backupStore: BackupStore,
  kind: BackupKind,
  text: string,
  now: LocalDateTime,
): Promise<string> {
  const fileName = createBackupFileName(kind, now, listBackupFiles(backupStore, kind));
  await writeVerifiedFile(backupStore, fileName, text);
  return fileName;
}

/** Deletes the oldest backups of `kind`. `newFileName` stays, even if a wrong clock dated it. */
export function pruneBackupFiles(
  backupStore: BackupStore,
  kind: BackupKind,
  newFileName: string,
): void {
  const surplusFiles = listBackupFiles(backupStore, kind)
    .filter((file) => file.fileName !== newFileName)
    .slice(RETAINED_BACKUP_COUNTS[kind] - 1);
  for (const file of surplusFiles) backupStore.deleteFile(file.fileName);
}

/** Keeps an export that cannot be shared in the backup directory, and returns its path. */
export async function storeExportFile(backupStore: BackupStore, file: ExportFile): Promise<string> {
  const usedFileNames = backupStore.listFiles().map(({ fileName }) => fileName);
  const fileName = getUnusedFileName(file, usedFileNames);
  await writeVerifiedFile(backupStore, fileName, file.text);
  return backupStore.getPath(fileName);
}

/** Writes are not atomic, so a file gets its name only after it has been read back whole. */
async function writeVerifiedFile(
  backupStore: BackupStore,
  fileName: string,
  text: string,
): Promise<void> {
  try {
    await backupStore.writeFile(TEMPORARY_FILE_NAME, text);
    const storedText = decodeUtf8(await backupStore.readFile(TEMPORARY_FILE_NAME));
    // Decoding drops the BOM that a CSV file starts with.
    if (storedText !== text.replace(/^\uFEFF/, '')) {
      throw new Error(`The stored text differs from the written text for fileName=${fileName}`);
    }
    await backupStore.moveFile(TEMPORARY_FILE_NAME, fileName);
  } catch (error) {
    // On a full phone, a partial file would take the space that the database needs.
    const hasPartialFile = backupStore
      .listFiles()
      .some((file) => file.fileName === TEMPORARY_FILE_NAME);
    if (hasPartialFile) backupStore.deleteFile(TEMPORARY_FILE_NAME);
    throw error;
  }
}
