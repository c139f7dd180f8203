import type { Database } from '../database/database';
import { hasWeekEntries } from '../database/entry-totals';
import {
  deleteLaterWeeks,
  findPreviousWeek,
  getWeekAt,
  listLaterWeeksWithEntries,
  updateWeekendDaysFrom,
  updateWeekRange,
} from '../database/weeks';
import type { LocalDateTime } from '../domain/local-date-time';
import {
  isSameWeekend,
  isSameWeekStart,
  type Project,
  type ProjectSettings,
} from '../domain/project';
import { calculateWeekRange, type Week } from '../domain/week';

/** Adjusts the stored weeks of `project` to its new `settings`, in the caller's transaction. */
export function applyWeekSettings(
  database: Database,
  project: Project,
  settings: ProjectSettings,
  now: LocalDateTime,
): void {
  const currentWeek = getWeekAt(database, project.id, now);

  // An unchanged weekend must not overwrite the days off that were set for this week only.
  if (!isSameWeekend(project.weekendDays, settings.weekendDays)) {
    updateWeekendDaysFrom(database, currentWeek, settings.weekendDays);
  }

  if (isSameWeekStart(project, settings)) return;
  deleteLaterWeeks(database, getNewestRetainedWeek(database, currentWeek));
  if (findTransitionStart(database, currentWeek) === null) {
    updateWeekRange(database, currentWeek.id, calculateWeekRange(settings, now));
  }
}

/**
 * Returns where the transition week would start after a change of week start. Returns null for a
 * project with one week and no entries, which takes the new start at once.
 */
export function findTransitionStart(database: Database, currentWeek: Week): LocalDateTime | null {
  const newestWeek = getNewestRetainedWeek(database, currentWeek);
  const hasHistory =
    hasWeekEntries(database, newestWeek.id) || findPreviousWeek(database, newestWeek) !== undefined;
  return hasHistory ? newestWeek.endsAt : null;
}

/** A wrong phone date can leave future weeks. Those up to the last one with entries are kept. */
function getNewestRetainedWeek(database: Database, currentWeek: Week): Week {
  return listLaterWeeksWithEntries(database, currentWeek)[0] ?? currentWeek;
}
