import type { Database } from '../database/database';
import { findRangeTotal } from '../database/entry-totals';
import { findFirstStatWeek, listAveragedWeeks } from '../database/weeks';
import { averageCents } from '../domain/amount';
import type { Stat } from '../domain/stat';
import type { Week } from '../domain/week';

/** Returns the 4-week average of `stat` before `week`, or null if no week counts. */
export function loadAverageTotal(database: Database, week: Week, stat: Stat): number | null {
  const totalsCents = loadAveragedWeeks(database, week, stat)
    .map((pastWeek) => findRangeTotal(database, stat.id, { ...pastWeek, weekId: pastWeek.id }))
    .filter((totalCents) => totalCents !== null || !stat.archived)
    .map((totalCents) => totalCents ?? 0);
  return averageCents(totalsCents, stat.decimals);
}

/** Leaves out the weeks before `stat` was first used, whose totals of 0 would dilute an average. */
export function loadAveragedWeeks(database: Database, week: Week, stat: Stat): Week[] {
  const firstWeek = findFirstStatWeek(database, stat);
  if (!firstWeek) return [];
  return listAveragedWeeks(database, week).filter(({ startsAt }) => startsAt >= firstWeek.startsAt);
}
