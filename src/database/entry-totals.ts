// Aggregates over the entries table. Each query reads only the entries_by_week index.
import type { LocalDateTime, TimeRange } from '../domain/local-date-time';
import type { WeekStatAmount } from '../domain/week-summary';
import type { Database } from './database';

/** Sums one stat's entries in each of `ranges`, which must lie inside the week. */
export function listRangeTotals<Range extends TimeRange>(
  database: Database,
  weekId: number,
  statId: number,
  ranges: Range[],
): (Range & { totalCents: number })[] {
  const rows = database.getAll<{ totalCents: number | null }>(
    `SELECT (
       SELECT sum(amount_cents) FROM entries
       WHERE week_id = ? AND stat_id = ?
         AND at >= ranges.value ->> 'startsAt' AND at < ranges.value ->> 'endsAt'
     ) AS totalCents
     FROM json_each(?) AS ranges ORDER BY ranges.key`,
    [weekId, statId, JSON.stringify(ranges)],
  );
  return ranges.map((range, index) => ({ ...range, totalCents: rows[index]?.totalCents ?? 0 }));
}

export function sumEntriesInRange(
  database: Database,
  weekId: number,
  statId: number,
  range: TimeRange,
): number {
  return listRangeTotals(database, weekId, statId, [range])[0]?.totalCents ?? 0;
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

export function hasEntriesInRange(
  database: Database,
  weekId: number,
  statId: number,
  range: TimeRange,
): boolean {
  const rows = database.getAll(
    'SELECT 1 FROM entries WHERE week_id = ? AND stat_id = ? AND at >= ? AND at < ? LIMIT 1',
    [weekId, statId, range.startsAt, range.endsAt],
  );
  return rows.length > 0;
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
