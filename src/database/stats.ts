import type { Stat } from '../domain/stat';
import type { Database, SqlValue } from './database';

type StatRow = Omit<Stat, 'archived'> & { archived: number };

/** Returns the active stats in display order, followed by the archived ones. */
export function listStats(database: Database, projectId: number): Stat[] {
  return selectStats(database, 'WHERE project_id = ? ORDER BY archived, position, id', [projectId]);
}

export function listActiveStats(database: Database, projectId: number): Stat[] {
  return listStats(database, projectId).filter((stat) => !stat.archived);
}

export function findStat(database: Database, statId: number): Stat | undefined {
  return selectStats(database, 'WHERE id = ?', [statId])[0];
}

export function getStat(database: Database, statId: number): Stat {
  const stat = findStat(database, statId);
  if (!stat) throw new Error(`No stat has statId=${statId}`);
  return stat;
}

export function insertStat(database: Database, stat: Omit<Stat, 'id'>): number {
  return database.run(
    `INSERT INTO stats (name, kind, decimals, quota_kind, color, position, archived, project_id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [...listEditableValues(stat), stat.projectId],
  ).lastInsertRowId;
}

export function updateStat(database: Database, stat: Stat): void {
  database.run(
    `UPDATE stats
     SET name = ?, kind = ?, decimals = ?, quota_kind = ?, color = ?, position = ?, archived = ?
     WHERE id = ?`,
    [...listEditableValues(stat), stat.id],
  );
}

/** Cascades to the stat's quotas and entries. */
export function deleteStat(database: Database, statId: number): void {
  database.run('DELETE FROM stats WHERE id = ?', [statId]);
}

function listEditableValues(stat: Omit<Stat, 'id'>): SqlValue[] {
  const { name, kind, decimals, quotaKind, color, position, archived } = stat;
  return [name, kind, decimals, quotaKind, color, position, Number(archived)];
}

function selectStats(database: Database, clauses: string, parameters: SqlValue[]): Stat[] {
  const rows = database.getAll<StatRow>(
    `SELECT id, project_id AS projectId, name, kind, decimals, quota_kind AS quotaKind, color,
       position, archived
     FROM stats ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}
