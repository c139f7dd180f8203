import type { Database } from '../database/database';
import { listActiveStats } from '../database/stats';
import { findWeekAt } from '../database/weeks';
import type { LocalDateTime } from '../domain/local-date-time';
import { findPaceDeadline } from '../domain/pace';
import { loadWeekReport, type WeekReport } from './load-week-report';

export interface Dashboard extends WeekReport {
  paceDeadline: LocalDateTime | null;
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
  return { ...report, paceDeadline: findPaceDeadline(report.slots, now) };
}
