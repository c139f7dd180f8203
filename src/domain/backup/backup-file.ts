import { formatFileTime, parseFileTime } from '../file-name';
import { compareDateTimes, type LocalDateTime } from '../local-date-time';

export type BackupKind = 'automatic' | 'recovery';

export const RETAINED_BACKUP_COUNTS: Record<BackupKind, number> = { automatic: 8, recovery: 3 };

const NAME_PREFIXES: Record<BackupKind, string> = { automatic: 'backup', recovery: 'recovery' };
const NAME_PATTERN = /^([a-z]+)-(\d{8}-\d{4})(?:-(\d+))?\.json$/;

/** A file in the backup directory. All but its size derives from its name. */
export interface BackupFile {
  fileName: string;
  sizeBytes: number;
  kind: BackupKind;
  createdAt: LocalDateTime;
  /** Orders the backups of one minute, from 1. */
  sequenceNumber: number;
}

/** Returns those of `files` that are named like a backup of `kind`, newest first. */
export function selectBackupFiles(
  files: Pick<BackupFile, 'fileName' | 'sizeBytes'>[],
  kind: BackupKind,
): BackupFile[] {
  return files
    .flatMap((file) => {
      const [, prefix, fileTime = '', sequence = '1'] = NAME_PATTERN.exec(file.fileName) ?? [];
      const createdAt = parseFileTime(fileTime);
      if (prefix !== NAME_PREFIXES[kind] || !createdAt) return [];
      return { ...file, kind, createdAt, sequenceNumber: Number(sequence) };
    })
    .sort(compareNewestFirst);
}

/** Returns a name that sorts after all `existingFiles` of the same minute, even after pruning. */
export function createBackupFileName(
  kind: BackupKind,
  now: LocalDateTime,
  existingFiles: BackupFile[],
): string {
  const baseName = `${NAME_PREFIXES[kind]}-${formatFileTime(now)}`;
  const sequenceNumbers = existingFiles
    .filter((file) => file.fileName.startsWith(baseName))
    .map((file) => file.sequenceNumber);
  if (sequenceNumbers.length === 0) return `${baseName}.json`;
  return `${baseName}-${Math.max(...sequenceNumbers) + 1}.json`;
}

export function compareNewestFirst(first: BackupFile, second: BackupFile): number {
  if (first.createdAt === second.createdAt) return second.sequenceNumber - first.sequenceNumber;
  return compareDateTimes(second.createdAt, first.createdAt);
}
