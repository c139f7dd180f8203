import { getColumnName, type CsvTable } from './csv-table';

/** "Weekday" and "Weekend" name days. */
const WEEK_NAME_PATTERN = /^week(?![ _-]?day|end(?!ing))/i;
const WEEK_ENDING_NAME_PATTERN = /^week(?:[ _-]end|ending)/i;

export interface RowFilter {
  columnIndex: number;
  value: string;
}

/** Where one stat's amounts come from. */
export interface StatSource {
  statId: number;
  /** `count` counts the distinct values of each slot. */
  operation: 'sum' | 'count';
  columnIndex: number;
  filter: RowFilter | null;
}

export interface CsvMapping {
  dateColumnIndex: number;
  timeColumnIndex: number | null;
  /** At most one per stat. */
  sources: StatSource[];
  /** Applies to rows that have both a date and a label such as "Total". */
  shouldSkipTotalsRows: boolean;
}

export type RowPeriod = 'day' | 'week';

export function listSummedColumns(mapping: CsvMapping): number[] {
  const sumSources = mapping.sources.filter((source) => source.operation === 'sum');
  return [...new Set(sumSources.map((source) => source.columnIndex))];
}

/** Under a header such as "Week start" or "Week ending", a row stands for its whole week. */
export function getRowPeriod(table: CsvTable, mapping: CsvMapping): RowPeriod {
  return WEEK_NAME_PATTERN.test(getColumnName(table, mapping.dateColumnIndex)) ? 'week' : 'day';
}

export function hasWeekEndingDates(table: CsvTable, mapping: CsvMapping): boolean {
  return WEEK_ENDING_NAME_PATTERN.test(getColumnName(table, mapping.dateColumnIndex));
}
