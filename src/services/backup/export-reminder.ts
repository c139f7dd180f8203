import type { Database } from '../../database/database';
import { getMeta, updateLastExportAt, updateReminderDeferredAt } from '../../database/meta';
import { runTransaction } from '../../database/run-transaction';
import { isExportReminderDue } from '../../domain/backup/backup-schedule';
import type { Timestamp } from '../../domain/local-date-time';

export function recordExport(database: Database, now: Timestamp): void {
  runTransaction(database, () => updateLastExportAt(database, now.utc));
}

export function loadExportReminder(database: Database, now: Timestamp): { isDue: boolean } {
  const { unexportedSince, reminderDeferredAt } = getMeta(database);
  return { isDue: isExportReminderDue(unexportedSince, reminderDeferredAt, now.utc) };
}

export function deferExportReminder(database: Database, now: Timestamp): void {
  runTransaction(database, () => updateReminderDeferredAt(database, now.utc));
}
