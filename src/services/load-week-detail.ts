import type { Database } from '../database/database';
import { listEntries } from '../database/entries';
import type { Entry } from '../domain/entry';
import type { LocalDateTime } from '../domain/local-date-time';
import { getDefaultEntryTime } from '../domain/slot';
import type { Stat } from '../domain/stat';
import type { WeekSummary } from '../domain/week-summary';
import { loadWeekReport, type WeekReport } from './load-week-report';
import { loadWeekSummary } from './load-week-summaries';

export interface WeekDetail extends WeekReport {
  summary: WeekSummary;
  defaultEntryAt: LocalDateTime;
  statEntries: { stat: Stat; entries: Entry[] }[];
}

export function loadWeekDetail(
  database: Database,
  weekId: number,
  now: LocalDateTime,
): WeekDetail | null {
  const summary = loadWeekSummary(database, weekId, now);
  if (!summary) return null;

  const stats = summary.statResults.map((result) => result.stat);
  const statEntries = stats.map((stat) => ({
    stat,
    entries: listEntries(database, weekId, stat.id),
  }));
  return {
    ...loadWeekReport(database, summary.week, stats, now),
    summary,
    defaultEntryAt: getDefaultEntryTime(summary.week, now),
    statEntries,
  };
}
