import { unparse } from 'papaparse';
import { formatDecimal } from '../amount';
import { formatFileTime } from '../file-name';
import type { LocalDateTime } from '../local-date-time';
import type { Stat } from '../stat';
import { numberRepeatedNames } from './cell-text';
import type { DecimalMark } from './parse-amount-cell';

export type CsvLayout = 'daily-totals' | 'weekly-totals' | 'entries';

/** Column names that the export writes and the import recognizes. */
export const COLUMN_NAMES = {
  date: 'Date',
  weekStart: 'Week start',
  stat: 'Stat',
  amount: 'Amount',
};

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Returns a name for each of `stats` that differs from the others and from the date column. */
export function listStatLabels(stats: Pick<Stat, 'name' | 'archived'>[]): string[] {
  const labels = stats.map(({ name, archived }) => (archived ? `${name} (archived)` : name));
  return numberRepeatedNames([COLUMN_NAMES.date, ...labels]).slice(1);
}

export function getWeeklyColumnNames(statLabel: string): [total: string, quota: string] {
  return [`${statLabel} total`, `${statLabel} quota`];
}

/** Two decimals and no grouping, so that the decimal mark is never in doubt. */
export function formatAmountCell(cents: number | null, decimalMark: DecimalMark): string {
  return cents === null ? '' : formatDecimal(cents).replace('.', decimalMark);
}

export function formatCsv(rows: string[][], decimalMark: DecimalMark): string {
  return BYTE_ORDER_MARK + formatCsvLines(rows, decimalMark);
}

/** Returns lines that can be appended to the result of `formatCsv`. */
export function formatCsvLines(rows: string[][], decimalMark: DecimalMark): string {
  if (rows.length === 0) return '';
  // Spreadsheets expect semicolons where the comma is the decimal mark.
  const delimiter = decimalMark === ',' ? ';' : ',';
  // `join` copies the text into one string, where `+` can keep the fragment of every cell in memory.
  return [unparse(rows, { delimiter }), '\r\n'].join('');
}

/** Returns "harbour-cafe-entries-20270105-1000", which every file system accepts. */
export function formatCsvBaseName(
  projectName: string,
  layout: CsvLayout,
  now: LocalDateTime,
): string {
  const unaccentedName = projectName.normalize('NFD').replace(/[\u0300-\u036F]/g, '');
  const words = unaccentedName.toLowerCase().match(/[a-z\d]+/g) ?? [];
  return [...words, layout, formatFileTime(now)].join('-');
}
