import type { Stat } from '../stat';
import { isBlank, normalizeText } from './cell-text';
import type { CsvMapping, RowFilter, StatSource } from './csv-mapping';
import { findColumnIndex, getColumnName, listSampleCells, type CsvTable } from './csv-table';
import { COLUMN_NAMES, getWeeklyColumnNames, listStatLabels } from './export-format';
import { isAmountCell } from './parse-amount-cell';
import { isDateCell } from './parse-date-cell';
import { parseTimeCell } from './parse-time-cell';

const DATE_NAME_PATTERN = /^(?:date|day|datum|fecha|data)$/;
/** Durations look like times, so the cells alone do not identify a time column. */
const TIME_NAME_PATTERN =
  /^(?:(?:(?:order|sale|transaction|payment|local) )?time|hora|heure|ora|tijd|(?:uhr)?zeit)$/;
/** What a header may add to a name: "Sales (€)", "Total sales". */
const NAME_DECORATION_PATTERN = / ?[([](?:[a-z]{3}|[^\w%])[)\]]$|^total | total$/g;

/** Preselects the date, the time and the columns that are named like one of `stats`. */
export function suggestMapping(table: CsvTable, stats: Stat[]): CsvMapping {
  const timeColumnIndex = listTimeColumns(table).find((index) =>
    TIME_NAME_PATTERN.test(simplifyName(getColumnName(table, index))),
  );
  const labels = listStatLabels(stats);
  return {
    dateColumnIndex: suggestDateColumn(table),
    timeColumnIndex: timeColumnIndex ?? null,
    sources: stats.flatMap(
      (stat, index) => suggestSource(table, stat.id, labels[index] ?? '') ?? [],
    ),
    shouldSkipTotalsRows: findEntryColumns(table) === null,
  };
}

/** A column of text, such as order names, can only be counted. */
export function suggestOperation(table: CsvTable, columnIndex: number): StatSource['operation'] {
  const cells = listSampleCells(table, columnIndex);
  return cells.every(isBlank) || cells.some(isAmountCell) ? 'sum' : 'count';
}

export function suggestFilter(table: CsvTable, columnIndex: number): RowFilter {
  const value = listSampleCells(table, columnIndex).find((cell) => !isBlank(cell)) ?? '';
  return { columnIndex, value };
}

export function listDateColumns(table: CsvTable): number[] {
  return listMatchingColumns(table, isDateCell);
}

export function listTimeColumns(table: CsvTable): number[] {
  return listMatchingColumns(table, (cell) => parseTimeCell(cell) !== null);
}

function listMatchingColumns(table: CsvTable, isMatch: (cell: string) => boolean): number[] {
  return [...table.columnNames.keys()].filter((index) =>
    [...new Set(listSampleCells(table, index))].some(isMatch),
  );
}

/** Prefers a column called "Date", then the one with the most dates. */
function suggestDateColumn(table: CsvTable): number {
  const dateColumns = listDateColumns(table);
  const namedColumn = dateColumns.find((index) =>
    DATE_NAME_PATTERN.test(simplifyName(getColumnName(table, index))),
  );
  const dateCounts = dateColumns.map((index) => countSpelledDates(listSampleCells(table, index)));
  return namedColumn ?? dateColumns[dateCounts.indexOf(Math.max(...dateCounts))] ?? 0;
}

/** Leaves out serial numbers, which could as well be amounts. */
function countSpelledDates(cells: string[]): number {
  return cells.filter((cell) => isDateCell(cell) && !isAmountCell(cell)).length;
}

function suggestSource(table: CsvTable, statId: number, label: string): StatSource | null {
  const entryColumns = findEntryColumns(table);
  if (entryColumns) {
    const filter = { columnIndex: entryColumns.statIndex, value: label };
    return { statId, operation: 'sum', columnIndex: entryColumns.amountIndex, filter };
  }

  const [totalName, quotaName] = getWeeklyColumnNames(label);
  const isWeeklyExport = findColumnIndex(table, quotaName) !== null;
  const columnIndex =
    findColumnIndex(table, isWeeklyExport ? totalName : label) ??
    table.columnNames.map(simplifyName).indexOf(normalizeText(label));
  return columnIndex === -1 ? null : { statId, operation: 'sum', columnIndex, filter: null };
}

/** Recognizes the layout of the entries export, in which each row names its stat. */
function findEntryColumns(table: CsvTable): { statIndex: number; amountIndex: number } | null {
  const statIndex = findColumnIndex(table, COLUMN_NAMES.stat);
  const amountIndex = findColumnIndex(table, COLUMN_NAMES.amount);
  return statIndex === null || amountIndex === null ? null : { statIndex, amountIndex };
}

function simplifyName(columnName: string): string {
  return normalizeText(columnName).replace(NAME_DECORATION_PATTERN, '');
}
