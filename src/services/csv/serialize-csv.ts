import { listEntryExportRows } from '../../database/bulk-entries';
import type { Database } from '../../database/database';
import { hasStatEntries, listWeekTotals, sumEntriesByRange } from '../../database/entry-totals';
import { listWeekQuotas } from '../../database/quotas';
import { listStats } from '../../database/stats';
import { getWeekAt, listLaterWeeksWithEntries, listWeeks } from '../../database/weeks';
import { escapeFormula } from '../../domain/csv/cell-text';
import {
  COLUMN_NAMES,
  formatAmountCell,
  formatCsv,
  formatCsvLines,
  getWeeklyColumnNames,
  listStatLabels,
  type CsvLayout,
} from '../../domain/csv/export-format';
import type { DecimalMark } from '../../domain/csv/parse-amount-cell';
import { listDatedSlots } from '../../domain/csv/slot-calendar';
import { getDatePart, getTimePart, type LocalDateTime } from '../../domain/local-date-time';
import type { Stat } from '../../domain/stat';
import type { Week } from '../../domain/week';
import { indexAmounts } from '../../domain/week-summary';

const PAGE_WEEK_COUNT = 10;

interface ExportRequest {
  projectId: number;
  layout: CsvLayout;
  decimalMark: DecimalMark;
}

interface TotalsSheet {
  header: string[];
  /** A null amount is a blank cell: no entries, or no quota. */
  rows: { startsAt: LocalDateTime; amountsCents: (number | null)[] }[];
}

/** Returns the text of a CSV file with the project's active stats and the archived ones in use. */
export function serializeCsv(
  database: Database,
  request: ExportRequest,
  now: LocalDateTime,
): string {
  const { projectId, layout, decimalMark } = request;
  const stats = listStats(database, projectId).filter(
    (stat) => !stat.archived || hasStatEntries(database, projectId, stat.id),
  );
  if (layout === 'entries') return serializeEntries(database, request, stats);

  const currentWeek = getWeekAt(database, projectId, now);
  const [newestWeek = currentWeek] = listLaterWeeksWithEntries(database, currentWeek);
  const weeks = listWeeks(database, projectId).filter(
    (week) => week.startsAt <= newestWeek.startsAt,
  );
  const loadSheet = layout === 'daily-totals' ? loadDailyTotals : loadWeeklyTotals;
  return formatCsv(formatTotalsRows(loadSheet(database, weeks, stats), decimalMark), decimalMark);
}

/** Holds the rows of only a few weeks at a time. */
function serializeEntries(
  database: Database,
  { projectId, decimalMark }: ExportRequest,
  stats: Stat[],
): string {
  const labels = listStatLabels(stats).map(escapeFormula);
  const labelsByStatId = new Map(stats.map((stat, index) => [stat.id, labels[index]]));
  const { date, stat, amount } = COLUMN_NAMES;
  let text = formatCsv([[date, 'Time', COLUMN_NAMES.weekStart, stat, amount, 'Note']], decimalMark);

  const weekIds = listWeeks(database, projectId).map((week) => week.id);
  for (let offset = 0; offset < weekIds.length; offset += PAGE_WEEK_COUNT) {
    const entries = listEntryExportRows(database, weekIds.slice(offset, offset + PAGE_WEEK_COUNT));
    const rows = entries.map((entry) => [
      getDatePart(entry.at),
      getTimePart(entry.at),
      getDatePart(entry.weekStartsAt),
      labelsByStatId.get(entry.statId) ?? '',
      entry.amount.replace('.', decimalMark),
      escapeFormula(entry.note),
    ]);
    text += formatCsvLines(rows, decimalMark);
  }
  return text;
}

function loadDailyTotals(database: Database, weeks: Week[], stats: Stat[]): TotalsSheet {
  const slots = listDatedSlots(weeks);
  const statDayTotals = stats.map((stat) => sumEntriesByRange(database, stat.id, slots));
  return {
    header: [COLUMN_NAMES.date, ...listStatLabels(stats)],
    rows: slots.map((slot) => ({
      startsAt: slot.startsAt,
      amountsCents: statDayTotals.map((centsBySlot) => centsBySlot.get(slot) ?? null),
    })),
  };
}

function loadWeeklyTotals(database: Database, weeks: Week[], stats: Stat[]): TotalsSheet {
  const weekIds = weeks.map((week) => week.id);
  const totalsByWeek = indexAmounts(listWeekTotals(database, weekIds));
  const quotasByWeek = indexAmounts(listWeekQuotas(database, weekIds));
  return {
    header: [COLUMN_NAMES.weekStart, ...listStatLabels(stats).flatMap(getWeeklyColumnNames)],
    rows: weeks.map((week) => ({
      startsAt: week.startsAt,
      amountsCents: stats.flatMap((stat) => [
        totalsByWeek.get(week.id)?.get(stat.id) ?? null,
        quotasByWeek.get(week.id)?.get(stat.id) ?? null,
      ]),
    })),
  };
}

/** Leaves out the blank rows before the first amount and after the last. */
function formatTotalsRows({ header, rows }: TotalsSheet, decimalMark: DecimalMark): string[][] {
  const isFilled = rows.map(({ amountsCents }) => amountsCents.some((cents) => cents !== null));
  const headerRow = header.map(escapeFormula);
  if (!isFilled.includes(true)) return [headerRow];

  const bodyRows = rows
    .slice(isFilled.indexOf(true), isFilled.lastIndexOf(true) + 1)
    .map(({ startsAt, amountsCents }) => [
      getDatePart(startsAt),
      ...amountsCents.map((cents) => formatAmountCell(cents, decimalMark)),
    ]);
  return [headerRow, ...bodyRows];
}
