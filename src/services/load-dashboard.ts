import type { Database } from '../database/database';
import { hasWeekEntries, sumEntriesInRange } from '../database/entry-totals';
import { listActiveStats } from '../database/stats';
import { findPreviousWeek, findWeekAt } from '../database/weeks';
import {
  isInRange,
  type LocalDateTime,
  type TimeRange,
  type Weekday,
} from '../domain/local-date-time';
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

interface ComparedRange extends TimeRange {
  weekId: number;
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
    lastWeek: range && {
      weekday: range.weekday,
      totalCents: sumEntriesInRange(database, range.weekId, statReport.stat.id, range),
    },
  }));
  const hasPace = statReports.some(({ pace }) => pace !== null);
  return {
    ...report,
    statReports,
    paceDeadline: hasPace ? findPaceDeadline(report.slots, now) : null,
  };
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
