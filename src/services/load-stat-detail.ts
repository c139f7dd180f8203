import type { Database } from '../database/database';
import { listEntries } from '../database/entries';
import { findStat } from '../database/stats';
import { getWeekAt } from '../database/weeks';
import type { Entry } from '../domain/entry';
import { isInRange, type LocalDateTime } from '../domain/local-date-time';
import type { SlotTotal } from '../domain/slot';
import { loadOutlook, type Outlook } from './load-outlook';
import {
  loadStatReport,
  loadWeekContext,
  type StatReport,
  type WeekContext,
} from './load-week-report';

export interface SlotEntries {
  slot: SlotTotal;
  entries: Entry[];
}

/** One stat in the current week. */
export interface StatDetail extends WeekContext {
  report: StatReport;
  /** The started slots and any later ones with entries, newest first. */
  entriesBySlot: SlotEntries[];
  outlook: Outlook;
}

export function loadStatDetail(
  database: Database,
  statId: number,
  now: LocalDateTime,
): StatDetail | null {
  const stat = findStat(database, statId);
  if (!stat) return null;

  const week = getWeekAt(database, stat.projectId, now);
  const context = loadWeekContext(database, week, now);
  const report = loadStatReport(database, context, stat, now);
  const weekEntries = listEntries(database, week.id, statId);
  const entriesBySlot = report.slotTotals
    .map((slot) => ({ slot, entries: weekEntries.filter((entry) => isInRange(entry.at, slot)) }))
    .filter(({ slot, entries }) => slot.startsAt <= now || entries.length > 0)
    .reverse();

  return { ...context, report, entriesBySlot, outlook: loadOutlook(database, week, report, now) };
}
