import { z } from 'zod';
import type { LocalDateTime } from '../local-date-time';
import { RefusalError } from '../refusal-error';
import { InvalidBackupError, type Backup, type BackupTables } from './backup';
import {
  entryRowSchema,
  instantSchema,
  projectRowSchema,
  quotaRowSchema,
  statRowSchema,
  weekRowSchema,
} from './backup-row-schemas';
import { linkBackupTables } from './link-backup-tables';

const MAX_QUOTED_LENGTH = 50;

const versionSchema = z.object({ schemaVersion: z.int().min(1) });

const rowsSchema = z.custom<unknown[]>(Array.isArray);
const fileSchema = versionSchema.extend({
  exportedAt: instantSchema,
  projects: rowsSchema,
  stats: rowsSchema,
  weeks: rowsSchema,
  quotas: rowsSchema,
  entries: rowsSchema,
});

interface ParseOptions {
  maxSchemaVersion: number;
  /** For projects that name no currency. */
  currencyCode: string;
  now: LocalDateTime;
}

/** Returns a backup that can be stored as it is. Throws a `RefusalError` for the first fault. */
export function parseBackup(text: string, options: ParseOptions): Backup {
  const json = parseJson(text);
  if (typeof json !== 'object' || json === null || !('schemaVersion' in json)) {
    throw new InvalidBackupError('It was not exported from this app.');
  }

  // A newer format may differ in every other field, so its version is read first.
  const { schemaVersion } = parseRecord(json, versionSchema, 'The file');
  if (schemaVersion > options.maxSchemaVersion) {
    throw new RefusalError(
      'This backup is from a newer version',
      'Update the app, then try again.',
    );
  }

  const file = parseRecord(json, fileSchema, 'The file');
  const tables = linkBackupTables(parseTables(file, options.currencyCode), options.now);
  return { ...file, ...tables };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError('It is incomplete, damaged or another kind of file.');
  }
}

function parseTables(file: z.infer<typeof fileSchema>, currencyCode: string): BackupTables {
  const projects = parseRows(file.projects, projectRowSchema, 'Project').map((project) => ({
    ...project,
    currencyCode: project.currencyCode ?? currencyCode,
  }));
  const weekendsByProjectId = new Map(projects.map(({ id, weekendDays }) => [id, weekendDays]));
  return {
    projects,
    stats: parseRows(file.stats, statRowSchema, 'Stat'),
    weeks: parseRows(file.weeks, weekRowSchema, 'Week').map((week) => ({
      ...week,
      weekendDays: week.weekendDays ?? weekendsByProjectId.get(week.projectId) ?? [],
    })),
    quotas: parseRows(file.quotas, quotaRowSchema, 'Quota'),
    entries: parseRows(file.entries, entryRowSchema, 'Entry'),
  };
}

/** Stops at the first invalid row, where `z.array` would collect millions of issues. */
function parseRows<Row>(rows: unknown[], schema: z.ZodType<Row>, rowName: string): Row[] {
  const compiledSchema = z.compile(schema);
  return rows.map((row, index) =>
    parseRecord(row, compiledSchema, `${rowName} number ${index + 1}`),
  );
}

function parseRecord<Output>(record: unknown, schema: z.ZodType<Output>, subject: string): Output {
  const result = schema.safeParse(record);
  if (result.success) return result.data;
  throw new InvalidBackupError(`${subject} ${describeFault(record, result.error)}.`);
}

function describeFault(record: unknown, error: z.ZodError): string {
  const fieldName = error.issues[0]?.path[0];
  if (typeof fieldName !== 'string') return 'is damaged';

  const value = (record as Record<string, unknown>)[fieldName];
  if (value === undefined) return `has no “${fieldName}”`;
  return `has an invalid “${fieldName}”: ${JSON.stringify(value).slice(0, MAX_QUOTED_LENGTH)}`;
}
