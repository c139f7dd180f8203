import type { Database } from '../../database/database';
import { sumEntriesByRange, type WeekPart } from '../../database/entry-totals';
import { sumCents } from '../../domain/amount';
import type { RowPeriod } from '../../domain/csv/csv-mapping';
import { listDatedSlots, listSlotDays } from '../../domain/csv/slot-calendar';
import type { StatDayTotals } from '../../domain/csv/stat-day-totals';
import type { EpochDay } from '../../domain/epoch-time';
import type { Week } from '../../domain/week';

/** The slot or the week that one row of a file stands for. */
export interface PeriodRange extends WeekPart {
  slotDays: EpochDay[];
}

/** A period for which one stat has both stored entries and amounts in the file. */
interface Overlap extends PeriodRange {
  storedCents: number;
  fileCents: number;
}

export function listPeriodRanges(weeks: Week[], period: RowPeriod): PeriodRange[] {
  if (period === 'day') {
    return listDatedSlots(weeks).map((slot) => ({ ...slot, slotDays: [slot.epochDay] }));
  }
  return weeks.map((week) => ({ ...week, weekId: week.id, slotDays: listSlotDays(week) }));
}

export function loadOverlaps(
  database: Database,
  { statId, centsByDay }: StatDayTotals,
  ranges: PeriodRange[],
): Overlap[] {
  const fileRanges = ranges.filter(({ slotDays }) => slotDays.some((day) => centsByDay.has(day)));
  return Array.from(sumEntriesByRange(database, statId, fileRanges), ([range, storedCents]) => ({
    ...range,
    storedCents,
    fileCents: sumCents(range.slotDays.map((day) => centsByDay.get(day) ?? 0)),
  }));
}
