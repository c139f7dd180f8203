import { normalizeText, numberRepeatedNames } from './cell-text';

/** The header, the delimiter and the preselected columns are judged from this many rows. */
export const SAMPLE_ROW_COUNT = 100;

export interface CsvTable {
  /** The rows above the header. */
  titleRows: string[][];
  /** Unique and never blank. */
  columnNames: string[];
  /** The rows below the header. Empty rows are kept, so that an index gives the row's number. */
  rows: string[][];
}

export function listColumnNames(headerCells: string[]): string[] {
  return numberRepeatedNames(
    headerCells.map((cell, index) => cell.trim() || `Column ${index + 1}`),
  );
}

export function getColumnName(table: CsvTable, columnIndex: number): string {
  const name = table.columnNames[columnIndex];
  if (name === undefined) throw new Error(`No column has columnIndex=${columnIndex}`);
  return name;
}

/** Ignores letter case and spacing. */
export function findColumnIndex(table: CsvTable, name: string): number | null {
  const index = table.columnNames.map(normalizeText).indexOf(normalizeText(name));
  return index === -1 ? null : index;
}

/** Maps each normalized value of a column to its first spelling, in the order of the file. */
export function collectColumnValues(table: CsvTable, columnIndex: number): Map<string, string> {
  const spellingsByValue = new Map<string, string>();
  for (const cell of new Set(table.rows.map((cells) => cells[columnIndex] ?? ''))) {
    const value = normalizeText(cell);
    if (!spellingsByValue.has(value)) spellingsByValue.set(value, cell);
  }
  return spellingsByValue;
}

export function listSampleCells(table: CsvTable, columnIndex: number): string[] {
  return table.rows.slice(0, SAMPLE_ROW_COUNT).map((cells) => cells[columnIndex] ?? '');
}
