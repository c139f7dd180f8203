import type { Entry } from './entry';
import type { Project } from './project';
import type { Stat } from './stat';
import type { Week } from './week';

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
