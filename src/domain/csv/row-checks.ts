// Recognizes rows that would give a wrong total if they were read as data.
import { isBlank, normalizeText } from './cell-text';
import { listSummedColumns, type CsvMapping } from './csv-mapping';
import { getColumnName, listColumnNames, SAMPLE_ROW_COUNT, type CsvTable } from './csv-table';

export const TOTALS_ROW_REASON = 'Is a total of other rows';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const PERIOD = String.raw`(?:grand|sub|day|daily|(?:week|month|year)(?:ly)?|q\d|${MONTH})[\s\d-]*`;
const TOTAL = 'totals?|totale|totaal|sum|summe|gesamt';
const TOTALS_LABEL_PATTERN = new RegExp(
  String.raw`^\s*(?:${PERIOD})?(?:${TOTAL})(?: for .+| sales| ${PERIOD})?[\s:]*$`,
  'i',
);

/** A row's label sits at its left, and testing every cell of a wide file is slow. */
const MAX_LABEL_COLUMN_COUNT = 4;

export function isTotalsLabel(cell: string): boolean {
  return TOTALS_LABEL_PATTERN.test(cell);
}

export function createTotalsRowCheck(
  table: CsvTable,
  mapping: CsvMapping,
): (cells: string[]) => boolean {
  const isFilteredForTotals = mapping.sources.some(
    ({ filter }) => filter !== null && isTotalsLabel(filter.value),
  );
  if (isFilteredForTotals) return () => false;

  const { dateColumnIndex, timeColumnIndex } = mapping;
  const valueColumns = [dateColumnIndex, timeColumnIndex, ...listSummedColumns(mapping)];
  const labelColumns = [...table.columnNames.keys()]
    .filter((index) => !valueColumns.includes(index))
    .slice(0, MAX_LABEL_COLUMN_COUNT);
  return (cells) => labelColumns.some((index) => isTotalsLabel(cells[index] ?? ''));
}

/** True if `cells` name the date column, as the header of a further table does. */
export function isHeaderRow(table: CsvTable, mapping: CsvMapping, cells: string[]): boolean {
  const dateColumnName = getColumnName(table, mapping.dateColumnIndex).toLowerCase();
  return cells.some((cell) => cell.trim().toLowerCase() === dateColumnName);
}

export function hasSameColumns(table: CsvTable, headerCells: string[]): boolean {
  return listColumnNames(headerCells.slice(0, table.columnNames.length)).every(
    (name, index) => normalizeText(name) === normalizeText(getColumnName(table, index)),
  );
}

/**
 * An unquoted delimiter, as in 1,234.50, shifts the cells after it and makes the row too long.
 * Blank extra cells are harmless only in a file that ends all of its rows with them.
 */
export function createExtraCellCheck(table: CsvTable): (cells: string[]) => boolean {
  const columnCount = table.columnNames.length;
  const fullRowLengths = table.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map((cells) => cells.length)
    .filter((length) => length >= columnCount);
  const maxLength = fullRowLengths.length > 1 ? Math.min(...fullRowLengths) : columnCount;

  return (cells) =>
    cells.length > columnCount &&
    (cells.length > maxLength || !cells.slice(columnCount).every(isBlank));
}
