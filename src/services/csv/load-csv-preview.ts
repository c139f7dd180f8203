import type { Database } from '../../database/database';
import { getStat } from '../../database/stats';
import { getWeekAt, listWeeks } from '../../database/weeks';
import { sumCents } from '../../domain/amount';
import { getRowPeriod, type RowPeriod } from '../../domain/csv/csv-mapping';
import { readCsvRows, type CsvReading, type CsvRequest } from '../../domain/csv/read-csv-rows';
import { createSlotCalendar } from '../../domain/csv/slot-calendar';
import { findDateSpan, type DateSpan, type StatDayTotals } from '../../domain/csv/stat-day-totals';
import type { LocalDateTime } from '../../domain/local-date-time';
import type { Stat } from '../../domain/stat';
import { listPeriodRanges, loadOverlaps, type PeriodRange } from './load-csv-overlaps';

interface StatPreview {
  stat: Stat;
  /** Null if the file has no amount for the stat. */
  totalCents: number | null;
  /** True if the file has an amount for a period without entries. */
  hasNewAmounts: boolean;
  /** Both sides' totals over the periods that already have entries, or null if none has. */
  overlap: { periodCount: number; storedCents: number; fileCents: number } | null;
}

export interface CsvPreview extends CsvReading {
  projectId: number;
  period: RowPeriod;
  /** Null if no row has an amount. */
  dateSpan: DateSpan | null;
  statPreviews: StatPreview[];
}

/** Reads the file against the project's weeks and entries, and writes nothing. */
export function loadCsvPreview(
  database: Database,
  projectId: number,
  request: CsvRequest,
  now: LocalDateTime,
): CsvPreview {
  const weeks = listWeeks(database, projectId);
  const calendar = createSlotCalendar(weeks, getWeekAt(database, projectId, now));
  const reading = readCsvRows(request, calendar);
  const period = getRowPeriod(request.table, request.mapping);
  const ranges = listPeriodRanges(weeks, period);
  return {
    ...reading,
    projectId,
    period,
    dateSpan: findDateSpan(reading.statDayTotals),
    statPreviews: reading.statDayTotals.map((totals) => loadStatPreview(database, totals, ranges)),
  };
}

function loadStatPreview(
  database: Database,
  totals: StatDayTotals,
  ranges: PeriodRange[],
): StatPreview {
  const overlaps = loadOverlaps(database, totals, ranges);
  const overlappingDays = new Set(overlaps.flatMap(({ slotDays }) => slotDays));
  const overlap = {
    periodCount: overlaps.length,
    storedCents: sumCents(overlaps.map(({ storedCents }) => storedCents)),
    fileCents: sumCents(overlaps.map(({ fileCents }) => fileCents)),
  };
  return {
    stat: getStat(database, totals.statId),
    totalCents: totals.centsByDay.size > 0 ? sumCents([...totals.centsByDay.values()]) : null,
    hasNewAmounts: [...totals.centsByDay.keys()].some((day) => !overlappingDays.has(day)),
    overlap: overlaps.length > 0 ? overlap : null,
  };
}
