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
       (SELECT created_at FROM entries WHERE id > last_exported_entry_id ORDER BY id LIMIT 1)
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

/** Also stores the newest entry id of that time, so `getMeta` needs no index on `created_at`. */
export function updateLastExportAt(database: Database, instant: string | null): void {
  database.run(
    `UPDATE meta SET last_export_at = ?, last_exported_entry_id = coalesce(
       (SELECT id FROM entries WHERE created_at <= ? ORDER BY id DESC LIMIT 1), 0)`,
    [instant, instant],
  );
}

export function updateReminderDeferredAt(database: Database, instant: string): void {
  database.run('UPDATE meta SET reminder_deferred_at = ?', [instant]);
}
