import { MAX_AMOUNT_CENTS } from '../amount';
import type { EpochDay } from '../epoch-time';
import { memoizeByKey } from '../memoize-by-key';
import { normalizeText, quoteCell } from './cell-text';
import type { RowFilter, StatSource } from './csv-mapping';
import { isBlankAmount, parseAmountCell, type DecimalMark } from './parse-amount-cell';
import type { SkipReason } from './row-time';
import type { StatDayTotals } from './stat-day-totals';

/** What a row adds to a stat. Null if its cell is blank or the filter excludes it. */
type CellResult = { cents: number; isRounded: boolean } | SkipReason | null;
type CellReader = (cell: string, slotDay: EpochDay) => CellResult;

/** Collects one stat's total for each slot, row by row. */
export interface StatAccumulator extends StatDayTotals {
  addRow: (cells: string[], slotDay: EpochDay) => CellResult;
}

export function createStatAccumulator(
  { statId, operation, columnIndex, filter }: StatSource,
  columnName: string,
  decimalMark: DecimalMark,
): StatAccumulator {
  const centsByDay = new Map<EpochDay, number>();
  const isIncluded = filter && createFilterCheck(filter);
  const readCell =
    operation === 'sum' ? createAmountReader(columnName, decimalMark) : createDistinctCounter();

  function addRow(cells: string[], slotDay: EpochDay): CellResult {
    if (isIncluded && !isIncluded(cells)) return null;
    const result = readCell(cells[columnIndex] ?? '', slotDay);
    if (result === null || typeof result === 'string') return result;
    centsByDay.set(slotDay, (centsByDay.get(slotDay) ?? 0) + result.cents);
    return result;
  }

  return { statId, centsByDay, addRow };
}

function createFilterCheck({ columnIndex, value }: RowFilter): (cells: string[]) => boolean {
  const expectedText = normalizeText(value);
  const isMatch = memoizeByKey((cell: string) => normalizeText(cell) === expectedText);
  return (cells) => isMatch(cells[columnIndex] ?? '');
}

function createAmountReader(columnName: string, decimalMark: DecimalMark): CellReader {
  return memoizeByKey((cell: string) => {
    const amount = parseAmountCell(cell, decimalMark);
    if (amount && Math.abs(amount.cents) <= MAX_AMOUNT_CENTS) return amount;
    if (isBlankAmount(cell)) return null;
    const problem = amount ? 'is beyond the limit of one billion' : 'is not an amount';
    return `${quoteCell(cell)} under ${columnName} ${problem}, so this cell is left out`;
  });
}

/** Counts within each slot, since many tills restart their receipt numbers every day. */
function createDistinctCounter(): CellReader {
  const seenValuesByDay = new Map<EpochDay, Set<string>>();
  return (cell, slotDay) => {
    const value = normalizeText(cell);
    if (value === '') return null;
    const seenValues = seenValuesByDay.get(slotDay) ?? new Set();
    const cents = seenValues.has(value) ? 0 : 1_00;
    seenValuesByDay.set(slotDay, seenValues.add(value));
    return { cents, isRounded: false };
  };
}
