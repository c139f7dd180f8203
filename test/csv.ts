// Runs CSV text through the app's own reading and import code.
import type { Database } from '../src/database/database';
import { listActiveStats } from '../src/database/stats';
import type { CsvMapping } from '../src/domain/csv/csv-mapping';
import { detectFormats } from '../src/domain/csv/detect-formats';
import { parseCsvTable } from '../src/domain/csv/parse-csv-table';
import { suggestMapping } from '../src/domain/csv/suggest-mapping';
import { importCsv, type OverlapChoice } from '../src/services/csv/import-csv';
import { loadCsvPreview } from '../src/services/csv/load-csv-preview';
import { buildTimestamp } from './builders';

export const SALES_STAT = { id: 1, name: 'Sales', archived: false };

/** Uses the preselected mapping, with `changes`, and the detected formats. */
export function buildCsvRequest(
  text: string,
  changes: Partial<CsvMapping> = {},
  stats = [SALES_STAT],
) {
  const table = parseCsvTable(text);
  const mapping = { ...suggestMapping(table, stats), ...changes };
  return { table, mapping, ...detectFormats(table, mapping), timeZone: 'America/New_York' };
}

export function previewCsvText(database: Database, projectId: number, text: string, now: string) {
  const request = buildCsvRequest(text, {}, listActiveStats(database, projectId));
  return loadCsvPreview(database, projectId, request, now);
}

export function importCsvText(
  database: Database,
  projectId: number,
  text: string,
  now: string,
  overlapChoice: OverlapChoice = 'keep',
) {
  const preview = previewCsvText(database, projectId, text, now);
  return importCsv(database, preview, overlapChoice, buildTimestamp(now).utc);
}

/** Returns `[at, amount]` for each entry of a stat, oldest first. */
export function listStoredAmounts(database: Database, statId: number) {
  return database
    .getAll('SELECT at, amount FROM entries WHERE stat_id = ? ORDER BY at, id', [statId])
    .map(({ at, amount }) => [at, amount]);
}

export function listWeeklyTotals(database: Database, statId: number) {
  return database.getAll(
    `SELECT starts_at AS startsAt, sum(amount_cents) AS totalCents
     FROM entries JOIN weeks ON weeks.id = week_id WHERE stat_id = ? GROUP BY 1 ORDER BY 1`,
    [statId],
  );
}
