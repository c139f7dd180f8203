// Reads and writes over a project's whole history, each in one statement or a few.
import { formatDecimal } from '../domain/amount';
import type { Entry } from '../domain/entry';
import type { LocalDateTime } from '../domain/local-date-time';
import type { Database } from './database';
import { ENTRIES_IN_RANGES, type WeekPart } from './entry-totals';
import { insertRows } from './insert-rows';

interface EntryExportRow extends Pick<Entry, 'statId' | 'at' | 'note'> {
  weekStartsAt: LocalDateTime;
  /** The stored two-decimal string. */
  amount: string;
}

export function deleteEntriesInRanges(
  database: Database,
  statId: number,
  ranges: WeekPart[],
): void {
  database.run(`DELETE FROM entries WHERE id IN (SELECT entries.id FROM ${ENTRIES_IN_RANGES})`, [
    JSON.stringify(ranges),
    statId,
  ]);
}

export function insertEntries(database: Database, entries: Omit<Entry, 'id'>[]): void {
  const rows = entries.map(({ statId, weekId, amountCents, at, note, createdAt }) => [
    statId,
    weekId,
    formatDecimal(amountCents),
    at,
    note,
    createdAt,
  ]);
  insertRows(
    database,
    'entries',
    ['stat_id', 'week_id', 'amount', 'at', 'note', 'created_at'],
    rows,
  );
}

/** Returns the entries of one project's `weekIds`, oldest first. */
export function listEntryExportRows(database: Database, weekIds: number[]): EntryExportRow[] {
  return database.getAll<EntryExportRow>(
    `SELECT at, starts_at AS weekStartsAt, stat_id AS statId, amount, note
     FROM weeks JOIN entries ON week_id = weeks.id
     WHERE weeks.id IN (SELECT value FROM json_each(?)) ORDER BY at, entries.id`,
    [JSON.stringify(weekIds)],
  );
}
