import type { BackupEntry, BackupQuota, BackupTables, DataSummary } from '../domain/backup/backup';
import type { Database } from './database';
import { insertRows, type RowValue } from './insert-rows';
import { listProjects } from './projects';
import { listStats } from './stats';
import { listWeeks } from './weeks';

const PAGE_ENTRY_COUNT = 5_000;

export function readTablesWithoutEntries(database: Database): Omit<BackupTables, 'entries'> {
  const projects = listProjects(database);
  return {
    projects,
    stats: projects.flatMap((project) => listStats(database, project.id)),
    weeks: projects.flatMap((project) => listWeeks(database, project.id)),
    quotas: database.getAll<BackupQuota>(
      'SELECT week_id AS weekId, stat_id AS statId, target FROM quotas ORDER BY week_id, stat_id',
      [],
    ),
  };
}

/** Yields all entries in the order of their ids. No page is empty. */
export function* readEntryPages(database: Database): Generator<BackupEntry[]> {
  let lastId: number | undefined = -1;
  while (lastId !== undefined) {
    const entries: BackupEntry[] = database.getAll(
      `SELECT id, stat_id AS statId, week_id AS weekId, amount, at, note, created_at AS createdAt
       FROM entries WHERE id > ? ORDER BY id LIMIT ${PAGE_ENTRY_COUNT}`,
      [lastId],
    );
    if (entries.length > 0) yield entries;
    lastId = entries.at(-1)?.id;
  }
}

export function summarizeTables(database: Database): DataSummary {
  const [row] = database.getAll<Omit<DataSummary, 'projectCount'>>(
    'SELECT count(*) AS entryCount, max(at) AS latestEntryAt FROM entries',
    [],
  );
  return {
    projectCount: listProjects(database).length,
    entryCount: row?.entryCount ?? 0,
    latestEntryAt: row?.latestEntryAt ?? null,
  };
}

/** Replaces all rows and keeps the ids of `tables`. Runs in the caller's transaction. */
export function replaceBackupTables(database: Database, tables: BackupTables): void {
  // Children first, so that no deletion cascades row by row.
  for (const table of ['entries', 'quotas', 'weeks', 'stats', 'projects']) {
    database.execute(`DELETE FROM ${table}`);
  }

  insertRecords(database, 'projects', tables.projects, [
    'id',
    'name',
    'weekStartDay',
    'weekStartHour',
    'weekendDays',
    'currencyCode',
    'createdAt',
    'sortOrder',
  ]);
  insertRecords(database, 'stats', tables.stats, [
    'id',
    'projectId',
    'name',
    'kind',
    'decimals',
    'quotaKind',
    'color',
    'position',
    'archived',
  ]);
  insertRecords(database, 'weeks', tables.weeks, [
    'id',
    'projectId',
    'startsAt',
    'endsAt',
    'weekendDays',
    'setupDone',
  ]);
  insertRecords(database, 'quotas', tables.quotas, ['weekId', 'statId', 'target']);
  insertRecords(database, 'entries', tables.entries, [
    'id',
    'statId',
    'weekId',
    'amount',
    'at',
    'note',
    'createdAt',
  ]);
}

/** Each field goes to the column of the same name in snake_case. */
function insertRecords<Field extends string>(
  database: Database,
  table: string,
  records: Record<NoInfer<Field>, RowValue>[],
  fields: Field[],
): void {
  const columns = fields.map((field) => field.replace(/[A-Z]/g, '_$&').toLowerCase());
  const rows = records.map((record) => fields.map((field) => record[field]));
  insertRows(database, table, columns, rows);
}
