import type { Database } from '../database/database';
import { listEntries } from '../database/entries';
import { findWeek } from '../database/weeks';
import type { Entry } from '../domain/entry';
import type { LocalDateTime } from '../domain/local-date-time';
import { getDefaultEntryTime } from '../domain/slot';
import type { StatResult, WeekSummary } from '../domain/week-summary';
import { loadWeekReport, type WeekReport } from './load-week-report';
import { loadWeekSummaries } from './load-week-summaries';

export interface WeekDetail extends WeekReport {
  summary: WeekSummary;
  defaultEntryAt: LocalDateTime;
  statEntries: { result: StatResult; entries: Entry[] }[];
}

export function loadWeekSummary(
  database: Database,
  weekId: number,
  now: LocalDateTime,
): WeekSummary | null {
  const week = findWeek(database, weekId);
  return loadWeekSummaries(database, week ? [week] : [], now)[0] ?? null;
}

export function loadWeekDetail(
  database: Database,
  weekId: number,
  now: LocalDateTime,
): WeekDetail | null {
  const summary = loadWeekSummary(database, weekId, now);
  if (!summary) return null;

  const stats = summary.statResults.map((result) => result.stat);
  const statEntries = summary.statResults.map((result) => ({
    result,
    entries: listEntries(database, weekId, result.stat.id),
  }));
  return {
    ...loadWeekReport(database, summary.week, stats, now),
    summary,
    defaultEntryAt: getDefaultEntryTime(summary.week, now),
    statEntries,
  };
}
