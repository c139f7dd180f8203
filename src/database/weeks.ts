import type { LocalDateTime, TimeRange, Weekday } from '../domain/local-date-time';
import type { Week } from '../domain/week';
import type { Database, SqlValue } from './database';

type WeekRow = Omit<Week, 'weekendDays' | 'setupDone'> & { weekendDays: string; setupDone: number };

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

export function resetSetupAfter(database: Database, projectId: number, after: LocalDateTime): void {
  database.run(
    'UPDATE weeks SET setup_done = 0 WHERE project_id = ? AND starts_at > ? AND setup_done = 1',
    [projectId, after],
  );
}

/** Deletes the weeks that follow both `currentWeek` and the last week with entries. */
export function deleteTrailingEmptyWeeks(database: Database, currentWeek: Week): void {
  database.run('DELETE FROM weeks WHERE project_id = ? AND starts_at > ?', [
    currentWeek.projectId,
    getLastRetainedWeek(database, currentWeek).startsAt,
  ]);
}

/** Returns the last future week with entries, or `currentWeek` if there is none. */
export function getLastRetainedWeek(database: Database, currentWeek: Week): Week {
  const [futureWeek] = selectWeeks(
    database,
    `WHERE project_id = ? AND starts_at > ?
       AND EXISTS (SELECT 1 FROM entries WHERE week_id = weeks.id)
     ORDER BY starts_at DESC LIMIT 1`,
    [currentWeek.projectId, currentWeek.startsAt],
  );
  return futureWeek ?? currentWeek;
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
