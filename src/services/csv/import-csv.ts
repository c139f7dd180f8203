import { deleteEntriesInRanges, insertEntries } from '../../database/bulk-entries';
import type { Database } from '../../database/database';
import { getProject } from '../../database/projects';
import { runTransaction } from '../../database/run-transaction';
import { listWeeks } from '../../database/weeks';
import { listDatedSlots, type DatedSlot } from '../../domain/csv/slot-calendar';
import { isWeeklySeries, type StatDayTotals } from '../../domain/csv/stat-day-totals';
import { WEEK_TOTAL_NOTE, type Entry } from '../../domain/entry';
import { getDatePart } from '../../domain/local-date-time';
import { ensureWeekAt } from '../ensure-week-at';
import { listPeriodRanges, loadOverlaps } from './load-csv-overlaps';
import type { CsvPreview } from './load-csv-preview';

/** What to do where a stat already has entries. */
export type OverlapChoice = 'keep' | 'replace' | 'add';

const DAY_TOTAL_NOTE = 'Imported';

/** Stores one entry per stat and slot, at the slot's start, and returns how many it stored. */
export function importCsv(
  database: Database,
  { projectId, period, dateSpan, statDayTotals }: CsvPreview,
  overlapChoice: OverlapChoice,
  createdAt: string,
): number {
  if (!dateSpan) return 0;
  return runTransaction(database, () => {
    // The last second of a date lies in that date's slot, whatever the start hour.
    const firstSlotTime = `${getDatePart(dateSpan.firstDate)}T23:59:59`;
    ensureWeekAt(database, getProject(database, projectId), firstSlotTime);
    const weeks = listWeeks(database, projectId);
    const slots = listDatedSlots(weeks);
    const ranges = listPeriodRanges(weeks, period);

    let entryCount = 0;
    for (const totals of statDayTotals) {
      const overlaps = loadOverlaps(database, totals, ranges);
      if (overlapChoice === 'replace') deleteEntriesInRanges(database, totals.statId, overlaps);
      const keptOverlaps = overlapChoice === 'keep' ? overlaps : [];
      const keptDays = new Set(keptOverlaps.flatMap((overlap) => overlap.slotDays));

      const targetSlots = slots.filter((slot) => !keptDays.has(slot.epochDay));
      const note = period === 'week' || isWeeklySeries(totals) ? WEEK_TOTAL_NOTE : DAY_TOTAL_NOTE;
      const entries = buildEntries(totals, targetSlots, note, createdAt);
      insertEntries(database, entries);
      entryCount += entries.length;
    }
    return entryCount;
  });
}

function buildEntries(
  { statId, centsByDay }: StatDayTotals,
  slots: DatedSlot[],
  note: string,
  createdAt: string,
): Omit<Entry, 'id'>[] {
  return slots.flatMap(({ epochDay, weekId, startsAt }) => {
    const amountCents = centsByDay.get(epochDay);
    if (amountCents === undefined) return [];
    return { statId, weekId, amountCents, at: startsAt, note, createdAt };
  });
}
