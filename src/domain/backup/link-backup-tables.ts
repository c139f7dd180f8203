import { parseDecimal } from '../amount';
import { compareDateTimes, getDatePart, isInRange, type LocalDateTime } from '../local-date-time';
import type { Project } from '../project';
import { MAX_ACTIVE_STAT_COUNT, type Stat } from '../stat';
import type { Week } from '../week';
import {
  InvalidBackupError,
  type BackupEntry,
  type BackupQuota,
  type BackupTables,
} from './backup';
import { validateBackupWeeks, type ProjectWeeks } from './validate-backup-weeks';

/** Pace multiplies a total by up to 7, which must remain a safe integer. */
const MAX_STAT_VOLUME_CENTS = 1e15;

interface ProjectRows extends ProjectWeeks {
  stats: Stat[];
}

interface RowIndex {
  projectsById: Map<number, ProjectRows>;
  statsById: Map<number, Stat>;
  weeksById: Map<number, Week>;
}

/** Checks the rules that span rows, and gives each entry the week that contains its time. */
export function linkBackupTables(tables: BackupTables, now: LocalDateTime): BackupTables {
  const index: RowIndex = {
    projectsById: groupRowsByProject(tables),
    statsById: indexRowsById(tables.stats, 'stats'),
    weeksById: indexRowsById(tables.weeks, 'weeks'),
  };
  const projects = [...index.projectsById.values()];

  projects.forEach(validateStatCount);
  validateBackupWeeks(projects, now);
  validateQuotas(tables.quotas, index);
  validateUniqueIds(tables.entries, 'entries');
  const entries = tables.entries.map((entry) => linkEntry(entry, index));
  validateStatVolumes(entries, index);
  return { ...tables, entries };
}

function groupRowsByProject({ projects, stats, weeks }: BackupTables): Map<number, ProjectRows> {
  const projectsById = indexRowsById<Project & ProjectRows>(
    projects.map((project) => ({ ...project, stats: [], sortedWeeks: [] })),
    'projects',
  );
  for (const stat of stats) getRow(projectsById, stat.projectId, 'project').stats.push(stat);
  for (const week of [...weeks].sort(compareOldestFirst)) {
    getRow(projectsById, week.projectId, 'project').sortedWeeks.push(week);
  }
  return projectsById;
}

function compareOldestFirst(first: Week, second: Week): number {
  return compareDateTimes(first.startsAt, second.startsAt);
}

function validateStatCount({ name, stats }: ProjectRows): void {
  if (stats.filter((stat) => !stat.archived).length > MAX_ACTIVE_STAT_COUNT) {
    throw new InvalidBackupError(`${name} has more than ${MAX_ACTIVE_STAT_COUNT} stats.`);
  }
}

function validateQuotas(quotas: BackupQuota[], index: RowIndex): void {
  for (const quota of quotas) getReferencedWeek(quota, index);
  if (new Set(quotas.map(({ weekId, statId }) => `${weekId} ${statId}`)).size < quotas.length) {
    throw new InvalidBackupError('A stat has two quotas in one week.');
  }
}

function linkEntry(entry: BackupEntry, index: RowIndex): BackupEntry {
  const referencedWeek = getReferencedWeek(entry, index);
  if (isInRange(entry.at, referencedWeek)) return entry;

  const { name, sortedWeeks } = getRow(index.projectsById, referencedWeek.projectId, 'project');
  const week = findWeekContaining(sortedWeeks, entry.at);
  if (!week) {
    throw new InvalidBackupError(`An entry on ${getDatePart(entry.at)} is in no week of ${name}.`);
  }
  return { ...entry, weekId: week.id };
}

/** A binary search, since every entry of a large file can name the wrong week. */
function findWeekContaining(sortedWeeks: Week[], at: LocalDateTime): Week | undefined {
  let startIndex = 0;
  let endIndex = sortedWeeks.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const week = sortedWeeks[middleIndex];
    if (!week || isInRange(at, week)) return week;
    if (at < week.startsAt) endIndex = middleIndex;
    else startIndex = middleIndex + 1;
  }
  return undefined;
}

function validateStatVolumes(entries: BackupEntry[], index: RowIndex): void {
  const volumesByStatId = new Map<number, number>();
  for (const { statId, amount } of entries) {
    const volumeCents = (volumesByStatId.get(statId) ?? 0) + Math.abs(parseDecimal(amount) ?? 0);
    if (volumeCents > MAX_STAT_VOLUME_CENTS) {
      const { name } = getRow(index.statsById, statId, 'stat');
      throw new InvalidBackupError(`The amounts of ${name} add up to more than 10 trillion.`);
    }
    volumesByStatId.set(statId, volumeCents);
  }
}

/** Throws unless the week and the stat of `row` exist and belong to one project. */
function getReferencedWeek(row: BackupQuota | BackupEntry, index: RowIndex): Week {
  const week = getRow(index.weeksById, row.weekId, 'week');
  const stat = getRow(index.statsById, row.statId, 'stat');
  if (week.projectId !== stat.projectId) {
    throw new InvalidBackupError(`${stat.name} has an entry or a quota in another project’s week.`);
  }
  return week;
}

function getRow<Row>(rowsById: Map<number, Row>, id: number, rowName: string): Row {
  const row = rowsById.get(id);
  if (!row) throw new InvalidBackupError(`It refers to a missing ${rowName} with the id ${id}.`);
  return row;
}

function indexRowsById<Row extends { id: number }>(
  rows: Row[],
  tableName: string,
): Map<number, Row> {
  validateUniqueIds(rows, tableName);
  return new Map(rows.map((row) => [row.id, row]));
}

function validateUniqueIds(rows: { id: number }[], tableName: string): void {
  const ids = new Set<number>();
  for (const { id } of rows) {
    if (ids.has(id)) throw new InvalidBackupError(`Two ${tableName} have the id ${id}.`);
    ids.add(id);
  }
}
