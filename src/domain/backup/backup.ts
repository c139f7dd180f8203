import type { Entry } from '../entry';
import type { LocalDateTime } from '../local-date-time';
import type { Project } from '../project';
import { RefusalError } from '../refusal-error';
import type { Stat } from '../stat';
import type { Week } from '../week';

export const MAX_BACKUP_SIZE_MB = 100;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;

export interface BackupQuota {
  weekId: number;
  statId: number;
  /** A two-decimal string. */
  target: string | null;
}

export interface BackupEntry extends Omit<Entry, 'amountCents'> {
  /** A two-decimal string. */
  amount: string;
}

export interface BackupTables {
  projects: Project[];
  stats: Stat[];
  weeks: Week[];
  quotas: BackupQuota[];
  entries: BackupEntry[];
}

/** The content of every export and backup file. See docs/backup-format.md. */
export interface Backup extends BackupTables {
  schemaVersion: number;
  exportedAt: string;
}

/** What the confirmation of an import compares. */
export interface DataSummary {
  projectCount: number;
  entryCount: number;
  latestEntryAt: LocalDateTime | null;
}

export class InvalidBackupError extends RefusalError {
  /** `cause` is one sentence in the owner's words. */
  constructor(cause: string) {
    super('This file is not a valid backup', cause);
  }
}

export function summarizeBackup({ projects, entries }: BackupTables): DataSummary {
  let latestEntryAt: LocalDateTime | null = null;
  for (const { at } of entries) {
    if (latestEntryAt === null || at > latestEntryAt) latestEntryAt = at;
  }
  return { projectCount: projects.length, entryCount: entries.length, latestEntryAt };
}
