import type { Database } from '../database/database';
import { listWeekTotals } from '../database/entry-totals';
import { listWeekQuotas } from '../database/quotas';
import { listStats } from '../database/stats';
import { findWeek } from '../database/weeks';
import type { LocalDateTime } from '../domain/local-date-time';
import type { Week } from '../domain/week';
import { summarizeWeeks, type WeekSummary } from '../domain/week-summary';

/** Returns the totals, quotas and marks of one project's `weeks`, in the same order. */
export function loadWeekSummaries(
  database: Database,
  weeks: Week[],
  now: LocalDateTime,
): WeekSummary[] {
  const [firstWeek] = weeks;
  if (!firstWeek) return [];

  const weekIds = weeks.map((week) => week.id);
  const stats = listStats(database, firstWeek.projectId);
  const totals = listWeekTotals(database, weekIds);
  const quotas = listWeekQuotas(database, weekIds);
  return summarizeWeeks({ weeks, stats, totals, quotas }, now);
}

export function loadWeekSummary(
  database: Database,
  weekId: number,
  now: LocalDateTime,
): WeekSummary | null {
  const week = findWeek(database, weekId);
  return loadWeekSummaries(database, week ? [week] : [], now)[0] ?? null;
}
