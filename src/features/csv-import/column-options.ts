import type { ChipOption } from '../../components/chip-group';
import { isBlank, shortenCell } from '../../domain/csv/cell-text';
import { getColumnName, listSampleCells, type CsvTable } from '../../domain/csv/csv-table';

const EXAMPLE_COUNT = 2;

/** Returns every column, starting with `likelyColumns`. */
export function listColumnOptions(
  table: CsvTable,
  likelyColumns: number[] = [],
): ChipOption<number>[] {
  const columnIndexes = [...new Set([...likelyColumns, ...table.columnNames.keys()])];
  return columnIndexes.map((value) => ({ value, label: shortenCell(getColumnName(table, value)) }));
}

/** Returns a column's first values, by which the owner recognizes it. */
export function formatColumnExamples(table: CsvTable, columnIndex: number): string {
  const values = new Set(listSampleCells(table, columnIndex).filter((cell) => !isBlank(cell)));
  if (values.size === 0) return 'The first rows of this column are empty.';
  return `In the file: ${[...values].slice(0, EXAMPLE_COUNT).map(shortenCell).join('  ·  ')}`;
}
