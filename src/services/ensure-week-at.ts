import type { Database } from '../database/database';
import { upsertQuotas } from '../database/quotas';
import { findCoveredRange, findWeekAt, insertWeek } from '../database/weeks';
import { isInRange, type LocalDateTime, type TimeRange } from '../domain/local-date-time';
import type { Project } from '../domain/project';
import {
  calculateNextWeekRange,
  calculatePreviousWeekRange,
  calculateWeekRange,
  type Week,
} from '../domain/week';
import { loadDefaultQuotas } from './load-default-quotas';

/**
 * Returns the week that contains `at`, first creating it and every week between it and the
 * existing ones. Runs in the caller's transaction.
 */
export function ensureWeekAt(database: Database, project: Project, at: LocalDateTime): Week {
  const existingWeek = findWeekAt(database, project.id, at);
  if (existingWeek) return existingWeek;

  const coveredRange = findCoveredRange(database, project.id);
  if (!coveredRange) {
    return insertWeek(database, buildWeek(project, calculateWeekRange(project, at)));
  }
  if (at < coveredRange.startsAt) return prependWeeks(database, project, coveredRange.startsAt, at);
  return appendWeeks(database, project, coveredRange.endsAt, at);
}

/** Earlier weeks have no quotas. */
function prependWeeks(
  database: Database,
  project: Project,
  oldestStart: LocalDateTime,
  at: LocalDateTime,
): Week {
  let week: Week | undefined;
  do {
    const range = calculatePreviousWeekRange(week?.startsAt ?? oldestStart);
    week = insertWeek(database, buildWeek(project, range));
  } while (at < week.startsAt);
  return week;
}

/** Later weeks inherit quotas. Only the last one, which contains `at`, asks for setup. */
function appendWeeks(
  database: Database,
  project: Project,
  newestEnd: LocalDateTime,
  at: LocalDateTime,
): Week {
  let week: Week | undefined;
  do {
    const range = calculateNextWeekRange(project, week?.endsAt ?? newestEnd);
    week = insertWeek(database, { ...buildWeek(project, range), setupDone: !isInRange(at, range) });
    upsertQuotas(database, week.id, loadDefaultQuotas(database, week));
  } while (at >= week.endsAt);
  return week;
}

function buildWeek(project: Project, range: TimeRange): Omit<Week, 'id'> {
  return { ...range, projectId: project.id, weekendDays: project.weekendDays, setupDone: true };
}
