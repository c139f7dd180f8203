import type { Database } from '../database/database';
import { findLatestEntryAt, sumEntriesThrough } from '../database/entry-totals';
import { findFirstStatWeek, listAveragedWeeks } from '../database/weeks';
import { averageCents } from '../domain/amount';
import type { Stat } from '../domain/stat';
import type { Week } from '../domain/week';

/** Returns the 4-week average of `stat` before `week`, or null if no week counts. */
export function loadAverageTotal(database: Database, week: Week, stat: Stat): number | null {
  const totalsCents = loadAveragedWeeks(database, week, stat)
    .filter(({ id }) => !stat.archived || findLatestEntryAt(database, id, stat.id) !== null)
    .map(({ id, endsAt }) => sumEntriesThrough(database, id, stat.id, endsAt));
  return averageCents(totalsCents, stat.decimals);
}

/** Leaves out the weeks before `stat` was first used, whose totals of 0 would dilute an average. */
export function loadAveragedWeeks(database: Database, week: Week, stat: Stat): Week[] {
  const firstWeek = findFirstStatWeek(database, stat);
  if (!firstWeek) return [];
  return listAveragedWeeks(database, week).filter(({ startsAt }) => startsAt >= firstWeek.startsAt);
}
