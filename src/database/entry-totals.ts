// Aggregates over the entries table. Each query reads only the entries_by_week index.
import type { LocalDateTime, TimeRange } from '../domain/local-date-time';
import type { Slot, SlotTotal } from '../domain/slot';
import type { WeekStatAmount } from '../domain/week-summary';
import type { Database } from './database';

/** A range that lies inside one week. */
export interface WeekPart extends TimeRange {
  weekId: number;
}

/** CROSS JOIN fixes the order, so that each range is one search of the entries_by_week index. */
export const ENTRIES_IN_RANGES = `json_each(?) AS ranges CROSS JOIN entries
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

/** Returns null if the stat has no entries in `range`. */
export function findRangeTotal(database: Database, statId: number, range: WeekPart): number | null {
  return sumEntriesByRange(database, statId, [range]).get(range) ?? null;
}

export function listSlotTotals(
  database: Database,
  weekId: number,
  statId: number,
  slots: Slot[],
): SlotTotal[] {
  const ranges = slots.map((slot) => ({ ...slot, weekId }));
  const centsByRange = sumEntriesByRange(database, statId, ranges);
  return ranges.map((range) => ({ ...range, totalCents: centsByRange.get(range) ?? 0 }));
}

/** Sums one stat's entries from the week's start up to and including `through`. */
export function sumEntriesThrough(
  database: Database,
  weekId: number,
  statId: number,
  through: LocalDateTime,
): number {
  const [row] = database.getAll<{ totalCents: number | null }>(
    `SELECT sum(amount_cents) AS totalCents FROM entries
     WHERE week_id = ? AND stat_id = ? AND at <= ?`,
    [weekId, statId, through],
  );
  return row?.totalCents ?? 0;
}

/** Returns a row for each stat that has entries in one of the weeks. */
export function listWeekTotals(database: Database, weekIds: number[]): WeekStatAmount[] {
  return database.getAll<WeekStatAmount>(
    `SELECT week_id AS weekId, stat_id AS statId, sum(amount_cents) AS cents FROM entries
     WHERE week_id IN (SELECT value FROM json_each(?)) GROUP BY week_id, stat_id`,
    [JSON.stringify(weekIds)],
  );
}

export function findLatestEntryAt(
  database: Database,
  weekId: number,
  statId: number,
): LocalDateTime | null {
  const [row] = database.getAll<{ at: LocalDateTime | null }>(
    'SELECT max(at) AS at FROM entries WHERE week_id = ? AND stat_id = ?',
    [weekId, statId],
  );
  return row?.at ?? null;
}

export function hasWeekEntries(database: Database, weekId: number): boolean {
  return database.getAll('SELECT 1 FROM entries WHERE week_id = ? LIMIT 1', [weekId]).length > 0;
}

export function hasStatEntries(database: Database, projectId: number, statId: number): boolean {
  const rows = database.getAll(
    `SELECT 1 FROM entries
     WHERE week_id IN (SELECT id FROM weeks WHERE project_id = ?) AND stat_id = ? LIMIT 1`,
    [projectId, statId],
  );
  return rows.length > 0;
}
