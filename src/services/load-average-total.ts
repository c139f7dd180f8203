import type { Database } from '../database/database';
import { findFirstStatWeek, listAveragedWeeks } from '../database/weeks';
import type { LocalDateTime } from '../domain/local-date-time';
import type { Stat } from '../domain/stat';
import { calculateAverageTotal } from '../domain/trend';
import type { Week } from '../domain/week';
import { loadWeekSummaries } from './load-week-summaries';

/** Returns the 4-week average of `stat` before `week`, or null if no week counts. */
export function loadAverageTotal(
  database: Database,
  week: Week,
  stat: Stat,
  now: LocalDateTime,
): number | null {
  const summaries = loadWeekSummaries(database, loadAveragedWeeks(database, week, stat), now);
  return calculateAverageTotal(summaries, stat);
}

/** Leaves out the weeks before `stat` was first used, whose totals of 0 would dilute an average. */
export function loadAveragedWeeks(database: Database, week: Week, stat: Stat): Week[] {
  const firstWeek = findFirstStatWeek(database, stat);
  if (!firstWeek) return [];
  return listAveragedWeeks(database, week).filter(({ startsAt }) => startsAt >= firstWeek.startsAt);
}
