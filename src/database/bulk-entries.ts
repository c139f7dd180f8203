// Reads and writes over a project's whole history, each in one statement or a few.
import { formatDecimal } from '../domain/amount';
import type { Entry } from '../domain/entry';
import type { LocalDateTime, TimeRange } from '../domain/local-date-time';
import type { Database } from './database';
import { insertRows } from './insert-rows';

/** A range that lies inside one week. */
export interface WeekPart extends TimeRange {
  weekId: number;
}

interface EntryExportRow extends Pick<Entry, 'statId' | 'at' | 'note'> {
  weekStartsAt: LocalDateTime;
  /** The stored two-decimal string. */
  amount: string;
}

/** CROSS JOIN fixes the order, so that each range is one search of the entries_by_week index. */
const ENTRIES_IN_RANGES = `json_each(?) AS ranges CROSS JOIN entries
  ON week_id = ranges.value ->> 'weekId' AND stat_id = ?
    AND at >= ranges.value ->> 'startsAt' AND at < ranges.value ->> 'endsAt'`;

/** Sums one stat's entries in each of `ranges`. A range without entries is absent. */
export function sumEntriesByRange<Range extends WeekPart>(
  database: Database,
  statId: number,
  ranges: Range[],
): Map<Range, number> {
  const rows = database.getAll<{ rangeIndex: number; totalCents: number }>(
    `SELECT ranges.key AS rangeIndex, sum(amount_cents) AS totalCents
     FROM ${ENTRIES_IN_RANGES} GROUP BY ranges.key`,
    [JSON.stringify(ranges), statId],
  );
  return new Map(rows.map((row) => [ranges[row.rangeIndex] as Range, row.totalCents]));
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
