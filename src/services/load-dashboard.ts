import type { Database } from '../database/database';
import { hasWeekTotalEntry } from '../database/entries';
import { findRangeTotal, hasWeekEntries, type WeekPart } from '../database/entry-totals';
import { listActiveStats } from '../database/stats';
import { findPreviousWeek, findWeekAt } from '../database/weeks';
import { isInRange, type LocalDateTime, type Weekday } from '../domain/local-date-time';
import { findPaceDeadline } from '../domain/pace';
import { listSlots } from '../domain/slot';
import {
  loadWeekReport,
  type StatReport,
  type WeekContext,
  type WeekReport,
} from './load-week-report';

export interface DashboardStatReport extends StatReport {
  /** Last week's total through the end of today's weekday. */
  lastWeek: { weekday: Weekday; totalCents: number } | null;
}

export interface Dashboard extends WeekReport {
  statReports: DashboardStatReport[];
  /** Null if no stat has a quota. */
  paceDeadline: LocalDateTime | null;
}

interface ComparedRange extends WeekPart {
  weekday: Weekday;
}

/** Returns null for a deleted project. */
export function loadDashboard(
  database: Database,
  projectId: number,
  now: LocalDateTime,
): Dashboard | null {
  const week = findWeekAt(database, projectId, now);
  if (!week) return null;

  const report = loadWeekReport(database, week, listActiveStats(database, projectId), now);
  const range = findComparedRange(database, report, now);
  const statReports = report.statReports.map((statReport) => ({
    ...statReport,
    lastWeek: range && loadComparison(database, range, statReport.stat.id),
  }));
  const hasPace = statReports.some(({ pace }) => pace !== null);
  return {
    ...report,
    statReports,
    paceDeadline: hasPace ? findPaceDeadline(report.slots, now) : null,
  };
}

function loadComparison(
  database: Database,
  range: ComparedRange,
  statId: number,
): DashboardStatReport['lastWeek'] {
  if (hasWeekTotalEntry(database, range.weekId, statId)) return null;
  return { weekday: range.weekday, totalCents: findRangeTotal(database, statId, range) ?? 0 };
}

/** Returns null if last week has no entries, or covers other days after a change of week start. */
function findComparedRange(
  database: Database,
  { week, slots }: WeekContext,
  now: LocalDateTime,
): ComparedRange | null {
  const lastWeek = findPreviousWeek(database, week);
  if (!lastWeek || !hasWeekEntries(database, lastWeek.id)) return null;

  const todayIndex = slots.findIndex((slot) => isInRange(now, slot));
  const slot = listSlots(lastWeek)[todayIndex];
  if (!slot || slot.weekday !== slots[todayIndex]?.weekday) return null;
  return {
    weekId: lastWeek.id,
    weekday: slot.weekday,
    startsAt: lastWeek.startsAt,
    endsAt: slot.endsAt,
  };
}
