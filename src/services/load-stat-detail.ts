import type { Database } from '../database/database';
import { listEntries } from '../database/entries';
import { findStat } from '../database/stats';
import { findWeek } from '../database/weeks';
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

export interface StatDetail extends WeekContext {
  report: StatReport;
  /** The started slots and any later ones with entries, newest first. */
  days: SlotEntries[];
  /** Null outside the current week. */
  outlook: Outlook | null;
}

export function loadStatDetail(
  database: Database,
  weekId: number,
  statId: number,
  now: LocalDateTime,
): StatDetail | null {
  const week = findWeek(database, weekId);
  const stat = findStat(database, statId);
  if (!week || stat?.projectId !== week.projectId) return null;

  const context = loadWeekContext(database, week, now);
  const report = loadStatReport(database, context, stat, now);
  const weekEntries = listEntries(database, weekId, statId);
  const days = report.slotTotals
    .map((slot) => ({ slot, entries: weekEntries.filter((entry) => isInRange(entry.at, slot)) }))
    .filter(({ slot, entries }) => slot.startsAt <= now || entries.length > 0)
    .reverse();

  const outlook = context.progress && loadOutlook(database, week, report, now);
  return { ...context, report, days, outlook };
}
