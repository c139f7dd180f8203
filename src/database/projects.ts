import type { Weekday } from '../domain/local-date-time';
import type { Project, ProjectSettings } from '../domain/project';
import type { Database, SqlValue } from './database';

type ProjectRow = Omit<Project, 'weekendDays'> & { weekendDays: string };

export function listProjects(database: Database): Project[] {
  return selectProjects(database, 'ORDER BY sort_order, id', []);
}

export function findProject(database: Database, projectId: number): Project | undefined {
  return selectProjects(database, 'WHERE id = ?', [projectId])[0];
}

/** For an id that a foreign key guarantees. */
export function getProject(database: Database, projectId: number): Project {
  const project = findProject(database, projectId);
  if (!project) throw new Error(`No project has projectId=${projectId}`);
  return project;
}

/** Appends the project to the list and returns its id. */
export function insertProject(
  database: Database,
  settings: ProjectSettings,
  createdAt: string,
): number {
  return database.run(
    `INSERT INTO projects
       (name, week_start_day, week_start_hour, weekend_days, currency_code, created_at, sort_order)
     VALUES (?, ?, ?, ?, ?, ?, (SELECT coalesce(max(sort_order) + 1, 0) FROM projects))`,
    [...listSettingValues(settings), createdAt],
  ).lastInsertRowId;
}

export function updateProjectSettings(
  database: Database,
  projectId: number,
  settings: ProjectSettings,
): void {
  database.run(
    `UPDATE projects
     SET name = ?, week_start_day = ?, week_start_hour = ?, weekend_days = ?, currency_code = ?
     WHERE id = ?`,
    [...listSettingValues(settings), projectId],
  );
}

export function updateSortOrder(database: Database, projectId: number, sortOrder: number): void {
  database.run('UPDATE projects SET sort_order = ? WHERE id = ?', [sortOrder, projectId]);
}

/** Cascades to the project's stats, weeks, quotas and entries. */
export function deleteProject(database: Database, projectId: number): void {
  database.run('DELETE FROM projects WHERE id = ?', [projectId]);
}

function listSettingValues(settings: ProjectSettings): SqlValue[] {
  const { name, weekStartDay, weekStartHour, weekendDays, currencyCode } = settings;
  return [name, weekStartDay, weekStartHour, JSON.stringify(weekendDays), currencyCode];
}

function selectProjects(database: Database, clauses: string, parameters: SqlValue[]): Project[] {
  const rows = database.getAll<ProjectRow>(
    `SELECT id, name, week_start_day AS weekStartDay, week_start_hour AS weekStartHour,
       weekend_days AS weekendDays, currency_code AS currencyCode, created_at AS createdAt,
       sort_order AS sortOrder
     FROM projects ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, weekendDays: JSON.parse(row.weekendDays) as Weekday[] }));
}
