// Prints what the dashboards would show after importing a backup. See docs/backup-format.md.
import { parseArgs } from 'node:util';
import { format } from 'date-fns/format';
import { createDiskFilePicker } from '../dev/disk-file-picker';
import { createSqlJsDatabase, openSqlJsConnection } from '../dev/sql-js-database';
import type { Database } from '../src/database/database';
import { listProjects } from '../src/database/projects';
import { formatDecimal } from '../src/domain/amount';
import { localDateTimeSchema } from '../src/domain/field-schemas';
import { isInRange, SUPPORTED_RANGE, type LocalDateTime } from '../src/domain/local-date-time';
import type { Locale } from '../src/domain/locale';
import type { Project } from '../src/domain/project';
import { RefusalError } from '../src/domain/refusal-error';
import { getAmountStyle } from '../src/formatting/format-amount';
import { formatPace } from '../src/formatting/format-pace';
import { importBackup } from '../src/services/backup/import-backup';
import { pickBackup } from '../src/services/backup/read-backup';
import { connectDatabase } from '../src/services/connect-database';
import { loadDashboard } from '../src/services/load-dashboard';
import type { StatReport } from '../src/services/load-week-report';

const USAGE = 'Usage: npm run -s inspect:backup -- FILE [--now YYYY-MM-DDTHH:mm:ss]';
const LOCALE: Locale = { languageTag: 'en-US', is24HourClock: false, currencyCode: 'USD' };

function parseArguments(): { path: string; now: LocalDateTime } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { now: { type: 'string', default: format(new Date(), "yyyy-MM-dd'T'HH:mm:ss") } },
  });
  const { now } = values;
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new Error(USAGE);
  if (!localDateTimeSchema.safeParse(now).success || !isInRange(now, SUPPORTED_RANGE)) {
    throw new Error(`--now=${now} is not a local time in the years 2000 to 2099\n${USAGE}`);
  }
  return { path, now };
}

async function importFile(path: string, now: LocalDateTime): Promise<Database> {
  const { currencyCode } = LOCALE;
  const backup = await pickBackup(createDiskFilePicker(path), { currencyCode, now });
  const connection = await openSqlJsConnection();
  const database = connectDatabase(() => createSqlJsDatabase(connection));
  if (backup) importBackup(database, backup, 'export', now);
  return database;
}

function formatLine(project: Project, { stat, totalCents, quotaCents, pace }: StatReport): string {
  return [
    formatName(project.name),
    formatName(stat.name),
    formatDecimal(totalCents),
    quotaCents === null ? '' : formatDecimal(quotaCents),
    pace ? formatPace(pace, stat.quotaKind, getAmountStyle(stat, project, LOCALE)) : '',
  ].join('\t');
}

/** A pasted name can contain the output's separators. */
function formatName(name: string): string {
  return name.replace(/[\t\r\n]/g, ' ');
}

async function inspectBackup(): Promise<void> {
  const { path, now } = parseArguments();
  const database = await importFile(path, now);
  for (const project of listProjects(database)) {
    for (const report of loadDashboard(database, project.id, now)?.statReports ?? []) {
      console.log(formatLine(project, report));
    }
  }
}

inspectBackup().catch((error: unknown) => {
  if (error instanceof RefusalError) console.error(error.title);
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
