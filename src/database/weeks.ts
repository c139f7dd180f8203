import type { LocalDateTime, TimeRange, Weekday } from '../domain/local-date-time';
import type { Stat } from '../domain/stat';
import type { Week } from '../domain/week';
import type { Database, SqlValue } from './database';

type WeekRow = Omit<Week, 'weekendDays' | 'setupDone'> & { weekendDays: string; setupDone: number };

const HAS_ENTRIES = 'EXISTS (SELECT 1 FROM entries WHERE week_id = weeks.id)';
const HAS_QUOTA = 'EXISTS (SELECT 1 FROM quotas WHERE week_id = weeks.id AND target IS NOT NULL)';
const IS_FULL = "date(starts_at, '+7 days') = date(ends_at)";

/** Returns all weeks of a project, oldest first. */
export function listWeeks(database: Database, projectId: number): Week[] {
  return selectWeeks(database, 'WHERE project_id = ? ORDER BY starts_at', [projectId]);
}

export function findWeek(database: Database, weekId: number): Week | undefined {
  return selectWeeks(database, 'WHERE id = ?', [weekId])[0];
}

export function findWeekAt(
  database: Database,
  projectId: number,
  at: LocalDateTime,
): Week | undefined {
  const [week] = selectWeeks(
    database,
    'WHERE project_id = ? AND starts_at <= ? ORDER BY starts_at DESC LIMIT 1',
    [projectId, at],
  );
  return week && at < week.endsAt ? week : undefined;
}

export function getWeekAt(database: Database, projectId: number, at: LocalDateTime): Week {
  const week = findWeekAt(database, projectId, at);
  if (!week) throw new Error(`No week contains at=${at} for projectId=${projectId}`);
  return week;
}

export function findPreviousWeek(database: Database, week: Week): Week | undefined {
  return selectWeeks(
    database,
    'WHERE project_id = ? AND starts_at < ? ORDER BY starts_at DESC LIMIT 1',
    [week.projectId, week.startsAt],
  )[0];
}

/**
 * Returns up to `limit` weeks before `week`, newest first. A null `limit` returns all. History
 * starts at the first week that has an entry or a quota.
 */
export function listHistoryWeeks(database: Database, week: Week, limit: number | null): Week[] {
  return selectWeeks(
    database,
    `WHERE project_id = ? AND starts_at < ? AND starts_at >= (
       SELECT starts_at FROM weeks
       WHERE project_id = ? AND (${HAS_ENTRIES} OR ${HAS_QUOTA})
       ORDER BY starts_at LIMIT 1
     )
     ORDER BY starts_at DESC LIMIT coalesce(?, -1)`,
    [week.projectId, week.startsAt, week.projectId, limit],
  );
}

/** Returns the last 4 full weeks with entries before `week`, which every average is based on. */
export function listAveragedWeeks(database: Database, week: Week): Week[] {
  return selectWeeks(
    database,
    `WHERE project_id = ? AND starts_at < ? AND ${IS_FULL} AND ${HAS_ENTRIES}
     ORDER BY starts_at DESC LIMIT 4`,
    [week.projectId, week.startsAt],
  );
}

/** Returns the first week in which `stat` has an entry or a quota. */
export function findFirstStatWeek(database: Database, stat: Stat): Week | undefined {
  return selectWeeks(
    database,
    `WHERE project_id = ? AND (
       EXISTS (SELECT 1 FROM entries WHERE week_id = weeks.id AND stat_id = ?) OR
       EXISTS (SELECT 1 FROM quotas WHERE week_id = weeks.id AND stat_id = ? AND target IS NOT NULL)
     ) ORDER BY starts_at LIMIT 1`,
    [stat.projectId, stat.id, stat.id],
  )[0];
}

/** Returns the weeks after `week` that have entries, newest first. */
export function listLaterWeeksWithEntries(database: Database, week: Week): Week[] {
  return selectWeeks(
    database,
    `WHERE project_id = ? AND starts_at > ? AND ${HAS_ENTRIES} ORDER BY starts_at DESC`,
    [week.projectId, week.startsAt],
  );
}

/** Returns the range from the oldest week's start to the newest week's end. */
export function findCoveredRange(database: Database, projectId: number): TimeRange | undefined {
  const clauses = 'WHERE project_id = ? ORDER BY starts_at';
  const [oldestWeek] = selectWeeks(database, `${clauses} LIMIT 1`, [projectId]);
  const [newestWeek] = selectWeeks(database, `${clauses} DESC LIMIT 1`, [projectId]);
  return oldestWeek && newestWeek && { startsAt: oldestWeek.startsAt, endsAt: newestWeek.endsAt };
}

export function insertWeek(database: Database, week: Omit<Week, 'id'>): Week {
  const { projectId, startsAt, endsAt, weekendDays, setupDone } = week;
  const { lastInsertRowId } = database.run(
    `INSERT INTO weeks (project_id, starts_at, ends_at, weekend_days, setup_done)
     VALUES (?, ?, ?, ?, ?)`,
    [projectId, startsAt, endsAt, JSON.stringify(weekendDays), Number(setupDone)],
  );
  return { ...week, id: lastInsertRowId };
}

export function updateWeekRange(database: Database, weekId: number, range: TimeRange): void {
  database.run('UPDATE weeks SET starts_at = ?, ends_at = ? WHERE id = ?', [
    range.startsAt,
    range.endsAt,
    weekId,
  ]);
}

export function updateWeekendDays(
  database: Database,
  weekId: number,
  weekendDays: Weekday[],
): void {
  database.run('UPDATE weeks SET weekend_days = ? WHERE id = ?', [
    JSON.stringify(weekendDays),
    weekId,
  ]);
}

/** Updates `firstWeek` and every later week of its project. */
export function updateWeekendDaysFrom(
  database: Database,
  firstWeek: Week,
  weekendDays: Weekday[],
): void {
  database.run('UPDATE weeks SET weekend_days = ? WHERE project_id = ? AND starts_at >= ?', [
    JSON.stringify(weekendDays),
    firstWeek.projectId,
    firstWeek.startsAt,
  ]);
}

export function markSetupDone(database: Database, weekId: number): void {
  database.run('UPDATE weeks SET setup_done = 1 WHERE id = ?', [weekId]);
}

export function resetSetupAfter(database: Database, projectId: number, after: LocalDateTime): void {
  database.run(
    'UPDATE weeks SET setup_done = 0 WHERE project_id = ? AND starts_at > ? AND setup_done = 1',
    [projectId, after],
  );
}

export function deleteLaterWeeks(database: Database, { projectId, startsAt }: Week): void {
  database.run('DELETE FROM weeks WHERE project_id = ? AND starts_at > ?', [projectId, startsAt]);
}

function selectWeeks(database: Database, clauses: string, parameters: SqlValue[]): Week[] {
  const rows = database.getAll<WeekRow>(
    `SELECT id, project_id AS projectId, starts_at AS startsAt, ends_at AS endsAt,
       weekend_days AS weekendDays, setup_done AS setupDone
     FROM weeks ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    weekendDays: JSON.parse(row.weekendDays) as Weekday[],
    setupDone: row.setupDone === 1,
  }));
}
