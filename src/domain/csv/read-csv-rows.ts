import { fromEpochSeconds, SECONDS_PER_DAY, toEpochDay, type EpochDay } from '../epoch-time';
import { SUPPORTED_RANGE, type LocalDateTime } from '../local-date-time';
import { isBlank } from './cell-text';
import { hasWeekEndingDates, type CsvMapping } from './csv-mapping';
import { getColumnName, type CsvTable } from './csv-table';
import type { CsvFormats } from './detect-formats';
import {
  createExtraCellCheck,
  createTotalsRowCheck,
  hasSameColumns,
  isHeaderRow,
  TOTALS_ROW_REASON,
} from './row-checks';
import { createRowTimeReader, type RowTime, type SkipReason } from './row-time';
import type { SlotCalendar } from './slot-calendar';
import { createStatAccumulator, type StatAccumulator } from './stat-accumulator';
import { validateDayTotals, type StatDayTotals } from './stat-day-totals';

export interface CsvRequest {
  table: CsvTable;
  mapping: CsvMapping;
  formats: CsvFormats;
  /** The IANA zone to which UTC times are converted. */
  timeZone: string;
}

interface PreviewRow {
  rowNumber: number;
  at: LocalDateTime;
  hasTime: boolean;
  centsByStatId: Map<number, number>;
}

export interface SkippedRow {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  reason: SkipReason;
}

export interface CsvReading {
  statDayTotals: StatDayTotals[];
  /** The first rows that have an amount. */
  previewRows: PreviewRow[];
  /** Includes rows of which only a cell is left out. */
  skippedRows: SkippedRow[];
  usedRowCount: number;
  /** Dated rows that are blank or excluded by a filter for every stat. */
  unusedRowCount: number;
  /** Dated rows with a label such as "Total", whether or not they were skipped. */
  totalsRowCount: number;
  roundedCellCount: number;
}

interface DatedRow {
  cells: string[];
  rowNumber: number;
  time: RowTime;
  slotDay: EpochDay;
}

const MAX_PREVIEW_ROW_COUNT = 3;
const FIRST_DAY = toEpochDay(SUPPORTED_RANGE.startsAt);
const OTHER_TABLE_REASON = 'Belongs to a second table with other columns';
const EXTRA_CELL_REASON =
  'Has more cells than there are columns. A value such as 1,234.50 needs quotation marks';

/** Sums the rows per stat and slot. Each row that is not empty is used, unused or skipped. */
export function readCsvRows(request: CsvRequest, calendar: SlotCalendar): CsvReading {
  const { table, mapping, formats, timeZone } = request;
  const readRowTime = createRowTimeReader(table, mapping, formats.dateOrder, timeZone);
  const hasExtraCells = createExtraCellCheck(table);
  const isTotalsRow = createTotalsRowCheck(table, mapping);
  const accumulators = createAccumulators(request);
  const reading = createReading(table, accumulators);
  const isWeekEnding = hasWeekEndingDates(table, mapping);
  let isInOtherTable = false;

  function readFurtherHeader(cells: string[]): SkipReason | null {
    // Above the data, a row that names the date column is a row of units.
    const isAboveData = reading.usedRowCount + reading.unusedRowCount === 0;
    if (isAboveData || !isHeaderRow(table, mapping, cells)) return null;
    isInOtherTable = !hasSameColumns(table, cells);
    return isInOtherTable ? OTHER_TABLE_REASON : 'Repeats the column names';
  }

  function readRow(cells: string[], rowNumber: number): SkipReason | null {
    const time = readRowTime(cells);
    if (typeof time === 'string') return readFurtherHeader(cells) ?? time;
    if (isInOtherTable) return OTHER_TABLE_REASON;
    if (hasExtraCells(cells)) return EXTRA_CELL_REASON;

    const slotDay = getSlotDay(time, calendar, isWeekEnding);
    if (slotDay < FIRST_DAY) return 'Is dated before the year 2000';
    if (slotDay >= calendar.endDay) return 'Is dated after this week';
    if (isTotalsRow(cells)) {
      reading.totalsRowCount++;
      if (mapping.shouldSkipTotalsRows) return TOTALS_ROW_REASON;
    }
    return addRow(reading, accumulators, { cells, rowNumber, time, slotDay });
  }

  const headerRowNumber = table.titleRows.length + 1;
  table.rows.forEach((cells, index) => {
    const rowNumber = headerRowNumber + 1 + index;
    const reason = readRow(cells, rowNumber);
    if (reason !== null && !cells.every(isBlank)) reading.skippedRows.push({ rowNumber, reason });
  });
  validateDayTotals(reading.statDayTotals);
  return reading;
}

function createAccumulators({ table, mapping, formats }: CsvRequest): StatAccumulator[] {
  return mapping.sources.map((source) =>
    createStatAccumulator(
      source,
      getColumnName(table, source.columnIndex),
      formats.decimalMarksByColumn[source.columnIndex] ?? '.',
    ),
  );
}

function createReading(table: CsvTable, accumulators: StatAccumulator[]): CsvReading {
  return {
    statDayTotals: accumulators.map(({ statId, centsByDay }) => ({ statId, centsByDay })),
    previewRows: [],
    skippedRows: table.titleRows.flatMap((cells, index) =>
      cells.every(isBlank) ? [] : [{ rowNumber: index + 1, reason: 'Is above the column names' }],
    ),
    usedRowCount: 0,
    unusedRowCount: 0,
    totalsRowCount: 0,
    roundedCellCount: 0,
  };
}

/** A date without a time belongs to the slot that starts on it, unless it names a week's end. */
function getSlotDay(
  { epochDay, secondsOfDay }: RowTime,
  calendar: SlotCalendar,
  isWeekEnding: boolean,
): EpochDay {
  if (isWeekEnding && calendar.isWeekStart(epochDay)) return epochDay - 1;
  const isBeforeStart = secondsOfDay !== null && secondsOfDay < calendar.getStartSeconds(epochDay);
  return isBeforeStart ? epochDay - 1 : epochDay;
}

/** Adds the readable cells of `row` to their stats, and returns the reason for any others. */
function addRow(
  reading: CsvReading,
  accumulators: StatAccumulator[],
  row: DatedRow,
): SkipReason | null {
  const previewRow =
    reading.previewRows.length < MAX_PREVIEW_ROW_COUNT ? createPreviewRow(row) : null;
  const reasons: SkipReason[] = [];
  let isUsed = false;

  for (const accumulator of accumulators) {
    const result = accumulator.addRow(row.cells, row.slotDay);
    if (typeof result === 'string') {
      reasons.push(result);
    } else if (result) {
      isUsed = true;
      if (result.isRounded) reading.roundedCellCount++;
      previewRow?.centsByStatId.set(accumulator.statId, result.cents);
    }
  }

  if (isUsed) reading.usedRowCount++;
  else if (reasons.length === 0) reading.unusedRowCount++;
  if (isUsed && previewRow) reading.previewRows.push(previewRow);
  return reasons.length === 0 ? null : reasons.join('. ');
}

function createPreviewRow({ rowNumber, time }: DatedRow): PreviewRow {
  return {
    rowNumber,
    at: fromEpochSeconds(time.epochDay * SECONDS_PER_DAY + (time.secondsOfDay ?? 0)),
    hasTime: time.secondsOfDay !== null,
    centsByStatId: new Map(),
  };
}
