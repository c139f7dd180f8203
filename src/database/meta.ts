import type { Database } from './database';

/** ISO instants that describe this phone. Backups do not contain them. */
interface Meta {
  lastAutoBackupAt: string | null;
  lastExportAt: string | null;
  reminderDeferredAt: string | null;
  /** When the oldest entry that is in no export was created. */
  unexportedSince: string | null;
}

export function getMeta(database: Database): Meta {
  const [meta] = database.getAll<Meta>(
    `SELECT last_auto_backup_at AS lastAutoBackupAt, last_export_at AS lastExportAt,
       reminder_deferred_at AS reminderDeferredAt,
       (SELECT min(created_at) FROM entries WHERE created_at > coalesce(last_export_at, ''))
         AS unexportedSince
     FROM meta`,
    [],
  );
  if (!meta) throw new Error('The meta table has no row');
  return meta;
}

export function updateLastAutoBackupAt(database: Database, instant: string): void {
  database.run('UPDATE meta SET last_auto_backup_at = ?', [instant]);
}

export function updateLastExportAt(database: Database, instant: string): void {
  database.run('UPDATE meta SET last_export_at = ?', [instant]);
}

export function updateReminderDeferredAt(database: Database, instant: string): void {
  database.run('UPDATE meta SET reminder_deferred_at = ?', [instant]);
}
